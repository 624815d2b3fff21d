"""Model calls whose reply is one JSON document."""

import re
from typing import TypeVar

from httpx import codes
from pydantic import BaseModel, ValidationError

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.endpoint import ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.http import open_model_response

ReplyModel = TypeVar("ReplyModel", bound=BaseModel)

_POLICY_REFUSAL = re.compile(rb"moderation_blocked|content_policy_violation")


def request_json_reply(
    endpoint: ModelEndpoint,
    path: str,
    body: object,
    reply_type: type[ReplyModel],
    cancellation: Cancellation,
) -> ReplyModel:
    """POST `body` and validate the reply. Raises `InferenceError` or `CancelledError`."""
    with open_model_response(endpoint, path, body, cancellation) as response:
        return parse_json_reply(path, response.wait_for_status(), response.read_body(), reply_type)


def parse_json_reply(
    path: str, status_code: int, content: bytes, reply_type: type[ReplyModel]
) -> ReplyModel:
    if not codes.is_success(status_code):
        is_refusal = codes.is_client_error(status_code) and _POLICY_REFUSAL.search(content)
        code = ErrorCode.PROMPT_NOT_ALLOWED if is_refusal else ErrorCode.MODEL_UNAVAILABLE
        raise InferenceError(code, f"{path} returned status {status_code}")
    try:
        return reply_type.model_validate_json(content)
    except ValidationError:
        # The cause is dropped because it quotes the reply.
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, f"{path} reply is malformed") from None
