import flask_migrate
import pytest

from tests.console.browser import get_input_value

PRIVACY_URL = "/console/help/privacy"
FIELDS = {"title": "Your data", "category": "usage", "body": "Line one\r\nLine two", "version": 1}


def get_articles(browser, category="usage"):
    """Return what the app receives, by id, in order."""
    items = browser.get("/help").json["items"]
    return {item["id"]: item for item in items if item["category"] == category}


def test_new_article_reaches_the_app_last_in_its_category(browser):
    browser.submit("/console/help/new", **FIELDS)

    article = list(get_articles(browser).values())[-1]
    assert (article["title"], article["body"]) == ("Your data", "Line one\nLine two")


def test_edit_reaches_the_app(browser):
    browser.submit(PRIVACY_URL, **FIELDS)

    assert get_articles(browser)["privacy"]["title"] == "Your data"


def test_changed_category_puts_the_article_last(browser):
    browser.submit("/console/help/modes", **FIELDS | {"category": "troubleshooting"})

    assert list(get_articles(browser, "troubleshooting"))[-1] == "modes"


@pytest.mark.parametrize("url", ["/console/help/new", PRIVACY_URL])
@pytest.mark.parametrize(
    ("invalid_fields", "expected_message"),
    [
        ({"title": " \x00 "}, "Enter a title."),
        ({"title": "x" * 81}, "Use up to 80 characters, not 81."),
        ({"body": "Line two" + "x" * 10_000}, "Use up to 10000 characters, not 10008."),
        ({"category": "billing"}, 'id="category-error"'),
    ],
)
def test_invalid_form_keeps_what_was_typed(browser, url, invalid_fields, expected_message):
    response = browser.submit(url, **FIELDS | invalid_fields)

    assert response.status_code == 422
    assert expected_message in response.text
    assert "Line two" in response.text


def test_second_editor_sees_both_texts_instead_of_overwriting(browser):
    browser.submit(PRIVACY_URL, **FIELDS | {"body": "First editor"})

    response = browser.submit(PRIVACY_URL, **FIELDS | {"body": "Second editor"})

    assert "First editor" in response.text
    assert "Second editor" in response.text
    assert get_articles(browser)["privacy"]["body"] == "First editor"


def test_saving_again_after_a_conflict_replaces_the_text(browser):
    browser.submit(PRIVACY_URL, **FIELDS)
    version = get_input_value(browser.submit(PRIVACY_URL, **FIELDS), "version")

    browser.submit(PRIVACY_URL, **FIELDS | {"body": "Merged", "version": version})

    assert get_articles(browser)["privacy"]["body"] == "Merged"


def test_edit_of_a_deleted_article_is_offered_as_a_new_one(browser):
    browser.submit(f"{PRIVACY_URL}/delete", version=1)

    response = browser.submit(PRIVACY_URL, **FIELDS)

    assert 'action="/console/help/new"' in response.text
    assert "Line two" in response.text


def test_keeps_an_article_edited_after_the_deletion_page_opened(browser):
    browser.submit(PRIVACY_URL, **FIELDS)

    browser.submit(f"{PRIVACY_URL}/delete", version=1)

    assert "privacy" in get_articles(browser)


@pytest.mark.parametrize(
    ("path", "expected_ids"),
    [
        ("math/move/up", ["math", "modes"]),
        ("modes/move/down", ["math", "modes"]),
        ("modes/move/up", ["modes", "math"]),
    ],
)
def test_moves_an_article_within_its_category(browser, path, expected_ids):
    browser.submit(f"/console/help/{path}")

    assert list(get_articles(browser))[:2] == expected_ids


def test_moving_an_article_does_not_conflict_with_its_open_form(browser):
    browser.submit(f"{PRIVACY_URL}/move/up")

    assert browser.submit(PRIVACY_URL, **FIELDS).status_code == 302


def test_deployment_neither_overwrites_nor_restores_articles(app, browser):
    browser.submit(PRIVACY_URL, **FIELDS)
    browser.submit("/console/help/modes/delete", version=1)

    with app.app_context():
        flask_migrate.upgrade()

    assert get_articles(browser)["privacy"]["title"] == "Your data"
    assert "modes" not in get_articles(browser)


@pytest.mark.parametrize("url", ["/console/help", PRIVACY_URL, f"{PRIVACY_URL}/delete"])
def test_script_tags_in_an_article_stay_text(browser, url):
    script = "</textarea><script>alert(1)</script>"
    browser.submit(PRIVACY_URL, **FIELDS | {"title": script, "body": script})

    page = browser.get(url).text

    assert "<script>" not in page
    assert "&lt;script&gt;" in page


@pytest.mark.parametrize("article_id", ["missing", "%00"])
def test_unknown_article_gets_an_html_error(browser, article_id):
    response = browser.get(f"/console/help/{article_id}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
