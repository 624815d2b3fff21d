"""Runs the server's processes and the stand-ins together. One exit, or Ctrl-C, stops all."""

import shlex
import subprocess
import sys

from honcho.manager import Manager

from dev.settings import MAIL_PORT_OFFSET, MODEL_PORT_OFFSET, REPOSITORY_ROOT
from lemma.queues import Queue

SERVER_DIRECTORY = REPOSITORY_ROOT / "server"


def run_processes(variables: dict[str, str], app_commands: dict[str, str]) -> None:
    """Migrate and seed the database, then run the server's processes and `app_commands`."""
    environment = variables | {"PYTHONUNBUFFERED": "1"}
    subprocess.run(
        [sys.executable, "-m", "dev.seed"], cwd=SERVER_DIRECTORY, env=environment, check=True
    )
    manager = Manager()
    for name, module_arguments in _list_server_modules(variables).items():
        command = f"exec {shlex.quote(sys.executable)} -m {module_arguments}"
        manager.add_process(name, command, env=environment, cwd=SERVER_DIRECTORY)
    for name, command in app_commands.items():
        manager.add_process(name, command, env=environment, cwd=REPOSITORY_ROOT)
    manager.loop()
    sys.exit(manager.returncode)


def _list_server_modules(variables: dict[str, str]) -> dict[str, str]:
    api_port = int(variables["API_PORT"])
    address = shlex.quote(f"{variables['API_HOST']}:{api_port}")
    return {
        "api": f"gunicorn dev.wsgi:app --bind {address} --workers 1 --graceful-timeout 1",
        **{queue.value: f"lemma.worker {queue}" for queue in Queue},
        "beat": "lemma.beat",
        "model": f"dev.model_server {api_port + MODEL_PORT_OFFSET}",
        "mail": f"dev.mail_server {api_port + MAIL_PORT_OFFSET}",
    }
