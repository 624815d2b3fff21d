"""Two web servers and two workers per queue."""

import pytest

from lemma.billing.models import Plan
from lemma.queues import Queue
from tests.faults.helpers import (
    CONCURRENCY,
    DONE,
    FIRST_PART,
    FULL_TEXT,
    get_outcome,
    get_questions_used,
    get_stored_answer,
    open_stream,
    send_scripted_question,
    start_paused_answer,
    wait_until,
)


@pytest.fixture(scope="module", autouse=True)
def second_web(shared_stack):
    processes = [shared_stack.start_web(), *map(shared_stack.start_worker, Queue)]
    for process in processes:
        process.wait_until_ready()
    yield processes[0]
    for process in processes:
        shared_stack.remove_process(process)


@pytest.mark.parametrize("plan", list(Plan))
def test_capacity_of_a_queue_is_the_sum_of_its_workers(create_client, model, plan):
    client = create_client(plan)
    streams = [start_paused_answer(create_client(plan), model) for _ in range(2 * CONCURRENCY)]

    excess = send_scripted_question(client, model, FULL_TEXT)

    assert get_stored_answer(client, excess)["status"] == "pending"
    model.resume_replies()
    assert {get_outcome(stream.answer) for stream in [*streams, excess]} == {DONE}


def test_queued_answers_go_to_whichever_worker_has_a_free_slot(client, create_client, model):
    for _ in range(2 * CONCURRENCY - 1):
        start_paused_answer(create_client(Plan.PREMIUM), model)

    streams = [send_scripted_question(client, model, FULL_TEXT) for _ in range(3)]

    assert [get_outcome(stream.answer) for stream in streams] == [DONE] * 3


def test_answer_started_on_one_web_server_streams_from_the_other(client, model, second_web):
    stream = start_paused_answer(client, model)

    other = open_stream(client, "GET", f"{second_web.url}/messages/{stream.answer_id}/events")
    model.resume_replies()

    assert other.read_until("end").events == stream.read_until("end").events
    assert get_questions_used(client) == 1


def test_stop_on_one_web_server_ends_the_stream_on_the_other(client, model, second_web):
    stream = start_paused_answer(client, model)

    client.post(f"{second_web.url}/messages/{stream.answer_id}/stop").raise_for_status()

    assert get_outcome(stream.answer) == ("stopped", None, FIRST_PART)
    wait_until(lambda: model.count_open_requests() == 0)
