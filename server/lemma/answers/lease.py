"""The Redis key by which a worker holds an answer.

The worker renews it from a timer. If it expires, the worker has died; if another process
releases it, the worker aborts.
"""

from uuid import UUID

from lemma.extensions import get_redis, get_settings


class Lease:
    def __init__(self, answer_id: UUID, attempt_number: int) -> None:
        self._redis = get_redis()
        self._duration_seconds = get_settings().answer_lease_seconds
        self._key = f"answer:{answer_id}:{attempt_number}:lease"

    def acquire(self) -> bool:
        return bool(self._redis.set(self._key, 1, ex=self._duration_seconds, nx=True))

    def renew(self) -> bool:
        """Return False if the lease was lost."""
        return bool(self._redis.expire(self._key, self._duration_seconds))

    def release(self) -> None:
        self._redis.delete(self._key)

    def is_held(self) -> bool:
        return bool(self._redis.exists(self._key))
