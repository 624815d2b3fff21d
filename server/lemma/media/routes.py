"""Routes for uploads, transcription and stored files."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.database import db
from lemma.extensions import get_settings
from lemma.media import service, uploads
from lemma.media.models import Attachment
from lemma.media.schemas import (
    AttachmentSchema,
    MediaAvailabilitySchema,
    TranscriptSchema,
    UploadSchema,
)
from lemma.rate_limits import enforce_rate_limit

# Admits a camera's original. The stored photo is downscaled and stays under 5 MB.
MAX_UPLOAD_BYTES = 15 * 1024 * 1024

View = Callable[..., Any]

blueprint = APIBlueprint("media", __name__)


def accept_upload(scope: str, get_rate_limit: Callable[[], str]) -> Callable[[View], View]:
    """Prepare for a large and possibly slow body. Goes between `auth_required` and `input`."""

    def decorate(view: View) -> View:
        @wraps(view)
        def prepare_request(**arguments: Any) -> Any:
            enforce_rate_limit(get_rate_limit(), f"{scope}:{get_current_user().id}")
            # Ends the transaction that authentication opened.
            db.session.commit()
            request.max_content_length = MAX_UPLOAD_BYTES
            return view(**arguments)

        return prepare_request

    return decorate


@blueprint.post("/attachments")
@blueprint.auth_required(token_auth)
@accept_upload("upload", lambda: get_settings().upload_rate_limit)
@blueprint.input(UploadSchema, location="files")
@blueprint.output(AttachmentSchema, status_code=201)
def create_attachment(files_data: UploadSchema) -> Attachment:
    """Store a photo (JPEG, PNG, WebP, HEIC) or an m4a recording. Unused, it lasts 12 hours."""
    return uploads.create_attachment(get_current_user(), files_data.file.read())


@blueprint.get("/attachments/<uuid:attachment_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(FileSchema(), content_type="*/*")
def download_attachment(attachment_id: UUID) -> Response:
    attachment = service.get_attachment(get_current_user(), attachment_id)
    db.session.commit()
    # The app keeps its own copy and deletes it at sign-out, which it cannot do in an HTTP cache.
    headers = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}
    content = service.read_attachment(attachment)
    return Response(content, mimetype=attachment.mime_type, headers=headers)


@blueprint.post("/transcribe")
@blueprint.auth_required(token_auth)
@accept_upload("transcription", lambda: get_settings().transcription_rate_limit)
@blueprint.input(UploadSchema, location="files")
@blueprint.output(TranscriptSchema)
def transcribe_recording(files_data: UploadSchema) -> TranscriptSchema:
    """Transcribe an m4a or WAV recording of up to 120 seconds."""
    return TranscriptSchema(text=uploads.transcribe_recording(files_data.file.read()))


@blueprint.get("/media/availability")
@blueprint.auth_required(token_auth)
@blueprint.output(MediaAvailabilitySchema)
def get_media_availability() -> MediaAvailabilitySchema:
    """Tell which of the optional models are configured."""
    settings = get_settings()
    image_width, image_height = map(int, settings.image_model_size.split("x"))
    return MediaAvailabilitySchema(
        is_speech_available=bool(settings.speech_model_url),
        is_image_available=bool(settings.image_model_url),
        image_width=image_width,
        image_height=image_height,
    )
