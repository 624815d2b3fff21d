from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from lemma.chats.tasks import purge_deleted_chats
from lemma.database import get_current_time
from lemma.media import service, storage
from lemma.media.tasks import purge_unused_attachments
from tests.factories import ChatFactory, QuestionFactory, UserFactory
from tests.media.helpers import upload_photo


def run_purge(after_hours=23):
    with time_machine.travel(get_current_time() + timedelta(hours=after_hours)):
        purge_deleted_chats()
        purge_unused_attachments()


def send_photo(client, user):
    return QuestionFactory(chat=ChatFactory(user_id=user.id), attachment_id=upload_photo(client))


def test_purges_upload_that_was_never_sent(client, list_stored_files):
    attachment_id = upload_photo(client)

    run_purge()

    assert list_stored_files() == []
    assert client.get(f"/attachments/{attachment_id}").status_code == 404


def test_keeps_recent_upload(client, list_stored_files):
    upload_photo(client)

    run_purge(after_hours=1)

    assert len(list_stored_files()) == 1


def test_keeps_photo_of_a_question(client, user, list_stored_files):
    send_photo(client, user)

    run_purge(after_hours=1000)

    assert len(list_stored_files()) == 1


def test_purges_photo_of_deleted_chat(client, user, list_stored_files):
    client.delete(f"/chats/{send_photo(client, user).chat_id}")

    run_purge()

    assert list_stored_files() == []


def test_keeps_photo_that_is_being_sent(app, client, user, list_stored_files):
    attachment_id = upload_photo(client)

    with app.app_context(), ThreadPoolExecutor() as executor:
        service.get_photo(user, attachment_id)
        executor.submit(run_purge).result(timeout=10)

    assert len(list_stored_files()) == 1


def test_purges_more_than_one_batch(client, list_stored_files, monkeypatch):
    monkeypatch.setattr(service, "PURGE_BATCH_SIZE", 2)
    for _ in range(5):
        upload_photo(client)

    run_purge()

    assert list_stored_files() == []


def test_purges_record_whose_file_is_missing(client, list_stored_files):
    attachment_id = upload_photo(client)
    list_stored_files()[0].unlink()

    run_purge()

    assert client.get(f"/attachments/{attachment_id}").status_code == 404


def test_purges_file_in_the_run_after_a_storage_failure(client, list_stored_files):
    def fail_deletion(path):
        raise OSError(f"cannot delete {path}")

    upload_photo(client)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(storage, "delete_path", fail_deletion)
        with pytest.raises(OSError, match="cannot delete"):
            run_purge()

    run_purge()

    assert list_stored_files() == []


def test_deletes_only_the_files_of_a_deleted_account(
    client, create_client, run_queued_tasks, list_stored_files
):
    upload_photo(client)
    other_attachment_id = upload_photo(create_client(UserFactory()))

    client.delete("/account")
    run_queued_tasks()

    assert [path.stem for path in list_stored_files()] == [other_attachment_id]
