from tests.factories import SubscriptionFactory
from tests.helpers import get_error, run_command


def set_feature(client, key, *, is_active):
    return client.patch("/account", json={"previewFeatures": [{"key": key, "isActive": is_active}]})


def get_features(client):
    features = client.get("/account").json["previewFeatures"]
    return {feature["key"]: feature["isActive"] for feature in features}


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

    run_command(app, "flag", "set", "practice", "off")

    assert get_features(client) == {"tutor_mode": False}


def test_operator_offers_a_feature_to_everyone(app, client):
    run_command(app, "flag", "set", "practice", "everyone")

    assert get_features(client) == {"practice": False}


def test_operator_lists_the_flags(app):
    assert run_command(app, "flag", "list").output == "practice: premium\ntutor_mode: premium\n"
