"""The Celery application: queues, task routing and the periodic schedule."""

from datetime import timedelta
from enum import StrEnum
from typing import Any

from celery import Celery, Task
from flask import Flask

from lemma.billing.models import Plan
from lemma.settings import Settings


class Queue(StrEnum):
    PREMIUM = "premium"
    FREE = "free"
    MAINTENANCE = "maintenance"


QUEUES_BY_PLAN = {Plan.PREMIUM: Queue.PREMIUM.value, Plan.FREE: Queue.FREE.value}

_TASK_INTERVALS = {
    "lemma.answers.tasks.expire_stale_answers": timedelta(seconds=5),
    "lemma.chats.tasks.purge_deleted_chats": timedelta(minutes=15),
    "lemma.media.tasks.purge_unused_attachments": timedelta(minutes=15),
}


def register_celery(app: Flask, settings: Settings) -> None:
    """Create the Celery application that `shared_task` binds to; tasks run in `app`'s context."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("lemma", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        # Otherwise each request's greenlet builds its own backend object when it enqueues.
        result_backend_thread_safe=True,
        task_ignore_result=True,
        task_default_queue=Queue.MAINTENANCE.value,
        # With these two, a worker takes a task only when it has a free thread, so none waits
        # behind a busy or terminating worker. A killed worker's tasks run again after an hour.
        worker_prefetch_multiplier=1,
        task_acks_late=True,
        worker_enable_remote_control=False,
        imports=[name.rpartition(".")[0] for name in _TASK_INTERVALS],
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in _TASK_INTERVALS.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
