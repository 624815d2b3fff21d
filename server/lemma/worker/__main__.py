"""The production entry for one queue's Celery worker: `python -m lemma.worker QUEUE`."""

import argparse
from contextlib import closing

from flask import Flask
from prometheus_client import start_http_server

from lemma.base_app import create_base_app, create_production_app
from lemma.queues import Queue
from lemma.settings import Settings
from lemma.solver.pool import SolverPool

MAINTENANCE_CONCURRENCY = 4


def run_worker(queue: Queue) -> None:
    app = create_production_app(create_base_app)
    settings: Settings = app.extensions["settings"]
    if settings.metrics_port is not None:
        start_http_server(settings.metrics_port, settings.metrics_host)
    if queue is Queue.MAINTENANCE:
        _consume_queue(app, queue, MAINTENANCE_CONCURRENCY)
        return
    is_premium = queue is Queue.PREMIUM
    concurrency = settings.premium_concurrency if is_premium else settings.free_concurrency
    with closing(SolverPool(settings.solver_process_count)) as solver:
        solver.start()
        app.extensions["solver"] = solver
        _consume_queue(app, queue, concurrency)


def _consume_queue(app: Flask, queue: Queue, concurrency: int) -> None:
    app.extensions["celery"].worker_main(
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
    run_worker(parser.parse_args().queue)
