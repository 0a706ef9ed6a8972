import hashlib
import ssl
from io import BytesIO

import pgtrigger
import pytest
from django.core.management import CommandError, call_command
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.pdf_utils.writer import PageObject

from apps.attachments.tests.factories import create_pdf
from apps.signing.sealing.keys import load_seal_signer
from apps.signing.sealing.pades import apply_seal
from apps.signing.sealing.verification import VERIFICATIONS_PER_IP_ADDRESS
from apps.signing.tests.factories import decline_request
from apps.signing.tests.sealing.utilities import (
    create_foreign_signer,
    create_sealed_document,
    has_valid_seal,
    process_seal_job,
    read_content,
)
from apps.signing.tests.utilities import alter_stored_file


def post_lookup(client, content):
    return client.post("/verify/lookup", {"sha256": hashlib.sha256(content).hexdigest()}, format="json")


def change_byte(content):
    # The comment after the header is free-form, so the file still parses.
    index = content.index(b"%", 1) + 1
    return content[:index] + b"X" + content[index + 1 :]


def append_page(content):
    writer = IncrementalPdfFileWriter(BytesIO(content))
    writer.insert_page(PageObject(contents=[], media_box=(0, 0, 600, 800)))
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def seal_with_another_key(content):
    return apply_seal(create_pdf(), signer=create_foreign_signer(), certify=True)


def test_signed_copy_gives_only_status_and_date(anonymous_client):
    document = create_sealed_document()

    match = post_lookup(anonymous_client, read_content(document.sealed_file)).json()["match"]

    ended_at = document.ended_at.isoformat().replace("+00:00", "Z")
    assert match == {"fileType": "signed_copy", "status": "completed", "endedAt": ended_at}


def test_certificate_of_declined_document_gives_that_status(anonymous_client, document, first_request):
    decline_request(first_request)

    match = post_lookup(anonymous_client, read_content(process_seal_job(document).certificate_file)).json()["match"]

    assert (match["fileType"], match["status"]) == ("certificate", "declined")


def test_original_is_not_matched(anonymous_client):
    assert post_lookup(anonymous_client, read_content(create_sealed_document().attachment)).json() == {"match": None}


@pytest.mark.parametrize("alter_content", [change_byte, append_page, seal_with_another_key])
def test_altered_copy_fails_lookup_and_validation(anonymous_client, alter_content):
    content = alter_content(read_content(create_sealed_document().sealed_file))

    assert post_lookup(anonymous_client, content).json() == {"match": None}
    assert not has_valid_seal(content)


def test_malformed_hash_is_refused(anonymous_client):
    assert anonymous_client.post("/verify/lookup", {"sha256": "abc"}, format="json").json()["code"] == "invalid_input"


def test_lookup_is_rate_limited(anonymous_client):
    VERIFICATIONS_PER_IP_ADDRESS.consume("127.0.0.1", amount=VERIFICATIONS_PER_IP_ADDRESS.max_count)

    assert post_lookup(anonymous_client, b"").json()["code"] == "rate_limited"


def test_page_is_rate_limited(anonymous_client):
    VERIFICATIONS_PER_IP_ADDRESS.consume("127.0.0.1", amount=VERIFICATIONS_PER_IP_ADDRESS.max_count)

    assert anonymous_client.get("/verify").status_code == 429


def test_page_is_in_language_of_browser(anonymous_client):
    assert "Verificar un documento" in anonymous_client.get("/verify", headers={"Accept-Language": "es"}).text


def test_page_publishes_retired_certificate(anonymous_client, settings, tmp_path):
    create_sealed_document()
    settings.SEAL_KEY_PATH = tmp_path / "new.p12"
    call_command("create_seal_key", name="New key")
    create_sealed_document()

    page = anonymous_client.get("/verify").text

    assert "<strong>New key</strong> · Current" in page
    assert "<strong>Handsel test</strong> · Retired" in page


def test_published_certificate_is_that_of_the_seal(anonymous_client):
    create_sealed_document()
    der = load_seal_signer().signing_cert.dump()

    response = anonymous_client.get(f"/verify/certificates/{hashlib.sha256(der).hexdigest()}.pem")

    assert ssl.PEM_cert_to_DER_cert(response.text) == der


def test_create_seal_key_keeps_existing_key():
    with pytest.raises(CommandError, match="exists"):
        call_command("create_seal_key")


def test_seal_key_is_readable_by_owner_only(settings):
    assert settings.SEAL_KEY_PATH.stat().st_mode & 0o777 == 0o600


def test_verify_evidence_accepts_intact_evidence(draft):
    create_sealed_document()

    assert call_command("verify_evidence") == "Every stored file and audit chain is intact."


def test_verify_evidence_names_changed_file(document, capsys):
    alter_stored_file(document)

    with pytest.raises(CommandError):
        call_command("verify_evidence")

    assert f"attachment_id={document.attachment_id}" in capsys.readouterr().out


def test_verify_evidence_names_edited_event(document, capsys):
    with pgtrigger.ignore("signing.AuditEvent:forbid_event_update"):
        document.events.filter(sequence=2).update(ip_address="192.0.2.1")

    with pytest.raises(CommandError):
        call_command("verify_evidence")

    assert f"document_id={document.id} breaks at sequence=2" in capsys.readouterr().out


def test_verify_evidence_names_truncated_chain(document, capsys):
    with pgtrigger.ignore("signing.AuditEvent:keep_sent_events"):
        document.events.filter(sequence=2).delete()

    with pytest.raises(CommandError):
        call_command("verify_evidence")

    assert "lacks the event for status=pending" in capsys.readouterr().out
