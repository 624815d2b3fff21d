"""Carries a request's id into the Celery tasks that it starts, and logs their ends."""

import logging
from typing import Any

from celery import Task, signals
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars

WORKER_READY_EVENT = "worker is ready"

logger = logging.getLogger(__name__)


def register_task_logging() -> None:
    signals.setup_logging.connect(_keep_logging_configuration)
    signals.worker_ready.connect(_log_worker_ready)
    signals.before_task_publish.connect(_add_request_id_header)
    signals.task_prerun.connect(_start_task)
    signals.task_postrun.connect(_finish_task)


def _keep_logging_configuration(**_: Any) -> None:
    """Celery installs its own log handlers unless this signal has a receiver."""


def _log_worker_ready(**_: Any) -> None:
    logger.info(WORKER_READY_EVENT)


def _add_request_id_header(headers: dict[str, Any], **_: Any) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


def _start_task(task: "Task[Any, Any]", **_: Any) -> None:
    bind_contextvars(task=task.name, request_id=task.request.get("request_id"))


def _finish_task(state: str, **_: Any) -> None:
    # A periodic task has no request id, and would log a line every few seconds.
    if get_contextvars().get("request_id"):
        logger.info("task ended in state %s", state)
    clear_contextvars()
