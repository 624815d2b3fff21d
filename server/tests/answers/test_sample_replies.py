"""The stand-in's unscripted replies, which development and the e2e tests rely on."""

import pytest

from dev.model_server import chat
from tests.media.helpers import upload_photo


@pytest.fixture(autouse=True)
def remove_word_delay(monkeypatch):
    monkeypatch.setattr(chat, "SAMPLE_WORD_DELAY_MS", 0)


def test_relays_the_solvers_steps(ask):
    stream = ask("7x + 2 = 65", mode="math")

    assert stream.answer["text"].endswith("Answer: $x = 9$")
    assert "replace" not in stream.event_types


@pytest.mark.parametrize("mode", ["ask", "math", "write", "translate", "summarize"])
def test_says_that_its_text_is_a_sample(ask, mode):
    assert "sample answer" in ask("Tell me about pendulums.", mode=mode).answer["text"]


def test_corrects_common_mistakes(ask):
    answer = ask("She send 3 invoice on 04.05.", mode="correct").answer

    assert answer["text"] == "She sends 3 invoices on 04.05."


def test_says_that_a_blank_photo_is_unreadable(ask, client):
    assert "couldn't read" in ask("", attachmentId=upload_photo(client)).answer["text"]
