"""An oversized body is refused before it has been sent in full."""

from uuid import uuid4

import pytest

from lemma.app import MAX_BODY_BYTES
from lemma.media.routes import MAX_UPLOAD_BYTES

FILE_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
CHUNK_BYTES = 64 * 1024

parametrize_routes = pytest.mark.parametrize(
    ("path", "content_type", "body_start", "max_bytes"),
    [
        pytest.param(
            "/chats",
            "application/json",
            b'{"id": "%s"}' % str(uuid4()).encode(),
            MAX_BODY_BYTES,
            id="json",
        ),
        pytest.param(
            "/attachments",
            "multipart/form-data; boundary=x",
            FILE_HEADER,
            MAX_UPLOAD_BYTES,
            id="upload",
        ),
    ],
)


def send_headers(connection, client, path, headers):
    connection.request(
        "POST", path, headers={"Authorization": client.headers["Authorization"]} | headers
    )


@parametrize_routes
def test_declared_length_is_refused_before_the_body_is_sent(
    client, connect, path, content_type, body_start, max_bytes
):
    connection = connect()
    headers = {"Content-Type": content_type, "Content-Length": str(max_bytes + 1)}

    send_headers(connection, client, path, headers)
    connection.send(body_start)

    assert connection.getresponse().status == 413


@parametrize_routes
def test_chunked_body_is_refused_before_its_last_chunk_is_sent(
    client, connect, path, content_type, body_start, max_bytes
):
    connection = connect()
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = body_start.ljust(max_bytes + CHUNK_BYTES)

    send_headers(connection, client, path, headers)
    connection.send(b"%x\r\n%s\r\n" % (len(chunk), chunk))

    assert connection.getresponse().status == 413
