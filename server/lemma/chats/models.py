"""Chats and messages."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lemma.billing.models import Plan
from lemma.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey
from lemma.errors import ErrorCode
from lemma.media.models import Attachment


class Mode(StrEnum):
    ASK = "ask"
    MATH = "math"
    TRANSLATE = "translate"
    SUMMARIZE = "summarize"
    PARAPHRASE = "paraphrase"
    CORRECT = "correct"
    WRITE = "write"
    IMAGE = "image"


class Role(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    PENDING = "pending"
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"
    STOPPED = "stopped"


class Chat(Base):
    __tablename__ = "chats"
    __table_args__ = (
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    title: Mapped[str]
    title_edited: Mapped[bool] = mapped_column(default=False)
    # `title` without case and accents.
    search_title: Mapped[str]
    preview: Mapped[str] = mapped_column(default="")
    # None until the first question.
    last_mode: Mapped[Mode | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]


class Message(Base):
    """A question (role `user`) or the answer to one (role `assistant`)."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "chat_id", "sequence_number"),
        Index(None, "user_id", "sequence_number"),
        Index(None, "attachment_id", postgresql_where=text("attachment_id IS NOT NULL")),
        Index(
            "ix_messages_in_progress",
            "user_id",
            postgresql_where=text("status IN ('pending', 'streaming')"),
        ),
        Index(
            "ix_messages_search",
            "user_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=text("search_text IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    user_id: Mapped[UserForeignKey]
    # Orders messages; unlike `created_at` it has no ties.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # A question and its answer share a turn number, counted from 1 in each chat.
    turn_number: Mapped[int]
    role: Mapped[Role]
    mode: Mapped[Mode]
    text: Mapped[str] = mapped_column(default="")
    # `photo_transcription` and `text` without markup. None until the text is final.
    plain_text: Mapped[str | None] = mapped_column(deferred=True)
    # `plain_text` without case and accents.
    search_text: Mapped[str | None] = mapped_column(deferred=True)
    target_language: Mapped[str | None]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id"))
    status: Mapped[MessageStatus]
    error_code: Mapped[ErrorCode | None]
    # True once an edited, regenerated or continued turn has taken this turn's position.
    is_superseded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]

    # Questions only.
    is_voice_note: Mapped[bool] = mapped_column(default=False)
    replaces_question_id: Mapped[UUID | None]
    is_continuation: Mapped[bool] = mapped_column(default=False)

    # Answers only.
    question_id: Mapped[UUID | None] = mapped_column(unique=True)
    solution: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    step_corrections: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    photo_transcription: Mapped[str | None]
    is_verified: Mapped[bool] = mapped_column(default=False)
    is_truncated: Mapped[bool] = mapped_column(default=False)
    has_feedback: Mapped[bool] = mapped_column(default=False)
    attempt_number: Mapped[int] = mapped_column(default=1)
    queued_at: Mapped[datetime | None]
    queued_plan: Mapped[Plan | None]
    # The UTC day that was charged. None while the answer is refunded.
    charged_date: Mapped[date | None]

    chat: Mapped[Chat] = relationship()
    attachment: Mapped[Attachment | None] = relationship(lazy="joined")
