"""The production entry for the periodic task scheduler: `python -m lemma.beat`."""

from lemma.app import create_production_app

if __name__ == "__main__":
    # The in-memory scheduler needs no schedule file. Every periodic task is idempotent.
    create_production_app().extensions["celery"].start(
        ["--quiet", "beat", "--scheduler=celery.beat.Scheduler"]
    )
