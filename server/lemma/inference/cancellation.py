"""Lets one thread abort the blocking model call of another."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import Lock


class CancelledError(Exception):
    """The operation's `Cancellation` was cancelled."""


class Cancellation:
    def __init__(self) -> None:
        self._lock = Lock()
        self._is_cancelled = False
        self._callbacks: list[Callable[[], None]] = []

    def cancel(self) -> None:
        with self._lock:
            self._is_cancelled = True
            for callback in self._callbacks:
                callback()

    def raise_if_cancelled(self) -> None:
        if self._is_cancelled:
            raise CancelledError

    @contextmanager
    def register_callback(self, callback: Callable[[], None]) -> Iterator[None]:
        """Call `callback` if `cancel` is called while the context is open."""
        with self._lock:
            self.raise_if_cancelled()
            self._callbacks.append(callback)
        try:
            yield
        finally:
            with self._lock:
                self._callbacks.remove(callback)
