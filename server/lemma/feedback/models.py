"""The record of a thumbs down."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lemma.chats.models import Mode
from lemma.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class FeedbackRating(StrEnum):
    DOWN = "down"


class FeedbackReason(StrEnum):
    INCORRECT = "incorrect"
    NOT_HELPFUL = "not_helpful"
    OFFENSIVE = "offensive"
    OTHER = "other"


class FeedbackStatus(StrEnum):
    NEW = "new"
    REVIEWED = "reviewed"


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    rating: Mapped[FeedbackRating] = mapped_column(default=FeedbackRating.DOWN)
    reason: Mapped[FeedbackReason | None]
    comment: Mapped[str | None]
    status: Mapped[FeedbackStatus] = mapped_column(default=FeedbackStatus.NEW)
    # A copy of the answer's mode, so that the console filters and counts without a join.
    mode: Mapped[Mode]
    created_at: Mapped[Timestamp]
