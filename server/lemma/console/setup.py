"""Registers the console routes."""

from apiflask import APIFlask

from lemma.console.routes import blueprint
from lemma.settings import Settings


def register_console(app: APIFlask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
