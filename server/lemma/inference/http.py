"""Cancellable requests from a worker thread to a model server.

They use libcurl, because a Python client parses each token's HTTP chunk by itself, at five times
the CPU time. libcurl does not yield to gevent, so a web process must not call this module.
"""

import os
import threading
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import cached_property

import certifi
import pycurl
from pydantic_core import to_json

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.curl_loop import CurlLoop
from lemma.inference.endpoint import CONNECT_TIMEOUT_SECONDS, ModelEndpoint
from lemma.inference.errors import InferenceError

CANCELLATION_POLL_SECONDS = 0.1
# libcurl reads about ten TLS records for each event, and a server can send each token in its own.
# The limit ends a block of a server that sends faster than the worker reads.
MAX_EVENTS_PER_BLOCK = 32


class _ThreadState(threading.local):
    @cached_property
    def loop(self) -> CurlLoop:
        return CurlLoop()


_thread_state = _ThreadState()


class ModelResponse:
    """Its methods raise `InferenceError` for a transport failure, and `CancelledError`."""

    def __init__(
        self, request: pycurl.Curl, path: str, timeout_seconds: float, cancellation: Cancellation
    ) -> None:
        self._request = request
        self._path = path
        self._timeout_seconds = timeout_seconds
        self._cancellation = cancellation
        self._loop = _thread_state.loop
        self._chunks: list[bytes] = []
        self._has_ended = False
        request.setopt(pycurl.WRITEFUNCTION, self._chunks.append)

    def wait_for_status(self) -> int:
        """Return the status code once the body has started or turned out to be empty."""
        self._wait_for_data()
        status_code: int = self._request.getinfo(pycurl.RESPONSE_CODE)
        return status_code

    def read_block(self) -> bytes:
        """Wait for data and return all that has arrived. The result is empty at the end."""
        self._wait_for_data()
        for _ in range(MAX_EVENTS_PER_BLOCK):
            if not self._loop.process_events(max_wait_seconds=0):
                break
        block = b"".join(self._chunks)
        self._chunks.clear()
        return block

    def read_body(self) -> bytes:
        return b"".join(iter(self.read_block, b""))

    def _wait_for_data(self) -> None:
        last_event_time = time.monotonic()
        while not self._chunks and not self._check_end():
            self._cancellation.raise_if_cancelled()
            if self._loop.process_events(CANCELLATION_POLL_SECONDS):
                last_event_time = time.monotonic()
            elif time.monotonic() - last_event_time > self._timeout_seconds:
                message = f"{self._path} sent no data for {self._timeout_seconds} s"
                raise InferenceError(ErrorCode.MODEL_TIMEOUT, message)

    def _check_end(self) -> bool:
        """Return whether the transfer has completed, and raise if it has failed."""
        _, successes, failures = self._loop.multi.info_read()
        for _, error_number, _ in failures:
            # libcurl's detailed message can quote the response.
            message = f"{self._path} failed: {pycurl.easy_strerror(error_number)}"
            raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message)
        self._has_ended |= bool(successes)
        return self._has_ended


@contextmanager
def open_model_response(
    endpoint: ModelEndpoint, path: str, body: object, cancellation: Cancellation
) -> Iterator[ModelResponse]:
    """POST `body` as JSON. Leaving the context closes an unfinished response's connection."""
    multi = _thread_state.loop.multi
    with closing(_create_request(endpoint, path, body)) as request:
        response = ModelResponse(request, path, endpoint.timeout_seconds, cancellation)
        multi.add_handle(request)
        try:
            yield response
        finally:
            multi.remove_handle(request)


def _create_request(endpoint: ModelEndpoint, path: str, body: object) -> pycurl.Curl:
    # Without the empty `Expect`, libcurl waits for a 100 status before it sends a large body.
    headers = endpoint.headers | {"Content-Type": "application/json", "Expect": ""}
    request = pycurl.Curl()
    request.setopt(pycurl.URL, endpoint.format_url(path).encode())
    request.setopt(pycurl.HTTPHEADER, [f"{name}: {value}" for name, value in headers.items()])
    request.setopt(pycurl.POSTFIELDS, to_json(body))
    request.setopt(pycurl.USERAGENT, "lemma")
    request.setopt(pycurl.CONNECTTIMEOUT, CONNECT_TIMEOUT_SECONDS)
    request.setopt(pycurl.CAINFO, os.environ.get("SSL_CERT_FILE") or certifi.where())
    request.setopt(pycurl.CAPATH, os.environ.get("SSL_CERT_DIR") or None)
    # Cancelling must close the connection, which HTTP/2 would keep open.
    request.setopt(pycurl.HTTP_VERSION, pycurl.CURL_HTTP_VERSION_1_1)
    request.setopt(pycurl.NOSIGNAL, True)
    # libcurl reads the other proxy variables in both cases, and this one only in lower case.
    proxy_url = os.environ.get("http_proxy", os.environ.get("HTTP_PROXY"))
    if proxy_url and endpoint.url.startswith("http:"):
        request.setopt(pycurl.PROXY, proxy_url)
    return request
