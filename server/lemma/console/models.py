"""Support editors, who are separate from the app's users, and their sessions."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lemma.database import Base, Timestamp, UuidPrimaryKey


class Editor(Base):
    __tablename__ = "editors"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[Timestamp]


class EditorSession(Base):
    """A session cookie is valid only while its row exists."""

    __tablename__ = "editor_sessions"

    id: Mapped[UuidPrimaryKey]
    editor_id: Mapped[UUID] = mapped_column(
        ForeignKey("editors.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Timestamp]

    editor: Mapped[Editor] = relationship(lazy="joined", innerjoin=True)
