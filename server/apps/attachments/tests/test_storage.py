from datetime import timedelta
from io import BytesIO
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory
from apps.attachments.errors import StorageUnavailableError
from apps.attachments.models import Attachment
from apps.attachments.orphans import MIN_ORPHAN_AGE
from apps.attachments.previews import open_page_text
from apps.attachments.services import copy_attachment, delete_unreferenced_attachments
from apps.attachments.storage import save_file, verify_stored_file
from apps.attachments.tasks import delete_orphaned_files
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.common.tests.utilities import read_response_content

PAST_ORPHAN_AGE = MIN_ORPHAN_AGE + timedelta(minutes=1)


@pytest.fixture
def user():
    return UserFactory(created_at=timezone.now() - timedelta(days=30))


@pytest.fixture
def orphaned_key(storage_backend, user):
    with transaction.atomic():
        storage_key = create_attachment(user, b"content").storage_key
        transaction.set_rollback(True)
    return storage_key


def put_file(api_client):
    path = f"/uploads/files/{uuid4()}?fileName=notes.txt"
    return api_client.put(path, b"content", content_type="application/octet-stream")


def get_content(api_client, attachment_id):
    return api_client.get(f"/attachments/{attachment_id}/content")


@pytest.mark.usefixtures("storage_backend")
class TestEachBackend:
    def test_download_returns_uploaded_bytes(self, api_client):
        attachment_id = put_file(api_client).json()["id"]

        assert read_response_content(get_content(api_client, attachment_id)) == b"content"

    def test_copy_of_largest_file_keeps_its_hash(self, user):
        source = create_attachment(user, bytes(26_214_400))

        copy = copy_attachment(source=source, owner=user)

        verify_stored_file(copy)
        assert copy.sha256 == source.sha256

    def test_photo_has_thumbnail(self, api_client, user):
        response = api_client.get(f"/attachments/{create_photo(user).id}/thumbnail")

        assert read_response_content(response).startswith(b"\xff\xd8")

    def test_changed_file_is_not_served(self, api_client, user):
        attachment = create_attachment(user, b"content")
        save_file(storage_key=attachment.storage_key, file=BytesIO(b"changed"))

        assert get_content(api_client, attachment.id).json()["code"] == "document_changed"

    def test_missing_file_has_coded_error(self, api_client, user):
        attachment = create_attachment(user, b"content")
        default_storage.delete(attachment.storage_key)

        assert get_content(api_client, attachment.id).json()["code"] == "document_changed"

    def test_deletion_removes_every_file(self, user, django_capture_on_commit_callbacks):
        create_photo(user)

        with django_capture_on_commit_callbacks(execute=True):
            delete_unreferenced_attachments(attachments=user.attachments.all())

        assert default_storage.listdir("attachments") == ([], [])


class TestFailedStorage:
    def test_full_storage_has_coded_error(self, api_client, full_storage):
        with full_storage:
            assert put_file(api_client).json()["code"] == "storage_unavailable"

    def test_full_storage_leaves_no_row(self, api_client, full_storage):
        with full_storage:
            put_file(api_client)

        assert not Attachment.objects.exists()

    def test_full_storage_leaves_no_partial_file(self, full_storage):
        with full_storage, pytest.raises(StorageUnavailableError):
            save_file(storage_key="directory/content", file=BytesIO(b"content"))

        assert default_storage.listdir("directory") == ([], [])

    def test_page_is_rendered_once_storage_has_space(self, user, full_storage):
        attachment = create_attachment(user)
        with full_storage, pytest.raises(StorageUnavailableError):
            open_page_text(attachment=attachment, page_number=1)

        with open_page_text(attachment=attachment, page_number=1) as file:
            assert b"Supply agreement" in file.read()

    def test_full_temporary_directory_has_coded_error(self, api_client):
        with patch("apps.attachments.storage.shutil.copyfileobj", side_effect=OSError):
            assert put_file(api_client).json()["code"] == "storage_unavailable"

    def test_upload_to_unreachable_bucket_has_coded_error(self, api_client, use_bucket, unused_tcp_port):
        use_bucket(f"http://127.0.0.1:{unused_tcp_port}")

        assert put_file(api_client).json()["code"] == "storage_unavailable"

    def test_download_from_unreachable_bucket_has_coded_error(self, api_client, user, use_bucket, unused_tcp_port):
        attachment = create_attachment(user, b"content")
        use_bucket(f"http://127.0.0.1:{unused_tcp_port}")

        assert get_content(api_client, attachment.id).json()["code"] == "storage_unavailable"

    def test_failed_disk_is_not_reported_as_changed_file(self, api_client, user, settings, tmp_path):
        attachment = create_attachment(user, b"content")
        settings.MEDIA_ROOT = str(tmp_path / "not_a_directory")
        Path(settings.MEDIA_ROOT).touch()

        assert get_content(api_client, attachment.id).json()["code"] == "storage_unavailable"


class TestOrphanedFiles:
    def test_file_of_rolled_back_row_is_deleted(self, orphaned_key, time_machine):
        time_machine.shift(PAST_ORPHAN_AGE)

        delete_orphaned_files()

        assert not default_storage.exists(orphaned_key)

    def test_recent_file_stays_for_its_open_transaction(self, orphaned_key):
        delete_orphaned_files()

        assert default_storage.exists(orphaned_key)

    def test_file_with_row_stays(self, storage_backend, user, time_machine):
        attachment = create_attachment(user, b"content")
        time_machine.shift(PAST_ORPHAN_AGE)

        delete_orphaned_files()

        assert default_storage.exists(attachment.storage_key)

    def test_file_of_another_database_stays(self, orphaned_key, time_machine):
        time_machine.shift(PAST_ORPHAN_AGE)
        User.objects.update(created_at=timezone.now())

        delete_orphaned_files()

        assert default_storage.exists(orphaned_key)
