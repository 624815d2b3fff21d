"""Request and response bodies of the media routes."""

from uuid import UUID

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
