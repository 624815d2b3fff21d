from uuid import uuid4

import pytest

from lemma.answers import stream as answer_stream
from lemma.database import db
from tests.answers.helpers import PAUSE, EventStream, get_questions_used, send_question

WORDS = [f"word{number} " for number in range(1, 101)]


def open_events(client, answer_id, last_event_id=None):
    headers = {"Last-Event-ID": last_event_id} if last_event_id else {}
    return EventStream(client.get(f"/messages/{answer_id}/events", headers=headers))


@pytest.fixture
def interrupted_stream(client, model, start_worker):
    """A stream that was closed after word 20, of an answer that has since been completed."""
    model.add_reply(*WORDS[:20], PAUSE, *WORDS[20:])
    stream = send_question(client)
    worker = start_worker()
    stream.read_until_text("".join(WORDS[:20])).response.close()
    model.resume_replies()
    worker.result()
    return stream


def test_resumes_after_the_last_event_id_with_each_word_once(client, interrupted_stream):
    resumed = open_events(client, interrupted_stream.answer_id, interrupted_stream.last_event_id)

    assert resumed.answer["status"] == "done"
    assert interrupted_stream.text + resumed.text == "".join(WORDS)
    assert get_questions_used(client) == 1


@pytest.mark.parametrize("last_event_id", [None, "not an id", "2:1-0"])
def test_replays_the_whole_answer_without_a_usable_event_id(
    client, interrupted_stream, last_event_id
):
    replayed = open_events(client, interrupted_stream.answer_id, last_event_id).read_until("end")

    assert replayed.event_types[0] == "accepted"
    assert replayed.text == "".join(WORDS)


def test_sends_the_stored_answer_once_the_log_has_expired(app, client, interrupted_stream):
    app.extensions["redis"].flushdb()

    resumed = open_events(client, interrupted_stream.answer_id, interrupted_stream.last_event_id)

    assert resumed.read_until("end").event_types == ["replace", "end"]
    assert resumed.text == "".join(WORDS)


def test_duplicate_starts_with_accepted_once_the_log_has_expired(app, ask, model):
    model.add_reply("Yes.")
    question_id = str(uuid4())
    chat_id = ask(id=question_id).chat_id
    app.extensions["redis"].flushdb()

    duplicate = ask(chat_id=chat_id, id=question_id)

    assert duplicate.event_types == ["accepted", "replace", "end"]


def test_idle_stream_sends_a_ping(client, monkeypatch):
    monkeypatch.setattr(answer_stream, "PING_INTERVAL_MS", 1)

    chunks = send_question(client).response.iter_encoded()

    assert next(chunks) == b": ping\n\n"


def test_stream_and_worker_hold_no_database_connection(app, client, model, start_worker):
    model.add_reply("Air", PAUSE)
    stream = send_question(client)
    start_worker()

    stream.read_until_text("Air")

    with app.app_context():
        assert db.engine.pool.checkedout() == 0
