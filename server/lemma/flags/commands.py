"""The operator's `flask flag` commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from lemma.database import db
from lemma.flags.models import FeatureFlag, FeatureKey

flag_commands = AppGroup("flag", help="List and switch preview features.")


@flag_commands.command("list")
def list_flags() -> None:
    """Show who has each feature."""
    for flag in db.session.scalars(select(FeatureFlag).order_by(FeatureFlag.key)):
        click.echo(_describe_flag(flag))


@flag_commands.command("set")
@click.argument("key", type=click.Choice([key.value for key in FeatureKey]))
@click.argument("audience", type=click.Choice(["off", "premium", "everyone"]))
def set_flag(key: str, audience: str) -> None:
    """Offer a feature to nobody, to subscribers or to everyone."""
    flag = FeatureFlag(
        key=FeatureKey(key), enabled=audience != "off", premium_only=audience != "everyone"
    )
    db.session.merge(flag)
    db.session.commit()
    click.echo(_describe_flag(flag))


def _describe_flag(flag: FeatureFlag) -> str:
    audience = "premium" if flag.premium_only else "everyone"
    return f"{flag.key}: {audience if flag.enabled else 'off'}"
