"""The client for OpenAI-compatible streaming chat completions."""

import json
import re
import time
from base64 import b64encode
from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any

import httpx
from pydantic import BaseModel

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.errors import InferenceError
from lemma.inference.http import ModelEndpoint, open_model_response
from lemma.inference.text import PromptMessage, Reply
from lemma.inference.text_settings import TextModelSettings
from lemma.text import remove_control_characters

# Bounds the reply of a server that ignores the output limit.
MAX_REPLY_LENGTH = 200_000
# Waking a thread costs more than parsing a token, so tokens are left to accumulate for this long.
READ_PAUSE_SECONDS = 0.04
# A faster read came from a buffer, which may hold more.
MIN_BLOCKING_READ_SECONDS = 0.002
# Covers the chunks that precede the first token, which must not be delayed.
UNPAUSED_BLOCK_COUNT = 3

_REASONING_START = "<think>"
_REASONING_END = "</think>"
_CONTEXT_OVERFLOW = re.compile(rb"context[ _](size|length|window)", re.IGNORECASE)


class _Delta(BaseModel):
    content: str | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _Chunk(BaseModel):
    choices: list[_Choice] | None = None
    error: Any = None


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
            self._endpoint, "chat/completions", cancellation, json=body
        ) as response:
            _check_status(response)
            content = ""
            for choice in _read_choices(response, self._endpoint.timeout_seconds):
                # A chunk can end between the two characters of a CRLF.
                content += remove_control_characters((choice.delta.content or "").replace("\r", ""))
                text = _remove_reasoning(content, is_tag_quoted)
                finish_reason = (
                    "length" if len(content) > MAX_REPLY_LENGTH else choice.finish_reason
                )
                yield Reply(text)
                if finish_reason:
                    yield _create_final_reply(text, finish_reason)
                    return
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


def _check_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    is_overflow = response.is_client_error and _CONTEXT_OVERFLOW.search(response.read())
    code = ErrorCode.CONTEXT_TOO_LONG if is_overflow else ErrorCode.MODEL_UNAVAILABLE
    raise InferenceError(code, f"chat/completions returned status {response.status_code}")


def _read_choices(response: httpx.Response, timeout_seconds: float) -> Iterator[_Choice]:
    """Yield the choices that hold a token or a finish reason.

    Pings reset the socket's timeout and SSE parsers hide them, so this reads the lines itself.
    """
    last_token_time = time.monotonic()
    partial_line = b""
    for block in _read_blocks(response):
        *lines, partial_line = (partial_line + block).split(b"\n")
        for choice in filter(None, map(_parse_line, lines)):
            delta = choice.delta
            if delta.content or delta.reasoning or delta.reasoning_content or choice.finish_reason:
                yield choice
                last_token_time = time.monotonic()
        if time.monotonic() - last_token_time > timeout_seconds:
            raise InferenceError(ErrorCode.MODEL_TIMEOUT, f"no token for {timeout_seconds} s")


def _read_blocks(response: httpx.Response) -> Iterator[bytes]:
    """Yield the body, and pause whenever a read had to wait for it."""
    read_start_time = time.monotonic()
    for block_index, block in enumerate(response.iter_bytes()):
        has_waited = time.monotonic() - read_start_time > MIN_BLOCKING_READ_SECONDS
        yield block
        if has_waited and block_index >= UNPAUSED_BLOCK_COUNT:
            time.sleep(READ_PAUSE_SECONDS)
        read_start_time = time.monotonic()


def _parse_line(line: bytes) -> _Choice | None:
    field_name, _, value = line.partition(b":")
    if field_name != b"data" or value.strip() in (b"", b"[DONE]"):
        return None
    try:
        # Unlike pydantic's parser, `json` accepts the escape of a lone surrogate.
        chunk = _Chunk.model_validate(json.loads(value.decode(errors="replace")))
    except ValueError:
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, "stream has a malformed chunk") from None
    if chunk.error:
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, "stream has an error event")
    return chunk.choices[0] if chunk.choices else None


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
    if finish_reason in ("error", "abort") or not text:
        message = f"finish_reason is {finish_reason!r} after {len(text)} characters"
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message)
    return Reply(text, is_truncated=finish_reason == "length")
