import re
from datetime import timedelta

import pytest
import time_machine

from lemma.accounts.password_reset import CODE_LIFETIME_MINUTES, MAX_FAILED_ATTEMPTS
from lemma.database import get_current_time
from tests.accounts.helpers import EMAIL, create_auth_headers, log_in, sign_up
from tests.helpers import get_error

NEW_PASSWORD = "battery staple"
INVALID_CODE = (400, "invalid_reset_code")


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def create_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


@pytest.fixture
def original_session(anonymous_client):
    return sign_up(anonymous_client)


@pytest.fixture
def request_code(anonymous_client, original_session, deliver_mail):
    def request():
        request_reset(anonymous_client)
        return re.search(r"\d{6}", deliver_mail()[0]["body"])[0]

    return request


def test_reset_replaces_the_password(anonymous_client, request_code):
    confirm_reset(anonymous_client, request_code())

    assert log_in(anonymous_client, password=NEW_PASSWORD).status_code == 200
    assert log_in(anonymous_client).status_code == 401


def test_reset_signs_the_user_in(anonymous_client, request_code):
    headers = create_auth_headers(confirm_reset(anonymous_client, request_code()))

    assert anonymous_client.get("/account", headers=headers).json["email"] == EMAIL


def test_reset_ends_other_sessions(anonymous_client, original_session, request_code):
    confirm_reset(anonymous_client, request_code())

    response = anonymous_client.get("/account", headers=create_auth_headers(original_session))

    assert get_error(response) == (401, "session_expired")


def test_code_works_once(anonymous_client, request_code):
    code = request_code()
    confirm_reset(anonymous_client, code)

    assert get_error(confirm_reset(anonymous_client, code)) == INVALID_CODE


def test_code_expires(anonymous_client, request_code):
    code = request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)):
        assert get_error(confirm_reset(anonymous_client, code)) == INVALID_CODE


def test_new_code_replaces_the_previous_one(anonymous_client, request_code):
    previous_code = request_code()
    request_code()

    assert get_error(confirm_reset(anonymous_client, previous_code)) == INVALID_CODE


def test_code_works_after_a_typing_mistake(anonymous_client, request_code):
    code = request_code()
    confirm_reset(anonymous_client, create_wrong_code(code))

    assert confirm_reset(anonymous_client, code).status_code == 200


def test_code_stops_working_after_repeated_failures(anonymous_client, request_code):
    code = request_code()
    for _ in range(MAX_FAILED_ATTEMPTS):
        confirm_reset(anonymous_client, create_wrong_code(code))

    assert get_error(confirm_reset(anonymous_client, code)) == INVALID_CODE


def test_code_does_not_reset_another_account(anonymous_client, request_code):
    sign_up(anonymous_client, "kim@example.com")

    response = confirm_reset(anonymous_client, request_code(), "kim@example.com")

    assert get_error(response) == INVALID_CODE


def test_request_for_an_unknown_email_succeeds_and_sends_nothing(anonymous_client, deliver_mail):
    assert request_reset(anonymous_client).status_code == 204
    assert deliver_mail() == []


def test_confirmation_does_not_disclose_whether_an_account_exists(anonymous_client, request_code):
    wrong_code = create_wrong_code(request_code())

    known = confirm_reset(anonymous_client, wrong_code)
    unknown = confirm_reset(anonymous_client, wrong_code, "kim@example.com")

    assert known.json == unknown.json


@pytest.mark.usefixtures("deliver_mail")
def test_limits_requests_per_email(anonymous_client, settings):
    settings.password_reset_email_rate_limit = "1 per hour"
    request_reset(anonymous_client)

    assert get_error(request_reset(anonymous_client)) == (429, "rate_limited")


def test_request_is_refused_without_a_mail_server(anonymous_client):
    assert get_error(request_reset(anonymous_client)) == (503, "service_unavailable")
