"""Log processors that keep users' text, tokens and email addresses out of JSON logs."""

import logging
import traceback
from typing import Any

from structlog.typing import EventDict, WrappedLogger

REDACTED = "[redacted]"
# Gunicorn appends the rejected request line or header to this text before it logs it.
_INVALID_REQUEST_PREFIX = "Invalid request"


def redact_library_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Library warnings and errors interpolate URLs, task arguments and exception messages."""
    record: logging.LogRecord = event["_record"]
    arguments = event.pop("positional_args")
    if record.name.partition(".")[0] == "lemma" or record.levelno < logging.WARNING:
        return event
    if not isinstance(record.msg, str):
        event["event"] = _redact_argument(record.msg)
    elif record.name == "py.warnings":
        # The format is "PATH:LINE: CATEGORY: MESSAGE".
        event["event"] = ": ".join(event["event"].split(": ")[:2])
    elif record.msg.startswith(_INVALID_REQUEST_PREFIX):
        event["event"] = _INVALID_REQUEST_PREFIX
    elif isinstance(arguments, dict):
        event["event"] = record.msg % {
            name: _redact_argument(value) for name, value in arguments.items()
        }
    elif arguments:
        event["event"] = record.msg % tuple(map(_redact_argument, arguments))
    return event


def redact_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep the type and stack of an exception and its causes. A message can quote any input."""
    _, error, _ = event.pop("exc_info", (None, None, None))
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    if chain:
        event["exception"] = [_describe_exception(error) for error in chain]
    return event


def _describe_exception(error: BaseException) -> dict[str, Any]:
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }


def _redact_argument(value: object) -> object:
    if isinstance(value, BaseException):
        return type(value).__name__
    return value if isinstance(value, int | float) else REDACTED
