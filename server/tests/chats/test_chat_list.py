from datetime import timedelta
from uuid import uuid4

import pytest

from lemma.chats.service import PAGE_SIZE
from lemma.database import get_current_time
from tests.factories import ChatFactory
from tests.helpers import get_error


def list_titles(client, **query):
    return [chat["title"] for chat in client.get("/chats", query_string=query).json["items"]]


def test_lists_no_chats_for_new_user(client):
    assert client.get("/chats").json == {"items": [], "nextCursor": None}


def test_lists_most_recently_updated_chat_first(client, user):
    ChatFactory(user_id=user.id, title="Newer")
    ChatFactory(user_id=user.id, title="Older", updated_at=get_current_time() - timedelta(days=1))

    assert list_titles(client) == ["Newer", "Older"]


def test_omits_other_users_chats(client):
    ChatFactory()

    assert list_titles(client) == []


def test_pages_return_each_chat_once_when_update_times_tie(client, user):
    chats = ChatFactory.create_batch(PAGE_SIZE + 5, user_id=user.id, updated_at=get_current_time())

    first_page = client.get("/chats").json
    second_page = client.get("/chats", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [chat["id"] for chat in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(chat.id) for chat in chats)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "MTIz", "é"])
def test_rejects_malformed_cursor(client, cursor):
    response = client.get("/chats", query_string={"cursor": cursor})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Physics lab", "LAB"),
        ("Résumé tips", "resume"),
        ("Resume tips", "résumé"),
        ("Hauptstraße", "strasse"),
        ("Physics lab", " physics  lab "),
        ("15% of 80", "%"),
        ("snake_case", "_"),
    ],
)
def test_filters_by_title(client, user, title, query):
    ChatFactory(user_id=user.id, title=title)
    ChatFactory(user_id=user.id, title="Other")

    assert list_titles(client, query=query) == [title]


def test_creating_chat_twice_stores_one(client):
    body = {"id": str(uuid4())}

    client.post("/chats", json=body)
    client.post("/chats", json=body)

    assert list_titles(client) == ["New chat"]
