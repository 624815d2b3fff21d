"""Fixtures for tests that go through HTTP, on real PostgreSQL and Redis."""

import flask_migrate
import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.database import add_database_suffix, recreate_database, select_redis_database
from dev.settings import load_variables
from lemma.accounts.models import User
from lemma.accounts.sessions import create_session
from lemma.app import create_app
from lemma.database import Base, db
from lemma.settings import Settings
from tests.factories import UserFactory, factory_session

TEST_REDIS_DATABASE = 1


@pytest.fixture(scope="session")
def migrated_app():
    variables = load_variables()
    settings = Settings.model_construct(
        database_url=add_database_suffix(variables["DATABASE_URL"], "test"),
        redis_url=select_redis_database(variables["REDIS_URL"], TEST_REDIS_DATABASE),
        secret_key=SecretStr("secret-key-of-the-server-test-suite"),
        storage_url="memory://lemma",
        text_model_url="http://127.0.0.1:1/v1",
        text_model_name="test-model",
    )
    recreate_database(settings.database_url)
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
        factory_session.configure(bind=db.engine.execution_options(isolation_level="AUTOCOMMIT"))
    return app


@pytest.fixture(scope="session")
def seeded_rows(migrated_app):
    """The rows that migrations insert, by table."""
    tables = Base.metadata.sorted_tables
    return {table: factory_session.execute(table.select()).mappings().all() for table in tables}


@pytest.fixture
def app(migrated_app, seeded_rows):
    """The production app, with a freshly migrated database and an empty Redis."""
    factory_session.remove()
    deletions = [f"DELETE FROM {table.name}" for table in reversed(seeded_rows)]
    factory_session.execute(text("; ".join(deletions)))
    for table, rows in seeded_rows.items():
        if rows:
            factory_session.execute(table.insert(), rows)
    migrated_app.extensions["redis"].flushdb()
    return migrated_app


@pytest.fixture
def settings(app, monkeypatch):
    """The app's settings. A test may assign to them; the next test gets the originals."""
    settings = app.extensions["settings"].model_copy()
    monkeypatch.setitem(app.extensions, "settings", settings)
    return settings


@pytest.fixture
def session(app):
    """The factories' database session. Call `refresh` to see what a request changed."""
    return factory_session


@pytest.fixture
def create_client(app):
    """Return a function that creates an HTTP client with a new session for a user."""

    def create(user):
        with app.app_context():
            token = create_session(db.session.get_one(User, user.id))
            db.session.commit()
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create


@pytest.fixture
def user(app):
    """A guest on the free plan."""
    return UserFactory()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def run_queued_tasks(app):
    """Return a function that runs the tasks in one broker queue, in the calling thread."""
    celery = app.extensions["celery"]

    def run(queue_name="maintenance"):
        with celery.connection() as connection:
            while message := connection.default_channel.basic_get(queue_name, no_ack=True):
                args, kwargs, _ = message.decode()
                celery.tasks[message.headers["task"]](*args, **kwargs)

    return run
