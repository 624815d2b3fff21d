"""Loads a chat's recent turns and fits them, with the question, into the model's context."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.orm import lazyload

from lemma.accounts.models import User
from lemma.answers import prompts
from lemma.chats.models import Message, MessageStatus, Mode, Role
from lemma.database import db
from lemma.extensions import get_settings
from lemma.inference.text import PromptMessage
from lemma.media.service import read_attachment
from lemma.solver.results import Solution

CONTEXT_MESSAGE_COUNT = 20
# Tokenizers differ. This is one token per CJK character, and an overestimate for English.
BYTES_PER_TOKEN = 3
TOKENS_PER_PHOTO = 1000

_QUESTION_QUERY = (
    select(Message, User)
    .join_from(Message, User)
    .where(Message.id == bindparam("question_id"))
    .options(lazyload(User.subscription))
)


@dataclass(frozen=True)
class Turn:
    question: Message
    # Empty if the answer failed or was stopped before any text.
    answer_text: str


@dataclass(frozen=True)
class AnswerContext:
    """All that generation needs from the database, so that it holds no connection."""

    user: User
    question: Message
    # Oldest first.
    history: list[Turn]
    # The truncated text that a continuation extends.
    text_prefix: str


def load_context(answer: Message) -> AnswerContext:
    question, user = db.session.execute(_QUESTION_QUERY, {"question_id": answer.question_id}).one()
    truncated_answer = find_truncated_answer(question) if question.is_continuation else None
    return AnswerContext(
        user=user,
        question=question,
        history=_load_history(question) if question.turn_number > 1 else [],
        text_prefix=truncated_answer.text if truncated_answer else "",
    )


def find_truncated_answer(question: Message) -> Message | None:
    """Return the visible, truncated answer that has `question`'s turn number."""
    return db.session.scalar(
        select(Message).filter_by(
            chat_id=question.chat_id,
            turn_number=question.turn_number,
            is_superseded=False,
            is_truncated=True,
        )
    )


def create_prompt(context: AnswerContext, solution: Solution | None) -> list[PromptMessage]:
    """Return the system prompt, the newest turns that fit and the question."""
    system_prompt = prompts.create_system_prompt(context.user, context.question, solution)
    current_turn = Turn(context.question, context.text_prefix)
    settings = get_settings()
    remaining_tokens = (
        settings.text_model_context_tokens
        - settings.text_model_max_output_tokens
        - _estimate_text_tokens(system_prompt)
        - _estimate_turn_tokens(current_turn)
    )
    turns = [current_turn]
    for turn in reversed(context.history):
        remaining_tokens -= _estimate_turn_tokens(turn)
        if remaining_tokens < 0:
            break
        turns.insert(0, turn)

    messages = [PromptMessage("system", system_prompt)]
    for turn in turns:
        question_text = prompts.format_question(turn.question)
        messages.append(PromptMessage("user", question_text, read_photos(turn.question)))
        if turn.answer_text:
            messages.append(PromptMessage("assistant", turn.answer_text))
    if context.text_prefix:
        messages.append(PromptMessage("user", prompts.CONTINUATION_REQUEST))
    return messages


def read_photos(question: Message) -> tuple[bytes, ...]:
    return (read_attachment(question.attachment),) if question.attachment else ()


def _load_history(question: Message) -> list[Turn]:
    messages = db.session.scalars(
        select(Message)
        .filter_by(chat_id=question.chat_id, is_superseded=False)
        .where(Message.turn_number < question.turn_number)
        .order_by(Message.sequence_number.desc())
        .limit(CONTEXT_MESSAGE_COUNT)
    ).all()
    answer_texts = {
        message.question_id: _get_answer_text(message)
        for message in messages
        if message.role is Role.ASSISTANT
    }
    turns: dict[int, Turn] = {}
    for message in messages:
        # A failed replacement shares its turn number with the older turn, which overwrites it.
        if message.role is Role.USER:
            turns[message.turn_number] = Turn(message, answer_texts.get(message.id, ""))
    return list(reversed(turns.values()))


def _get_answer_text(answer: Message) -> str:
    if answer.mode is Mode.IMAGE and answer.attachment_id:
        return prompts.GENERATED_IMAGE_NOTE
    return "" if answer.status is MessageStatus.FAILED else answer.text


def _estimate_turn_tokens(turn: Turn) -> int:
    text = prompts.format_question(turn.question) + turn.answer_text
    return _estimate_text_tokens(text) + (TOKENS_PER_PHOTO if turn.question.attachment else 0)


def _estimate_text_tokens(text: str) -> int:
    return len(text.encode()) // BYTES_PER_TOKEN
