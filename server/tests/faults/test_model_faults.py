"""The model fails after it has sent some text. tests/answers covers failures before any text."""

import pytest

from lemma.billing.models import Plan
from lemma.queues import Queue
from tests.answers.helpers import PAUSE
from tests.faults.helpers import (
    CONCURRENCY,
    DONE,
    FIRST_PART,
    create_unique_question,
    get_outcome,
    get_questions_used,
    get_stored_answer,
    retry_answer,
    send_question,
    start_paused_answer,
)


@pytest.mark.parametrize(
    ("last_chunk", "expected_error_code"),
    [
        pytest.param({"raw": "data: <html>\x00\n\n"}, "model_unavailable", id="garbage"),
        pytest.param({"raw": 'data: {"choices": [{"del'}, "model_unavailable", id="cut-off"),
        pytest.param(PAUSE, "model_timeout", id="hang"),
    ],
)
def test_model_fault_leaves_a_retryable_answer_with_its_text(
    stack, client, create_client, model, last_chunk, expected_error_code
):
    if last_chunk == PAUSE:
        # Fill the shared worker, whose timeout is long, so that the new one takes the question.
        for _ in range(CONCURRENCY):
            start_paused_answer(create_client(Plan.PREMIUM), model)
        stack.start_worker(Queue.PREMIUM, TEXT_MODEL_TIMEOUT_SECONDS="3").wait_until_ready()
    question_text = create_unique_question()
    model.add_reply(FIRST_PART, last_chunk, match=question_text, finishReason=None)

    stream = send_question(client, question_text)

    assert get_outcome(stream.answer) == ("failed", expected_error_code, FIRST_PART)
    assert get_stored_answer(client, stream) == stream.answer
    assert get_questions_used(client) == 1
    assert get_outcome(retry_answer(client, model, stream)) == DONE
    assert get_questions_used(client) == 1
