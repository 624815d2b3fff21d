"""Registers the billing routes and commands."""

from apiflask import APIFlask

from lemma.billing.commands import subscription_commands
from lemma.billing.routes import blueprint


def register_billing(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.cli.add_command(subscription_commands)
