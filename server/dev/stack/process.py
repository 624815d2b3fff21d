"""A child process with its own process group and log file."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from dev.processes import SERVER_DIRECTORY

# Generous: several processes can import the app and SymPy at once on a busy machine.
TIMEOUT_SECONDS = 120
POLL_SECONDS = 0.05


@dataclass
class Process:
    """Can be started again after it has ended. Each run appends to the same log."""

    command: list[str]
    environment: dict[str, str]
    log_path: Path
    is_ready: Callable[["Process"], bool]
    port: int | None = None

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def metrics_url(self) -> str:
        return f"http://127.0.0.1:{self.environment['METRICS_PORT']}/metrics"

    @property
    def pid(self) -> int:
        return self._popen.pid

    @property
    def is_running(self) -> bool:
        return self._popen.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            self._popen = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not self.is_ready(self):
            if not self.is_running or time.monotonic() > deadline:
                raise RuntimeError(f"{self.command} did not become ready:\n{self.read_log()}")
            time.sleep(POLL_SECONDS)

    def terminate(self) -> None:
        """Begin a graceful shutdown."""
        self._popen.terminate()

    def wait_for_exit(self) -> int:
        return self._popen.wait(TIMEOUT_SECONDS)

    def kill(self) -> None:
        """Kill the process and its children, as a power failure would."""
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)
        self.wait_for_exit()

    def read_log(self) -> str:
        """Return the output since the last start."""
        return self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port
