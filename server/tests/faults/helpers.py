"""Drives the stack over real sockets, as the app does."""

import json
import time
from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

from PIL import Image
from sqlalchemy import text

from tests.answers.helpers import PAUSE, EventStream

CONCURRENCY = 2
# Every answer reaches a final status within this time, whatever the fault.
FINAL_STATUS_TIMEOUT_SECONDS = 60
FIRST_PART = "Air scatters"
LAST_PART = " blue light."
FULL_TEXT = FIRST_PART + LAST_PART
DONE = ("done", None, FULL_TEXT)
LOCK_WAITERS = """SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'"""


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + FINAL_STATUS_TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"{value!r} after {FINAL_STATUS_TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return value


def open_stream(client, method, url, **options):
    response = client.send(client.build_request(method, url, **options), stream=True)
    deadline = time.monotonic() + FINAL_STATUS_TIMEOUT_SECONDS

    def read_blocks():
        buffer = b""
        for chunk in response.iter_bytes():
            assert time.monotonic() < deadline, "the stream has not ended"
            blocks, _, buffer = (buffer + chunk).rpartition(b"\n\n")
            yield blocks

    assert response.status_code == 200, response.read()
    return EventStream(
        SimpleNamespace(status_code=200, iter_encoded=read_blocks, close=response.close)
    )


def create_unique_question():
    """The stand-in matches a script by the question. It has no digit, so the solver skips it."""
    return "Why is the sky blue, " + uuid4().hex.translate(
        str.maketrans("0123456789", "qrstuvwxyz")
    )


def send_question(client, question_text, **fields):
    """Return the stream of a question in a new chat, read up to `accepted`."""
    body = {"id": str(uuid4()), "mode": "ask", "text": question_text, "startsChat": True} | fields
    stream = open_stream(client, "POST", f"/chats/{uuid4()}/messages", json=body)
    return stream.read_until("accepted")


def send_scripted_question(client, model, *chunks, **fields):
    question_text = create_unique_question()
    model.add_reply(*chunks, match=question_text)
    return send_question(client, question_text, **fields)


def start_paused_answer(client, model, **fields):
    """Return a stream that has delivered `FIRST_PART`. `model.resume_replies` completes it."""
    stream = send_scripted_question(client, model, FIRST_PART, PAUSE, LAST_PART, **fields)
    return stream.read_until_text(FIRST_PART)


def retry_answer(client, model, stream):
    """Retry with a working model, and return the answer at its end."""
    model.add_reply(FULL_TEXT, match=stream.question["text"])
    return open_stream(client, "POST", f"/messages/{stream.answer_id}/retry").answer


def get_stored_answer(client, stream):
    """Also checks that the accepted question is still stored."""
    answer, question = client.get(f"/chats/{stream.chat_id}/messages").json()["items"]
    assert question == stream.question
    return answer


def wait_for_final_answer(client, stream):
    wait_until(lambda: get_stored_answer(client, stream)["status"] not in ("pending", "streaming"))
    return get_stored_answer(client, stream)


def get_outcome(answer):
    return answer["status"], answer["errorCode"], answer["text"]


def get_questions_used(client):
    return client.get("/usage").json()["questionsUsed"]


def upload_photo(client):
    content = BytesIO()
    Image.new("RGB", (32, 32), "white").save(content, "JPEG")
    response = client.post("/attachments", files={"file": ("photo.jpg", content.getvalue())})
    return response.raise_for_status().json()["id"]


def execute_sql(stack, statement, **parameters):
    """Commit `statement`, and return the first column of its rows if it has any."""
    with stack.engine.begin() as connection:
        result = connection.execute(text(statement), parameters)
        return result.scalars().all() if result.returns_rows else None


def read_log_records(process):
    """The text after the last newline is still being written."""
    lines = process.read_log().split("\n")[:-1]
    assert [line for line in lines if not line.startswith("{")] == []
    return [json.loads(line) for line in lines]
