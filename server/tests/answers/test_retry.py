import pytest

from tests.answers.helpers import EventStream, get_questions_used, list_messages
from tests.factories import UsageDayFactory
from tests.helpers import get_error


def post_retry(client, answer):
    return client.post(f"/messages/{answer['id']}/retry")


@pytest.fixture
def failed_answer(ask, model):
    model.add_reply(status=500)
    return ask().answer


def test_refunds_an_answer_that_fails_before_any_text(client, failed_answer):
    assert (failed_answer["status"], failed_answer["errorCode"]) == ("failed", "model_unavailable")
    assert get_questions_used(client) == 0


def test_keeps_the_text_and_the_charge_of_an_answer_that_fails_later(ask, client, model):
    model.add_reply("Air ", "scatters", finishReason=None)

    answer = ask().answer

    assert (answer["status"], answer["text"]) == ("failed", "Air scatters")
    assert get_questions_used(client) == 1


def test_retry_completes_the_same_answer(client, model, failed_answer, run_queued_tasks):
    model.add_reply("Air scatters light.")

    stream = EventStream(post_retry(client, failed_answer))
    run_queued_tasks("free")

    assert stream.answer == failed_answer | {
        "status": "done",
        "errorCode": None,
        "text": "Air scatters light.",
    }
    assert stream.event_types[0] == "accepted"
    assert len(list_messages(client, stream.chat_id)) == 2


@pytest.mark.parametrize("first_chunks", [[], ["Air"]])
def test_question_is_charged_once_across_attempts(
    ask, client, model, run_queued_tasks, first_chunks
):
    model.add_reply(*first_chunks, finishReason=None)
    model.add_reply("Air scatters light.")

    post_retry(client, ask().answer)
    run_queued_tasks("free")

    assert get_questions_used(client) == 1


def test_repeated_retry_attaches_to_the_running_attempt(
    client, model, failed_answer, run_queued_tasks
):
    model.add_reply("Yes.")

    streams = [EventStream(post_retry(client, failed_answer)) for _ in range(2)]
    run_queued_tasks("free")

    assert [stream.answer["text"] for stream in streams] == ["Yes.", "Yes."]
    assert get_questions_used(client) == 1


def test_retry_of_a_refunded_answer_needs_quota(ask, client, model, user):
    UsageDayFactory(user_id=user.id, questions_used=14)
    model.add_reply(status=500)
    model.add_reply("Yes.")
    failed_answer = ask().answer
    ask()

    assert get_error(post_retry(client, failed_answer)) == (429, "quota_exceeded")


def test_refuses_to_retry_a_done_answer(ask, client, model):
    model.add_reply("Yes.")

    assert get_error(post_retry(client, ask().answer)) == (409, "invalid_message_state")
