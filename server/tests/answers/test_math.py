import pytest

from tests.answers.helpers import PAUSE, get_questions_used, send_question
from tests.media.helpers import upload_photo

PROBLEM = "3x−4=11"
STEPS = "1. Add 4.\n   $$3x = 15$$\n\n"


def has_solver_steps(answer):
    first_reason = answer["solution"]["steps"][0]["reason"]
    text = answer["text"]
    return text.startswith(f"1. {first_reason}\n   $$") and text.endswith("\nAnswer: $x = 5$")


@pytest.mark.parametrize("mode", ["math", "ask"])
def test_sends_the_solution_before_the_models_text(ask, model, mode):
    model.add_reply(STEPS, "Answer: $x = 5$")

    stream = ask(PROBLEM, mode=mode)

    assert stream.event_types[:3] == ["accepted", "solution", "delta"]
    assert stream.events[1] == stream.answer["solution"] | {"type": "solution"}
    assert stream.answer["solution"]["answerText"] == "x = 5"


def test_gives_the_model_the_solvers_steps(ask, model):
    model.add_reply("Answer: $x = 5$")

    solution = ask(PROBLEM, mode="math").answer["solution"]

    assert all(step["formula"] in model.get_last_system_prompt() for step in solution["steps"])


@pytest.mark.parametrize(
    "answer_line",
    ["Answer: $x = 5$", "Answer: x = 5.", "**Answer:** \\(x=5\\)", "**Answer: $x = 5$**"],
)
def test_verifies_and_keeps_a_model_answer_that_agrees(ask, model, answer_line):
    model.add_reply(STEPS, answer_line)

    answer = ask(PROBLEM, mode="math").answer

    assert answer["text"] == STEPS + answer_line
    assert answer["isVerified"]


@pytest.mark.parametrize(
    "script",
    [
        {"chunks": [STEPS, "Answer: $x = 6$"]},
        {"chunks": [STEPS, "So x is five."]},
        {"chunks": [STEPS, "Answer: $x = 5$\n\nNo, it is $x = 6$."]},
        {"chunks": [STEPS, "Final answer: $x = 6$\n\nAnswer: $x = 5$"]},
        {"chunks": [STEPS], "finishReason": None},
        {"status": 500},
    ],
)
def test_replaces_a_wrong_unreadable_or_failed_reply_by_the_solvers_steps(ask, model, script):
    model.add_reply(**script)

    stream = ask(PROBLEM, mode="math")

    assert has_solver_steps(stream.answer)
    assert stream.text == stream.answer["text"]
    assert (stream.answer["status"], stream.answer["isVerified"]) == ("done", True)


def test_truncated_answer_is_neither_verified_nor_completed(ask, model):
    model.add_reply("3. Divide both", finishReason="length")

    answer = ask(PROBLEM, mode="math").answer

    assert answer["text"] == "3. Divide both"
    assert (answer["isTruncated"], answer["isVerified"]) == (True, False)


def test_replaces_a_wrong_answer_that_runs_on_to_the_length_limit(ask, model):
    model.add_reply(STEPS, "Answer: $x = 6$\n\nTo check this", finishReason="length")

    answer = ask(PROBLEM, mode="math").answer

    assert answer["text"].endswith("Answer: $x = 5$")
    assert (answer["isTruncated"], answer["isVerified"]) == (False, True)


def test_stopped_answer_keeps_its_solution_and_charge_but_is_not_verified(
    client, model, start_worker
):
    model.add_reply(PAUSE)
    stream = send_question(client, PROBLEM, mode="math")
    start_worker()
    stream.read_until("solution")

    stopped = client.post(f"/messages/{stream.answer_id}/stop").json

    assert stopped["solution"]["answerText"] == "x = 5"
    assert not stopped["isVerified"]
    assert get_questions_used(client) == 1


def test_does_not_solve_material(ask, model):
    model.add_reply(PROBLEM)

    assert ask(PROBLEM, mode="correct").answer["solution"] is None


def test_follow_up_is_an_unchecked_answer_with_context(ask, model):
    model.add_reply(STEPS, "Answer: $x = 5$")
    model.add_reply("Adding 4 cancels the −4.")
    first = ask(PROBLEM, mode="math")

    answer = ask("Explain step 1", first.chat_id, mode="math").answer

    assert (answer["solution"], answer["isVerified"]) == (None, False)
    assert model.get_last_prompt()[2]["content"] == first.answer["text"]


def test_marks_a_false_equality_in_a_word_problem(ask, model):
    model.add_reply("1. Multiply.\n   $$7 \\times 8 = 54$$\n\nAnswer: $54$")

    answer = ask("Ann has 7 bags of 8 pears. How many pears has she?", mode="math").answer

    [correction] = answer["stepCorrections"]
    assert "56" in correction["correctedFormula"]
    assert not answer["isVerified"]


def test_tells_the_model_the_first_wrong_line_of_the_users_working(ask, model):
    model.add_reply("Answer: $x = 5$")

    ask("3x - 4 = 11\n3x = 7\nx = 7/3", mode="math")

    assert "Line 2, $3x = 7$, is the first" in model.get_last_system_prompt()


@pytest.mark.parametrize("typed_text", ["", "Solve this"])
def test_solves_the_transcription_of_a_photo(ask, client, model, typed_text):
    model.add_reply(PROBLEM)
    model.add_reply(STEPS, "Answer: $x = 5$")

    stream = ask(typed_text, mode="math", attachmentId=upload_photo(client))

    assert stream.event_types[:3] == ["accepted", "transcription", "solution"]
    assert stream.answer["photoTranscription"] == PROBLEM
    assert stream.answer["isVerified"]


def test_transcription_becomes_the_title_of_a_photos_chat(ask, client, model):
    model.add_reply(PROBLEM)

    chat_id = ask("", mode="math", attachmentId=upload_photo(client)).chat_id

    assert client.get(f"/chats/{chat_id}").json["title"] == PROBLEM


def test_search_finds_the_transcription_of_a_photo(ask, client, model):
    model.add_reply("A train leaves Bern at noon.")
    model.add_reply("It arrives at one.")
    ask("", mode="math", attachmentId=upload_photo(client))

    (match,) = client.get("/messages?query=bern").json["items"]

    assert match["match"] == "Bern"


def test_does_not_ignore_typed_text_that_changes_a_photos_problem(ask, client, model):
    model.add_reply(PROBLEM)
    model.add_reply("It has one unknown.")

    answer = ask("Why is this linear?", mode="math", attachmentId=upload_photo(client)).answer

    assert (answer["solution"], answer["text"]) == (None, "It has one unknown.")


def test_says_that_a_photo_is_unreadable(ask, client, model):
    model.add_reply("UNREADABLE.")

    answer = ask("", mode="math", attachmentId=upload_photo(client)).answer

    assert answer["text"].startswith("I couldn't read this photo.")
    assert answer["photoTranscription"] is None
