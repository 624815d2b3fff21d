"""The Alembic environment. Flask-Migrate runs it inside the application context."""

from typing import Literal

import sqlalchemy as sa
from alembic import context
from flask import current_app

from lemma.database import db


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write an enum column as the string that it is in the database."""
    if kind == "type" and isinstance(item, sa.Enum):
        return f"sa.String(length={item.length})"
    return False


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_item=render_item,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
