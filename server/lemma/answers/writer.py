"""Publishes an answer while a worker generates it."""

import logging
from contextvars import copy_context
from itertools import count
from threading import Event, Thread
from typing import Self

from flask import current_app
from redis import RedisError
from sqlalchemy.exc import OperationalError

from lemma.answers.content import AnswerContent
from lemma.answers.event_log import EventLog
from lemma.answers.lease import Lease
from lemma.answers.lifecycle import get_seconds_since_queued, store_checkpoint
from lemma.answers.schemas import (
    AnswerEvent,
    DeltaEventSchema,
    ReplaceEventSchema,
    SolutionEventSchema,
    TranscriptionEventSchema,
)
from lemma.chats.models import Message
from lemma.inference.cancellation import Cancellation, CancelledError
from lemma.observability import metrics
from lemma.solver.results import Solution

LEASE_RENEWAL_SECONDS = 0.5
RENEWALS_PER_CHECKPOINT = 5

logger = logging.getLogger(__name__)


class AnswerWriter:
    """While open, a timer thread renews the lease and stores checkpoints.

    It cancels `cancellation` once the answer is stopped, deleted or lost by Redis. Being a timer,
    it also does so while the model is silent.
    """

    def __init__(self, answer: Message, lease: Lease) -> None:
        self.cancellation = Cancellation()
        # What has been published.
        self.content = AnswerContent()
        self._answer = answer
        self._lease = lease
        self._event_log = EventLog(answer)
        self._has_published_text = False
        self._is_closed = Event()
        self._app_context = current_app.app_context()
        # The context holds the request id for the timer's log records.
        self._timer = Thread(target=copy_context().run, args=[self._run_timer])

    def __enter__(self) -> Self:
        self._timer.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._is_closed.set()
        self._timer.join()

    def write_transcription(self, text: str) -> None:
        self._publish_event(TranscriptionEventSchema(text=text))
        self.content.photo_transcription = text

    def write_solution(self, solution: Solution) -> None:
        self._publish_event(SolutionEventSchema(**dict(solution)))
        self.content.solution = solution

    def write_text(self, text: str) -> None:
        """Publish the difference between the previous text and `text`, the whole text so far."""
        previous_text = self.content.text
        if text == previous_text:
            return
        if text.startswith(previous_text):
            self._publish_event(DeltaEventSchema(text=text.removeprefix(previous_text)))
        else:
            self._publish_event(ReplaceEventSchema(text=text))
        self.content.text = text
        if not self._has_published_text:
            self._has_published_text = True
            histogram = metrics.TIME_TO_FIRST_TOKEN.labels(self._answer.queued_plan)
            histogram.observe(get_seconds_since_queued(self._answer))

    def _publish_event(self, event: AnswerEvent) -> None:
        self.cancellation.raise_if_cancelled()
        if not self._event_log.append(event):
            raise CancelledError

    def _run_timer(self) -> None:
        with self._app_context:
            try:
                for renewal_number in count(1):
                    if self._is_closed.wait(LEASE_RENEWAL_SECONDS):
                        return
                    self._renew_lease()
                    if renewal_number % RENEWALS_PER_CHECKPOINT == 0:
                        self._store_checkpoint()
            except CancelledError:
                self.cancellation.cancel()
            except (RedisError, OperationalError) as error:
                logger.error(
                    "answer %s is interrupted by %s", self._answer.id, type(error).__name__
                )
                self.cancellation.cancel()

    def _renew_lease(self) -> None:
        if not self._lease.renew():
            raise CancelledError

    def _store_checkpoint(self) -> None:
        if not store_checkpoint(self._answer, self.content):
            raise CancelledError
