from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from lemma.answers import lifecycle, writer
from lemma.answers import stream as answer_stream
from lemma.answers.tasks import expire_stale_answers
from lemma.chats.models import Message, MessageStatus
from lemma.database import get_current_time
from tests.answers.helpers import (
    PAUSE,
    WAIT_TIMEOUT_SECONDS,
    EventStream,
    get_questions_used,
    list_messages,
    send_question,
    wait_until,
)
from tests.factories import SubscriptionFactory


def advance_clock(seconds):
    return time_machine.travel(get_current_time() + timedelta(seconds=seconds))


def get_stored_answer(client, stream):
    return list_messages(client, stream.chat_id)[-1]


@pytest.mark.parametrize(
    ("is_premium", "wait_seconds", "expected_error_code"),
    [
        (False, 25, None),
        (False, 30, "queue_timeout"),
        (True, 40, None),
        (True, 45, "queue_timeout"),
    ],
)
def test_queue_timeout_depends_on_the_plan(
    client, user, is_premium, wait_seconds, expected_error_code
):
    if is_premium:
        SubscriptionFactory(user_id=user.id)
    stream = send_question(client)

    with advance_clock(wait_seconds):
        expire_stale_answers()

    assert get_stored_answer(client, stream)["errorCode"] == expected_error_code


def test_open_stream_enforces_the_queue_timeout_and_refunds(client, monkeypatch):
    monkeypatch.setattr(answer_stream, "PING_INTERVAL_MS", 1)
    stream = send_question(client)

    with advance_clock(30):
        assert stream.answer["errorCode"] == "queue_timeout"

    assert get_questions_used(client) == 0


def test_resumed_stream_expires_an_answer_in_one_transaction(client, monkeypatch):
    monkeypatch.setattr(answer_stream, "PING_INTERVAL_MS", 1)
    monkeypatch.setattr(lifecycle, "record_answer", Mock(side_effect=RuntimeError))
    resumed = EventStream(client.get(f"/messages/{send_question(client).answer_id}/events"))

    with advance_clock(30), pytest.raises(RuntimeError):
        resumed.read_until("end")

    assert get_questions_used(client) == 1


def test_worker_does_not_start_an_answer_past_its_queue_timeout(client, model, run_queued_tasks):
    stream = send_question(client)

    with advance_clock(30):
        run_queued_tasks("free")

    assert stream.answer["errorCode"] == "queue_timeout"
    assert model.list_requests() == []


def test_fails_and_refunds_a_streaming_answer_without_a_worker(client, session):
    stream = send_question(client)
    session.get_one(Message, stream.answer_id).status = MessageStatus.STREAMING
    session.commit()

    expire_stale_answers()

    assert stream.answer["errorCode"] == "answer_interrupted"
    assert get_questions_used(client) == 0


def test_keeps_a_slow_answer_whose_worker_is_alive(client, model, start_worker):
    model.add_reply("Air", PAUSE)
    stream = send_question(client)
    start_worker()
    stream.read_until_text("Air")

    with advance_clock(600):
        expire_stale_answers()

    assert get_stored_answer(client, stream)["status"] == "streaming"


def test_stores_partial_text_while_streaming(client, model, start_worker, monkeypatch):
    monkeypatch.setattr(writer, "RENEWALS_PER_CHECKPOINT", 1)
    model.add_reply("Air", PAUSE)
    stream = send_question(client)

    start_worker()

    wait_until(lambda: get_stored_answer(client, stream)["text"] == "Air")


def test_loss_of_redis_data_fails_the_answer_with_its_delivered_text(
    app, client, model, start_worker
):
    model.add_reply("Air", PAUSE)
    stream = send_question(client)
    worker = start_worker()
    stream.read_until_text("Air")

    app.extensions["redis"].flushdb()
    worker.result(WAIT_TIMEOUT_SECONDS)

    answer = get_stored_answer(client, stream)
    assert (answer["errorCode"], answer["text"]) == ("answer_interrupted", "Air")
    assert get_questions_used(client) == 1
