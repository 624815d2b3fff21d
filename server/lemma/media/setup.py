"""Registers the media routes."""

from apiflask import APIFlask

from lemma.media.routes import blueprint
from lemma.settings import Settings


def register_media(app: APIFlask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
