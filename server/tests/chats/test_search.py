import pytest
from sqlalchemy import text

from lemma.database import db, get_current_time
from tests.factories import AnswerFactory, ChatFactory, QuestionFactory

# The view lists one connection's statements. The pool returns the one that was used last.
GENERIC_SEARCH_PLAN_COUNT = """SELECT coalesce(sum(generic_plans), 0) FROM pg_prepared_statements
    WHERE statement LIKE '%messages.search_text LIKE%'"""


@pytest.fixture
def chat(user):
    return ChatFactory(user_id=user.id, title="Homework")


def search_messages(client, query):
    return client.get("/messages", query_string={"query": query}).json["items"]


def test_lists_chat_with_excerpt_of_matching_answer(client, chat):
    AnswerFactory(chat=chat, text=r"The **Torque** is $r \times F$.")

    [item] = search_messages(client, "torque")

    assert item["chat"]["title"] == "Homework"
    assert (item["before"], item["match"], item["after"]) == ("The ", "Torque", " is r × F.")


def test_locates_match_after_characters_that_fold_to_two(client, chat):
    QuestionFactory(chat=chat, text="Große Straße, Café Müller")

    [item] = search_messages(client, "cafe")

    assert item["match"] == "Café"


def test_match_includes_a_final_combining_accent(client, chat):
    QuestionFactory(chat=chat, text="Cafe\u0301 au lait")

    [item] = search_messages(client, "cafe")

    assert (item["match"], item["after"]) == ("Cafe\u0301", " au lait")


def test_finds_text_without_word_spacing(client, chat):
    QuestionFactory(chat=chat, text="三角形の面積を求めよ")

    assert [item["match"] for item in search_messages(client, "面積")] == ["面積"]


def test_lists_chat_once_with_its_newest_match(client, chat):
    QuestionFactory(chat=chat, text="torque")
    newest_question = QuestionFactory(chat=chat, text="more torque")

    assert [item["messageId"] for item in search_messages(client, "torque")] == [
        str(newest_question.id)
    ]


def test_treats_wildcards_as_text(client, chat):
    QuestionFactory(chat=chat, text="torque")

    assert search_messages(client, "t%e") == []


def test_omits_deleted_chats(client, user):
    QuestionFactory(chat=ChatFactory(user_id=user.id, deleted_at=get_current_time()), text="torque")

    assert search_messages(client, "torque") == []


def test_omits_other_users_messages(client):
    QuestionFactory(text="torque")

    assert search_messages(client, "torque") == []


def test_repeated_search_never_uses_a_generic_plan(app, client):
    for _ in range(15):
        client.get("/messages?query=slope")

    with app.app_context():
        plan_count = db.session.scalar(text(GENERIC_SEARCH_PLAN_COUNT))

    assert plan_count == 0
