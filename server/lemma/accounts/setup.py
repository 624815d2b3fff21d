"""Registers the account routes and the account and feature flag commands."""

from apiflask import APIFlask

from lemma.accounts.commands import account_commands
from lemma.accounts.routes import blueprint
from lemma.flags.commands import flag_commands


def register_accounts(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(account_commands)
    app.cli.add_command(flag_commands)
