"""Periodic removal of deleted chats."""

from celery import shared_task
from sqlalchemy import delete

from lemma.chats.models import Chat
from lemma.database import db


@shared_task
def purge_deleted_chats() -> None:
    """Remove deleted chats with their messages, which leaves their attachments unused."""
    db.session.execute(delete(Chat).where(Chat.deleted_at.is_not(None)))
    db.session.commit()
