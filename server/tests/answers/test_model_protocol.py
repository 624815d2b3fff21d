import json

import pytest
from pydantic import SecretStr, ValidationError

from lemma.inference.text_settings import TextModelSettings
from tests.answers.helpers import PAUSE, get_questions_used


def create_raw_chunk(payload):
    return {"raw": f"data: {json.dumps(payload, ensure_ascii=False)}\n\n"}


def create_delta_chunk(**delta):
    return create_raw_chunk({"choices": [{"delta": delta}]})


@pytest.mark.parametrize(
    "chunks",
    [
        ["<thi", "nk>maybe 6</th", "ink>It is 7."],
        ["maybe 6</think>It is 7."],
        ["maybe", " 6</th", "ink>\n\nIt is 7."],
        [create_delta_chunk(reasoning="maybe 6"), "It is 7."],
        [create_delta_chunk(reasoning_content="maybe 6", content=None), "It is 7."],
    ],
)
def test_hides_reasoning(ask, model, chunks):
    model.add_reply(*chunks)

    stream = ask()

    assert stream.text == stream.answer["text"] == "It is 7."


def test_never_streams_reasoning_that_has_a_start_tag(ask, model):
    model.add_reply("<thi", "nk>maybe 6</th", "ink>It is 7.")

    assert ask().events[1] == {"type": "delta", "text": "It is 7."}


def test_keeps_a_reasoning_tag_that_the_question_quotes(ask, model):
    model.add_reply("The tag `</think>` ends reasoning.")

    assert ask("What is </think>?").answer["text"] == "The tag `</think>` ends reasoning."


def test_skips_pings_and_chunks_without_content(ask, model):
    model.add_reply(
        {"raw": ": ping\r\n\r\n"},
        create_raw_chunk({"choices": []}),
        create_delta_chunk(role="assistant", content=None),
        "Yes.",
    )

    assert ask().answer["text"] == "Yes."


def test_reads_a_chunk_that_is_split_and_holds_a_line_separator(ask, model):
    line = create_delta_chunk(content="one\u2028two")["raw"]
    model.add_reply({"raw": line[:20]}, {"raw": line[20:]})

    assert ask().answer["text"] == "one\ntwo"


def test_removes_nul_and_lone_surrogates(ask, model):
    model.add_reply({"raw": 'data: {"choices":[{"delta":{"content":"Y\\u0000e\\ud83ds."}}]}\n\n'})

    assert ask().answer["text"] == "Yes."


@pytest.mark.parametrize(
    ("script", "expected_error_code"),
    [
        ({"status": 401}, "model_unavailable"),
        ({"status": 400, "errorMessage": "exceeds the available context size"}, "context_too_long"),
        ({"chunks": [{"raw": "data: {garbage\n\n"}]}, "model_unavailable"),
        ({"chunks": [create_raw_chunk({"error": {"message": "failed"}})]}, "model_unavailable"),
        ({"chunks": [{"raw": "data: [DONE]\n\n"}], "finishReason": None}, "model_unavailable"),
        ({"chunks": [" "]}, "model_unavailable"),
        ({"finishReason": "content_filter"}, "content_filtered"),
    ],
)
def test_model_failure_is_reported_and_refunded(ask, client, model, script, expected_error_code):
    model.add_reply(**script)

    assert ask().answer["errorCode"] == expected_error_code
    assert get_questions_used(client) == 0


@pytest.mark.parametrize("chunks", [[PAUSE], [{"raw": ": ping\n\n"}] * 1000])
def test_times_out_when_no_token_arrives(ask, model, settings, chunks):
    settings.text_model_timeout_seconds = 0.2
    model.add_reply(*chunks, delayMs=10)

    assert ask().answer["errorCode"] == "model_timeout"


def test_sends_the_configured_name_key_and_output_limit(ask, model, settings):
    settings.text_model_api_key = SecretStr("configured-key")
    settings.text_model_output_limit_parameter = "max_completion_tokens"
    model.add_reply("Yes.")

    ask()

    [request] = model.list_requests()
    assert request["authorization"] == "Bearer configured-key"
    assert request["body"]["model"] == "test-model"
    assert request["body"]["max_completion_tokens"] == 2048


def test_ignores_a_vendors_environment_variables(ask, model, settings, monkeypatch):
    monkeypatch.setenv("OPENAI_BASE_URL", settings.text_model_url)
    settings.text_model_url += "/missing"

    assert ask().answer["errorCode"] == "model_unavailable"
    assert model.list_requests() == []


@pytest.mark.parametrize("url_fields", [{}, {"text_model_url": ""}, {"text_model_url": "host/v1"}])
def test_model_url_has_no_default(url_fields):
    with pytest.raises(ValidationError, match="text_model_url"):
        TextModelSettings(text_model_name="model", **url_fields)
