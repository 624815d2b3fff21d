"""The Celery application: queues, task routing and the periodic schedule.

Beat imports this module, so it loads neither Flask nor a model.
"""

from datetime import timedelta
from enum import StrEnum
from typing import Any

from celery import Celery, Task

from lemma.settings import Settings


class Queue(StrEnum):
    """An answer's queue has the name of its user's plan."""

    PREMIUM = "premium"
    FREE = "free"
    MAINTENANCE = "maintenance"


_TASK_INTERVALS = {
    "lemma.answers.tasks.expire_stale_answers": timedelta(seconds=5),
    "lemma.chats.tasks.purge_deleted_chats": timedelta(minutes=15),
    "lemma.media.tasks.purge_unused_attachments": timedelta(minutes=15),
}


def create_celery(settings: Settings, task_class: "type[Task[Any, Any]]" = Task) -> Celery:
    celery = Celery("lemma", task_cls=task_class)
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
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in _TASK_INTERVALS.items()
        },
    )
    return celery
