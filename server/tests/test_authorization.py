"""Checks every API route. The list comes from the app, so a new route is checked too."""

from uuid import uuid4

import pytest

from tests.factories import AnswerFactory, UserFactory
from tests.media.helpers import upload_photo

PUBLIC_ENDPOINTS = {
    "accounts.confirm_password_reset",
    "accounts.create_guest",
    "accounts.log_in",
    "accounts.log_in_with_identity",
    "accounts.request_password_reset",
    "accounts.sign_up",
    "health.check_health",
    "help.list_help_articles",
}


@pytest.fixture
def api_rules(app):
    """tests/console checks the console's routes, which use a cookie."""
    return [rule for rule in app.url_map.iter_rules() if not rule.endpoint.startswith("console.")]


def request_each_route(client, rules, ids):
    """Return the status code by endpoint. The body is valid for every route that takes an id."""
    body = {"id": str(uuid4()), "mode": "ask", "text": "Why?", "title": "Renamed"}
    return {
        rule.endpoint: client.open(rule.build(ids, False)[1], method=method, json=body).status_code
        for rule in rules
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer a.b.c", "Basic YTpi"])
def test_every_private_route_answers_401_without_a_valid_token(
    anonymous_client, api_rules, authorization
):
    anonymous_client.environ_base["HTTP_AUTHORIZATION"] = authorization
    ids = {name: uuid4() for rule in api_rules for name in rule.arguments}

    statuses = request_each_route(anonymous_client, api_rules, ids)

    assert {endpoint for endpoint, status in statuses.items() if status != 401} == PUBLIC_ENDPOINTS


def test_every_route_with_an_id_answers_404_for_another_users_id(
    client, user, create_client, api_rules
):
    answer = AnswerFactory(chat__user_id=user.id)
    ids = {
        "chat_id": answer.chat_id,
        "message_id": answer.id,
        "attachment_id": upload_photo(client),
    }
    rules = [rule for rule in api_rules if rule.arguments]

    statuses = request_each_route(create_client(UserFactory()), rules, ids)

    assert statuses == {rule.endpoint: 404 for rule in rules}
