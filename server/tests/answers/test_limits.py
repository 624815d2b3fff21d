from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import time_machine

from tests.answers.helpers import (
    EventStream,
    get_questions_used,
    list_messages,
    post_question,
    send_question,
)
from tests.factories import UsageDayFactory
from tests.helpers import get_error


def post_simultaneously(clients, **fields):
    with ThreadPoolExecutor(len(clients)) as executor:
        return list(executor.map(lambda client: post_question(client, **fields), clients))


def test_counts_a_question_when_it_is_accepted(client):
    send_question(client)

    assert get_questions_used(client) == 1


def test_refuses_a_question_at_the_daily_limit(client, user):
    UsageDayFactory(user_id=user.id, questions_used=15)

    response = post_question(client)

    assert get_error(response) == (429, "quota_exceeded")
    assert response.json["error"]["resetAt"] == client.get("/usage").json["resetAt"]
    assert get_questions_used(client) == 15


def test_refused_question_leaves_no_empty_chat(client, user):
    UsageDayFactory(user_id=user.id, questions_used=15)

    post_question(client)

    assert client.get("/chats").json["items"] == []


def test_admits_one_of_12_simultaneous_questions_with_14_used(client, create_client, user):
    UsageDayFactory(user_id=user.id, questions_used=14)

    responses = post_simultaneously([create_client(user) for _ in range(12)])

    assert sorted(response.status_code for response in responses) == [200] + [429] * 11
    assert get_questions_used(client) == 15


def test_simultaneous_duplicates_share_one_answer_and_one_charge(client, create_client, user):
    clients = [create_client(user) for _ in range(6)]

    responses = post_simultaneously(clients, id=str(uuid4()), chat_id=uuid4(), startsChat=True)

    streams = [EventStream(response).read_until("accepted") for response in responses]
    assert len({stream.answer_id for stream in streams}) == 1
    assert len(list_messages(client, streams[0].chat_id)) == 2
    assert get_questions_used(client) == 1


def test_duplicate_of_the_last_allowed_question_gets_its_answer(ask, model, user):
    UsageDayFactory(user_id=user.id, questions_used=14)
    model.add_reply("Yes.")
    first = ask()

    duplicate = ask(chat_id=first.chat_id, id=first.question["id"])

    assert duplicate.answer == first.answer
    assert len(model.list_requests()) == 1


def test_refuses_a_second_answer_in_one_chat(client):
    chat_id = send_question(client).chat_id

    response = post_question(client, chat_id=chat_id)

    assert get_error(response) == (409, "answer_in_progress")
    assert get_questions_used(client) == 1


def test_refuses_a_fourth_answer_in_progress(client):
    for _ in range(3):
        send_question(client)

    assert get_error(post_question(client)) == (429, "too_many_answers")
    assert get_questions_used(client) == 3


def test_refunds_to_the_day_that_was_charged(client):
    before_midnight = datetime(2030, 3, 1, 23, 59, 59, tzinfo=UTC)
    with time_machine.travel(before_midnight, tick=False) as clock:
        stream = send_question(client)
        clock.shift(2)
        send_question(client)

        client.post(f"/messages/{stream.answer_id}/stop")

        assert get_questions_used(client) == 1
        clock.move_to(before_midnight)
        assert get_questions_used(client) == 0


def test_simultaneous_stops_refund_once(client, create_client, user):
    UsageDayFactory(user_id=user.id, questions_used=10)
    path = f"/messages/{send_question(client).answer_id}/stop"
    clients = [create_client(user) for _ in range(6)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: client.post(path), clients))

    assert {response.json["status"] for response in responses} == {"stopped"}
    assert get_questions_used(client) == 10
