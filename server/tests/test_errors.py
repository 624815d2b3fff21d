import pytest

from tests.helpers import get_error


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"null", b"\xff\xfe", b'{"id": 5}', b"[" * 100_000], ids=len
)
def test_malformed_body_gets_client_error_with_code(client, body):
    response = client.post("/chats", data=body, content_type="application/json")

    assert 400 <= response.status_code < 500
    assert response.json["error"]["code"] == "invalid_request"


def test_oversized_body_is_refused(client):
    response = client.post("/chats", json={"id": "a" * 300_000})

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_route_answers_404_with_code(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert get_error(response) == (404, "not_found")
