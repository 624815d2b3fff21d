"""The Redis stream that holds the events of one attempt at an answer."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from lemma.answers.schemas import AcceptedEventSchema, AnswerEvent, EndEventSchema
from lemma.chats.models import Message
from lemma.extensions import get_redis

START_ENTRY_ID = "0-0"
MAX_LIFETIME = timedelta(hours=1)
LIFETIME_AFTER_END = timedelta(minutes=5)


@dataclass(frozen=True)
class LogEntry:
    id: str
    event_type: str
    event_json: str


class EventLog:
    """Only `create` creates the stream, so a stream that exists holds every event so far."""

    def __init__(self, answer: Message) -> None:
        self._redis = get_redis()
        self._key = f"answer:{answer.id}:{answer.attempt_number}:events"

    def create(self, event: AcceptedEventSchema) -> None:
        pipeline = self._redis.pipeline(transaction=False)
        pipeline.delete(self._key)
        pipeline.xadd(self._key, {event.type: event.model_dump_json()})
        pipeline.expire(self._key, MAX_LIFETIME)
        pipeline.execute()

    def append(self, event: AnswerEvent) -> bool:
        """Return False if the stream no longer exists."""
        entry_id = self._redis.xadd(
            self._key, {event.type: event.model_dump_json()}, nomkstream=True
        )
        return entry_id is not None

    def close(self, event: EndEventSchema) -> None:
        self.append(event)
        self._redis.expire(self._key, LIFETIME_AFTER_END)

    @contextmanager
    def hold_connection(self) -> Iterator[None]:
        """Use one connection for many reads. A checkout from the pool costs as much as one.

        A checkout also replaces a connection that Redis has closed; here the next command fails.
        """
        pooled_client = self._redis
        with pooled_client.client() as self._redis:
            try:
                yield
            finally:
                self._redis = pooled_client

    def read(self, after_id: str = START_ENTRY_ID, block_ms: int | None = None) -> list[LogEntry]:
        """Return the entries after `after_id`, waiting up to `block_ms` for the first."""
        streams: Any = self._redis.xread({self._key: after_id}, block=block_ms)
        return [
            LogEntry(entry_id, *fields.popitem())
            for _, entries in streams
            for entry_id, fields in entries
        ]
