"""The operator's `flask editor` commands."""

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from lemma.accounts.schemas import EmailAddress
from lemma.console import service
from lemma.console.models import Editor
from lemma.database import db

MIN_PASSWORD_LENGTH = 12

editor_commands = AppGroup("editor", help="Manage who can sign in to the support console.")


def _parse_email(value: str) -> str:
    try:
        email: str = TypeAdapter(EmailAddress).validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(f"{value!r} is not an email address") from error
    return email


def _parse_password(value: str) -> str:
    if len(value) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"password is shorter than {MIN_PASSWORD_LENGTH} characters")
    return value


@editor_commands.command("create")
@click.argument("email", type=_parse_email)
@click.password_option(type=_parse_password)
def create_editor(email: str, password: str) -> None:
    """Add an editor. Prompts for the password."""
    if service.find_editor(email):
        raise click.ClickException(f"editor {email} already exists")
    service.create_editor(email, password)
    click.echo(f"{email} can sign in at /console/login.")


@editor_commands.command("set-password")
@click.argument("email", type=_parse_email)
@click.password_option(type=_parse_password)
def set_password(email: str, password: str) -> None:
    """Replace an editor's password and end their sessions."""
    service.change_password(_get_editor(email), password)
    click.echo(f"Changed the password of {email}.")


@editor_commands.command("delete")
@click.argument("email", type=_parse_email)
def delete_editor(email: str) -> None:
    """Remove an editor and end their sessions."""
    service.delete_editor(_get_editor(email))
    click.echo(f"Deleted {email}.")


@editor_commands.command("list")
def list_editors() -> None:
    """Print each editor's email."""
    for email in db.session.scalars(select(Editor.email).order_by(Editor.email)):
        click.echo(email)


def _get_editor(email: str) -> Editor:
    editor = service.find_editor(email)
    if editor is None:
        raise click.ClickException(f"no editor has the email {email}")
    return editor
