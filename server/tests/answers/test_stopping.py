import pytest
from sqlalchemy import func, select

from lemma.chats.models import Message
from tests.answers.helpers import (
    PAUSE,
    WAIT_TIMEOUT_SECONDS,
    get_questions_used,
    list_messages,
    send_question,
    wait_until,
)


@pytest.fixture
def paused_answer(client, model, start_worker):
    """The stream and the worker of an answer whose model has gone silent after two words."""
    model.add_reply("Air ", "scatters", PAUSE, " light.")
    stream = send_question(client)
    worker = start_worker()
    return stream.read_until_text("Air scatters"), worker


def test_stop_keeps_the_partial_text_and_the_charge(client, paused_answer):
    stream, _ = paused_answer

    stopped = client.post(f"/messages/{stream.answer_id}/stop").json

    assert (stopped["status"], stopped["text"]) == ("stopped", "Air scatters")
    assert stream.answer == stopped
    assert get_questions_used(client) == 1


def test_stop_disconnects_a_silent_model_and_frees_the_worker(client, model, paused_answer):
    stream, worker = paused_answer

    client.post(f"/messages/{stream.answer_id}/stop")

    worker.result(WAIT_TIMEOUT_SECONDS)
    wait_until(lambda: model.count_open_requests() == 0)


def test_stop_before_the_response_headers_disconnects_and_refunds(client, model, start_worker):
    model.add_reply(PAUSE)
    stream = send_question(client)
    start_worker()
    wait_until(lambda: model.count_open_requests() == 1)

    client.post(f"/messages/{stream.answer_id}/stop")

    wait_until(lambda: model.count_open_requests() == 0)
    assert get_questions_used(client) == 0


def test_ignores_text_that_arrives_after_stop(client, model, paused_answer):
    stream, worker = paused_answer
    stopped = client.post(f"/messages/{stream.answer_id}/stop").json

    model.resume_replies()
    worker.result(WAIT_TIMEOUT_SECONDS)

    assert list_messages(client, stream.chat_id)[-1] == stopped


def test_stop_of_a_queued_answer_refunds_it_and_skips_the_model(client, model, run_queued_tasks):
    stream = send_question(client)

    client.post(f"/messages/{stream.answer_id}/stop")
    run_queued_tasks("free")

    assert stream.answer["status"] == "stopped"
    assert get_questions_used(client) == 0
    assert model.list_requests() == []


def test_stop_leaves_a_finished_answer_unchanged(ask, client, model):
    model.add_reply("Yes.")
    answer = ask().answer

    assert client.post(f"/messages/{answer['id']}/stop").json == answer


def test_deleting_the_chat_stops_its_answer(client, model, paused_answer):
    stream, worker = paused_answer

    client.delete(f"/chats/{stream.chat_id}")

    assert stream.answer["status"] == "stopped"
    worker.result(WAIT_TIMEOUT_SECONDS)
    wait_until(lambda: model.count_open_requests() == 0)


def test_deleting_the_account_stops_its_answer_and_leaves_no_row(client, session, paused_answer):
    stream, worker = paused_answer

    client.delete("/account")

    assert stream.answer["status"] == "stopped"
    worker.result(WAIT_TIMEOUT_SECONDS)
    assert session.scalar(select(func.count(Message.id))) == 0
