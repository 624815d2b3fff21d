"""Cancellable requests to an OpenAI-compatible model server."""

import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from typing import Any

import httpx
from pydantic import SecretStr

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.errors import InferenceError

CONNECT_TIMEOUT_SECONDS = 5

# Without keep-alive each request opens its own socket, which cancellation can shut down.
_client = httpx.Client(limits=httpx.Limits(max_connections=None, max_keepalive_connections=0))


@dataclass(frozen=True)
class ModelEndpoint:
    """`url` includes `/v1`. `timeout_seconds` limits each wait for data."""

    url: str
    api_key: SecretStr | None
    timeout_seconds: float


@contextmanager
def open_model_response(
    endpoint: ModelEndpoint, path: str, cancellation: Cancellation, **body: Any
) -> Iterator[httpx.Response]:
    """POST `body` (httpx's `json`, `data` or `files`) and yield the unread response.

    The caller checks the status. A transport failure raises `InferenceError`, and cancellation
    raises `CancelledError`, also while the caller reads.
    """
    api_key = endpoint.api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    try:
        with ExitStack() as stack:

            def register_socket(event_name: str, info: dict[str, Any]) -> None:
                if event_name == "connection.connect_tcp.complete":
                    # A duplicate stays valid when TLS takes over the original descriptor.
                    connection = info["return_value"].get_extra_info("socket").dup()
                    stack.enter_context(connection)
                    stack.enter_context(
                        cancellation.register_callback(lambda: _shut_down_socket(connection))
                    )

            yield stack.enter_context(
                _client.stream(
                    "POST",
                    f"{endpoint.url.rstrip('/')}/{path}",
                    headers=headers,
                    timeout=httpx.Timeout(
                        endpoint.timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS
                    ),
                    extensions={"trace": register_socket},
                    **body,
                )
            )
    except httpx.HTTPError as error:
        is_timeout = isinstance(error, httpx.ReadTimeout)
        code = ErrorCode.MODEL_TIMEOUT if is_timeout else ErrorCode.MODEL_UNAVAILABLE
        raise InferenceError(code, f"POST {path} failed with {type(error).__name__}") from error
    finally:
        cancellation.raise_if_cancelled()


def _shut_down_socket(connection: socket.socket) -> None:
    """Unlike `close`, this wakes a thread that is blocked in a read."""
    with suppress(OSError):  # The peer has already disconnected.
        connection.shutdown(socket.SHUT_RDWR)
