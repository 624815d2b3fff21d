"""Create the feedback, help and editor tables, and install the built-in help articles"""

from datetime import UTC, datetime
from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ARTICLES_DIRECTORY = Path(__file__).parent.parent / "help_articles"


def read_article(path: Path) -> dict[str, object]:
    """Read `CATEGORY/ORDER-ID.md`, whose first line is the title as a heading."""
    order, article_id = path.stem.split("-", 1)
    heading, body = path.read_text(encoding="utf-8").split("\n", 1)
    return {
        "id": article_id,
        "category": path.parent.name,
        "title": heading.removeprefix("# "),
        "body": body.strip(),
        "order": int(order),
        "version": 1,
        "updated_at": datetime.now(UTC),
    }


def upgrade() -> None:
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "message_id",
            sa.Uuid(),
            sa.ForeignKey("messages.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("rating", sa.String(length=32), nullable=False),
        sa.Column("reason", sa.String(length=32)),
        sa.Column("comment", sa.Text()),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("mode", sa.String(length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_feedback_status_created_at_id", "status", "created_at", "id"),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "editor_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "editor_id",
            sa.Uuid(),
            sa.ForeignKey("editors.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    help_articles = op.create_table(
        "help_articles",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    # A migration runs once, so a later deployment never overwrites or restores an article.
    paths = ARTICLES_DIRECTORY.glob("*/*.md")
    op.bulk_insert(help_articles, [read_article(path) for path in paths])


def downgrade() -> None:
    op.drop_table("help_articles")
    op.drop_table("editor_sessions")
    op.drop_table("editors")
    op.drop_table("feedback")
