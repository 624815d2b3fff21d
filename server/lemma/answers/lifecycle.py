"""An answer's status changes. Each is a compare-and-set on the status and the attempt number."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.orm import contains_eager

from lemma.accounts.models import User
from lemma.answers.content import AnswerContent, recover_content
from lemma.answers.event_log import EventLog
from lemma.answers.lease import Lease
from lemma.answers.schemas import EndEventSchema
from lemma.billing.models import Plan
from lemma.chats.models import Chat, Message, MessageStatus
from lemma.chats.service import record_answer
from lemma.database import db, get_current_time
from lemma.errors import ErrorCode
from lemma.extensions import get_settings
from lemma.live.service import notify_change
from lemma.observability import metrics
from lemma.usage.service import refund_quota

IN_PROGRESS_STATUSES = (MessageStatus.PENDING, MessageStatus.STREAMING)
# Literal values, not parameters, let a prepared statement use `ix_messages_in_progress`.
IS_IN_PROGRESS = Message.status.in_(
    bindparam("in_progress_statuses", IN_PROGRESS_STATUSES, literal_execute=True)
)

_IS_ATTEMPT = and_(
    Message.id == bindparam("answer_id"), Message.attempt_number == bindparam("answer_attempt")
)
_LOCK_USER = select(User.id).filter_by(id=bindparam("user_id")).with_for_update(key_share=True)
_CLAIM_ANSWER = (
    update(Message)
    .where(_IS_ATTEMPT, Message.status == MessageStatus.PENDING)
    .values(status=MessageStatus.STREAMING)
    .returning(Message)
    .execution_options(synchronize_session=False, populate_existing=True)
)
_LOCKED_ANSWER_QUERY = (
    select(Message)
    .where(_IS_ATTEMPT, Message.status.in_(bindparam("statuses")))
    .join(Message.chat)
    .options(contains_eager(Message.chat))
    .with_for_update(of=[Chat, Message], key_share=True)
    .execution_options(populate_existing=True)
)
_SUPERSEDE_MESSAGES = (
    update(Message)
    .filter_by(
        chat_id=bindparam("turn_chat_id"), turn_number=bindparam("turn"), is_superseded=False
    )
    .where(Message.id.not_in(bindparam("kept_ids")))
    .values(is_superseded=True)
    .execution_options(synchronize_session=False)
)


def lock_user(user_id: UUID) -> None:
    """Serialize the transactions that start or end a user's answers.

    Each takes this lock first, so their later locks on chats, messages and usage cannot deadlock.
    """
    db.session.execute(_LOCK_USER, {"user_id": user_id})


def get_seconds_since_queued(answer: Message) -> float:
    if answer.queued_at is None:
        raise ValueError(f"answer {answer.id} has no queued_at")
    return (get_current_time() - answer.queued_at).total_seconds()


def has_queue_timeout_elapsed(answer: Message) -> bool:
    settings = get_settings()
    timeout_seconds = (
        settings.premium_queue_timeout_seconds
        if answer.queued_plan is Plan.PREMIUM
        else settings.free_queue_timeout_seconds
    )
    return get_seconds_since_queued(answer) >= timeout_seconds


def claim_answer(answer_id: UUID, attempt_number: int) -> Message | None:
    """Move a pending answer to `streaming` in the current transaction."""
    return db.session.scalar(_CLAIM_ANSWER, _identify_attempt(answer_id, attempt_number))


def store_checkpoint(answer: Message, content: AnswerContent) -> bool:
    """Store partial content. Return False if the answer is no longer streaming."""
    updated_id = db.session.scalar(
        update(Message)
        .filter_by(
            id=answer.id, attempt_number=answer.attempt_number, status=MessageStatus.STREAMING
        )
        .values(content.dump_columns())
        .returning(Message.id)
    )
    db.session.commit()
    return updated_id is not None


def finish_answer(
    answer: Message,
    status: MessageStatus,
    *,
    error_code: ErrorCode | None = None,
    content: AnswerContent | None = None,
    expected_statuses: Collection[MessageStatus] = IN_PROGRESS_STATUSES,
) -> bool:
    """Give the attempt its final status and announce it. Return False if it already had one.

    Without `content`, the answer keeps what has been streamed.
    """
    lock_user(answer.user_id)
    locked_answer = db.session.scalar(
        _LOCKED_ANSWER_QUERY,
        _identify_attempt(answer.id, answer.attempt_number) | {"statuses": list(expected_statuses)},
    )
    if locked_answer is None:
        db.session.commit()
        return False
    _store_outcome(locked_answer, status, error_code, content or recover_content(locked_answer))
    db.session.commit()
    metrics.ANSWER_OUTCOMES.labels(answer.queued_plan, answer.mode, status, error_code or "").inc()
    EventLog(locked_answer).close(EndEventSchema(message=locked_answer))
    Lease(locked_answer.id, locked_answer.attempt_number).release()
    notify_answer_change(locked_answer)
    return True


def notify_answer_change(answer: Message) -> None:
    notify_change(answer.user_id, "messages", answer.chat_id)
    notify_change(answer.user_id, "chats")
    notify_change(answer.user_id, "usage")


def _identify_attempt(answer_id: UUID, attempt_number: int) -> dict[str, object]:
    """Return the parameters of `_IS_ATTEMPT`."""
    return {"answer_id": answer_id, "answer_attempt": attempt_number}


def _store_outcome(
    answer: Message, status: MessageStatus, error_code: ErrorCode | None, content: AnswerContent
) -> None:
    if status is MessageStatus.DONE or (status is MessageStatus.STOPPED and content.text):
        _supersede_other_turns(answer)
    if not content.is_chargeable and answer.charged_date:
        refund_quota(answer.user_id, answer.mode, answer.charged_date)
        answer.charged_date = None
    answer.status = status
    answer.error_code = error_code
    content.apply_to(answer)
    record_answer(answer.chat, answer)
    if content.attachment_id:
        db.session.flush()
        db.session.refresh(answer, ["attachment"])


def _supersede_other_turns(answer: Message) -> None:
    """Hide every other question and answer that has this answer's turn number."""
    question = db.session.get_one(Message, answer.question_id)
    if question.replaces_question_id is None and answer.attempt_number == 1:
        return  # The turn has no other message, and the statement would read the whole chat.
    parameters = {
        "turn_chat_id": answer.chat_id,
        "turn": answer.turn_number,
        "kept_ids": [answer.id, answer.question_id],
    }
    db.session.execute(_SUPERSEDE_MESSAGES, parameters)
