"""Help articles. Migration 0003 installs the built-in ones."""

import uuid
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lemma.database import Base, Timestamp


class HelpCategory(StrEnum):
    USAGE = "usage"
    TROUBLESHOOTING = "troubleshooting"


class HelpArticle(Base):
    __tablename__ = "help_articles"

    # A built-in article's id is a slug, such as `privacy`, to which the app links.
    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid.uuid4()))
    category: Mapped[HelpCategory]
    title: Mapped[str]
    body: Mapped[str]
    order: Mapped[int]
    # Counts edits, so that a form opened before another editor's save is detected.
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[Timestamp]
