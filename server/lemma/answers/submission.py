"""Accepts questions and retries: validates, charges, stores and enqueues them."""

from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, exists, select
from sqlalchemy.exc import IntegrityError

from lemma.accounts.models import User
from lemma.answers.content import AnswerContent
from lemma.answers.context import find_truncated_answer
from lemma.answers.event_log import EventLog
from lemma.answers.lifecycle import (
    IN_PROGRESS_STATUSES,
    IS_IN_PROGRESS,
    lock_user,
    notify_answer_change,
)
from lemma.answers.schemas import AcceptedEventSchema, SendQuestionSchema
from lemma.answers.service import get_answer
from lemma.answers.tasks import generate_answer
from lemma.chats.models import Chat, Message, MessageStatus, Mode, Role
from lemma.chats.service import OWN_CHAT_QUERY, insert_chat, record_question
from lemma.database import db, get_current_time
from lemma.errors import ApiError, ErrorCode, NotFoundError
from lemma.media.image_generation import check_image_request
from lemma.media.service import get_photo
from lemma.queues import Queue
from lemma.usage.service import reserve_quota

MAX_ANSWERS_IN_PROGRESS = 3

_LOCKED_CHAT_QUERY = OWN_CHAT_QUERY.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
_CHAT_STATE_QUERY = select(
    exists().where(Message.id == bindparam("question_id")).label("is_question_stored"),
    select(Message.turn_number)
    .filter_by(chat_id=bindparam("chat_id"))
    .order_by(Message.sequence_number.desc())
    .limit(1)
    .label("last_turn_number"),
)
_BUSY_CHATS_QUERY = (
    select(Message.chat_id).filter_by(user_id=bindparam("user_id")).where(IS_IN_PROGRESS)
)


def submit_question(
    user: User, chat_id: UUID, request: SendQuestionSchema
) -> tuple[Message, Message]:
    """Return the question and its answer. A repeated `request.id` returns the stored pair."""
    lock_user(user.id)
    if request.starts_chat and (new_chat := insert_chat(user, chat_id)):
        return _store_turn(user, new_chat, request, last_turn_number=0)

    chat = _lock_chat(user, chat_id)
    state_parameters = {"question_id": request.id, "chat_id": chat.id}
    state = db.session.execute(_CHAT_STATE_QUERY, state_parameters).one()
    if state.is_question_stored:
        return _get_stored_turn(chat, request.id)
    return _store_turn(user, chat, request, state.last_turn_number or 0)


def retry_answer(user: User, message_id: UUID) -> tuple[Message, Message]:
    """Start a new attempt at a failed answer. A repeated retry attaches to that attempt."""
    lock_user(user.id)
    answer = get_answer(user, message_id)
    question = db.session.get_one(Message, answer.question_id)
    if answer.status in IN_PROGRESS_STATUSES and answer.attempt_number > 1:
        return question, answer
    if answer.status is not MessageStatus.FAILED or answer.is_superseded:
        raise _create_state_error(f"answer {answer.id} is superseded or has not failed")

    _lock_chat(user, answer.chat_id)
    _admit_answer(user, answer)
    answer.attempt_number += 1
    answer.error_code = None
    answer.plain_text = answer.search_text = None
    AnswerContent().apply_to(answer)
    _enqueue_answer(user, question, answer)
    return question, answer


def _store_turn(
    user: User, chat: Chat, request: SendQuestionSchema, last_turn_number: int
) -> tuple[Message, Message]:
    turn_number = _get_turn_number(chat, request, last_turn_number)
    question = _create_question(user, chat, request, turn_number)
    answer = Message(
        id=uuid4(),
        chat_id=chat.id,
        user_id=user.id,
        turn_number=question.turn_number,
        role=Role.ASSISTANT,
        mode=question.mode,
        target_language=question.target_language,
        question_id=question.id,
        attachment=None,
    )
    _admit_answer(user, answer)
    record_question(chat, question)
    db.session.add_all([question, answer])
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):  # Another chat has a message with this id.
            raise NotFoundError("question", request.id) from error
        raise
    _enqueue_answer(user, question, answer)
    return question, answer


