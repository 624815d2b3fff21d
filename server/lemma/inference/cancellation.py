"""Lets one thread abort the model call of another."""


class CancelledError(Exception):
    """The operation's `Cancellation` was cancelled."""


class Cancellation:
    def __init__(self) -> None:
        self._is_cancelled = False

    def cancel(self) -> None:
        self._is_cancelled = True

    def raise_if_cancelled(self) -> None:
        if self._is_cancelled:
            raise CancelledError
