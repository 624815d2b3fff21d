"""Model calls whose reply is one JSON document."""

import re
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.errors import InferenceError
from lemma.inference.http import ModelEndpoint, open_model_response

ReplyModel = TypeVar("ReplyModel", bound=BaseModel)

_POLICY_REFUSAL = re.compile(rb"moderation_blocked|content_policy_violation")


def request_json_reply(
    endpoint: ModelEndpoint,
    path: str,
    reply_type: type[ReplyModel],
    cancellation: Cancellation,
    **body: Any,
) -> ReplyModel:
    """POST `body` and validate the reply. Raises `InferenceError` or `CancelledError`."""
    with open_model_response(endpoint, path, cancellation, **body) as response:
        content = response.read()
    if not response.is_success:
        is_refusal = response.is_client_error and _POLICY_REFUSAL.search(content)
        code = ErrorCode.PROMPT_NOT_ALLOWED if is_refusal else ErrorCode.MODEL_UNAVAILABLE
        raise InferenceError(code, f"{path} returned status {response.status_code}")
    try:
        return reply_type.model_validate_json(content)
    except ValidationError:
        # The cause is dropped because it quotes the reply.
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, f"{path} reply is malformed") from None
