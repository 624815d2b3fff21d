"""Settings for the text model and the answer queues."""

from pydantic import Field

from lemma.inference.text_settings import TextModelSettings


class AnswerSettings(TextModelSettings):
    premium_concurrency: int = Field(default=20, ge=1)
    free_concurrency: int = Field(default=5, ge=1)
    premium_queue_timeout_seconds: float = Field(default=45, gt=0)
    free_queue_timeout_seconds: float = Field(default=30, gt=0)
    # A worker that has not renewed an answer's lease for this long counts as dead.
    answer_lease_seconds: int = Field(default=15, ge=2)
    solver_process_count: int = Field(default=2, ge=1)
