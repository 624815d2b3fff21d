"""The Prometheus metrics. docs/deployment.md describes how to scrape them."""

from prometheus_client import Counter, Histogram

_SECONDS_BUCKETS = (0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 20, 30, 45)

REQUEST_DURATION = Histogram(
    "lemma_request_duration_seconds",
    "Time from the start of a request to its response headers.",
    ["route", "status"],
    buckets=_SECONDS_BUCKETS,
)
QUEUE_WAIT = Histogram(
    "lemma_answer_queue_wait_seconds",
    "Time from accepting a question to a worker claiming its answer.",
    ["plan"],
    buckets=_SECONDS_BUCKETS,
)
TIME_TO_FIRST_TOKEN = Histogram(
    "lemma_answer_first_token_seconds",
    "Time from accepting a question to publishing the first text of its answer.",
    ["plan"],
    buckets=_SECONDS_BUCKETS,
)
ANSWER_OUTCOMES = Counter(
    "lemma_answer_outcomes",
    "Attempts at an answer that reached a final status.",
    ["plan", "mode", "status", "error_code"],
)
SOLVER_VERDICTS = Counter(
    "lemma_solver_verdicts",
    "The solver's verdicts on the model's final answers.",
    ["verdict"],
)
