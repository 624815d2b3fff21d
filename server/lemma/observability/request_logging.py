"""Gives each request an id, and logs and measures it."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, bound_contextvars, unbind_contextvars

from lemma.observability import metrics

REQUEST_ID_HEADER = "X-Request-ID"
# Admits nginx's $request_id and a UUID, and no text that a user could have typed.
_REQUEST_ID = re.compile(r"[0-9a-f-]{32,36}")

logger = logging.getLogger(__name__)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)
    app.teardown_request(lambda _error: unbind_contextvars("request_id"))


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if _REQUEST_ID.fullmatch(proxy_id) else uuid4().hex
    g.start_time = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def _finish_request(response: Response) -> Response:
    """For an event stream, the duration ends when the headers are ready."""
    duration_seconds = time.perf_counter() - g.start_time
    # The rule, not the URL: a path or a query string can hold anything.
    route = f"{request.method} {request.url_rule}" if request.url_rule else "unmatched"
    metrics.REQUEST_DURATION.labels(route, response.status_code).observe(duration_seconds)
    with bound_contextvars(
        route=route, status=response.status_code, duration_ms=round(duration_seconds * 1000, 1)
    ):
        logger.info("request finished")
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
