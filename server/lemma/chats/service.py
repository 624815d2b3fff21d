"""Creates, lists, renames and deletes chats, and keeps their titles and previews current."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Row, bindparam, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased, contains_eager

from lemma.accounts.models import User
from lemma.chats.models import Chat, Message, Mode
from lemma.chats.plain_text import convert_to_plain_text
from lemma.chats.schemas import ChatPageSchema, ChatSchema, MessagePageSchema, MessageSchema
from lemma.chats.search import fold_text
from lemma.database import db, get_current_time
from lemma.errors import NotFoundError
from lemma.live.service import notify_change
from lemma.media.models import Attachment
from lemma.pagination import decode_cursor, split_page
from lemma.text import collapse_whitespace, truncate_graphemes

PAGE_SIZE = 30
AUTOMATIC_TITLE_LENGTH = 40
PREVIEW_LENGTH = 120
NEW_CHAT_TITLE = "New chat"
PHOTO_LABEL = "Photo"
IMAGE_LABEL = "Image"

_CHAT_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])
_MESSAGE_KEY: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])

OWN_CHAT_QUERY = select(Chat).filter_by(
    id=bindparam("chat_id"), user_id=bindparam("user_id"), deleted_at=None
)
_INSERT_CHAT = insert(Chat).on_conflict_do_nothing().returning(Chat)
_ATTACHMENT = aliased(Attachment, name="attachment")
# Pages select only their schema's columns: rows cost half as much to serialize as instances.
_CHAT_PAGE_QUERY = (
    select(*(column for column in Chat.__table__.c if column.name in ChatSchema.model_fields))
    .filter_by(user_id=bindparam("user_id"), deleted_at=None)
    .order_by(Chat.updated_at.desc(), Chat.id.desc())
    .limit(PAGE_SIZE + 1)
)
_MESSAGE_PAGE_QUERY = (
    select(*(column for column in Message.__table__.c if column.name in MessageSchema.model_fields))
    .filter_by(chat_id=bindparam("chat_id"), is_superseded=False)
    .add_columns(Message.sequence_number, _ATTACHMENT)
    .outerjoin(_ATTACHMENT, Message.attachment_id == _ATTACHMENT.id)
    .order_by(Message.sequence_number.desc())
    .limit(PAGE_SIZE + 1)
)


def get_chat(user: User, chat_id: UUID) -> Chat:
    chat = db.session.scalar(OWN_CHAT_QUERY, {"chat_id": chat_id, "user_id": user.id})
    if chat is None:
        raise NotFoundError("chat", chat_id)
    return chat


def get_message(user: User, message_id: UUID) -> Message:
    message = db.session.scalar(
        select(Message)
        .join(Message.chat)
        .options(contains_eager(Message.chat))
        .where(Message.id == message_id, Chat.user_id == user.id, Chat.deleted_at.is_(None))
    )
    if message is None:
        raise NotFoundError("message", message_id)
    return message


def insert_chat(user: User, chat_id: UUID) -> Chat | None:
    """Add a chat to the current transaction. Return None if `chat_id` already exists."""
    values = {
        "id": chat_id,
        "user_id": user.id,
        "title": NEW_CHAT_TITLE,
        "search_title": fold_text(NEW_CHAT_TITLE),
    }
    return db.session.scalar(_INSERT_CHAT, values)


def create_chat(user: User, chat_id: UUID) -> Chat:
    chat = insert_chat(user, chat_id) or get_chat(user, chat_id)
    db.session.commit()
    notify_change(user.id, "chats")
    return chat


def list_chats(user: User, title_query: str, cursor: str) -> ChatPageSchema:
    query = _CHAT_PAGE_QUERY
    if title_query:
        query = query.where(Chat.search_title.contains(fold_text(title_query), autoescape=True))
    if cursor:
        query = query.where(tuple_(Chat.updated_at, Chat.id) < decode_cursor(cursor, _CHAT_KEY))
    rows = db.session.execute(query, {"user_id": user.id}).all()
    page, next_cursor = split_page(rows, PAGE_SIZE, lambda row: (row.updated_at, row.id))
    return ChatPageSchema(items=_convert_to_dicts(page), next_cursor=next_cursor)


def list_messages(chat: Chat, cursor: str) -> MessagePageSchema:
    query = _MESSAGE_PAGE_QUERY
    if cursor:
        query = query.where(Message.sequence_number < decode_cursor(cursor, _MESSAGE_KEY))
    rows = db.session.execute(query, {"chat_id": chat.id}).all()
    page, next_cursor = split_page(rows, PAGE_SIZE, lambda row: row.sequence_number)
    return MessagePageSchema(items=_convert_to_dicts(page), next_cursor=next_cursor)


def rename_chat(chat: Chat, title: str) -> None:
    _set_title(chat, title)
    chat.title_edited = True
    db.session.commit()
    notify_change(chat.user_id, "chats")


def delete_chat(chat: Chat) -> None:
    """Hide the chat at once; `purge_deleted_chats` removes its rows later."""
    chat.deleted_at = get_current_time()
    db.session.commit()
    notify_change(chat.user_id, "chats")


def record_question(chat: Chat, question: Message) -> None:
    """Index a new question and show it in the chat list. The caller locks `chat` and commits."""
    text = collapse_whitespace(question.text)
    _index_message(question, text)
    if question.turn_number == 1 and (text or chat.last_mode is None):
        _set_automatic_title(chat, text or PHOTO_LABEL)
    chat.last_mode = question.mode
    _set_preview(chat, text or PHOTO_LABEL)


def record_answer(chat: Chat, answer: Message) -> None:
    """Index an answer that has ended and show it in the chat list. The caller commits."""
    text = convert_to_plain_text(answer.text)
    transcription = collapse_whitespace(answer.photo_transcription or "")
    _index_message(answer, f"{transcription} {text}".strip())
    if transcription and answer.turn_number == 1 and chat.title == PHOTO_LABEL:
        _set_automatic_title(chat, transcription)
    if answer.mode is Mode.IMAGE and answer.attachment_id:
        _set_preview(chat, IMAGE_LABEL)
    elif answer.solution and answer.is_verified:
        _set_preview(chat, f"Answer: {answer.solution['answerText']}")
    elif text:
        _set_preview(chat, text)


def _convert_to_dicts(rows: Sequence[Row[Any]]) -> list[dict[str, Any]]:
    """Return what `Row._asdict` would for each row, in a third of its time."""
    column_names = rows[0]._fields if rows else ()
    return [dict(zip(column_names, row, strict=True)) for row in rows]


def _index_message(message: Message, plain_text: str) -> None:
    message.plain_text = plain_text
    message.search_text = fold_text(plain_text)


def _set_automatic_title(chat: Chat, text: str) -> None:
    if not chat.title_edited:
        _set_title(chat, truncate_graphemes(text, AUTOMATIC_TITLE_LENGTH).rstrip())


def _set_title(chat: Chat, title: str) -> None:
    chat.title = title
    chat.search_title = fold_text(title)


def _set_preview(chat: Chat, text: str) -> None:
    chat.preview = truncate_graphemes(text, PREVIEW_LENGTH)
    chat.updated_at = get_current_time()
