"""Many streams, a flooded queue, and several processes of each kind."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from sqlalchemy import text

from lemma.billing.models import Plan
from tests.answers.helpers import post_question
from tests.faults.helpers import (
    CONCURRENCY,
    DONE,
    FULL_TEXT,
    LOCK_WAITERS,
    execute_sql,
    get_outcome,
    get_questions_used,
    get_stored_answer,
    send_scripted_question,
    start_paused_answer,
    wait_until,
)

STREAM_COUNT = 500
EXCESS_COUNT = 12
OPEN_TRANSACTIONS = """SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND xact_start IS NOT NULL AND pid <> pg_backend_pid()"""


def test_500_open_streams_hold_no_database_transaction(stack, client, model, connect):
    path = f"/messages/{start_paused_answer(client, model).answer_id}/events"
    connections = [connect() for _ in range(STREAM_COUNT)]

    for connection in connections:
        connection.request("GET", path, headers={"Authorization": client.headers["Authorization"]})
    responses = [connection.getresponse() for connection in connections]

    # Checkpoints and pings use short transactions, so one sample can contain some.
    wait_until(lambda: not execute_sql(stack, OPEN_TRANSACTIONS))
    model.resume_replies()
    assert sum(b'"status":"done"' in response.read() for response in responses) == STREAM_COUNT


def test_slow_request_bodies_do_not_exhaust_the_database_pool(client, connect):
    headers = {"Authorization": client.headers["Authorization"], "Content-Length": "2"}
    connections = [connect() for _ in range(60)]

    for connection in connections:
        connection.request(
            "PATCH", "/account", b"{", headers | {"Content-Type": "application/json"}
        )

    # The last to connect is the first to finish, while the others still wait for their bodies.
    for connection in reversed(connections):
        connection.send(b"}")
        assert connection.getresponse().status == 200


def test_flood_of_free_questions_does_not_delay_premium_and_ends_as_busy(
    client, create_client, model
):
    free_clients = [create_client(Plan.FREE) for _ in range(CONCURRENCY + EXCESS_COUNT)]
    running_clients, excess_clients = free_clients[:CONCURRENCY], free_clients[CONCURRENCY:]
    running_streams = [start_paused_answer(each, model) for each in running_clients]
    excess_streams = [send_scripted_question(each, model, FULL_TEXT) for each in excess_clients]

    premium_answer = send_scripted_question(client, model, FULL_TEXT).answer

    assert get_outcome(premium_answer) == DONE
    assert get_stored_answer(excess_clients[-1], excess_streams[-1])["status"] == "pending"
    outcomes = {get_outcome(stream.answer) for stream in excess_streams}
    assert outcomes == {("failed", "queue_timeout", "")}
    assert {get_questions_used(each) for each in excess_clients} == {0}
    model.resume_replies()
    assert {get_outcome(stream.answer) for stream in running_streams} == {DONE}


def test_questions_that_wait_for_a_lock_do_not_block_another_user(
    stack, client, create_client, model
):
    blocked_client = create_client(Plan.FREE)
    user_id = blocked_client.get("/account").json()["id"]
    blocked_count = 8

    with ThreadPoolExecutor(blocked_count) as executor, stack.engine.connect() as connection:
        connection.execute(text("SELECT FROM users WHERE id = :id FOR UPDATE"), {"id": user_id})
        for _ in range(blocked_count):
            executor.submit(post_question, blocked_client, chat_id=uuid4())
        wait_until(lambda: len(execute_sql(stack, LOCK_WAITERS)) == blocked_count)

        answer = send_scripted_question(client, model, FULL_TEXT).answer

    assert get_outcome(answer) == DONE
