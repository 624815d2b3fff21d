"""The application factory."""

import gc
from pathlib import Path

from apiflask import APIFlask
from flask import Response, request
from redis import Redis
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from lemma import health
from lemma.accounts.setup import register_accounts
from lemma.answers import routes as answer_routes
from lemma.billing.setup import register_billing
from lemma.chats import routes as chat_routes
from lemma.console.setup import register_console
from lemma.database import db
from lemma.errors import register_error_handlers
from lemma.extensions import jwt, limiter, migrate
from lemma.feedback import routes as feedback_routes
from lemma.help import routes as help_routes
from lemma.live.setup import register_live_updates
from lemma.media import routes as media_routes
from lemma.observability.logs import configure_logging
from lemma.observability.request_logging import register_request_logging
from lemma.observability.task_logging import register_task_logging
from lemma.openapi import process_openapi_document
from lemma.queues import register_celery
from lemma.settings import Settings, load_settings
from lemma.usage import routes as usage_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024
DATABASE_POOL_SIZE = 10
# Each open answer stream holds one connection in a blocking read, shorter than the timeout.
MAX_REDIS_CONNECTIONS = 5000
REDIS_TIMEOUT_SECONDS = 15


def create_production_app() -> APIFlask:
    """Create the app from the environment's settings, and configure the process's logging."""
    settings = load_settings()
    configure_logging(settings)
    app = create_app(settings)
    # A full collection that scans every imported module pauses the process for about 100 ms.
    gc.collect()
    gc.freeze()
    return app


def create_app(settings: Settings) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Lemma API",
        version="1",
        docs_path=None,
        spec_path=None,
        static_folder=None,  # type: ignore[arg-type]  # APIFlask's annotation omits Flask's None.
    )
    _configure_app(app, settings)
    _register_extensions(app, settings)
    _register_domains(app, settings)
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": DATABASE_POOL_SIZE,
            # An overflow connection is closed after one use, so each burst would reconnect.
            "max_overflow": 0,
            # Keeps users' text out of logged exceptions.
            "hide_parameters": True,
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        JWT_ACCESS_TOKEN_EXPIRES=False,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(process_openapi_document)
    register_error_handlers(app)
    register_request_logging(app)
    register_task_logging()
    app.before_request(_read_json_body)
    app.after_request(_disable_caching)


def _read_json_body() -> None:
    """Wait for a slow client here, before authentication takes a database connection."""
    if request.is_json:
        request.get_data()
        # Werkzeug cuts a chunked body at the limit, and raises 413 only for a read beyond it.
        request.stream.read(1)


def _disable_caching(response: Response) -> Response:
    """A phone's or browser's HTTP cache would keep tokens and chats on disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def _register_extensions(app: APIFlask, settings: Settings) -> None:
    app.extensions["settings"] = settings
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        max_connections=MAX_REDIS_CONNECTIONS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    jwt.init_app(app)
    limiter.init_app(app)
    register_celery(app, settings)
    register_live_updates(app, settings)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]


def _register_domains(app: APIFlask, settings: Settings) -> None:
    for routes in (
        health,
        answer_routes,
        chat_routes,
        usage_routes,
        media_routes,
        feedback_routes,
        help_routes,
    ):
        app.register_blueprint(routes.blueprint)
    register_accounts(app)
    register_billing(app)
    register_console(app, settings)
