import threading

import pytest
from sqlalchemy import update
from werkzeug.security import generate_password_hash

from lemma.accounts import passwords, registration
from lemma.accounts.models import User
from tests.accounts.helpers import (
    EMAIL,
    PASSWORD,
    create_auth_headers,
    log_in,
    sign_up,
)
from tests.helpers import get_error


def test_sign_up_returns_a_working_session(anonymous_client):
    headers = create_auth_headers(sign_up(anonymous_client))

    user = anonymous_client.get("/account", headers=headers).json

    assert (user["email"], user["isAnonymous"], user["plan"]) == (EMAIL, False, "free")


def test_sign_up_stores_only_a_hash_of_the_password(anonymous_client, session):
    user_id = sign_up(anonymous_client).json["user"]["id"]

    assert session.get(User, user_id).password_hash.startswith("scrypt:")


def test_password_is_hashed_outside_the_request_thread(anonymous_client, monkeypatch):
    thread_ids = []

    def record_thread(password):
        thread_ids.append(threading.get_ident())
        return generate_password_hash(password)

    monkeypatch.setattr(passwords, "generate_password_hash", record_thread)
    sign_up(anonymous_client)

    assert thread_ids[0] != threading.get_ident()


def test_sign_up_sends_a_welcome_mail(anonymous_client, deliver_mail):
    sign_up(anonymous_client)

    assert [(mail["to"], mail["subject"]) for mail in deliver_mail()] == [
        (EMAIL, "Welcome to Lemma")
    ]


def test_sign_up_rejects_a_used_email_in_any_case(anonymous_client):
    sign_up(anonymous_client)

    assert get_error(sign_up(anonymous_client, " Sam@Example.COM ")) == (409, "email_in_use")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sam"),
        ("email", "sam@example.com\r\nBcc: kim@example.com"),
        ("email", "sam\x00@example.com"),
        ("email", "josé@example.com"),
        ("password", "short"),
        ("password", "x" * 129),
        ("password", "surrogate \ud800"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field, value):
    response = sign_up(anonymous_client, **{field: value})

    assert list(response.json["error"]["fields"]) == [field]


def test_login_ignores_case_and_spaces_in_the_email(anonymous_client):
    user = sign_up(anonymous_client).json["user"]

    assert log_in(anonymous_client, "  SAM@example.com ").json["user"] == user


def test_login_accepts_either_encoding_of_an_accent(anonymous_client):
    sign_up(anonymous_client, password="caf\u00e9 au lait")

    assert log_in(anonymous_client, password="cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize(("email", "password"), [(EMAIL, "other"), ("kim@example.com", PASSWORD)])
def test_login_rejects_wrong_credentials(anonymous_client, email, password):
    sign_up(anonymous_client)

    assert get_error(log_in(anonymous_client, email, password)) == (401, "wrong_password")


def test_login_fails_if_the_password_is_reset_during_its_verification(
    anonymous_client, session, monkeypatch
):
    sign_up(anonymous_client)

    def reset_and_verify(password, password_hash):
        session.execute(update(User).values(password_hash="another hash"))
        return passwords.verify_password(password, password_hash)

    monkeypatch.setattr(registration, "verify_password", reset_and_verify)

    assert get_error(log_in(anonymous_client)) == (401, "wrong_password")


def test_logout_ends_the_session(anonymous_client):
    headers = create_auth_headers(sign_up(anonymous_client))

    anonymous_client.post("/auth/logout", headers=headers)

    assert get_error(anonymous_client.get("/account", headers=headers)) == (401, "session_expired")


def test_logout_keeps_the_sessions_of_other_devices(anonymous_client):
    first_device = create_auth_headers(sign_up(anonymous_client))
    second_device = create_auth_headers(log_in(anonymous_client))

    anonymous_client.post("/auth/logout", headers=first_device)

    assert anonymous_client.get("/account", headers=second_device).status_code == 200


@pytest.mark.parametrize(
    ("path", "setting"),
    [
        ("/auth/guest", "guest_rate_limit"),
        ("/auth/signup", "signup_rate_limit"),
        ("/auth/login", "login_rate_limit"),
        ("/auth/oauth", "login_rate_limit"),
        ("/auth/password-reset", "password_reset_rate_limit"),
        ("/auth/password-reset/confirm", "password_reset_rate_limit"),
    ],
)
def test_limits_requests_per_address(anonymous_client, settings, path, setting):
    setattr(settings, setting, "1 per hour")
    anonymous_client.post(path, json={})

    assert get_error(anonymous_client.post(path, json={})) == (429, "rate_limited")


def test_limits_logins_per_email_across_addresses(anonymous_client, settings):
    settings.login_email_rate_limit = "1 per hour"
    log_in(anonymous_client, environ_base={"REMOTE_ADDR": "192.0.2.1"})

    response = log_in(anonymous_client, EMAIL.upper(), environ_base={"REMOTE_ADDR": "192.0.2.2"})

    assert get_error(response) == (429, "rate_limited")


def test_guessing_from_one_address_does_not_lock_the_owner_out(anonymous_client, settings):
    settings.login_client_rate_limit = "1 per hour"
    settings.login_email_rate_limit = "2 per hour"
    sign_up(anonymous_client)
    other_address = {"REMOTE_ADDR": "192.0.2.1"}

    guesses = [
        log_in(anonymous_client, password="guess", environ_base=other_address) for _ in range(3)
    ]

    assert [response.status_code for response in guesses] == [401, 429, 429]
    assert log_in(anonymous_client).status_code == 200


def test_default_limits_admit_a_classroom_on_one_address(anonymous_client):
    responses = [log_in(anonymous_client, f"student{index}@example.com") for index in range(40)]

    assert {get_error(response) for response in responses} == {(401, "wrong_password")}


def test_forwarded_address_is_ignored_without_a_trusted_proxy(anonymous_client, settings):
    settings.guest_rate_limit = "1 per hour"
    anonymous_client.post("/auth/guest", headers={"X-Forwarded-For": "192.0.2.1"})

    response = anonymous_client.post("/auth/guest", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 429


def test_clients_behind_a_trusted_proxy_have_separate_limits(
    app, anonymous_client, settings, monkeypatch
):
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)
    settings.guest_rate_limit = "1 per hour"
    anonymous_client.post("/auth/guest", headers={"X-Forwarded-For": "192.0.2.1"})

    response = anonymous_client.post("/auth/guest", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 200
