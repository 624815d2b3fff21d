"""The application without routes, which is all that a worker needs. `app.py` builds on it."""

import gc
from collections.abc import Callable
from importlib import import_module
from typing import Any

from apiflask import APIFlask
from celery import Task
from redis import Redis
from sqlalchemy import make_url

from lemma.database import db
from lemma.extensions import mail
from lemma.live.setup import register_live_updates
from lemma.media.storage import check_storage_url
from lemma.observability.logs import configure_logging
from lemma.observability.task_logging import register_task_logging
from lemma.queues import create_celery
from lemma.settings import Settings, load_settings

DATABASE_POOL_SIZE = 10
# Each open answer stream holds one connection in a blocking read, shorter than the timeout.
MAX_REDIS_CONNECTIONS = 5000
REDIS_TIMEOUT_SECONDS = 15
TASK_MODULES = (
    "lemma.accounts.apple",
    "lemma.accounts.mail",
    "lemma.accounts.password_reset",
    "lemma.answers.tasks",
    "lemma.chats.tasks",
    "lemma.media.tasks",
)


def create_production_app(app_factory: Callable[[Settings], APIFlask]) -> APIFlask:
    """Create an app from the environment's settings, and configure the process's logging."""
    settings = load_settings()
    configure_logging(settings)
    check_storage_url(settings.storage_url)
    app = app_factory(settings)
    # Otherwise each full collection pauses the process to scan every imported module.
    gc.collect()
    gc.freeze()
    return app


def create_base_app(settings: Settings) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Lemma API",
        version="1",
        docs_path=None,
        spec_path=None,
        static_folder=None,  # type: ignore[arg-type]  # APIFlask's annotation omits Flask's None.
    )
    app.extensions["settings"] = settings
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        max_connections=MAX_REDIS_CONNECTIONS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    _register_database(app, settings)
    _register_celery(app, settings)
    register_live_updates(app, settings)
    mail.init_app(app)
    return app


def _register_database(app: APIFlask, settings: Settings) -> None:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config.update(
        SQLALCHEMY_DATABASE_URI=database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": DATABASE_POOL_SIZE,
            # An overflow connection is closed after one use, so each burst would reconnect.
            "max_overflow": 0,
            # The connection that was used last is the likeliest to have the statements prepared.
            "pool_use_lifo": True,
            # Keeps users' text out of logged exceptions.
            "hide_parameters": True,
        },
    )
    db.init_app(app)


def _register_celery(app: APIFlask, settings: Settings) -> None:
    """Create the Celery application that `shared_task` binds to; tasks run in `app`'s context."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = create_celery(settings, AppContextTask)
    celery.set_default()
    app.extensions["celery"] = celery
    register_task_logging()
    for module_name in TASK_MODULES:
        import_module(module_name)
