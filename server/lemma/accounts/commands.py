"""The operator's `flask account` commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import Text, or_, select

from lemma.accounts.deletion import delete_account
from lemma.accounts.models import User
from lemma.database import db

account_commands = AppGroup("account", help="Manage users' accounts.")


@account_commands.command("delete")
@click.argument("email_or_id")
def delete_user_account(email_or_id: str) -> None:
    """Delete an account with its chats, feedback and media, at its owner's request."""
    user = get_user_by_argument(email_or_id)
    click.confirm(f"Delete user {user.id} ({user.auth_id})? This cannot be undone.", abort=True)
    delete_account(user)
    click.echo(f"User {user.id} is deleted.")


def get_user_by_argument(email_or_id: str) -> User:
    value = email_or_id.strip().lower()
    query = select(User).where(or_(User.email == value, User.id.cast(Text) == value))
    users = db.session.scalars(query).all()
    if not users:
        raise click.ClickException(f"no user has the email or id {value!r}")
    if len(users) > 1:
        matches = ", ".join(f"{user.id} ({user.auth_id})" for user in users)
        raise click.ClickException(f"several users have the email {value!r}; pass an id: {matches}")
    return users[0]
