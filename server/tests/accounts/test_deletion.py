from unittest.mock import Mock

import pytest
from redis import RedisError
from sqlalchemy import delete, func, select

from lemma.accounts.models import User
from lemma.database import Base
from lemma.media import images
from lemma.media.tasks import delete_user_files
from tests.accounts.helpers import EMAIL, create_auth_headers, log_in, sign_up
from tests.answers.helpers import send_question
from tests.factories import (
    AnswerFactory,
    ChatFactory,
    QuestionFactory,
    SubscriptionFactory,
    UsageDayFactory,
    UserFactory,
)
from tests.helpers import get_error, run_command
from tests.media.helpers import upload_file, upload_photo


def count_rows_by_table(session, user):
    """Return the tables that still hold a row of `user`."""
    counts = {
        table.name: session.scalar(select(func.count()).where(table.c.user_id == user.id))
        for table in Base.metadata.sorted_tables
        if "user_id" in table.c
    }
    return {name: count for name, count in counts.items() if count}


def test_deletion_removes_every_row_of_the_user(client, user, session):
    chat = ChatFactory(user_id=user.id)
    QuestionFactory(chat=chat, attachment_id=upload_photo(client))
    client.post(f"/messages/{AnswerFactory(chat=chat).id}/feedback", json={})
    SubscriptionFactory(user_id=user.id)
    UsageDayFactory(user_id=user.id)
    assert {"feedback", "attachments"} <= set(count_rows_by_table(session, user))

    client.delete("/account")

    assert count_rows_by_table(session, user) == {}


def test_deletion_keeps_other_users_chats(client, session):
    other_user = UserFactory()
    ChatFactory(user_id=other_user.id)

    client.delete("/account")

    assert count_rows_by_table(session, other_user) == {"chats": 1}


def test_deletion_ends_every_session(client, user, create_client):
    other_device = create_client(user)

    client.delete("/account")

    assert get_error(other_device.get("/account")) == (401, "session_expired")


def test_deletion_stops_an_answer_in_progress(client):
    stream = send_question(client)

    client.delete("/account")

    assert stream.read_until("end").answer["status"] == "stopped"


def test_deletion_keeps_the_session_if_the_files_cannot_be_queued(client, monkeypatch):
    monkeypatch.setattr(delete_user_files, "delay", Mock(side_effect=RedisError))

    assert client.delete("/account").status_code == 503
    assert client.get("/account").status_code == 200


def test_upload_during_a_deletion_reports_the_ended_session(client, session, monkeypatch):
    def delete_user_and_decode(*_):
        session.execute(delete(User))
        session.remove()  # This runs in a pool thread, whose session no fixture closes.
        return images.JpegImage(b"", 1, 1)

    monkeypatch.setattr(images, "normalize_image", delete_user_and_decode)

    assert get_error(upload_file(client, b"photo")) == (401, "session_expired")


def test_guest_logout_deletes_the_account(client, user, session):
    ChatFactory(user_id=user.id)

    client.post("/auth/logout")

    assert count_rows_by_table(session, user) == {}


@pytest.fixture
def deleted_user(anonymous_client):
    response = sign_up(anonymous_client)
    anonymous_client.delete("/account", headers=create_auth_headers(response))
    return response.json["user"]


@pytest.mark.usefixtures("deleted_user")
def test_old_password_no_longer_signs_in(anonymous_client):
    assert get_error(log_in(anonymous_client)) == (401, "wrong_password")


def test_email_can_register_a_new_account(anonymous_client, deleted_user):
    assert sign_up(anonymous_client).json["user"]["id"] != deleted_user["id"]


@pytest.mark.usefixtures("deleted_user")
def test_deletion_is_confirmed_by_mail(deliver_mail):
    mail = deliver_mail()[0]

    assert (mail["to"], mail["subject"]) == (EMAIL, "Your Lemma account was deleted")


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
def test_operator_deletes_an_account_only_after_confirming(
    app, client, user, answer, expected_status
):
    run_command(app, "account", "delete", str(user.id), input=answer)

    assert client.get("/account").status_code == expected_status
