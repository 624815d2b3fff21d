"""Registers the console's pages, its session cookie and the editor commands."""

from apiflask import APIFlask

from lemma.console import feedback_pages, help_pages
from lemma.console.commands import editor_commands
from lemma.console.rendering import render_markdown
from lemma.console.routes import blueprint, csrf
from lemma.settings import Settings

blueprint.register_blueprint(feedback_pages.blueprint)
blueprint.register_blueprint(help_pages.blueprint)


def register_console(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="console_session",
        SESSION_COOKIE_PATH="/console",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.console_cookie_secure,
        # Only the console checks CSRF tokens: the API has no cookies.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as the cookie, so that a long edit can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    app.add_template_filter(render_markdown, "markdown")
    app.register_blueprint(blueprint)
    app.cli.add_command(editor_commands)
