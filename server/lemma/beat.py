"""The production entry for the periodic task scheduler: `python -m lemma.beat`."""

from lemma.app import create_app
from lemma.settings import Settings

if __name__ == "__main__":
    # The in-memory scheduler needs no schedule file. Every periodic task is idempotent.
    create_app(Settings()).extensions["celery"].start(
        ["--quiet", "beat", "--scheduler=celery.beat.Scheduler"]
    )
