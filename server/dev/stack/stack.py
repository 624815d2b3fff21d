"""Starts the web server, workers and beat with a private Redis, database and stand-in model."""

import os
import resource
import secrets
import subprocess
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import httpx
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.orm import Session

from dev.checkout import create_subscription
from dev.database import add_database_suffix, recreate_database
from dev.processes import SERVER_DIRECTORY
from dev.settings import RAISED_RATE_LIMIT, load_variables
from dev.stack.process import TIMEOUT_SECONDS, Process, find_free_port
from lemma.accounts.models import User
from lemma.billing.models import BillingInterval, Plan
from lemma.observability.task_logging import WORKER_READY_EVENT
from lemma.queues import Queue
from lemma.settings import Settings

# An open stream takes two descriptors in a web process, and a shell can allow as few as 256.
OPEN_FILE_LIMIT = 4096

_probe_client = httpx.Client(headers={"Connection": "close"}, trust_env=False)


@contextmanager
def run_stack(name: str, variables: dict[str, str]) -> Iterator["Stack"]:
    """Yield a ready stack on the empty database `<DATABASE_URL>_<name>`, and kill it at exit.

    `variables` are settings that override the stack's own.
    """
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (OPEN_FILE_LIMIT, hard_limit))
    database_url = add_database_suffix(load_variables()["DATABASE_URL"], name)
    recreate_database(database_url)
    with TemporaryDirectory(prefix="lemma-stack-") as directory:
        stack = Stack(database_url, Path(directory), variables)
        try:
            stack.start()
            yield stack
        finally:
            for process in stack.processes:
                process.kill()


class Stack:
    def __init__(self, database_url: str, directory: Path, variables: dict[str, str]) -> None:
        self.processes: list[Process] = []
        self.storage_directory = directory / "storage"
        self.engine = create_engine(
            make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool
        )
        self._directory = directory
        self._redis_port = find_free_port()
        self._model_port = find_free_port()
        self.environment = self._create_environment(database_url) | variables

    def start(self) -> None:
        """Start one process of each kind, and wait until all are ready."""
        self.redis = self._start_redis()
        self.redis.wait_until_ready()
        self.model = self._start_model()
        self.workers = {queue: self.start_worker(queue) for queue in Queue}
        self.run_flask_command("db", "upgrade")
        self.web = self.start_web()
        self.beat = self._start_process("beat", [sys.executable, "-m", "lemma.beat"], _is_running)
        for process in self.processes:
            process.wait_until_ready()

    def start_web(self) -> Process:
        """Start a gunicorn server on a new port, without waiting for it."""
        port = find_free_port()
        command = [sys.executable, "-m", "gunicorn", "lemma.wsgi:app", f"--bind=127.0.0.1:{port}"]
        variables = {"METRICS_PORT": str(find_free_port())}
        return self._start_process("web", command, _responds_to("/health"), port, variables)

    def start_worker(self, queue: Queue, **variables: str) -> Process:
        """Start a worker whose settings `variables` override, without waiting for it."""
        command = [sys.executable, "-m", "lemma.worker", queue.value]
        is_ready = _has_logged(WORKER_READY_EVENT)
        variables["METRICS_PORT"] = str(find_free_port())
        return self._start_process(queue.value, command, is_ready, variables=variables)

    def remove_process(self, process: Process) -> None:
        process.kill()
        self.processes.remove(process)

    def run_flask_command(self, *arguments: str) -> None:
        subprocess.run(
            [sys.executable, "-m", "flask", "--app=lemma.wsgi", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment | {"LOG_LEVEL": "WARNING"},
            check=True,
        )

    def create_client(self, plan: Plan) -> httpx.Client:
        """Return a client of the first web server, signed in as a new guest on `plan`."""
        client = httpx.Client(base_url=self.web.url, timeout=TIMEOUT_SECONDS, trust_env=False)
        guest = client.post("/auth/guest").raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {guest['token']}"
        if plan is Plan.PREMIUM:
            with Session(self.engine) as session, session.begin():
                user = session.get_one(User, UUID(guest["user"]["id"]))
                user.subscription = create_subscription(user, BillingInterval.MONTH)
        return client

    def _create_environment(self, database_url: str) -> dict[str, str]:
        """No setting is inherited, so no process can reach a developer's real model or mail."""
        setting_names = [name.upper() for name in Settings.model_fields]
        model_url = f"http://127.0.0.1:{self._model_port}/v1"
        model_kinds = ["TEXT", "SPEECH", "IMAGE", "MODERATION"]
        return {
            **{name: value for name, value in os.environ.items() if name not in setting_names},
            **{name: RAISED_RATE_LIMIT for name in setting_names if name.endswith("_RATE_LIMIT")},
            **{f"{kind}_MODEL_URL": model_url for kind in model_kinds},
            **{f"{kind}_MODEL_NAME": "stand-in" for kind in model_kinds},
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self._redis_port}/0",
            "STORAGE_URL": f"file://{self.storage_directory}",
            "SECRET_KEY": secrets.token_hex(32),
            # A killed process cannot remove its temporary files.
            "TMPDIR": str(self._directory),
        }

    def _start_redis(self) -> Process:
        options = ["--bind", "127.0.0.1", "--port", str(self._redis_port), "--save", ""]
        command = ["redis-server", *options, "--dir", str(self._directory)]
        is_ready = _has_logged("Ready to accept connections")
        return self._start_process("redis", command, is_ready, self._redis_port)

    def _start_model(self) -> Process:
        command = [sys.executable, "-m", "dev.model_server", str(self._model_port)]
        is_ready = _responds_to("/control/requests")
        return self._start_process("model", command, is_ready, self._model_port)

    def _start_process(
        self,
        name: str,
        command: list[str],
        is_ready: Callable[[Process], bool],
        port: int | None = None,
        variables: dict[str, str] | None = None,
    ) -> Process:
        environment = self.environment | (variables or {})
        log_path = self._directory / f"{name}-{secrets.token_hex(4)}.log"
        process = Process(command, environment, log_path, is_ready, port)
        process.start()
        self.processes.append(process)
        return process


def _is_running(process: Process) -> bool:
    return process.is_running


def _has_logged(text: str) -> Callable[[Process], bool]:
    return lambda process: text in process.read_log()


def _responds_to(path: str) -> Callable[[Process], bool]:
    def is_ready(process: Process) -> bool:
        try:
            return _probe_client.get(process.url + path).is_success
        except httpx.TransportError:
            return False

    return is_ready
