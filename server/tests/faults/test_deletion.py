"""Deleting a chat or an account in mid-answer leaves no row and no file."""

import pytest
from celery import Celery

from lemma.database import Base
from lemma.media.service import UNUSED_RETENTION
from lemma.queues import Queue
from tests.faults.helpers import (
    execute_sql,
    send_question,
    start_paused_answer,
    upload_photo,
    wait_until,
)

USER_TABLES = [table.name for table in Base.metadata.sorted_tables if "user_id" in table.columns]


@pytest.fixture
def user_id(client):
    return client.get("/account").json()["id"]


@pytest.fixture
def paused_photo_answer(stack, client, model, user_id):
    stream = start_paused_answer(client, model, attachmentId=upload_photo(client))
    assert len(list_files(stack, user_id)) == 1
    return stream


def list_files(stack, user_id):
    return list(stack.storage_directory.glob(f"{user_id}/*"))


def list_tables_with_rows(stack, user_id):
    statement = "SELECT 1 FROM {} WHERE user_id = :id"
    return {name for name in USER_TABLES if execute_sql(stack, statement.format(name), id=user_id)}


def enqueue_periodic_task(stack, name):
    """Do what beat does every 15 minutes."""
    with Celery(broker=stack.environment["REDIS_URL"], set_as_current=False) as celery:
        celery.send_task(name, queue=Queue.MAINTENANCE.value)


def test_deleted_chat_leaves_no_row_or_file(stack, client, model, user_id, paused_photo_answer):
    client.delete(f"/chats/{paused_photo_answer.chat_id}").raise_for_status()
    model.resume_replies()

    enqueue_periodic_task(stack, "lemma.chats.tasks.purge_deleted_chats")
    wait_until(lambda: "chats" not in list_tables_with_rows(stack, user_id))
    statement = "UPDATE attachments SET created_at = created_at - :age WHERE user_id = :id"
    execute_sql(stack, statement, age=UNUSED_RETENTION, id=user_id)
    enqueue_periodic_task(stack, "lemma.media.tasks.purge_unused_attachments")

    account_tables = {"subscriptions", "usage_days", "user_sessions"}
    wait_until(lambda: list_tables_with_rows(stack, user_id) == account_tables)
    assert list_files(stack, user_id) == []


def test_deleted_account_leaves_no_row_or_file(stack, client, model, user_id, paused_photo_answer):
    image_stream = send_question(client, "A lighthouse", mode="image")

    client.delete("/account").raise_for_status()
    model.resume_replies()

    for stream in (paused_photo_answer, image_stream):
        stream.read_until("end")
    wait_until(lambda: not (stack.storage_directory / user_id).exists())
    assert list_tables_with_rows(stack, user_id) == set()
    assert execute_sql(stack, "SELECT 1 FROM users WHERE id = :id", id=user_id) == []
