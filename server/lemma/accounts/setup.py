"""Registers the account routes."""

from apiflask import APIFlask

from lemma.accounts.routes import blueprint
from lemma.settings import Settings


def register_accounts(app: APIFlask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
