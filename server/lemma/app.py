"""The application factory: adds the API, the console and the commands to the base app."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response, request
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from lemma import health
from lemma.accounts.setup import register_accounts
from lemma.answers import routes as answer_routes
from lemma.base_app import create_base_app
from lemma.billing.setup import register_billing
from lemma.chats import routes as chat_routes
from lemma.console.setup import register_console
from lemma.database import db, enable_autocommit
from lemma.errors import register_error_handlers
from lemma.extensions import jwt, limiter
from lemma.feedback import routes as feedback_routes
from lemma.flags.commands import flag_commands
from lemma.help import routes as help_routes
from lemma.media import routes as media_routes
from lemma.observability.request_logging import register_request_logging
from lemma.openapi import process_openapi_document
from lemma.settings import Settings
from lemma.usage import routes as usage_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024


def create_app(settings: Settings) -> APIFlask:
    app = create_base_app(settings)
    _configure_app(app, settings)
    _register_extensions(app, settings)
    _register_domains(app, settings)
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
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
    app.before_request(_read_json_body)
    app.before_request(_skip_read_only_transaction)
    app.after_request(_disable_caching)


def _read_json_body() -> None:
    """Wait for a slow client here, before authentication takes a database connection."""
    if request.is_json:
        request.get_data()
        # Werkzeug cuts a chunked body at the limit, and raises 413 only for a read beyond it.
        request.stream.read(1)


def _skip_read_only_transaction() -> None:
    """At READ COMMITTED a transaction gives reads no common snapshot.

    A GET route must not write in the request's session. An answer stream writes in its own.
    """
    if request.method == "GET":
        enable_autocommit()


def _disable_caching(response: Response) -> Response:
    """A phone's or browser's HTTP cache would keep tokens and chats on disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def _register_extensions(app: APIFlask, settings: Settings) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    jwt.init_app(app)
    limiter.init_app(app)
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
    app.cli.add_command(flag_commands)
