"""Request and response bodies of the chat routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lemma.chats.models import MessageStatus, Mode, Role
from lemma.errors import ErrorCode
from lemma.media.schemas import AttachmentSchema
from lemma.schemas import CleanText, Schema, SingleLineText, limit_length
from lemma.solver.results import Solution, StepCorrection

MAX_TITLE_LENGTH = 60
MAX_QUERY_LENGTH = 200

SearchText = Annotated[SingleLineText, limit_length(max_length=MAX_QUERY_LENGTH)]


class ChatSchema(Schema):
    id: UUID
    title: str
    title_edited: bool
    preview: str = Field(description="The start of the last message, as one line of plain text.")
    last_mode: Mode | None
    created_at: datetime
    updated_at: datetime


class MessageSchema(Schema):
    id: UUID
    chat_id: UUID
    turn_number: int = Field(description="Shared by a question and its answer; starts at 1.")
    role: Role
    mode: Mode
    text: str
    target_language: str | None
    attachment_id: UUID | None
    attachment: AttachmentSchema | None
    status: MessageStatus
    error_code: ErrorCode | None
    created_at: datetime
    is_voice_note: bool
    replaces_question_id: UUID | None
    is_continuation: bool
    question_id: UUID | None
    solution: Solution | None
    step_corrections: list[StepCorrection]
    photo_transcription: str | None
    is_verified: bool
    is_truncated: bool
    has_feedback: bool


class MessageMatchSchema(Schema):
    """A chat with a message that contains the query. The excerpt is `before + match + after`."""

    chat: ChatSchema
    message_id: UUID
    before: str
    match: str
    after: str


class ChatPageSchema(Schema):
    items: list[ChatSchema]
    next_cursor: str | None


class MessagePageSchema(Schema):
    items: list[MessageSchema]
    next_cursor: str | None


class MessageMatchListSchema(Schema):
    items: list[MessageMatchSchema]


class PageQuerySchema(Schema):
    cursor: CleanText = ""


class ChatListQuerySchema(PageQuerySchema):
    query: SearchText = ""


class MessageSearchQuerySchema(Schema):
    query: SearchText


class CreateChatSchema(Schema):
    id: UUID


class RenameChatSchema(Schema):
    title: Annotated[SingleLineText, limit_length(min_length=1, max_length=MAX_TITLE_LENGTH)]
