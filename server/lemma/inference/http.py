"""Cancellable requests from a worker thread to a model server.

They use libcurl, which returns all the tokens that have arrived in one read. A Python client parses
each token's HTTP chunk by itself, at five times the CPU time. libcurl does not yield to gevent, so
a web process must not call this module.
"""

import os
import threading
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager

import certifi
import pycurl
from pydantic_core import to_json

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.endpoint import CONNECT_TIMEOUT_SECONDS, ModelEndpoint
from lemma.inference.errors import InferenceError

CANCELLATION_POLL_SECONDS = 0.1


class _ThreadState(threading.local):
    def __init__(self) -> None:
        # Keeps the thread's connections and parsed CA certificates for its next request.
        self.multi = pycurl.CurlMulti()


_thread_state = _ThreadState()


class ModelResponse:
    """Its methods raise `InferenceError` for a transport failure, and `CancelledError`."""

    def __init__(
        self, request: pycurl.Curl, timeout_seconds: float, cancellation: Cancellation
    ) -> None:
        self._request = request
        self._timeout_seconds = timeout_seconds
        self._cancellation = cancellation
        self._multi = _thread_state.multi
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
        block = b"".join(self._chunks)
        self._chunks.clear()
        return block

    def read_body(self) -> bytes:
        return b"".join(iter(self.read_block, b""))

    def _wait_for_data(self) -> None:
        deadline = time.monotonic() + self._timeout_seconds
        while not self._chunks and not self._has_ended:
            self._cancellation.raise_if_cancelled()
            _, running_count = self._multi.perform()
            if self._chunks:
                return
            if running_count == 0:
                self._finish_transfer()
            elif time.monotonic() > deadline:
                message = f"model sent no data for {self._timeout_seconds} s"
                raise InferenceError(ErrorCode.MODEL_TIMEOUT, message)
            else:
                self._wait_for_socket()

    def _wait_for_socket(self) -> None:
        if any(self._multi.fdset()):
            self._multi.select(CANCELLATION_POLL_SECONDS)
        else:
            # `select` would return at once. libcurl lists no descriptor above 1023.
            time.sleep(CANCELLATION_POLL_SECONDS)

    def _finish_transfer(self) -> None:
        self._has_ended = True
        _, _, failures = self._multi.info_read()
        for _, error_number, _ in failures:
            message = f"model request failed with libcurl error {error_number}"
            raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message)


@contextmanager
def open_model_response(
    endpoint: ModelEndpoint, path: str, body: object, cancellation: Cancellation
) -> Iterator[ModelResponse]:
    """POST `body` as JSON. Leaving the context closes an unfinished response's connection."""
    with closing(_create_request(endpoint, path, body)) as request:
        response = ModelResponse(request, endpoint.timeout_seconds, cancellation)
        _thread_state.multi.add_handle(request)
        try:
            yield response
        finally:
            _thread_state.multi.remove_handle(request)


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
    return request
