"""The record of a stored file."""

from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lemma.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class AttachmentKind(StrEnum):
    PHOTO = "photo"
    AUDIO = "audio"
    GENERATED_IMAGE = "generated_image"


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    kind: Mapped[AttachmentKind]
    storage_path: Mapped[str]
    mime_type: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    size_bytes: Mapped[int]
    created_at: Mapped[Timestamp]
