"""A graceful restart, as in a deployment, loses no answer."""

from lemma.queues import Queue
from tests.faults.helpers import (
    CONCURRENCY,
    DONE,
    FULL_TEXT,
    get_outcome,
    get_questions_used,
    send_scripted_question,
    start_paused_answer,
    wait_until,
)


def test_terminated_worker_finishes_its_answers_and_leaves_queued_ones_to_its_successor(
    stack, client, model, request
):
    worker = stack.workers[Queue.PREMIUM]
    running_streams = [start_paused_answer(client, model) for _ in range(CONCURRENCY)]
    queued_stream = send_scripted_question(client, model, FULL_TEXT)

    request.addfinalizer(worker.kill)
    worker.terminate()
    stack.start_worker(Queue.PREMIUM)

    assert get_outcome(queued_stream.answer) == DONE
    model.resume_replies()
    assert [get_outcome(stream.answer) for stream in running_streams] == [DONE] * CONCURRENCY
    assert worker.wait_for_exit() == 0
    assert get_questions_used(client) == CONCURRENCY + 1


def test_terminated_web_server_finishes_an_open_stream(stack, client, model, request):
    stream = start_paused_answer(client, model)

    request.addfinalizer(stack.web.kill)
    stack.web.terminate()
    wait_until(lambda: "Handling signal: term" in stack.web.read_log())
    model.resume_replies()

    assert get_outcome(stream.answer) == DONE
    client.close()
    assert stack.web.wait_for_exit() == 0
