import pytest

from lemma.answers.continuation import join_continuation
from tests.answers.helpers import (
    PAUSE,
    get_questions_used,
    list_messages,
    post_question,
    send_question,
)
from tests.helpers import get_error


@pytest.fixture
def first(ask, model):
    model.add_reply("First answer")
    return ask("First question")


@pytest.fixture
def truncated(ask, model):
    model.add_reply("3. Divide both", finishReason="length")
    return ask("Explain the method")


def create_replacement_fields(stream):
    return {"chat_id": stream.chat_id, "replacesQuestionId": stream.question["id"]}


def list_texts(client, stream):
    return [message["text"] for message in list_messages(client, stream.chat_id)]


def test_done_replacement_takes_the_position_of_the_turn(ask, client, model, first):
    model.add_reply("Second answer")

    second = ask("Edited question", **create_replacement_fields(first))

    assert list_texts(client, first) == ["Edited question", "Second answer"]
    assert second.answer["turnNumber"] == first.answer["turnNumber"]
    assert get_questions_used(client) == 2


def test_replaced_turn_is_not_in_the_prompt(ask, model, first):
    model.add_reply("Second answer")

    ask("Edited question", **create_replacement_fields(first))

    assert model.get_last_prompt()[1:] == [{"role": "user", "content": "Edited question"}]


def test_failed_replacement_keeps_the_earlier_answer(ask, client, model, first):
    model.add_reply("Sec", finishReason=None)

    ask("Edited question", **create_replacement_fields(first))

    assert list_texts(client, first) == ["First question", "First answer", "Edited question", "Sec"]


def test_failed_replacement_leaves_the_earlier_turn_as_context(ask, model, first):
    model.add_reply(status=500)
    model.add_reply("Yes.")
    ask("Edited question", **create_replacement_fields(first))

    ask("Really?", first.chat_id)

    contents = [message["content"] for message in model.get_last_prompt()[1:]]
    assert contents == ["First question", "First answer", "Really?"]


def test_replacing_a_failed_replacement_leaves_one_turn(ask, client, model, first):
    model.add_reply(status=500)
    model.add_reply("Third answer")
    failed = ask("Second question", **create_replacement_fields(first))

    ask("Third question", **create_replacement_fields(failed))

    assert list_texts(client, first) == ["Third question", "Third answer"]


def test_retrying_a_failed_replacement_leaves_one_turn(ask, client, model, first, run_queued_tasks):
    model.add_reply(status=500)
    model.add_reply("Second answer")
    failed = ask("Second question", **create_replacement_fields(first))

    client.post(f"/messages/{failed.answer_id}/retry")
    run_queued_tasks("free")

    assert list_texts(client, first) == ["Second question", "Second answer"]


def test_retrying_the_original_answer_supersedes_its_failed_replacement(
    ask, client, model, run_queued_tasks
):
    model.add_reply(status=500, count=2)
    model.add_reply("First answer")
    original = ask("First question")
    ask("Second question", **create_replacement_fields(original))

    client.post(f"/messages/{original.answer_id}/retry")
    run_queued_tasks("free")

    assert list_texts(client, original) == ["First question", "First answer"]


def test_replacement_stopped_with_text_supersedes_the_turn(client, model, first, start_worker):
    model.add_reply("Sec", PAUSE)
    second = send_question(client, "Edited question", **create_replacement_fields(first))
    start_worker()
    second.read_until_text("Sec")

    client.post(f"/messages/{second.answer_id}/stop")

    assert list_texts(client, first) == ["Edited question", "Sec"]


def test_replacement_stopped_without_text_keeps_the_earlier_answer(client, first):
    second = send_question(client, "Edited question", **create_replacement_fields(first))

    client.post(f"/messages/{second.answer_id}/stop")

    assert "First answer" in list_texts(client, first)


def test_replacement_stopped_with_only_a_solution_keeps_the_earlier_answer(
    client, model, first, start_worker
):
    model.add_reply(PAUSE)
    second = send_question(client, "3x - 4 = 11", **create_replacement_fields(first))
    start_worker()
    second.read_until("solution")

    client.post(f"/messages/{second.answer_id}/stop")

    assert "First answer" in list_texts(client, first)


def test_refuses_to_replace_an_earlier_turn(ask, client, model, first):
    model.add_reply("Yes.")
    ask("Really?", first.chat_id)

    response = post_question(client, **create_replacement_fields(first))

    assert get_error(response) == (409, "invalid_message_state")


def test_marks_an_answer_that_reached_the_output_limit(truncated):
    answer = truncated.answer

    assert (answer["status"], answer["text"]) == ("done", "3. Divide both")
    assert answer["isTruncated"]


def test_continuation_extends_the_truncated_text(ask, client, model, truncated):
    model.add_reply("sides ", "by 3.")

    stream = ask("Explain the method", isContinuation=True, **create_replacement_fields(truncated))

    assert list_texts(client, stream) == ["Explain the method", "3. Divide both sides by 3."]
    assert stream.text == "3. Divide both sides by 3."
    assert not stream.answer["isTruncated"]


def test_continuation_shows_the_model_its_truncated_text(ask, model, truncated):
    model.add_reply("sides.")

    ask("Explain the method", isContinuation=True, **create_replacement_fields(truncated))

    assert model.get_last_prompt()[-2] == {"role": "assistant", "content": "3. Divide both"}


def test_refunds_a_continuation_that_adds_nothing(ask, client, model, truncated):
    model.add_reply(status=500)

    ask("Explain the method", isContinuation=True, **create_replacement_fields(truncated))

    assert get_questions_used(client) == 1


def test_refuses_to_continue_a_complete_answer(client, first):
    response = post_question(client, isContinuation=True, **create_replacement_fields(first))

    assert get_error(response) == (409, "invalid_message_state")


@pytest.mark.parametrize(
    ("prefix", "continuation", "expected"),
    [
        ("Divide ", "both", "Divide both"),
        ("It is 12", "5 in all", "It is 125 in all"),
        ("两边除", "以三", "两边除以三"),
        ("$$x = 5$$", "Answer: $x = 5$", "$$x = 5$$\n\nAnswer: $x = 5$"),
        ("1. Add.", "2. Divide.", "1. Add.\n\n2. Divide."),
    ],
)
def test_joins_a_continuation_with_the_right_separator(prefix, continuation, expected):
    assert join_continuation(prefix, continuation) == expected
