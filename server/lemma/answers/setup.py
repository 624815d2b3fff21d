"""Registers the answer routes."""

from apiflask import APIFlask

from lemma.answers.routes import blueprint
from lemma.settings import Settings


def register_answers(app: APIFlask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
