"""Gunicorn's settings. `WEB_CONCURRENCY` sets the process count."""

# An answer stream or a socket occupies a greenlet, not a thread.
worker_class = "gevent"
worker_connections = 2000
