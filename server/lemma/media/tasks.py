"""Removes files that are no longer needed."""

from uuid import UUID

from celery import shared_task

from lemma.media import service


@shared_task
def purge_unused_attachments() -> None:
    """Delete the files of deleted chats, and uploads that were never sent."""
    while service.purge_attachment_batch() == service.PURGE_BATCH_SIZE:
        pass


@shared_task(autoretry_for=(Exception,), retry_backoff=30, max_retries=100)
def delete_user_files(user_id: str) -> None:
    """Delete a deleted account's files. It retries, since no row refers to them any more."""
    service.delete_user_directory(UUID(user_id))
