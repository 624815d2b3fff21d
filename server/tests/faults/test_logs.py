"""The logs of gunicorn, Flask and Celery."""

from uuid import uuid4

import pytest

from lemma.queues import Queue
from tests.answers.helpers import post_question
from tests.faults.helpers import (
    FULL_TEXT,
    create_unique_question,
    execute_sql,
    read_log_records,
    send_question,
    send_scripted_question,
    wait_until,
)

PRIVATE_TEXT = "confidential"


def find_records(process, **fields):
    return [record for record in read_log_records(process) if fields.items() <= record.items()]


def find_exception_types(process):
    return {
        item["type"] for record in read_log_records(process) for item in record.get("exception", [])
    }


def format_logs(stack):
    """Fails for a line that is not JSON."""
    return str(
        [read_log_records(each) for each in (stack.web, stack.beat, *stack.workers.values())]
    )


@pytest.fixture
def reject_private_text(stack):
    """Make PostgreSQL raise an error whose message quotes the whole row."""
    check = f"CHECK (strpos(text, '{PRIVATE_TEXT}') = 0) NOT VALID"
    execute_sql(stack, f"ALTER TABLE messages ADD CONSTRAINT fault {check}")
    yield
    execute_sql(stack, "ALTER TABLE messages DROP CONSTRAINT fault")


def test_request_is_logged_under_the_id_in_its_response(stack, client):
    response = client.get(f"/chats/{uuid4()}")

    (record,) = find_records(stack.web, request_id=response.headers["X-Request-ID"])
    assert (record["route"], record["status"]) == ("GET /chats/<uuid:chat_id>", 404)


def test_task_is_logged_under_the_id_that_the_proxy_gave_its_request(stack, client, model):
    client.headers["X-Request-ID"] = request_id = uuid4().hex

    send_scripted_question(client, model, FULL_TEXT)

    (record,) = wait_until(
        lambda: find_records(stack.workers[Queue.PREMIUM], request_id=request_id)
    )
    assert record["task"] == "lemma.answers.tasks.generate_answer"


def test_ordinary_use_logs_no_text_query_email_or_token(stack, client, model):
    credentials = {"email": f"{PRIVATE_TEXT}@example.com", "password": f"{PRIVATE_TEXT}-password"}
    question_text = f"{PRIVATE_TEXT} {create_unique_question()}"
    model.add_reply(PRIVATE_TEXT, match=question_text)

    client.post("/auth/upgrade", json=credentials).raise_for_status()
    send_question(client, question_text).read_until("end")
    client.get("/messages", params={"query": PRIVATE_TEXT}).raise_for_status()
    client.get(f"/{PRIVATE_TEXT}", headers={"X-Request-ID": PRIVATE_TEXT})
    client.post("/attachments", files={"file": (f"{PRIVATE_TEXT}.jpg", PRIVATE_TEXT.encode())})
    client.delete("/account").raise_for_status()

    maintenance = stack.workers[Queue.MAINTENANCE]
    wait_until(lambda: find_records(maintenance, task="lemma.accounts.mail.send_deletion_mail"))
    assert PRIVATE_TEXT not in format_logs(stack)
    assert client.headers["Authorization"].removeprefix("Bearer ") not in format_logs(stack)


def test_malformed_request_is_logged_without_its_content(stack, connect):
    connection = connect()

    connection.send(f"GET /messages?query={PRIVATE_TEXT}\r\n\r\n".encode())

    wait_until(lambda: find_records(stack.web, event="Invalid request"))
    assert PRIVATE_TEXT not in format_logs(stack)


@pytest.mark.usefixtures("reject_private_text")
def test_exception_in_a_request_is_logged_without_its_message(stack, client):
    response = post_question(client, PRIVATE_TEXT)

    assert response.status_code == 500
    assert "psycopg.errors.CheckViolation" in find_exception_types(stack.web)
    assert PRIVATE_TEXT not in format_logs(stack)


@pytest.mark.usefixtures("reject_private_text")
def test_exception_in_a_task_is_logged_without_its_message(stack, client, model):
    worker = stack.workers[Queue.PREMIUM]

    send_scripted_question(client, model, PRIVATE_TEXT)

    wait_until(lambda: "psycopg.errors.CheckViolation" in find_exception_types(worker))
    assert PRIVATE_TEXT not in format_logs(stack)
