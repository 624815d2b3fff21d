"""Runs one attempt at an answer in a worker, from the claim to the final status."""

import logging
from uuid import UUID

from redis import RedisError

from lemma.answers.context import load_context
from lemma.answers.lease import Lease
from lemma.answers.lifecycle import (
    claim_answer,
    finish_answer,
    get_seconds_since_queued,
    has_queue_timeout_elapsed,
)
from lemma.answers.text_generation import TextGeneration
from lemma.answers.writer import AnswerWriter
from lemma.chats.models import Message, MessageStatus, Mode
from lemma.database import db
from lemma.errors import ErrorCode
from lemma.extensions import get_settings
from lemma.inference.cancellation import CancelledError
from lemma.inference.errors import InferenceError
from lemma.inference.text_client import HttpTextModel
from lemma.media.image_generation import generate_image
from lemma.media.service import delete_attachment
from lemma.observability import metrics

logger = logging.getLogger(__name__)


def run_attempt(answer_id: UUID, attempt_number: int) -> None:
    # Acquired before the claim, so a streaming answer without a lease has lost its worker.
    lease = Lease(answer_id, attempt_number)
    if not lease.acquire():
        return
    answer = claim_answer(answer_id, attempt_number)
    if answer is None:
        return
    metrics.QUEUE_WAIT.labels(answer.queued_plan).observe(get_seconds_since_queued(answer))
    context = load_context(answer)
    db.session.commit()
    if has_queue_timeout_elapsed(answer):
        finish_answer(answer, MessageStatus.FAILED, error_code=ErrorCode.QUEUE_TIMEOUT)
        return

    writer = AnswerWriter(answer, lease)
    image = None
    try:
        with writer:
            if answer.mode is Mode.IMAGE:
                image = generate_image(answer.user_id, context.question.text, writer.cancellation)
                writer.content.attachment_id = image.id
            else:
                TextGeneration(HttpTextModel(get_settings()), context, writer).run()
    except Exception as error:
        db.session.rollback()
        _fail_answer(answer, writer, error)
        return
    is_stored = finish_answer(answer, MessageStatus.DONE, content=writer.content)
    if image and not is_stored:
        delete_attachment(image)


def _fail_answer(answer: Message, writer: AnswerWriter, error: Exception) -> None:
    if isinstance(error, InferenceError):
        logger.warning("answer %s failed with %s: %s", answer.id, error.code, error)
        error_code = error.code
    elif isinstance(error, CancelledError | RedisError):
        # A stopped or deleted answer is no longer in progress, so `finish_answer` ignores it.
        error_code = ErrorCode.ANSWER_INTERRUPTED
    else:
        logger.error("answer %s failed unexpectedly", answer.id, exc_info=error)
        error_code = ErrorCode.INTERNAL_ERROR
    # A failed answer is retried, not continued.
    content = writer.content.model_copy(update={"is_truncated": False})
    finish_answer(answer, MessageStatus.FAILED, error_code=error_code, content=content)
