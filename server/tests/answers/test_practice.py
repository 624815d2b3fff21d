from concurrent.futures import ThreadPoolExecutor

import pytest

from lemma.answers import practice
from tests.answers.helpers import wait_until
from tests.factories import SubscriptionFactory
from tests.helpers import get_error


@pytest.fixture
def enable_practice(session, user):
    def enable():
        SubscriptionFactory(user_id=user.id)
        user.selected_features = ["practice"]
        session.commit()

    return enable


@pytest.fixture
def post_with_worker(app, client, run_queued_tasks):
    """Return a function that sends a request and runs the task for which it waits."""

    def post(path, body=None):
        with ThreadPoolExecutor() as executor:
            response = executor.submit(client.post, path, json=body)
            wait_until(lambda: app.extensions["redis"].exists("premium"))
            run_queued_tasks("premium")
            return response.result()

    return post


@pytest.fixture
def solved_answer(ask, model):
    model.add_reply("Answer: $x = 5$")
    return ask("3x - 4 = 11", mode="math").answer


def test_creates_a_different_solvable_problem(
    solved_answer, enable_practice, post_with_worker, solver
):
    enable_practice()

    problem = post_with_worker(f"/messages/{solved_answer['id']}/practice").json

    assert problem["formula"] != solved_answer["solution"]["problemFormula"]
    assert solver.solve_problem(problem["text"])


def test_unsolved_answer_has_no_practice_problem(ask, client, model, enable_practice):
    model.add_reply("Yes.")
    answer = ask().answer
    enable_practice()

    response = client.post(f"/messages/{answer['id']}/practice")

    assert get_error(response) == (409, "invalid_message_state")


@pytest.mark.parametrize(
    ("answer", "expected_verdict"), [("x = 4", "correct"), ("5", "incorrect"), ("?", "unreadable")]
)
def test_checks_the_users_answer(enable_practice, post_with_worker, answer, expected_verdict):
    enable_practice()

    result = post_with_worker("/practice/check", {"problem": "2x + 6 = 14", "answer": answer}).json

    assert result["verdict"] == expected_verdict
    assert result["solution"]["answerText"] == "x = 4"


def test_rejects_a_problem_that_the_solver_cannot_read(enable_practice, post_with_worker):
    enable_practice()

    response = post_with_worker("/practice/check", {"problem": "Why?", "answer": "4"})

    assert get_error(response) == (422, "invalid_request")


def test_reports_a_busy_queue(client, enable_practice, monkeypatch):
    monkeypatch.setattr(practice, "TASK_TIMEOUT_SECONDS", 0.01)
    enable_practice()

    response = client.post("/practice/check", json={"problem": "x + 1 = 2", "answer": "1"})

    assert get_error(response) == (503, "queue_timeout")


def test_creating_a_problem_needs_the_feature(client, solved_answer):
    response = client.post(f"/messages/{solved_answer['id']}/practice")

    assert get_error(response) == (403, "feature_unavailable")


def test_checking_an_answer_needs_the_feature(client):
    response = client.post("/practice/check", json={"problem": "x + 1 = 2", "answer": "1"})

    assert get_error(response) == (403, "feature_unavailable")
