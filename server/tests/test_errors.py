import pytest
from redis import Redis


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"null", b"\xff\xfe", b'{"id": 5}', b"[" * 100_000], ids=len
)
def test_malformed_body_gets_client_error_with_code(client, body):
    response = client.post("/chats", data=body, content_type="application/json")

    assert 400 <= response.status_code < 500
    assert response.json["error"]["code"] == "invalid_request"


def test_oversized_body_is_refused(client):
    response = client.post("/chats", json={"id": "a" * 300_000})

    assert (response.status_code, response.json["error"]["code"]) == (413, "payload_too_large")


def test_unknown_route_answers_404_with_code(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json["error"]["code"]) == (404, "not_found")


def test_health_answers_200_when_services_respond(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_answers_503_when_redis_is_down(app, anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setitem(app.extensions, "redis", Redis.from_url(f"unix://{tmp_path}/redis.sock"))

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json["error"]["code"]) == (503, "service_unavailable")
