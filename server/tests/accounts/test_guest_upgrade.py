import pytest

from tests.accounts.helpers import (
    EMAIL,
    PASSWORD,
    create_auth_headers,
    log_in,
    sign_up,
)
from tests.factories import ChatFactory, UsageDayFactory
from tests.helpers import get_error


def upgrade_guest(client, email=EMAIL):
    return client.post("/auth/upgrade", json={"email": email, "password": PASSWORD})


def test_guest_is_anonymous(anonymous_client):
    user = anonymous_client.post("/auth/guest").json["user"]

    assert (user["isAnonymous"], user["email"]) == (True, None)


def test_upgrade_keeps_the_user_id(client, user):
    upgraded = upgrade_guest(client).json["user"]

    assert (upgraded["id"], upgraded["isAnonymous"]) == (str(user.id), False)


def test_upgrade_keeps_chats_and_usage(client, user, anonymous_client):
    ChatFactory(user_id=user.id, title="Physics lab")
    UsageDayFactory(user_id=user.id, questions_used=4)
    upgrade_guest(client)

    headers = create_auth_headers(log_in(anonymous_client))

    assert (
        anonymous_client.get("/chats", headers=headers).json["items"][0]["title"] == "Physics lab"
    )
    assert anonymous_client.get("/usage", headers=headers).json["questionsUsed"] == 4


def test_guest_token_stays_valid_in_case_the_response_is_lost(client):
    upgrade_guest(client)

    assert client.get("/account").json["email"] == EMAIL


def test_upgrade_with_a_used_email_leaves_the_guest_unchanged(client, anonymous_client):
    sign_up(anonymous_client)

    assert get_error(upgrade_guest(client)) == (409, "email_in_use")
    assert client.get("/account").json["isAnonymous"] is True


def test_registered_user_cannot_replace_their_credentials(client):
    upgrade_guest(client)

    assert get_error(upgrade_guest(client, "kim@example.com")) == (409, "already_registered")


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_identity_signs_in_to_the_upgraded_guest(
    client, user, anonymous_client, create_credential, provider
):
    client.post("/auth/upgrade/oauth", json=create_credential(provider))

    response = anonymous_client.post("/auth/oauth", json=create_credential(provider))

    assert response.json["user"]["id"] == str(user.id)


def test_upgrade_rejects_the_identity_of_another_account(
    client, anonymous_client, create_credential
):
    anonymous_client.post("/auth/oauth", json=create_credential())

    response = client.post("/auth/upgrade/oauth", json=create_credential())

    assert get_error(response) == (409, "identity_in_use")
