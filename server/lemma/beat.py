"""The production entry for the periodic task scheduler: `python -m lemma.beat`.

It sends tasks by name and does not create the application, which would triple its memory.
"""

from lemma.observability.logs import configure_logging
from lemma.observability.task_logging import register_task_logging
from lemma.queues import create_celery
from lemma.settings import load_settings

if __name__ == "__main__":
    settings = load_settings()
    configure_logging(settings)
    register_task_logging()
    # The in-memory scheduler needs no schedule file. Every periodic task is idempotent.
    create_celery(settings).start(["--quiet", "beat", "--scheduler=celery.beat.Scheduler"])
