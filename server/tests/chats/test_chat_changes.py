import pytest
from sqlalchemy import select

from lemma.chats.models import Message
from lemma.chats.tasks import purge_deleted_chats
from tests.factories import ChatFactory, QuestionFactory

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


@pytest.fixture
def chat(user):
    return ChatFactory(user_id=user.id)


def test_renamed_chat_is_found_by_new_title(client, chat):
    client.patch(f"/chats/{chat.id}", json={"title": "Physics lab"})

    [match] = client.get("/chats?query=lab").json["items"]
    assert (match["title"], match["titleEdited"]) == ("Physics lab", True)


def test_rename_normalizes_whitespace_and_control_characters(client, chat):
    response = client.patch(f"/chats/{chat.id}", json={"title": " Physics\x00\r\nlab "})

    assert response.json["title"] == "Physics lab"


@pytest.mark.parametrize("title", ["", "   ", "\u200b", "a" * 61, None, 5])
def test_rename_rejects_invalid_title(client, chat, title):
    response = client.patch(f"/chats/{chat.id}", json={"title": title})

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == ["title"]


def test_title_length_counts_emoji_as_one_character(client, chat):
    response = client.patch(f"/chats/{chat.id}", json={"title": FAMILY_EMOJI * 60})

    assert response.status_code == 200


def test_rename_keeps_at_most_30_marks_on_a_letter(client, chat):
    response = client.patch(f"/chats/{chat.id}", json={"title": "a" + "\u0301" * 1000})

    assert response.json["title"] == "a" + "\u0301" * 30


def test_deleted_chat_leaves_list_at_once(client, chat):
    client.delete(f"/chats/{chat.id}")

    assert client.get("/chats").json["items"] == []


def test_deleted_chat_has_no_readable_messages(client, chat):
    client.delete(f"/chats/{chat.id}")

    assert client.get(f"/chats/{chat.id}/messages").status_code == 404


def test_purge_removes_only_messages_of_deleted_chats(client, chat, session):
    QuestionFactory(chat=chat)
    retained_question = QuestionFactory()
    client.delete(f"/chats/{chat.id}")

    purge_deleted_chats()

    assert session.scalars(select(Message.id)).all() == [retained_question.id]


def test_creating_chat_with_other_users_id_answers_404(client):
    assert client.post("/chats", json={"id": str(ChatFactory().id)}).status_code == 404
