"""Gunicorn's settings. `WEB_CONCURRENCY` sets the process count."""

import os
import shutil
import tempfile

from gunicorn.arbiter import Arbiter
from gunicorn.glogging import Logger

from lemma.observability.logs import create_logging_config
from lemma.settings import load_settings

_METRICS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"
# Loaded by the master too, so that an invalid setting stops it before it binds its port.
_settings = load_settings()


class _LoggerWithoutAccessLog(Logger):
    def access(self, *_arguments: object) -> None:
        """Gunicorn's lines hold query strings. `request_logging` replaces them."""


# An answer stream or a socket occupies a greenlet, not a thread.
worker_class = "gevent"
worker_connections = 2000
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# Sockets never end by themselves, so a shutdown always takes this long. The app resumes a stream.
graceful_timeout = 10
# The control socket has one default path, which two servers on a machine would share.
control_socket_disable = True
logger_class = _LoggerWithoutAccessLog
logconfig_dict = create_logging_config(_settings)


def on_starting(_arbiter: Arbiter) -> None:
    """Serve the sum of all web processes' metrics from the master, on a port of its own."""
    if _settings.metrics_port is None:
        return
    os.environ[_METRICS_DIRECTORY_VARIABLE] = tempfile.mkdtemp(prefix="lemma-metrics-")
    # prometheus_client reads the variable when it is imported.
    from prometheus_client import CollectorRegistry, multiprocess, start_http_server

    registry = CollectorRegistry()
    multiprocess.MultiProcessCollector(registry)
    start_http_server(_settings.metrics_port, _settings.metrics_host, registry)


def on_exit(_arbiter: Arbiter) -> None:
    if _settings.metrics_port is not None:
        shutil.rmtree(os.environ[_METRICS_DIRECTORY_VARIABLE])
