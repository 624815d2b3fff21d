"""The error that every model client raises."""

from lemma.errors import ErrorCode


class InferenceError(Exception):
    """A model call failed. `message` is logged, so it must not quote a prompt or a reply."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
