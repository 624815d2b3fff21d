from redis import Redis

from tests.helpers import get_error


def test_health_answers_200_when_services_respond(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_answers_503_when_redis_is_down(app, anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setitem(app.extensions, "redis", Redis.from_url(f"unix://{tmp_path}/redis.sock"))

    response = anonymous_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
