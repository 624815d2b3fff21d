import pytest
from joserfc import jwt
from joserfc.jwk import ECKey, OctKey, RSAKey

from dev import identity_provider
from dev.settings import FAKE_CLIENT_ID
from lemma.accounts.identity import APPLE_ISSUER
from tests.accounts.helpers import EMAIL, create_auth_headers, sign_up
from tests.helpers import get_error

INVALID_TOKEN = (401, "invalid_identity_token")
PROVIDER_UNAVAILABLE = (503, "identity_provider_unavailable")

each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def sign_in(anonymous_client, create_credential):
    return lambda *args, **claims: anonymous_client.post(
        "/auth/oauth", json=create_credential(*args, **claims)
    )


@pytest.fixture(scope="module")
def other_key():
    return RSAKey.generate_key(2048, auto_kid=True)


@each_provider
def test_first_sign_in_creates_an_account(sign_in, provider):
    user = sign_in(provider).json["user"]

    assert (user["email"], user["isAnonymous"]) == (EMAIL, False)


@each_provider
def test_later_sign_in_finds_the_account_by_subject(sign_in, provider):
    user_id = sign_in(provider).json["user"]["id"]

    assert sign_in(provider, email="new@example.com").json["user"]["id"] == user_id


def test_does_not_link_accounts_by_email(anonymous_client, sign_in):
    responses = [sign_up(anonymous_client), sign_in("apple"), sign_in("google")]

    assert len({response.json["user"]["id"] for response in responses}) == 3


@pytest.mark.parametrize("email_verified", ["false", False, None])
def test_ignores_an_unverified_email(sign_in, email_verified):
    assert sign_in(email_verified=email_verified).json["user"]["email"] is None


def test_accepts_googles_issuer_without_a_scheme(sign_in):
    assert sign_in("google", iss="accounts.google.com").status_code == 200


@each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"iss": None},
        {"aud": None},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_rejects_a_wrong_or_missing_claim(sign_in, provider, claims):
    assert get_error(sign_in(provider, **claims)) == INVALID_TOKEN


@pytest.mark.parametrize("nonce", ["raw-nonce", None])
def test_rejects_an_apple_token_without_the_nonces_digest(sign_in, nonce):
    assert get_error(sign_in("apple", nonce=nonce)) == INVALID_TOKEN


def test_rejects_a_signature_by_another_key(sign_in, other_key):
    key = RSAKey.import_key(
        other_key.as_dict(private=True) | {"kid": identity_provider.signing_key.kid}
    )

    assert get_error(sign_in(key=key)) == INVALID_TOKEN


@pytest.mark.parametrize(
    "token",
    [
        "",
        "text",
        "a.b.c",
        "é.é.é",
        "W10.W10.W10",
        "ImFsZyI.W10.W10",
        jwt.encode({"alg": "HS256"}, {}, OctKey.generate_key()),
    ],
    ids=[
        "empty",
        "no-segments",
        "not-base64",
        "not-ascii",
        "array-header",
        "text-header",
        "symmetric",
    ],
)
def test_rejects_a_token_that_is_not_an_rs256_jwt(anonymous_client, token):
    body = {"provider": "google", "identityToken": token}

    assert get_error(anonymous_client.post("/auth/oauth", json=body)) == INVALID_TOKEN


def test_caches_the_signing_keys(sign_in, provider_requests):
    sign_in()
    sign_in()

    assert len(provider_requests("/keys")) == 1


def test_accepts_a_token_after_a_key_rotation(sign_in, other_key, monkeypatch):
    sign_in()
    monkeypatch.setattr(identity_provider, "signing_key", other_key)

    assert sign_in().status_code == 200


def test_unknown_key_ids_cause_one_refetch(sign_in, other_key, provider_requests):
    sign_in()

    for _ in range(3):
        sign_in(key=other_key)

    assert len(provider_requests("/keys")) == 2


@each_provider
def test_unconfigured_provider_is_reported_and_not_contacted(
    sign_in, settings, provider, provider_requests
):
    setattr(settings, f"{provider}_client_id", None)

    assert get_error(sign_in(provider)) == PROVIDER_UNAVAILABLE
    assert provider_requests("/keys") == []


def test_reports_a_failed_key_fetch(sign_in, settings):
    settings.google_keys_url += "/missing"

    assert get_error(sign_in("google")) == PROVIDER_UNAVAILABLE


def test_exchanges_the_apple_code_with_a_signed_client_secret(
    sign_in, settings, run_queued_tasks, provider_requests
):
    sign_in("apple")
    run_queued_tasks()

    [form] = provider_requests("/token")
    key = ECKey.import_key(settings.apple_private_key.get_secret_value())
    claims = jwt.decode(form["client_secret"], key, algorithms=["ES256"]).claims
    assert (form["code"], form["client_id"]) == ("code", FAKE_CLIENT_ID)
    assert (claims["iss"], claims["sub"], claims["aud"]) == (
        "team-id",
        FAKE_CLIENT_ID,
        APPLE_ISSUER,
    )


def test_deletion_revokes_the_apple_token(
    anonymous_client, sign_in, run_queued_tasks, provider_requests
):
    headers = create_auth_headers(sign_in("apple"))
    run_queued_tasks()

    anonymous_client.delete("/account", headers=headers)
    run_queued_tasks()

    assert [form["token"] for form in provider_requests("/revoke")] == ["refresh-code"]


def test_deletion_before_the_code_exchange_revokes_the_apple_token(
    anonymous_client, sign_in, run_queued_tasks, provider_requests
):
    anonymous_client.delete("/account", headers=create_auth_headers(sign_in("apple")))
    run_queued_tasks()

    assert [form["token"] for form in provider_requests("/revoke")] == ["refresh-code"]
