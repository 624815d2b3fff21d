"""Stores, reads and deletes attachments."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select

from lemma.accounts.models import User
from lemma.chats.models import Message
from lemma.database import db, get_current_time
from lemma.errors import ApiError, ErrorCode
from lemma.media import storage
from lemma.media.images import JpegImage
from lemma.media.models import Attachment, AttachmentKind

# Half of the promised 24 hours, which leaves time to recover from a stopped worker.
UNUSED_RETENTION = timedelta(hours=12)
PURGE_BATCH_SIZE = 100


class AttachmentNotFoundError(ApiError):
    def __init__(self, attachment_id: UUID) -> None:
        message = f"attachment {attachment_id} does not exist"
        super().__init__(404, ErrorCode.ATTACHMENT_NOT_FOUND, message)


def get_attachment(user: User, attachment_id: UUID) -> Attachment:
    attachment = db.session.scalar(select(Attachment).filter_by(id=attachment_id, user_id=user.id))
    if attachment is None:
        raise AttachmentNotFoundError(attachment_id)
    return attachment


def get_photo(user: User, attachment_id: UUID) -> Attachment:
    """Return an uploaded photo, locked against the purge until the transaction ends."""
    photo = db.session.scalar(
        select(Attachment)
        .filter_by(id=attachment_id, user_id=user.id, kind=AttachmentKind.PHOTO)
        .with_for_update(read=True, key_share=True)
    )
    if photo is None:
        raise AttachmentNotFoundError(attachment_id)
    return photo


def read_attachment(attachment: Attachment) -> bytes:
    return storage.read_file(attachment.storage_path)


def store_image(user_id: UUID, kind: AttachmentKind, image: JpegImage) -> Attachment:
    attachment = Attachment(
        user_id=user_id, kind=kind, mime_type="image/jpeg", width=image.width, height=image.height
    )
    return _store_attachment(attachment, image.content, "jpg")


def store_recording(user_id: UUID, content: bytes, duration_sec: int) -> Attachment:
    attachment = Attachment(
        user_id=user_id, kind=AttachmentKind.AUDIO, mime_type="audio/mp4", duration_sec=duration_sec
    )
    return _store_attachment(attachment, content, "m4a")


def delete_attachment(attachment: Attachment) -> None:
    db.session.execute(delete(Attachment).filter_by(id=attachment.id))
    storage.delete_path(attachment.storage_path)
    db.session.commit()


def delete_user_directory(user_id: UUID) -> None:
    storage.delete_path(str(user_id))


def purge_attachment_batch() -> int:
    """Delete old attachments that no message uses, and return how many were examined."""
    is_unused = ~exists().where(Message.attachment_id == Attachment.id)
    locked_ids = db.session.scalars(
        select(Attachment.id)
        .where(is_unused, Attachment.created_at < get_current_time() - UNUSED_RETENTION)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    # Checked again under the locks: a question may have been committed in between.
    paths = db.session.scalars(
        delete(Attachment)
        .where(Attachment.id.in_(locked_ids), is_unused)
        .returning(Attachment.storage_path)
    ).all()
    # Before the commit, so that a storage failure leaves the rows for the next run.
    for path in paths:
        storage.delete_path(path)
    db.session.commit()
    return len(locked_ids)


def _store_attachment(attachment: Attachment, content: bytes, extension: str) -> Attachment:
    attachment.id = uuid4()
    attachment.storage_path = f"{attachment.user_id}/{attachment.id}.{extension}"
    attachment.size_bytes = len(content)
    db.session.add(attachment)
    # The insert fails for a deleted account, and delays a concurrent deletion until the commit.
    # So no file is written after the account's directory has been removed.
    db.session.flush()
    storage.write_file(attachment.storage_path, content)
    db.session.commit()
    return attachment
