import pytest

from tests.accounts.helpers import get_error
from tests.factories import SubscriptionFactory


def set_feature(client, key, *, is_active):
    return client.patch("/account", json={"previewFeatures": [{"key": key, "isActive": is_active}]})


def get_features(client):
    features = client.get("/account").json["previewFeatures"]
    return {feature["key"]: feature["isActive"] for feature in features}


def run_flag_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["flag", *arguments])


@pytest.mark.parametrize(
    ("field", "value"),
    [("answerLanguage", "de"), ("explanationLevel", "expert"), ("aboutText", "👩‍🔬" * 300)],
    ids=["language", "explanations", "about"],
)
def test_update_changes_only_the_given_field(client, field, value):
    original = client.get("/account").json

    client.patch("/account", json={field: value})

    assert client.get("/account").json == original | {field: value}


def test_about_text_can_be_cleared(client):
    client.patch("/account", json={"aboutText": "I study law."})

    assert client.patch("/account", json={"aboutText": "  "}).json["aboutText"] == ""


@pytest.mark.parametrize(
    ("field", "value"),
    [("answerLanguage", "xx"), ("explanationLevel", "genius"), ("aboutText", "x" * 301)],
    ids=["language", "explanations", "about"],
)
def test_update_names_the_invalid_field(client, field, value):
    assert list(client.patch("/account", json={field: value}).json["error"]["fields"]) == [field]


def test_free_user_is_offered_no_preview_features(client):
    assert get_features(client) == {}


def test_free_user_cannot_turn_on_a_preview_feature(client):
    response = set_feature(client, "practice", is_active=True)

    assert get_error(response) == (403, "feature_unavailable")


def test_subscriber_switches_one_feature_at_a_time(client, user):
    SubscriptionFactory(user_id=user.id)
    set_feature(client, "practice", is_active=True)
    set_feature(client, "tutor_mode", is_active=True)

    set_feature(client, "practice", is_active=False)

    assert get_features(client) == {"practice": False, "tutor_mode": True}


def test_operator_withdraws_a_feature(app, client, user):
    SubscriptionFactory(user_id=user.id)
    set_feature(client, "practice", is_active=True)

    run_flag_command(app, "set", "practice", "off")

    assert get_features(client) == {"tutor_mode": False}


def test_operator_offers_a_feature_to_everyone(app, client):
    run_flag_command(app, "set", "practice", "everyone")

    assert get_features(client) == {"practice": False}


def test_operator_lists_the_flags(app):
    assert run_flag_command(app, "list").output == "practice: premium\ntutor_mode: premium\n"
