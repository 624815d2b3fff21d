"""Request and response bodies of the media routes."""

from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from lemma.media.models import AttachmentKind
from lemma.schemas import Schema


class AttachmentSchema(Schema):
    id: UUID
    kind: AttachmentKind
    mime_type: str
    width: int | None
    height: int | None
    duration_sec: int | None
    size_bytes: int


class UploadSchema(Schema):
    file: UploadFile


class TranscriptSchema(Schema):
    text: str = Field(description="Empty if the recording holds no speech.")


class MediaAvailabilitySchema(Schema):
    is_speech_available: bool
    is_image_available: bool
    image_width: int = Field(description="The width of a generated image, in pixels.")
    image_height: int
