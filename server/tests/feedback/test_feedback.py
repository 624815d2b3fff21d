from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, update

from lemma.feedback.models import Feedback, FeedbackStatus
from tests.factories import AnswerFactory
from tests.helpers import get_error


@pytest.fixture
def answer(user):
    return AnswerFactory(chat__user_id=user.id)


@pytest.fixture
def submit_feedback(client, answer):
    return lambda **body: client.post(f"/messages/{answer.id}/feedback", json=body)


@pytest.mark.parametrize("reason", ["incorrect", "not_helpful", "offensive", "other", None])
def test_records_thumbs_down_as_new(submit_feedback, reason):
    feedback = submit_feedback(reason=reason).json

    assert (feedback["rating"], feedback["reason"], feedback["status"]) == ("down", reason, "new")


def test_marks_the_answer_in_its_chat(client, answer, submit_feedback):
    submit_feedback()

    messages = client.get(f"/chats/{answer.chat_id}/messages").json["items"]
    assert [message["hasFeedback"] for message in messages] == [True, False]


def test_later_call_updates_the_same_record(submit_feedback):
    first = submit_feedback().json

    second = submit_feedback(reason="other", comment=" Too long\x00 ").json

    assert second == first | {"reason": "other", "comment": "Too long"}


def test_call_without_details_keeps_the_reason(submit_feedback):
    submit_feedback(reason="incorrect")

    assert submit_feedback().json["reason"] == "incorrect"


@pytest.mark.parametrize(
    ("reason", "expected_status"), [("offensive", "new"), ("incorrect", "reviewed")]
)
def test_only_changed_details_reopen_the_review(submit_feedback, session, reason, expected_status):
    submit_feedback(reason="incorrect")
    session.execute(update(Feedback).values(status=FeedbackStatus.REVIEWED))

    assert submit_feedback(reason=reason).json["status"] == expected_status


def test_simultaneous_calls_create_one_record(create_client, user, answer, session):
    clients = [create_client(user) for _ in range(6)]

    with ThreadPoolExecutor(len(clients)) as pool:
        url = f"/messages/{answer.id}/feedback"
        status_codes = set(pool.map(lambda client: client.post(url, json={}).status_code, clients))

    assert status_codes == {200}
    assert session.scalar(select(func.count(Feedback.id))) == 1


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
def test_limits_comment_to_500_visible_characters(submit_feedback, length, expected_status):
    assert submit_feedback(comment="👍🏽" * length).status_code == expected_status


def test_rejects_unknown_reason(submit_feedback):
    assert "reason" in submit_feedback(reason="boring").json["error"]["fields"]


def test_rejects_feedback_on_a_question(client, answer):
    response = client.post(f"/messages/{answer.question_id}/feedback", json={})

    assert get_error(response) == (409, "invalid_message_state")
