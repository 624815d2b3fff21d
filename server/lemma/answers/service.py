"""Stops and expires answers that are in progress."""

from uuid import UUID

from sqlalchemy import select

from lemma.accounts.models import User
from lemma.answers.lease import Lease
from lemma.answers.lifecycle import IS_IN_PROGRESS, finish_answer, has_queue_timeout_elapsed
from lemma.chats.models import Chat, Message, MessageStatus, Role
from lemma.chats.service import get_message
from lemma.database import db
from lemma.errors import ErrorCode, NotFoundError


def get_answer(user: User, message_id: UUID) -> Message:
    message = get_message(user, message_id)
    if message.role is not Role.ASSISTANT:
        raise NotFoundError("answer", message_id)
    return message


def list_answers_in_progress(**filters: UUID) -> list[Message]:
    return list(db.session.scalars(select(Message).filter_by(**filters).where(IS_IN_PROGRESS)))


def stop_answer(user: User, message_id: UUID) -> Message:
    """Stop the answer if it is in progress, and return it with its final status."""
    finish_answer(get_answer(user, message_id), MessageStatus.STOPPED)
    db.session.expire_all()
    return get_answer(user, message_id)


def stop_chat_answers(chat: Chat) -> None:
    for answer in list_answers_in_progress(user_id=chat.user_id, chat_id=chat.id):
        finish_answer(answer, MessageStatus.STOPPED)


def stop_user_answers(user: User) -> None:
    for answer in list_answers_in_progress(user_id=user.id):
        finish_answer(answer, MessageStatus.STOPPED)


def expire_answer_if_stale(answer: Message) -> None:
    """Fail an answer that has been queued for too long, or whose worker has died."""
    if answer.status is MessageStatus.PENDING and has_queue_timeout_elapsed(answer):
        error_code = ErrorCode.QUEUE_TIMEOUT
    elif (
        answer.status is MessageStatus.STREAMING
        and not Lease(answer.id, answer.attempt_number).is_held()
    ):
        error_code = ErrorCode.ANSWER_INTERRUPTED
    else:
        return
    finish_answer(
        answer, MessageStatus.FAILED, error_code=error_code, expected_statuses=[answer.status]
    )
