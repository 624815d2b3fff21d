"""The client for OpenAI-compatible streaming chat completions."""

import re
import time
from base64 import b64encode
from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any

from httpx import codes

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.completion_stream import FAILURE_FINISH_REASONS, read_token_batches
from lemma.inference.endpoint import ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.http import ModelResponse, open_model_response
from lemma.inference.text import PromptMessage, Reply
from lemma.inference.text_settings import TextModelSettings
from lemma.text import remove_control_characters

# Bounds the reply of a server that ignores the output limit.
MAX_REPLY_LENGTH = 200_000
# After the first text, tokens accumulate for this long between two reads.
BATCH_SECONDS = 0.05

_REASONING_START = "<think>"
_REASONING_END = "</think>"
_CONTEXT_OVERFLOW = re.compile(rb"context[ _](size|length|window)", re.IGNORECASE)


class HttpTextModel:
    def __init__(self, settings: TextModelSettings) -> None:
        self._settings = settings
        self._endpoint = ModelEndpoint(
            settings.text_model_url,
            settings.text_model_api_key,
            settings.text_model_timeout_seconds,
        )

    def stream_reply(
        self, messages: Sequence[PromptMessage], cancellation: Cancellation
    ) -> Iterator[Reply]:
        settings = self._settings
        body = {
            "model": settings.text_model_name,
            "messages": _format_messages(messages),
            "stream": True,
            settings.text_model_output_limit_parameter: settings.text_model_max_output_tokens,
        }
        is_tag_quoted = any(_REASONING_END in message.text for message in messages)
        with open_model_response(
            self._endpoint, "chat/completions", body, cancellation
        ) as response:
            _check_status(response)
            content = ""
            for batch in read_token_batches(response, self._endpoint.timeout_seconds):
                # A batch can end between the two characters of a CRLF.
                content += remove_control_characters(batch.content.replace("\r", ""))
                text = _remove_reasoning(content, is_tag_quoted)
                finish_reason = "length" if len(content) > MAX_REPLY_LENGTH else batch.finish_reason
                yield Reply(text)
                if finish_reason:
                    yield _create_final_reply(text, finish_reason)
                    return
                if text:
                    time.sleep(BATCH_SECONDS)
            raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, "stream has no finish_reason")


def _format_messages(messages: Sequence[PromptMessage]) -> list[dict[str, Any]]:
    """Merge neighbours of the same role, since several chat templates reject them."""
    formatted = []
    for role, group in groupby(messages, key=lambda message: message.role):
        neighbours = list(group)
        text = "\n\n".join(message.text for message in neighbours)
        image_parts = [
            {
                "type": "image_url",
                "image_url": {"url": f"data:image/jpeg;base64,{b64encode(image).decode()}"},
            }
            for message in neighbours
            for image in message.jpeg_images
        ]
        content = [*image_parts, {"type": "text", "text": text}] if image_parts else text
        formatted.append({"role": role, "content": content})
    return formatted


def _check_status(response: ModelResponse) -> None:
    status_code = response.wait_for_status()
    if codes.is_success(status_code):
        return
    is_overflow = codes.is_client_error(status_code) and _CONTEXT_OVERFLOW.search(
        response.read_body()
    )
    code = ErrorCode.CONTEXT_TOO_LONG if is_overflow else ErrorCode.MODEL_UNAVAILABLE
    raise InferenceError(code, f"chat/completions returned status {status_code}")


def _remove_reasoning(content: str, is_tag_quoted: bool) -> str:
    """Remove leading inline reasoning, whose start tag some chat templates put in the prompt.

    If the prompt quotes the end tag, an end tag without a start tag is ordinary text.
    """
    content = content.lstrip()
    _, end_tag, remainder = content.partition(_REASONING_END)
    may_have_start_tag = _REASONING_START.startswith(content[: len(_REASONING_START)])
    if may_have_start_tag or (end_tag and not is_tag_quoted):
        return remainder.lstrip()
    return content


def _create_final_reply(text: str, finish_reason: str) -> Reply:
    if finish_reason == "content_filter":
        raise InferenceError(ErrorCode.CONTENT_FILTERED, "finish_reason is content_filter")
    if finish_reason in FAILURE_FINISH_REASONS or not text:
        message = f"finish_reason is {finish_reason!r} after {len(text)} characters"
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message)
    return Reply(text, is_truncated=finish_reason == "length")
