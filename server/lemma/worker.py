"""The production entry for one queue's Celery worker: `python -m lemma.worker QUEUE`."""

import argparse

from lemma.app import create_app
from lemma.queues import Queue
from lemma.settings import Settings

MAINTENANCE_CONCURRENCY = 4


def run_worker(queue: Queue, settings: Settings) -> None:
    concurrency = {
        Queue.PREMIUM: settings.premium_concurrency,
        Queue.FREE: settings.free_concurrency,
        Queue.MAINTENANCE: MAINTENANCE_CONCURRENCY,
    }[queue]
    create_app(settings).extensions["celery"].worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={queue}",
            f"--hostname={queue}@%h",
            "--pool=threads",
            f"--concurrency={concurrency}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("queue", type=Queue, choices=list(Queue))
    run_worker(parser.parse_args().queue, Settings())
