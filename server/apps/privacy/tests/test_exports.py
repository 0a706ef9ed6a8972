import json
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

import pytest
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command

from apps.attachments.tests.factories import create_attachment
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.models import OutgoingEmail
from apps.common.tests.utilities import read_response_content
from apps.privacy.archive.writer import sanitize_name
from apps.privacy.models import EXPORT_LIFETIME
from apps.privacy.services.exports import EXPORTS_PER_USER, MAX_ATTEMPT_COUNT
from apps.privacy.tasks import build_exports, delete_expired_exports, delete_queued_directories
from apps.privacy.tests.factories import PHONE_NUMBER, SECONDARY_EMAIL, use_every_feature
from apps.privacy.tests.utilities import list_stored_files, run_deletion
from apps.signing.tests.factories import create_pending_document
from apps.signing.tests.sealing.utilities import create_sealed_document


def create_export(client):
    """Request and build an export, and return its download path."""
    export_id = client.post("/me/export").json()["id"]
    build_exports()
    return f"/exports/{export_id}/content"


def download_archive(client):
    return ZipFile(BytesIO(read_response_content(client.get(create_export(client)))))


def read_json(archive, name):
    return json.loads(archive.read(name))


def get_export(client):
    return client.get("/me/export").json()["dataExport"]


def test_archive_has_the_profile_and_identifiers(api_client, user, peer):
    use_every_feature(user, peer)

    profile = read_json(download_archive(api_client), "profile.json")

    assert profile["displayName"] == "Zuleika Quintanar"
    assert [item["value"] for item in profile["identifiers"]] == ["zq@xochitl.example", SECONDARY_EMAIL, PHONE_NUMBER]


def test_archive_has_a_record_for_each_row(api_client, user, peer):
    use_every_feature(user, peer)
    expected_counts = {"chats": 2, "documents": 4, "listings": 1, "orders": 3, "clients": 1, "deals": 1, "tasks": 1}

    archive = download_archive(api_client)

    assert {name: len(read_json(archive, f"{name}.json")) for name in expected_counts} == expected_counts


def test_archive_has_only_own_messages(api_client, user, peer):
    chat = create_direct_chat(user, peer)
    create_message(chat, user, "¿Mañana?", reply_to_id=create_message(chat, peer, "My secret").id)

    archive = download_archive(api_client)

    assert [message["text"] for message in read_json(archive, "messages.json")] == ["¿Mañana?"]
    assert not any(b"My secret" in archive.read(name) for name in archive.namelist())


def test_archive_has_the_file_of_a_message(api_client, user):
    create_message(create_direct_chat(user), user, attachment_id=create_attachment(user, b"prices", "list.txt").id)

    archive = download_archive(api_client)

    assert archive.read(read_json(archive, "messages.json")[0]["file"]) == b"prices"


def test_archive_has_the_original_signed_copy_and_certificate(api_client, user, peer):
    document = create_sealed_document(owner=peer, signers=[user])
    attachments = [document.attachment, document.sealed_file, document.certificate_file]

    archive = download_archive(api_client)

    contents = [archive.read(path) for path in read_json(archive, "documents.json")[0]["files"]]
    assert contents == [default_storage.open(attachment.storage_key).read() for attachment in attachments]


def test_archive_does_not_disclose_who_holds_a_typed_address(api_client, user, peer):
    create_pending_document(user, ["tom@example.com"])

    assert b"Tom Becker" not in download_archive(api_client).read("documents.json")


def test_lost_file_is_named_in_the_readme(api_client, user):
    attachment = create_attachment(user, b"prices", "list.txt")
    create_message(create_direct_chat(user), user, attachment_id=attachment.id)
    default_storage.delete(attachment.storage_key)

    assert f"files/{attachment.id}/list.txt" in download_archive(api_client).read("README.txt").decode()


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../etc/passwd", "_.._etc_passwd"),
        ("..", "file"),
        ("a\\b:c.pdf", "a_b_c.pdf"),
        ("é" * 200 + ".pdf", "é" * 48 + ".pdf"),
    ],
)
def test_name_becomes_one_safe_path_segment(name, expected_name):
    assert sanitize_name(name) == expected_name


def test_another_user_cannot_download_the_export(api_client, peer_client):
    assert peer_client.get(create_export(api_client)).status_code == 404


def test_download_needs_a_session(api_client, anonymous_client):
    assert anonymous_client.get(create_export(api_client)).status_code == 401


def test_expired_export_cannot_be_downloaded(api_client, create_api_client, user, time_machine):
    download_path = create_export(api_client)

    time_machine.shift(EXPORT_LIFETIME)

    assert create_api_client(user).get(download_path).status_code == 404


def test_file_of_expired_export_is_deleted(api_client, time_machine):
    create_export(api_client)
    time_machine.shift(EXPORT_LIFETIME)

    delete_expired_exports()
    delete_queued_directories()

    assert list_stored_files() == []


def test_repeated_request_returns_the_pending_export(api_client):
    first_export = api_client.post("/me/export").json()

    assert api_client.post("/me/export").json() == first_export


def test_new_export_replaces_the_previous_one(api_client):
    previous_path = create_export(api_client)

    create_export(api_client)

    assert api_client.get(previous_path).status_code == 404


def test_rate_limited_request_keeps_the_previous_export(api_client, user):
    download_path = create_export(api_client)
    EXPORTS_PER_USER.consume(user.id, EXPORTS_PER_USER.max_count - 1)

    assert api_client.post("/me/export").json()["code"] == "rate_limited"
    assert api_client.get(download_path).status_code == 200


def test_user_is_emailed_when_the_export_is_ready(api_client):
    create_export(api_client)

    assert "/app/settings/export" in OutgoingEmail.objects.get(recipient="zq@xochitl.example").body


def test_export_fails_after_its_last_attempt(api_client, time_machine):
    api_client.post("/me/export")

    with patch("django.core.files.storage.FileSystemStorage.path", side_effect=OSError):
        for _attempt in range(MAX_ATTEMPT_COUNT + 1):
            build_exports()
            time_machine.shift(60)

    assert get_export(api_client)["status"] == "failed"


def test_deletion_during_the_build_leaves_no_archive(api_client, user):
    api_client.post("/me/export")

    with patch("apps.privacy.services.exports.write_archive", side_effect=lambda **_arguments: run_deletion(user)):
        build_exports()
    delete_queued_directories()

    assert list_stored_files() == []


def test_command_writes_the_archive_of_an_account(user, tmp_path):
    call_command("export_account", "ZQ@xochitl.example", tmp_path / "export.zip")

    assert read_json(ZipFile(tmp_path / "export.zip"), "profile.json")["id"] == str(user.id)


def test_command_refuses_an_unknown_address(tmp_path):
    with pytest.raises(CommandError, match="No account"):
        call_command("export_account", "nobody@example.com", tmp_path / "export.zip")
