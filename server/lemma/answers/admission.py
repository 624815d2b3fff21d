"""Makes a web process accept a burst of questions a few at a time.

Interleaved, all requests of a burst would finish together at its end. In order, the first answers
start while the later questions are still being stored.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

# One request can compute while the other waits for PostgreSQL or Redis.
SLOT_COUNT = 2
# A request then proceeds without a slot, so one that waits for a row lock blocks no other user.
SLOT_TIMEOUT_SECONDS = 0.5

_slots = BoundedSemaphore(SLOT_COUNT)


@contextmanager
def hold_admission_slot() -> Iterator[None]:
    has_slot = _slots.acquire(timeout=SLOT_TIMEOUT_SECONDS)
    try:
        yield
    finally:
        if has_slot:
            _slots.release()
