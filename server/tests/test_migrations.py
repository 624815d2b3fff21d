"""Runs the migrations on a database of their own."""

from uuid import uuid4

import flask_migrate
import pytest
from flask import Flask
from sqlalchemy import inspect, make_url, select, text

from dev.database import add_database_suffix, recreate_database
from dev.settings import load_variables
from lemma.accounts.models import UserSession
from lemma.app import MIGRATIONS_DIRECTORY
from lemma.billing.models import Plan
from lemma.chats.models import Message
from lemma.database import db
from lemma.usage.service import get_usage

FIRST_REVISION = "0001"
ROW_ID = uuid4()
FIRST_REVISION_INSERTS = [
    "INSERT INTO users VALUES (:id, NULL, true, 'de', 'standard', 'A student', '{}', now())",
    "INSERT INTO user_sessions VALUES (:id, :id, now())",
    "INSERT INTO subscriptions VALUES (:id, :id, 'c', 's', 'active', 'month', now() + '1 day')",
    "INSERT INTO usage_days VALUES (:id, (now() AT TIME ZONE 'UTC')::date, 3, 1)",
    "INSERT INTO attachments VALUES (:id, :id, 'photo', 'a.jpg', 'image/jpeg', 8, 8, 0, 9, now())",
    "INSERT INTO chats VALUES (:id, :id, 'Sky', false, 'sky', 'Why?', 'ask', now(), now())",
    """INSERT INTO messages (
        id, chat_id, user_id, attachment_id, turn_number, role, mode, text, status, is_superseded,
        created_at, is_voice_note, is_continuation, step_corrections, is_verified, is_truncated,
        has_feedback, attempt_number
    ) VALUES (
        :id, :id, :id, :id, 1, 'user', 'ask', 'Why?', 'done', false,
        now(), false, false, '[]', false, false, false, 1
    )""",
]


@pytest.fixture(autouse=True)
def empty_database():
    """Uses a plain Flask app, since `create_app` would rebind the other tests' extensions."""
    database_url = add_database_suffix(load_variables()["DATABASE_URL"], "migrations")
    recreate_database(database_url)
    app = Flask(__name__)
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(database_url).set(
        drivername="postgresql+psycopg"
    )
    db.init_app(app)
    flask_migrate.Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        yield
        db.session.close()
        db.engine.dispose()


def list_tables():
    return set(inspect(db.engine).get_table_names()) - {"alembic_version"}


def test_upgrade_of_an_empty_database_creates_every_models_table():
    flask_migrate.upgrade()

    assert list_tables() == set(db.metadata.tables)


def test_downgrade_removes_every_table():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert list_tables() == set()


def test_rows_of_the_first_revision_survive_the_upgrade():
    flask_migrate.upgrade(revision=FIRST_REVISION)
    for statement in FIRST_REVISION_INSERTS:
        db.session.execute(text(statement), {"id": ROW_ID})
    db.session.commit()

    flask_migrate.upgrade()

    user = db.session.scalars(select(UserSession)).one().user
    message = db.session.scalars(select(Message)).one()
    assert (user.auth_id, user.about_text) == (f"guest:{ROW_ID}", "A student")
    assert (user.plan, get_usage(user).questions_used) == (Plan.PREMIUM, 3)
    assert (message.chat.title, message.text, message.attachment.width) == ("Sky", "Why?", 8)
