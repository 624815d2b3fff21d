"""The queries behind the console's feedback review."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, TypeAdapter
from sqlalchemy import func, select, tuple_, update

from lemma.chats.models import Chat, Message, Mode
from lemma.database import db
from lemma.feedback.models import Feedback, FeedbackReason, FeedbackStatus
from lemma.pagination import decode_cursor, split_page

PAGE_SIZE = 25

_FEEDBACK_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class FeedbackFilter(BaseModel):
    """Each field is a column of `Feedback`; None matches any value."""

    status: FeedbackStatus = FeedbackStatus.NEW
    reason: FeedbackReason | None = None
    mode: Mode | None = None


@dataclass(frozen=True)
class Turn:
    question: Message
    answer: Message


@dataclass(frozen=True)
class ReviewItem:
    feedback: Feedback
    # None once the user has deleted the chat.
    turn: Turn | None


def list_items(feedback_filter: FeedbackFilter, cursor: str) -> tuple[list[ReviewItem], str | None]:
    """Return one page, newest first, and the cursor of the next."""
    query = select(Feedback).filter_by(**feedback_filter.model_dump(exclude_none=True))
    if cursor:
        key = decode_cursor(cursor, _FEEDBACK_KEY)
        query = query.where(tuple_(Feedback.created_at, Feedback.id) < key)
    query = query.order_by(Feedback.created_at.desc(), Feedback.id.desc()).limit(PAGE_SIZE + 1)
    records = db.session.scalars(query).all()
    page, next_cursor = split_page(records, PAGE_SIZE, lambda item: (item.created_at, item.id))
    return _load_items(page), next_cursor


def count_by_option(feedback_filter: FeedbackFilter) -> dict[str, Counter[str | None]]:
    """For each field, count the records per value that match the filter's other fields."""
    field_names = list(FeedbackFilter.model_fields)
    columns = [getattr(Feedback, name) for name in field_names]
    query = select(*columns, func.count().label("record_count")).group_by(*columns)
    selected_values = feedback_filter.model_dump(exclude_none=True)
    counts: dict[str, Counter[str | None]] = {name: Counter() for name in field_names}
    for group in db.session.execute(query).mappings():
        mismatched_names = {name for name, value in selected_values.items() if group[name] != value}
        for name in field_names:
            matches_other_fields = mismatched_names <= {name}
            if matches_other_fields:
                counts[name][group[name]] += group["record_count"]
    return counts


def find_item(feedback_id: UUID) -> ReviewItem | None:
    feedback = db.session.get(Feedback, feedback_id)
    return _load_items([feedback])[0] if feedback else None


def set_status(feedback_id: UUID, status: FeedbackStatus) -> None:
    db.session.execute(update(Feedback).filter_by(id=feedback_id).values(status=status))
    db.session.commit()


def _load_items(records: Sequence[Feedback]) -> list[ReviewItem]:
    """The console's only access to messages, so that no page can show a deleted chat."""
    answers = _load_messages([record.message_id for record in records])
    questions = _load_messages([answer.question_id for answer in answers.values()])
    turns = {
        answer.id: Turn(questions[answer.question_id], answer)
        for answer in answers.values()
        if answer.question_id is not None and answer.question_id in questions
    }
    return [ReviewItem(record, turns.get(record.message_id)) for record in records]


def _load_messages(message_ids: Sequence[UUID | None]) -> dict[UUID, Message]:
    query = select(Message).join(Message.chat)
    query = query.where(Message.id.in_(message_ids), Chat.deleted_at.is_(None))
    return {message.id: message for message in db.session.scalars(query)}
