from uuid import uuid4

import pytest

from tests.answers.helpers import get_questions_used, list_messages, post_question, send_question
from tests.factories import AnswerFactory, ChatFactory, SubscriptionFactory, UserFactory
from tests.helpers import get_error
from tests.media.helpers import upload_photo


def test_streams_accepted_then_text_then_end(ask, model):
    model.add_reply("Air ", "scatters ", "light.")

    stream = ask("Why is the sky blue?")

    assert stream.event_types[:2] == ["accepted", "delta"]
    assert stream.question["text"] == "Why is the sky blue?"
    assert stream.text == stream.answer["text"] == "Air scatters light."
    assert stream.answer["status"] == "done"


def test_stores_the_streamed_turn(ask, model, client):
    model.add_reply("Air scatters light.")

    stream = ask()

    assert list_messages(client, stream.chat_id) == [stream.question, stream.answer]


def test_stream_disables_proxy_buffering(client):
    response = post_question(client)

    assert response.mimetype == "text/event-stream"
    assert response.headers["X-Accel-Buffering"] == "no"


def test_premium_question_is_answered_by_the_premium_queue(client, user, model, run_queued_tasks):
    SubscriptionFactory(user_id=user.id)
    model.add_reply("Yes.")
    stream = send_question(client)

    run_queued_tasks("premium")

    assert stream.answer["status"] == "done"


def test_title_is_the_first_40_graphemes_of_the_first_question(ask, model, client):
    model.add_reply("Yes.", count=2)
    chat_id = ask("a" * 39 + "👨‍👩‍👧 and more").chat_id

    ask("A second question", chat_id)

    assert client.get(f"/chats/{chat_id}").json["title"] == "a" * 39 + "👨‍👩‍👧"


def test_editing_the_first_question_changes_the_title(ask, client):
    first = ask("Why is the sea blue?")

    ask("Why is the sky blue?", first.chat_id, replacesQuestionId=first.question["id"])

    assert client.get(f"/chats/{first.chat_id}").json["title"] == "Why is the sky blue?"


def test_first_question_keeps_an_edited_title(client, user):
    chat = ChatFactory(user_id=user.id, title="Physics lab", title_edited=True)

    send_question(client, "Why?", chat.id)

    assert client.get(f"/chats/{chat.id}").json["title"] == "Physics lab"


def test_answer_becomes_the_chat_preview(ask, model, client):
    model.add_reply("It is **blue**.")

    chat_id = ask().chat_id

    assert client.get(f"/chats/{chat_id}").json["preview"] == "It is blue."


def test_removes_control_characters_from_the_question(client):
    assert send_question(client, " Why\x00?\r\n").question["text"] == "Why?"


def test_accepts_a_photo_without_text(client):
    attachment_id = upload_photo(client)

    stream = send_question(client, "", attachmentId=attachment_id)

    assert stream.question["attachment"]["id"] == attachment_id


def test_rejects_another_users_photo(client, create_client):
    attachment_id = upload_photo(create_client(UserFactory()))

    response = post_question(client, attachmentId=attachment_id)

    assert get_error(response) == (404, "attachment_not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"text": " \n"},
        {"text": "a" * 4001},
        {"mode": "poem"},
        {"id": "1"},
        {"mode": "translate", "targetLanguage": "xx"},
        {"isContinuation": True},
        {"mode": "image", "attachmentId": str(uuid4())},
    ],
)
def test_rejects_an_invalid_body(client, fields):
    assert get_error(post_question(client, **fields)) == (422, "invalid_request")


def test_unknown_chat_is_not_found_without_starts_chat(client):
    assert get_error(post_question(client, chat_id=uuid4())) == (404, "not_found")


@pytest.mark.parametrize("starts_chat", [False, True])
def test_another_users_chat_is_not_found(client, starts_chat):
    response = post_question(client, chat_id=ChatFactory().id, startsChat=starts_chat)

    assert get_error(response) == (404, "not_found")


def test_question_id_of_another_user_is_not_found(client):
    response = post_question(client, id=str(AnswerFactory().question_id))

    assert get_error(response) == (404, "not_found")
    assert get_questions_used(client) == 0


@pytest.mark.parametrize(
    ("method", "action"),
    [("GET", "events"), ("POST", "stop"), ("POST", "retry"), ("POST", "practice")],
)
def test_another_users_answer_is_not_found(client, method, action):
    response = client.open(f"/messages/{AnswerFactory().id}/{action}", method=method)

    assert get_error(response) == (404, "not_found")


def test_question_has_no_event_stream(client):
    question_id = send_question(client).question["id"]

    assert get_error(client.get(f"/messages/{question_id}/events")) == (404, "not_found")
