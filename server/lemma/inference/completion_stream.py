"""Parses the server-sent events of an OpenAI-compatible chat completion."""

import json
import time
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter
from typing_extensions import TypedDict

from lemma.errors import ErrorCode
from lemma.inference.errors import InferenceError
from lemma.inference.http import ModelResponse


class _Delta(TypedDict, total=False):
    content: str | None
    reasoning: str | None
    reasoning_content: str | None


class _Choice(TypedDict, total=False):
    delta: _Delta
    finish_reason: str | None


class _Chunk(TypedDict, total=False):
    choices: list[_Choice] | None
    error: Any


FAILURE_FINISH_REASONS = ("error", "abort", "malformed_chunk")

_CHUNK = TypeAdapter(_Chunk)


@dataclass
class TokenBatch:
    """The tokens of one read."""

    content: str = ""
    has_reasoning: bool = False
    finish_reason: str | None = None


def read_token_batches(response: ModelResponse, timeout_seconds: float) -> Iterator[TokenBatch]:
    """Yield the batches that hold a token or a finish reason.

    Pings reset the response's timeout and SSE parsers hide them, so this reads the lines itself.
    """
    last_token_time = time.monotonic()
    partial_line = b""
    while block := response.read_block():
        *lines, partial_line = (partial_line + block).split(b"\n")
        batch = _parse_lines(lines)
        if batch.content or batch.has_reasoning or batch.finish_reason:
            yield batch
            last_token_time = time.monotonic()
        elif time.monotonic() - last_token_time > timeout_seconds:
            raise InferenceError(ErrorCode.MODEL_TIMEOUT, f"no token for {timeout_seconds} s")


def _parse_lines(lines: list[bytes]) -> TokenBatch:
    batch = TokenBatch()
    for choice in filter(None, map(_parse_line, filter(None, lines))):
        delta = choice.get("delta", {})
        batch.content += delta.get("content") or ""
        batch.has_reasoning |= bool(delta.get("reasoning") or delta.get("reasoning_content"))
        batch.finish_reason = choice.get("finish_reason")
        if batch.finish_reason:
            break
    return batch


def _parse_line(line: bytes) -> _Choice | None:
    """A failure becomes a finish reason, so that its batch keeps the tokens before it."""
    field_name, _, value = line.partition(b":")
    if field_name != b"data" or value.strip() in (b"", b"[DONE]"):
        return None
    try:
        # Unlike pydantic's parser, `json` accepts the escape of a lone surrogate.
        chunk = _CHUNK.validate_python(json.loads(value.decode(errors="replace")))
    except ValueError:
        return {"finish_reason": "malformed_chunk"}
    if chunk.get("error"):
        return {"finish_reason": "error"}
    choices = chunk.get("choices")
    return choices[0] if choices else None
