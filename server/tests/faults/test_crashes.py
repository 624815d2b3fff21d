"""A process or a connection is lost in mid-answer."""

from redis import Redis
from sqlalchemy import text

from lemma.billing.models import Plan
from lemma.queues import Queue
from tests.answers.helpers import PAUSE, post_question
from tests.faults.helpers import (
    CONCURRENCY,
    DONE,
    FIRST_PART,
    FULL_TEXT,
    LOCK_WAITERS,
    execute_sql,
    get_outcome,
    get_questions_used,
    get_stored_answer,
    open_stream,
    retry_answer,
    send_scripted_question,
    start_paused_answer,
    wait_for_final_answer,
    wait_until,
)


def drop_database_connections(stack):
    """Terminate the connections to the stack's database, except the tests' own."""
    execute_sql(
        stack,
        """SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid() AND application_name <> 'fault-test'""",
    )


def restart_redis(stack):
    """Redis has no persistence here, so it loses its queues, leases and event logs."""
    stack.redis.kill()
    stack.redis.start()
    stack.redis.wait_until_ready()


def drop_idle_redis_connections(stack):
    """Do what Redis's `timeout` setting does. It spares blocked clients and subscribers."""
    with Redis.from_url(stack.environment["REDIS_URL"]) as redis:
        for connection in redis.client_list():
            if connection["flags"] == "N":
                redis.client_kill_filter(connection["id"], skipme=True)


def test_killed_worker_fails_its_answers_and_charges_only_delivered_text(stack, client, model):
    partial = start_paused_answer(client, model)
    silent = send_scripted_question(client, model, PAUSE)
    wait_until(lambda: model.count_open_requests() == 2)
    # Without a reader, only beat can end the answers.
    partial.response.close()
    silent.response.close()

    stack.workers[Queue.PREMIUM].kill()
    stack.workers[Queue.PREMIUM].start()

    answers = [wait_for_final_answer(client, stream) for stream in (partial, silent)]
    assert [get_outcome(answer) for answer in answers] == [
        ("failed", "answer_interrupted", FIRST_PART),
        ("failed", "answer_interrupted", ""),
    ]
    assert get_questions_used(client) == 1
    stack.workers[Queue.PREMIUM].wait_until_ready()
    assert get_outcome(retry_answer(client, model, partial)) == DONE
    assert get_outcome(retry_answer(client, model, silent)) == DONE
    assert get_questions_used(client) == 2


def test_answer_outlives_a_killed_web_server(stack, client, model):
    stream = start_paused_answer(client, model)

    stack.web.kill()
    model.resume_replies()
    stack.web.start()
    stack.web.wait_until_ready()

    headers = {"Last-Event-ID": stream.last_event_id}
    resumed = open_stream(client, "GET", f"/messages/{stream.answer_id}/events", headers=headers)
    assert get_outcome(resumed.answer) == DONE
    assert stream.text + resumed.text == FULL_TEXT
    assert get_outcome(get_stored_answer(client, stream)) == DONE
    assert get_questions_used(client) == 1


def test_redis_restart_fails_the_answer_with_its_delivered_text(stack, client, model):
    stream = start_paused_answer(client, model)

    restart_redis(stack)

    assert get_outcome(stream.answer) == ("failed", "answer_interrupted", FIRST_PART)
    assert get_stored_answer(client, stream) == stream.answer
    assert get_questions_used(client) == 1
    assert get_outcome(retry_answer(client, model, stream)) == DONE
    assert get_questions_used(client) == 1


def test_answer_outlives_redis_connections_dropped_before_its_first_text(stack, client, model):
    stream = send_scripted_question(client, model, PAUSE, FULL_TEXT)
    wait_until(lambda: model.count_open_requests() == 1)

    drop_idle_redis_connections(stack)
    model.resume_replies()

    assert get_outcome(stream.answer) == DONE


def test_answer_outlives_redis_connections_dropped_after_its_first_text(stack, client, model):
    stream = start_paused_answer(client, model)

    drop_idle_redis_connections(stack)
    model.resume_replies()

    assert get_outcome(stream.answer) == DONE


def test_beat_ends_an_answer_whose_task_redis_has_lost(stack, create_client, model):
    for _ in range(CONCURRENCY):
        start_paused_answer(create_client(Plan.FREE), model)
    client = create_client(Plan.FREE)
    queued = send_scripted_question(client, model, FULL_TEXT)
    queued.response.close()

    restart_redis(stack)

    assert get_outcome(wait_for_final_answer(client, queued)) == ("failed", "queue_timeout", "")
    assert get_questions_used(client) == 0
    assert get_outcome(retry_answer(client, model, queued)) == DONE


def test_question_is_neither_stored_nor_charged_while_redis_is_down(stack, client):
    stack.redis.kill()

    response = post_question(client)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "service_unavailable")
    assert client.get("/chats").json()["items"] == []
    assert get_questions_used(client) == 0


def test_answer_outlives_dropped_database_connections(stack, client, model):
    stream = start_paused_answer(client, model)

    drop_database_connections(stack)
    model.resume_replies()

    assert get_outcome(stream.answer) == DONE
    assert get_stored_answer(client, stream) == stream.answer
    assert get_questions_used(client) == 1


def test_connection_dropped_during_the_final_write_leaves_a_retryable_answer(stack, client, model):
    stream = start_paused_answer(client, model)

    with stack.engine.connect() as connection:
        connection.execute(text("SET application_name = 'fault-test'"))
        connection.execute(text("SELECT FROM users FOR UPDATE"))
        model.resume_replies()
        wait_until(lambda: execute_sql(stack, LOCK_WAITERS))
        drop_database_connections(stack)

    assert get_outcome(stream.answer) == ("failed", "answer_interrupted", FULL_TEXT)
    assert get_stored_answer(client, stream) == stream.answer
    assert get_questions_used(client) == 1
    assert get_outcome(retry_answer(client, model, stream)) == DONE
    assert get_questions_used(client) == 1