def _lock_chat(user: User, chat_id: UUID) -> Chat:
    """Keep a concurrent rename or deletion waiting until the question is stored."""
    chat = db.session.scalar(_LOCKED_CHAT_QUERY, {"chat_id": chat_id, "user_id": user.id})
    if chat is None:
        raise NotFoundError("chat", chat_id)
    return chat


def _get_stored_turn(chat: Chat, question_id: UUID) -> tuple[Message, Message]:
    answer = db.session.scalar(select(Message).filter_by(question_id=question_id, chat_id=chat.id))
    if answer is None:
        raise NotFoundError("question", question_id)
    return db.session.get_one(Message, question_id), answer


def _create_question(
    user: User, chat: Chat, request: SendQuestionSchema, turn_number: int
) -> Message:
    target_language = request.target_language or user.answer_language
    return Message(
        id=request.id,
        chat_id=chat.id,
        user_id=user.id,
        turn_number=turn_number,
        role=Role.USER,
        mode=request.mode,
        text=request.text,
        target_language=target_language if request.mode is Mode.TRANSLATE else None,
        attachment=get_photo(user, request.attachment_id) if request.attachment_id else None,
        status=MessageStatus.DONE,
        is_voice_note=request.is_voice_note,
        replaces_question_id=request.replaces_question_id,
        is_continuation=request.is_continuation,
    )


def _get_turn_number(chat: Chat, request: SendQuestionSchema, last_turn_number: int) -> int:
    if request.replaces_question_id is None:
        return last_turn_number + 1

    replaced = db.session.scalar(
        select(Message).filter_by(id=request.replaces_question_id, chat_id=chat.id, role=Role.USER)
    )
    if replaced is None:
        raise NotFoundError("question", request.replaces_question_id)
    if replaced.turn_number != last_turn_number or replaced.is_superseded:
        raise _create_state_error(f"question {replaced.id} is not in the chat's last turn")
    if request.is_continuation and find_truncated_answer(replaced) is None:
        raise _create_state_error(f"the answer to question {replaced.id} is not truncated")
    return replaced.turn_number


def _admit_answer(user: User, answer: Message) -> None:
    """Apply the limits, charge the answer unless it is charged already, and make it pending."""
    if answer.mode is Mode.IMAGE:
        check_image_request(user)
    charged_date = answer.charged_date or reserve_quota(user, answer.mode)
    busy_chat_ids = db.session.scalars(_BUSY_CHATS_QUERY, {"user_id": user.id}).all()
    if answer.chat_id in busy_chat_ids:
        message = f"chat {answer.chat_id} has an answer in progress"
        raise ApiError(409, ErrorCode.ANSWER_IN_PROGRESS, message)
    if len(busy_chat_ids) >= MAX_ANSWERS_IN_PROGRESS:
        message = f"user has {MAX_ANSWERS_IN_PROGRESS} answers in progress"
        raise ApiError(429, ErrorCode.TOO_MANY_ANSWERS, message)
    answer.charged_date = charged_date
    answer.status = MessageStatus.PENDING
    answer.queued_at = get_current_time()
    answer.queued_plan = user.plan


def _enqueue_answer(user: User, question: Message, answer: Message) -> None:
    # Before the commit: without Redis the request fails and nothing is stored or charged.
    EventLog(answer).create(AcceptedEventSchema(question=question, answer=answer))
    db.session.commit()
    generate_answer.apply_async(
        (str(answer.id), answer.attempt_number), queue=Queue(user.plan).value
    )
    notify_answer_change(answer)


def _create_state_error(message: str) -> ApiError:
    return ApiError(409, ErrorCode.INVALID_MESSAGE_STATE, message)
