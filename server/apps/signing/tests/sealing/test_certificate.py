import re

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.signing.sealing.printable_text import convert_to_printable, is_name_printable
from apps.signing.services.lifecycle import cancel_document
from apps.signing.services.responses import record_view
from apps.signing.tests.factories import create_actor, create_pending_document, decline_request, request_code
from apps.signing.tests.sealing.utilities import (
    create_sealed_document,
    extract_text,
    has_valid_seal,
    process_seal_job,
    read_content,
)
from apps.signing.tests.utilities import post_signature

HEBREW_NAME = "דוד לוי"


def extract_certificate_text(document):
    return extract_text(process_seal_job(document).certificate_file)


def test_certificate_has_valid_seal():
    assert has_valid_seal(read_content(create_sealed_document().certificate_file))


def test_certificate_identifies_document_and_evidence():
    document = create_sealed_document()

    text = extract_certificate_text(document)

    hashes = [document.sha256, document.sealed_file.sha256, document.events.last().event_hash]
    assert [value for value in ["Supply agreement", str(document.id), *hashes, "/verify"] if value not in text] == []


def test_certificate_describes_signer(first_signer):
    text = extract_certificate_text(create_sealed_document(signers=[first_signer]))

    expected_values = ["Ana Solís", "ana@example.com", "Typed name", "203.0.113.7", "iPhone", "text version 1"]
    assert [value for value in expected_values if value not in text] == []


def test_every_time_is_labelled_utc():
    text = extract_certificate_text(create_sealed_document())

    assert set(re.findall(r"\d\d:\d\d:\d\d (\S+)", text)) == {"UTC"}


def test_certificate_is_in_language_of_owner():
    assert "Certificado de firma" in extract_certificate_text(create_sealed_document(owner=UserFactory(language="es")))


def test_markup_in_title_stays_text():
    title = '#panic("x") *bold* $x$ <a>'

    assert title in extract_certificate_text(create_sealed_document(title=title))


def test_long_name_prints_in_full():
    text = extract_certificate_text(create_sealed_document(signers=[UserFactory(display_name="W" * 60)]))

    # The name is in the signer's card, the signature and the audit trail. Text beyond the page is not extracted.
    assert text.count("W") == 3 * 60


def test_names_in_other_scripts_are_in_certificate():
    names = ["Наталья", "Γιώργος", "สมชาย", "山田太郎", "김민준"]

    text = extract_certificate_text(create_sealed_document(signers=[UserFactory(display_name=name) for name in names]))

    assert [name for name in names if name not in text] == []


@pytest.mark.parametrize("name", ["Nguyễn Hằng", "Наталья", "Γιώργος", "محمد", "प्रिया", "สมชาย", "山田", "김민준"])
def test_name_in_supported_script_is_printable(name):
    assert is_name_printable(name)


@pytest.mark.parametrize("name", [HEBREW_NAME, "Ana 🌸", "\u200b", "..."])
def test_other_name_is_not_printable(name):
    assert not is_name_printable(name)


def test_direction_override_is_removed():
    assert convert_to_printable("Ana \u202esilos") == "Ana silos"


def test_name_check_reports_unprintable_name(first_client):
    response = first_client.post("/signatures/name-check", {"name": HEBREW_NAME}, format="json")

    assert response.json() == {"isPrintable": False}


def test_unprintable_name_cannot_sign_without_spelling(create_api_client):
    request = create_pending_document(signers=[UserFactory(display_name=HEBREW_NAME)]).requests.get()

    response = post_signature(create_api_client(request.signer), request, request_code(request))

    assert response.json()["code"] == "name_not_printable"


def test_spelling_replaces_unprintable_name():
    document = create_sealed_document(signers=[UserFactory(display_name=HEBREW_NAME)], printed_name="David Levi")

    assert "David Levi" in extract_certificate_text(document)


def test_spelling_cannot_replace_printable_name(first_signer):
    document = create_sealed_document(signers=[first_signer], printed_name="Someone Else")

    assert "Someone Else" not in extract_certificate_text(document)


def test_declined_document_has_certificate_with_reason(document, first_request):
    decline_request(first_request, reason="Wrong delivery terms")

    assert "Reason Wrong delivery terms" in extract_certificate_text(document)


def test_declined_document_has_no_signed_copy(document, first_request):
    decline_request(first_request)

    assert process_seal_job(document).sealed_file is None


def test_cancelled_document_has_certificate_that_says_so(document, owner):
    cancel_document(actor=create_actor(owner), document_id=document.id)

    assert "The document was cancelled" in extract_certificate_text(document)


def test_certificate_hides_name_of_signer_who_only_viewed(owner, first_signer):
    document = create_pending_document(owner, ["ana@example.com"])
    record_view(actor=create_actor(first_signer), request_id=document.requests.get().id)
    cancel_document(actor=create_actor(owner), document_id=document.id)

    assert "Ana Solís" not in extract_certificate_text(document)


def test_signer_without_access_cannot_download_certificate(document, owner, first_client):
    cancel_document(actor=create_actor(owner), document_id=document.id)

    response = first_client.get(f"/attachments/{process_seal_job(document).certificate_file_id}/content")

    assert response.status_code == 404
