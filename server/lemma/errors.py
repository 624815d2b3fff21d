"""Error codes, and the one JSON shape in which the API reports an error."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import current_app
from kombu.exceptions import OperationalError as BrokerError
from psycopg.errors import ForeignKeyViolation
from pydantic import Field
from redis import RedisError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from lemma.schemas import Schema

OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, RedisError, BrokerError)


class ErrorCode(StrEnum):
    """The cause of a failed request or answer. The app maps each code to its users' words."""

    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    SESSION_EXPIRED = "session_expired"
    WRONG_PASSWORD = "wrong_password"
    EMAIL_IN_USE = "email_in_use"
    IDENTITY_IN_USE = "identity_in_use"
    INVALID_IDENTITY_TOKEN = "invalid_identity_token"
    IDENTITY_PROVIDER_UNAVAILABLE = "identity_provider_unavailable"
    INVALID_RESET_CODE = "invalid_reset_code"
    ALREADY_REGISTERED = "already_registered"
    FEATURE_UNAVAILABLE = "feature_unavailable"

    QUOTA_EXCEEDED = "quota_exceeded"
    ANSWER_IN_PROGRESS = "answer_in_progress"
    TOO_MANY_ANSWERS = "too_many_answers"
    INVALID_MESSAGE_STATE = "invalid_message_state"
    QUEUE_TIMEOUT = "queue_timeout"
    ANSWER_INTERRUPTED = "answer_interrupted"
    MODEL_UNAVAILABLE = "model_unavailable"
    MODEL_TIMEOUT = "model_timeout"
    CONTEXT_TOO_LONG = "context_too_long"
    CONTENT_FILTERED = "content_filtered"

    INVALID_PHOTO = "invalid_photo"
    PHOTO_TOO_LARGE = "photo_too_large"
    INVALID_AUDIO = "invalid_audio"
    AUDIO_TOO_LONG = "audio_too_long"
    ATTACHMENT_NOT_FOUND = "attachment_not_found"
    SPEECH_NOT_AVAILABLE = "speech_not_available"
    IMAGES_NOT_AVAILABLE = "images_not_available"
    PROMPT_NOT_ALLOWED = "prompt_not_allowed"


class ErrorDetailSchema(Schema):
    code: ErrorCode
    message: str
    reset_at: datetime | None = Field(default=None, description="Set for `quota_exceeded`.")
    fields: dict[str, list[str]] | None = Field(
        default=None, description="Validation messages by field, for `invalid_request`."
    )


class ErrorResponseSchema(Schema):
    error: ErrorDetailSchema


class ApiError(HTTPError):
    """Ends the request with `status_code`. `message` is for developers, not for users."""

    def __init__(
        self, status_code: int, code: ErrorCode, message: str, reset_at: datetime | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.error = ErrorDetailSchema(code=code, message=message, reset_at=reset_at)


class NotFoundError(ApiError):
    """Also raised for another user's resource, so that its existence is not disclosed."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} does not exist")


_CODES_BY_STATUS = {
    401: ErrorCode.SESSION_EXPIRED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


def _describe_error(error: HTTPError) -> ErrorDetailSchema:
    if isinstance(error, ApiError):
        return error.error
    # APIFlask groups validation messages by location: json, query or files.
    fields = {
        name: messages
        for location_errors in error.detail.values()
        for name, messages in location_errors.items()
    }
    return ErrorDetailSchema(
        code=_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST),
        message=str(error.message),
        fields=fields or None,
    )


def _format_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    body = ErrorResponseSchema(error=_describe_error(error))
    return body.model_dump(mode="json"), error.status_code, error.headers


def report_outage(error: Exception) -> ApiError:
    """Log one of `OUTAGE_ERRORS`, and return the error to answer with."""
    message = "PostgreSQL or Redis is unavailable"
    current_app.logger.error("%s: %s", message, type(error).__name__)
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_format_error)

    @app.errorhandler(RecursionError)
    def reject_deep_nesting(_error: RecursionError) -> tuple[dict[str, Any], int, Any]:
        """Python's JSON decoder raises this, not ValueError, for a deeply nested body."""
        return _format_error(HTTPError(400, "request body is nested too deeply"))

    @app.errorhandler(IntegrityError)
    def report_deleted_user(error: IntegrityError) -> tuple[dict[str, Any], int, Any]:
        """An account can be deleted after its request, such as an upload, was authenticated."""
        cause = error.orig
        if isinstance(cause, ForeignKeyViolation) and "user_id" in str(cause.diag.constraint_name):
            return _format_error(HTTPError(401, "user was deleted during the request"))
        raise error

    for error_type in OUTAGE_ERRORS:
        app.register_error_handler(error_type, lambda error: _format_error(report_outage(error)))
