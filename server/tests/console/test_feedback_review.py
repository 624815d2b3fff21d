import html
import re

import pytest

from lemma.chats.models import Mode
from lemma.media.images import JpegImage
from lemma.media.models import AttachmentKind
from lemma.media.service import store_image
from tests.factories import AnswerFactory, ChatFactory, QuestionFactory

SCRIPT = "<script>alert(1)</script>"


@pytest.fixture
def chat(user):
    return ChatFactory(user_id=user.id, title="Private title")


@pytest.fixture
def report_answer(client, chat):
    """Return a function that gives an answer a thumbs down and returns its console URL."""

    def report(reason=None, comment=None, **answer_fields):
        answer = AnswerFactory(chat=chat, **answer_fields)
        body = {"reason": reason, "comment": comment}
        feedback = client.post(f"/messages/{answer.id}/feedback", json=body).json
        return f"/console/feedback/{feedback['id']}"

    return report


@pytest.fixture
def create_image(app, user):
    def create(kind, content):
        with app.app_context():
            return store_image(user.id, kind, JpegImage(content=content, width=1, height=1)).id

    return create


def list_item_urls(response):
    return re.findall(r'href="(/console/feedback/[\w-]+)', response.text)


def test_item_shows_question_answer_reason_and_comment(browser, report_answer):
    page = browser.get(report_answer("not_helpful", "Too vague")).text

    expected_texts = ["Why is the sky blue?", "Air scatters blue", "Not helpful", "Too vague"]
    assert [text for text in expected_texts if text not in page] == []


def test_item_shows_nothing_else_of_the_user(browser, report_answer, chat, user):
    QuestionFactory(chat=chat, text="Private question")

    page = browser.get(report_answer()).text

    assert "Private" not in page
    assert str(user.id) not in page


def test_serves_the_questions_photo(browser, report_answer, chat, create_image):
    question = QuestionFactory(
        chat=chat, attachment_id=create_image(AttachmentKind.PHOTO, b"photo")
    )
    url = report_answer(question_id=question.id)

    assert f'src="{url}/question/image"' in browser.get(url).text
    assert browser.get(f"{url}/question/image").data == b"photo"


def test_offensive_image_reaches_the_console(browser, report_answer, create_image):
    attachment_id = create_image(AttachmentKind.GENERATED_IMAGE, b"image")
    url = report_answer("offensive", mode=Mode.IMAGE, text="", attachment_id=attachment_id)

    assert list_item_urls(browser.get("/console/feedback?reason=offensive")) == [url]
    assert browser.get(f"{url}/answer/image").data == b"image"


def test_deleted_chat_exposes_no_content(browser, client, chat, report_answer, create_image):
    attachment_id = create_image(AttachmentKind.GENERATED_IMAGE, b"image")
    url = report_answer("other", "It said blue", attachment_id=attachment_id)

    client.delete(f"/chats/{chat.id}")

    assert "blue" not in browser.get(url).text + browser.get("/console/feedback").text
    assert browser.get(f"{url}/answer/image").status_code == 404


def test_script_tags_in_comment_question_and_answer_stay_text(browser, report_answer, chat):
    question = QuestionFactory(chat=chat, text=SCRIPT)
    url = report_answer("other", SCRIPT, text=SCRIPT, question_id=question.id)

    pages = browser.get(url).text + browser.get("/console/feedback").text

    assert "<script>" not in pages
    assert pages.count(html.escape(SCRIPT)) == 5


def test_reviewed_item_moves_to_the_reviewed_list(browser, report_answer):
    url = report_answer()

    browser.submit(f"{url}/mark/reviewed")

    assert list_item_urls(browser.get("/console/feedback")) == []
    assert list_item_urls(browser.get("/console/feedback?status=reviewed")) == [url]


def test_marking_returns_to_the_filtered_list(browser, report_answer):
    response = browser.submit(f"{report_answer()}/mark/reviewed?mode=ask")

    assert response.location == "/console/feedback?mode=ask"


def test_filters_by_reason_and_mode(browser, report_answer):
    expected_url = report_answer("incorrect", mode=Mode.MATH)
    report_answer("incorrect")
    report_answer("other", mode=Mode.MATH)

    response = browser.get("/console/feedback?reason=incorrect&mode=math")

    assert list_item_urls(response) == [expected_url]


def test_each_count_applies_the_other_filters(browser, report_answer):
    report_answer("incorrect", mode=Mode.MATH)
    report_answer("other", mode=Mode.MATH)
    report_answer("other")

    page = browser.get("/console/feedback?mode=math").text

    counts = dict(re.findall(r'(\w+) <span class="count">([1-9])', page))
    assert counts == {
        "New": "2",
        "Incorrect": "1",
        "Other": "1",
        "Ask": "1",
        "Math": "2",
        "All": "3",
    }


def test_pages_list_each_item_once_newest_first(browser, report_answer):
    urls = [report_answer() for _ in range(26)]

    first_page = browser.get("/console/feedback")
    next_url = html.unescape(re.search(r'rel="next" href="([^"]+)', first_page.text)[1])

    assert list_item_urls(first_page) == urls[:0:-1]
    assert list_item_urls(browser.get(next_url)) == urls[:1]


@pytest.mark.parametrize("query", ["status=open", "mode=%00", "cursor=abc"])
def test_malformed_link_gets_an_html_error(browser, query):
    response = browser.get(f"/console/feedback?{query}")

    assert (response.status_code, response.mimetype) == (422, "text/html")
