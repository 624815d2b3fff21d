"""Sends every log record of a process to standard error, in one format."""

import logging
import logging.config
import threading
from typing import Any

import structlog
from structlog.stdlib import ProcessorFormatter
from structlog.typing import Processor

from lemma.observability.redaction import redact_exception, redact_library_message
from lemma.observability.settings import ObservabilitySettings

logger = logging.getLogger(__name__)


def configure_logging(settings: ObservabilitySettings) -> None:
    logging.config.dictConfig(create_logging_config(settings))
    logging.captureWarnings(True)
    threading.excepthook = _log_thread_exception


def create_logging_config(settings: ObservabilitySettings) -> dict[str, Any]:
    """Return a `dictConfig` dictionary. Most libraries log content at INFO, so they are off."""
    library_level = "WARNING" if settings.log_level == "INFO" else settings.log_level
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"default": {"()": create_formatter, "log_format": settings.log_format}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
        "root": {"level": library_level, "handlers": ["stderr"]},
        "loggers": {
            "lemma": {"level": settings.log_level},
            "alembic.runtime.migration": {"level": settings.log_level},
            "gunicorn.error": {"level": settings.log_level, "propagate": True},
            # These add a handler of their own unless they have a level.
            "engineio.server": {"level": "ERROR"},
            "socketio.server": {"level": "ERROR"},
        },
    }


def create_formatter(log_format: str) -> ProcessorFormatter:
    annotators: list[Processor] = [
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.contextvars.merge_contextvars,
    ]
    remove_metadata = ProcessorFormatter.remove_processors_meta
    if log_format == "text":
        renderer = structlog.dev.ConsoleRenderer(
            colors=False, exception_formatter=structlog.dev.plain_traceback
        )
        return ProcessorFormatter(processors=[*annotators, remove_metadata, renderer])
    redactors: list[Processor] = [redact_library_message, redact_exception]
    return ProcessorFormatter(
        processors=[*annotators, *redactors, remove_metadata, structlog.processors.JSONRenderer()],
        pass_foreign_args=True,
    )


def _log_thread_exception(arguments: threading.ExceptHookArgs) -> None:
    logger.error("thread raised an exception", exc_info=arguments.exc_value)
