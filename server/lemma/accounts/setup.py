"""Registers the account routes and commands."""

from apiflask import APIFlask

from lemma.accounts.commands import account_commands
from lemma.accounts.routes import blueprint


def register_accounts(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(account_commands)
