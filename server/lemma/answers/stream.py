"""Relays an answer's event log as server-sent events, without holding a database connection."""

import re
import time
from collections.abc import Iterator

from flask import Response, current_app
from redis import RedisError
from sqlalchemy.exc import OperationalError

from lemma.answers.event_log import START_ENTRY_ID, EventLog
from lemma.answers.lifecycle import IN_PROGRESS_STATUSES
from lemma.answers.schemas import (
    AcceptedEventSchema,
    AnswerEvent,
    EndEventSchema,
    ReplaceEventSchema,
)
from lemma.answers.service import expire_answer_if_stale
from lemma.chats.models import Message
from lemma.database import db

PING_INTERVAL_MS = 5000
OUTAGE_RETRY_SECONDS = 1

_PING = ": ping\n\n"
_HEADERS = {"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"}
# An event id is `<attempt number>:<entry id>`.
_EVENT_ID = re.compile(r"([0-9]{1,9}):([0-9]{1,15}-[0-9]{1,9})")


def stream_turn(question: Message, answer: Message) -> Response:
    """Stream the answer from its `accepted` event."""
    return _create_response(_AnswerStream(answer, START_ENTRY_ID, question))


def resume_answer(answer: Message, last_event_id: str) -> Response:
    """Stream the events after `last_event_id`, or all of them if it is not of this attempt."""
    match = _EVENT_ID.fullmatch(last_event_id)
    entry_id = match[2] if match and int(match[1]) == answer.attempt_number else START_ENTRY_ID
    return _create_response(_AnswerStream(answer, entry_id, question=None))


def _create_response(stream: "_AnswerStream") -> Response:
    return Response(stream.generate_chunks(), mimetype="text/event-stream", headers=_HEADERS)


class _AnswerStream:
    """Is read after the request's context, and with it the database session, has closed."""

    def __init__(self, answer: Message, entry_id: str, question: Message | None) -> None:
        self._answer = answer
        self._entry_id = entry_id
        self._question = question
        self._event_log = EventLog(answer)
        self._open_app_context = current_app.app_context
        self._has_ended = False

    def generate_chunks(self) -> Iterator[str]:
        if self._entry_id != START_ENTRY_ID:
            yield _PING  # Sends the headers, although no new event may exist yet.
        while not self._has_ended:
            try:
                with self._event_log.hold_connection():
                    while not self._has_ended:
                        yield self._read_log() or self._read_row()
            except (RedisError, OperationalError):
                yield _PING
                time.sleep(OUTAGE_RETRY_SECONDS)

    def _read_log(self) -> str:
        block_ms = PING_INTERVAL_MS if self._answer.status in IN_PROGRESS_STATUSES else None
        chunk = ""
        for entry in self._event_log.read(self._entry_id, block_ms):
            self._entry_id = entry.id
            chunk += self._format_event(entry.event_json)
            if entry.event_type == "end":
                self._has_ended = True
                break
        return chunk

    def _read_row(self) -> str:
        """The log is idle or lost: ping while the answer is in progress, else send it as stored."""
        with self._open_app_context():
            answer = db.session.get(Message, self._answer.id)
            if answer is None or answer.attempt_number != self._answer.attempt_number:
                self._has_ended = True
                return _PING
            if answer.status in IN_PROGRESS_STATUSES:
                expire_answer_if_stale(answer)
                return _PING
        events: list[AnswerEvent] = [
            ReplaceEventSchema(text=answer.text),
            EndEventSchema(message=answer),
        ]
        if self._question and self._entry_id == START_ENTRY_ID:
            events.insert(0, AcceptedEventSchema(question=self._question, answer=answer))
        self._has_ended = True
        return "".join(self._format_event(event.model_dump_json()) for event in events)

    def _format_event(self, event_json: str) -> str:
        return f"id: {self._answer.attempt_number}:{self._entry_id}\ndata: {event_json}\n\n"
