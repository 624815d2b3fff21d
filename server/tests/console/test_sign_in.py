from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from lemma.database import get_current_time
from tests.console.browser import EMAIL, PASSWORD, Browser

PUBLIC_ENDPOINTS = {
    "sign_in",
    "sign_out",
    "static",
    "show_start_page",
    "reject_unknown_path",
    "explain_account_deletion",
}


def list_private_requests(app):
    """Return the method and URL of every console route that needs an editor."""
    values = {
        "article_id": "privacy",
        "feedback_id": uuid4(),
        "direction": "up",
        "part": "answer",
        "new_status": "reviewed",
    }
    return [
        (method, rule.build(values, append_unknown=False)[1])
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("console.")
        and rule.endpoint.removeprefix("console.") not in PUBLIC_ENDPOINTS
        for method in rule.methods & {"GET", "POST"}
    ]


def test_accepts_email_with_other_case_and_spaces(signed_out_browser):
    signed_out_browser.sign_in(email=" Editor@Example.com ")

    assert signed_out_browser.is_signed_in()


@pytest.mark.parametrize(
    ("email", "password"), [(EMAIL, "wrong"), ("nobody\x00@example.com", PASSWORD)]
)
def test_rejects_wrong_credentials_with_one_message(signed_out_browser, email, password):
    response = signed_out_browser.sign_in(email, password)

    assert "Wrong email or password." in response.text
    assert not signed_out_browser.is_signed_in()


def test_app_token_opens_no_console_route(app, client):
    browser = Browser(client)

    status_codes = {
        (method, (browser.get if method == "GET" else browser.submit)(url).status_code)
        for method, url in list_private_requests(app)
    }

    assert status_codes == {("GET", 302), ("POST", 401)}


def test_editor_cookie_opens_no_api_route(browser):
    assert browser.get("/chats").status_code == 401


def test_rejects_every_form_without_csrf_token(app, browser):
    urls = [url for method, url in list_private_requests(app) if method == "POST"]
    urls += ["/console/login", "/console/logout"]

    assert {browser.client.post(url).status_code for url in urls} == {400}


def test_cookie_is_secure_and_limited_to_the_console(signed_out_browser):
    attributes = signed_out_browser.sign_in().headers["Set-Cookie"].split("; ")[1:]

    assert set(attributes) == {"Secure", "HttpOnly", "Path=/console", "SameSite=Lax"}


def test_sign_out_revokes_a_copied_cookie(browser):
    cookie = browser.client.get_cookie("console_session", path="/console")

    browser.submit("/console/logout")

    browser.client.set_cookie(cookie.key, cookie.value, path="/console")
    assert not browser.is_signed_in()


def test_session_ends_after_12_hours(browser):
    with time_machine.travel(get_current_time() + timedelta(hours=12, seconds=1)):
        assert not browser.is_signed_in()


def test_form_from_an_ended_session_can_be_sent_again(browser):
    fields = {"title": "Draft", "category": "usage", "body": "Text"}
    browser.submit("/console/logout")
    assert "reload this tab" in browser.submit("/console/help/new", **fields).text

    browser.sign_in()

    assert browser.submit("/console/help/new", **fields).status_code == 302


def test_returns_to_the_requested_page(signed_out_browser):
    login_url = signed_out_browser.get("/console/feedback?mode=math").location

    assert signed_out_browser.sign_in(url=login_url).location == "/console/feedback?mode=math"


@pytest.mark.parametrize("target", ["https://example.invalid/console/", "//example.invalid"])
def test_never_redirects_outside_the_console(signed_out_browser, target):
    response = signed_out_browser.sign_in(url=f"/console/login?next={target}")

    assert response.location == "/console/feedback"


def test_limits_failed_sign_ins_per_address(signed_out_browser, settings):
    settings.console_login_rate_limit = "1 per minute"
    signed_out_browser.sign_in("other@example.com", "wrong")

    response = signed_out_browser.sign_in()

    assert (response.status_code, "Too many tries" in response.text) == (429, True)


def test_limits_failed_sign_ins_per_email(signed_out_browser, settings):
    settings.login_email_rate_limit = "1 per minute"
    signed_out_browser.sign_in(EMAIL.upper(), "wrong")

    signed_out_browser.client.environ_base["REMOTE_ADDR"] = "127.0.0.2"

    assert signed_out_browser.sign_in().status_code == 429


@pytest.mark.parametrize("url", ["/console/help", "/console/missing", "/account-deletion"])
def test_pages_allow_no_inline_or_remote_code(browser, url):
    policy = browser.get(url).headers["Content-Security-Policy"]

    sources = {source for directive in policy.split("; ") for source in directive.split()[1:]}
    assert policy.startswith("default-src 'none'")
    assert sources == {"'none'", "'self'"}


def test_account_deletion_page_is_public(anonymous_client, settings):
    settings.support_email = "help@example.com"

    assert "mailto:help@example.com" in anonymous_client.get("/account-deletion").text


def test_database_outage_shows_a_page(signed_out_browser, monkeypatch):
    outage = OperationalError("SELECT", {}, ConnectionError())
    monkeypatch.setattr("lemma.console.service.start_session", Mock(side_effect=outage))

    response = signed_out_browser.sign_in()

    assert (response.status_code, "Something went wrong" in response.text) == (503, True)
