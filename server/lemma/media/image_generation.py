"""Filters an image prompt, generates the image and stores it."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from lemma.accounts.models import User
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.extensions import get_settings
from lemma.inference.cancellation import Cancellation, CancelledError
from lemma.inference.endpoint import ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.image import HttpImageModel, ImageModel
from lemma.inference.moderation import ContentFilter, HttpModerationFilter, TextModelFilter
from lemma.inference.text_client import HttpTextModel
from lemma.media.images import InvalidImageError, normalize_image
from lemma.media.models import Attachment, AttachmentKind
from lemma.media.service import store_image
from lemma.rate_limits import enforce_rate_limit

JPEG_QUALITY = 92
MODERATION_TIMEOUT_SECONDS = 20
GENERATION_TIMEOUT_SECONDS = 180

_NOT_CONFIGURED_MESSAGE = "IMAGE_MODEL_URL is not set"


def check_image_request(user: User) -> None:
    """A refused prompt is refunded, so only the rate limit bounds the load on the filter."""
    settings = get_settings()
    if not settings.image_model_url:
        raise ApiError(503, ErrorCode.IMAGES_NOT_AVAILABLE, _NOT_CONFIGURED_MESSAGE)
    enforce_rate_limit(settings.image_rate_limit, f"image:{user.id}")


def generate_image(user_id: UUID, prompt: str, cancellation: Cancellation) -> Attachment:
    """Return the committed attachment. Raises `InferenceError` or `CancelledError`."""
    model = _create_image_model()
    if not _create_content_filter().is_prompt_allowed(prompt, cancellation):
        raise InferenceError(ErrorCode.PROMPT_NOT_ALLOWED, "the content filter refused the prompt")
    try:
        image = normalize_image(model.generate_image(prompt, cancellation), JPEG_QUALITY)
    except InvalidImageError as error:
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, str(error)) from error
    cancellation.raise_if_cancelled()
    try:
        return store_image(user_id, AttachmentKind.GENERATED_IMAGE, image)
    except IntegrityError as error:
        db.session.rollback()
        raise CancelledError(f"user {user_id} was deleted") from error


def _create_image_model() -> ImageModel:
    settings = get_settings()
    if not settings.image_model_url:
        raise InferenceError(ErrorCode.IMAGES_NOT_AVAILABLE, _NOT_CONFIGURED_MESSAGE)
    endpoint = ModelEndpoint(
        settings.image_model_url, settings.image_model_api_key, GENERATION_TIMEOUT_SECONDS
    )
    return HttpImageModel(
        endpoint,
        settings.image_model_name,
        settings.image_model_size,
        settings.image_model_response_format,
    )


def _create_content_filter() -> ContentFilter:
    settings = get_settings()
    if not settings.moderation_model_url:
        return TextModelFilter(HttpTextModel(settings))
    endpoint = ModelEndpoint(
        settings.moderation_model_url, settings.moderation_model_api_key, MODERATION_TIMEOUT_SECONDS
    )
    return HttpModerationFilter(endpoint, settings.moderation_model_name)
