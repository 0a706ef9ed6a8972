import hashlib
from datetime import timedelta
from uuid import uuid4

from apps.accounts.tests.factories import UserFactory
from apps.attachments.models import Attachment
from apps.attachments.tasks import delete_abandoned_uploads
from apps.attachments.tests.factories import create_attachment, create_pdf
from apps.chats.tests.factories import create_direct_chat, create_message


def put_file(api_client, content, file_name="agreement.pdf", client_key=None):
    path = f"/uploads/files/{client_key or uuid4()}"
    return api_client.put(path, content, content_type="application/octet-stream", query_params={"fileName": file_name})


def test_upload_records_sha256(api_client):
    assert put_file(api_client, b"content").json()["sha256"] == hashlib.sha256(b"content").hexdigest()


def test_pdf_is_recognized_by_content(api_client):
    assert put_file(api_client, create_pdf(page_count=3), file_name="scan.dat").json()["pageCount"] == 3


def test_file_of_exactly_25_megabytes_is_accepted(api_client):
    assert put_file(api_client, bytes(26_214_400)).status_code == 200


def test_file_over_25_megabytes_is_refused(api_client):
    assert put_file(api_client, bytes(26_214_401)).json()["code"] == "file_too_large"


def test_empty_file_is_refused(api_client):
    assert put_file(api_client, b"").json()["code"] == "file_empty"


def test_repeated_upload_returns_first_attachment(api_client):
    client_key = uuid4()
    first_response = put_file(api_client, b"content", client_key=client_key)

    assert put_file(api_client, b"content", client_key=client_key).json() == first_response.json()


def test_file_name_loses_path_separators(api_client):
    assert put_file(api_client, b"content", file_name="../a\\b.txt").json()["fileName"] == ".._a_b.txt"


def test_html_file_is_not_served_as_html(api_client, user):
    attachment = create_attachment(user, b"<script></script>", file_name="page.html")

    response = api_client.get(f"/attachments/{attachment.id}/content")

    assert response["Content-Type"] == "application/octet-stream"


def test_outsider_cannot_download(api_client):
    attachment = create_attachment(UserFactory(), b"content")

    assert api_client.get(f"/attachments/{attachment.id}/content").status_code == 404


def test_cleanup_deletes_only_unused_uploads(user, time_machine):
    create_attachment(user, b"unused")
    sent_attachment = create_attachment(user, b"sent")
    create_message(create_direct_chat(user), user, attachment_id=sent_attachment.id)
    time_machine.shift(timedelta(days=8))

    delete_abandoned_uploads()

    assert list(Attachment.objects.all()) == [sent_attachment]
