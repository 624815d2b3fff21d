"""The Prometheus metrics of the web server and the workers."""

import httpx
import psutil
import pytest
from prometheus_client.parser import text_string_to_metric_families

from lemma.queues import Queue
from tests.faults.helpers import (
    send_question,
    send_scripted_question,
    start_paused_answer,
)


def read_metric(process, name, **labels):
    page = httpx.get(process.metrics_url, trust_env=False).text
    return sum(
        sample.value
        for family in text_string_to_metric_families(page)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    )


def track_increase(process, name, **labels):
    """Return a function that returns the metric's increase since this call."""
    initial_value = read_metric(process, name, **labels)
    return lambda: read_metric(process, name, **labels) - initial_value


def test_public_port_has_no_metrics(client):
    assert client.get("/metrics").status_code == 404


def test_metrics_listen_on_loopback_only(stack):
    addresses = {
        connection.laddr.ip
        for process in [stack.web, *stack.workers.values()]
        for connection in psutil.Process(process.pid).net_connections()
        if connection.status == psutil.CONN_LISTEN
    }

    assert addresses == {"127.0.0.1"}


def test_web_server_sums_the_requests_of_its_processes(stack, client):
    get_increase = track_increase(
        stack.web, "lemma_request_duration_seconds_count", route="GET /usage", status="200"
    )

    for _ in range(40):
        client.get("/usage", headers={"Connection": "close"})

    assert get_increase() == 40


@pytest.mark.parametrize(
    ("name", "labels"),
    [
        ("lemma_answer_queue_wait_seconds_count", {}),
        ("lemma_answer_first_token_seconds_count", {}),
        ("lemma_answer_outcomes_total", {"mode": "ask", "status": "done"}),
    ],
)
def test_worker_measures_an_answer_once(stack, client, model, name, labels):
    get_increase = track_increase(stack.workers[Queue.PREMIUM], name, plan="premium", **labels)

    send_scripted_question(client, model, "Air", " scatters.").read_until("end")

    assert get_increase() == 1


def test_web_server_counts_a_stopped_answer(stack, client, model):
    get_increase = track_increase(stack.web, "lemma_answer_outcomes_total", status="stopped")

    client.post(f"/messages/{start_paused_answer(client, model).answer_id}/stop")

    assert get_increase() == 1


@pytest.mark.parametrize(("value", "verdict"), [(3, "correct"), (4, "incorrect")])
def test_worker_counts_the_solvers_verdict(stack, client, model, value, verdict):
    worker = stack.workers[Queue.PREMIUM]
    get_increase = track_increase(worker, "lemma_solver_verdicts_total", verdict=verdict)
    model.add_reply(f"**Answer:** $x = {value}$", match="7x = 21")

    send_question(client, "7x = 21", mode="math").read_until("end")

    assert get_increase() == 1
