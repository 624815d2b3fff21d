import pytest

from lemma.chats.service import PAGE_SIZE
from tests.factories import ChatFactory, QuestionFactory


@pytest.fixture
def chat(user):
    return ChatFactory(user_id=user.id)


def test_pages_messages_newest_first(client, chat):
    texts = [QuestionFactory(chat=chat, text=str(index)).text for index in range(PAGE_SIZE + 2)]
    path = f"/chats/{chat.id}/messages"

    first_page = client.get(path).json
    second_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["text"] for item in first_page["items"] + second_page["items"]] == texts[::-1]


def test_omits_superseded_messages(client, chat):
    QuestionFactory(chat=chat, is_superseded=True)

    assert client.get(f"/chats/{chat.id}/messages").json["items"] == []
