import hashlib
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from unittest.mock import Mock

import pytest
from asn1crypto import keys, x509
from cryptography import x509 as certificates
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.core.files.storage import default_storage
from django.utils import timezone
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign.fields import MDPPerm
from pyhanko.sign.timestamps import DummyTimeStamper

from apps.attachments.tests.factories import create_pdf
from apps.attachments.tests.pdf_samples import create_sample_pdf, encrypt_pdf, render_pages
from apps.common.models import OutgoingEmail
from apps.common.tests.utilities import run_concurrently
from apps.signing.models import SealJob
from apps.signing.sealing import services, trial_script
from apps.signing.sealing.services import seal_document
from apps.signing.tests.factories import create_completed_document, create_draft
from apps.signing.tests.sealing.utilities import (
    add_signature,
    create_foreign_signer,
    create_sealed_document,
    has_valid_seal,
    process_seal_job,
    read_content,
    validate_signatures,
)
from apps.signing.tests.utilities import alter_stored_file, get_actions


@pytest.fixture
def completed_document(owner, first_signer):
    """A completed document whose seal job has not run."""
    return create_completed_document(owner, [first_signer])


def get_completion_emails():
    return OutgoingEmail.objects.filter(subject__startswith="Everyone has signed")


def create_timestamp_authority():
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    name = certificates.Name.from_rfc4514_string("CN=Test timestamp authority")
    validity = (timezone.now() - timedelta(days=1), timezone.now() + timedelta(days=1))
    certificate = (
        certificates.CertificateBuilder(name, name, private_key.public_key(), 1, *validity)
        .add_extension(certificates.ExtendedKeyUsage([certificates.ExtendedKeyUsageOID.TIME_STAMPING]), critical=True)
        .sign(private_key, hashes.SHA256())
    )
    der = serialization.Encoding.DER
    key_bytes = private_key.private_bytes(der, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    return DummyTimeStamper(x509.Certificate.load(certificate.public_bytes(der)), keys.PrivateKeyInfo.load(key_bytes))


@pytest.mark.parametrize(
    "create_content",
    [
        pytest.param(create_pdf, id="plain"),
        pytest.param(lambda: encrypt_pdf(create_sample_pdf(), user_password=""), id="owner password"),
        pytest.param(lambda: b"\n" * 600 + create_pdf(), id="bytes before the header"),
    ],
)
def test_signed_copy_has_valid_seal(create_content):
    assert has_valid_seal(read_content(create_sealed_document(content=create_content()).sealed_file))


def test_signed_copy_has_one_pades_seal_that_forbids_changes():
    (seal,) = PdfFileReader(BytesIO(read_content(create_sealed_document().sealed_file))).embedded_signatures

    assert (seal.sig_object["/SubFilter"], seal.docmdp_level) == ("/ETSI.CAdES.detached", MDPPerm.NO_CHANGES)


def test_original_stays_byte_for_byte():
    content = create_pdf()

    assert read_content(create_sealed_document(content=content).attachment) == content


@pytest.mark.parametrize(
    "create_content",
    [
        pytest.param(create_pdf, id="plain"),
        pytest.param(lambda: encrypt_pdf(create_sample_pdf(), user_password=""), id="owner password"),
    ],
)
def test_earlier_signature_stays_valid(create_content):
    earlier_signer = create_foreign_signer()
    document = create_sealed_document(content=add_signature(create_content(), earlier_signer))

    statuses = validate_signatures(read_content(document.sealed_file), earlier_signer.signing_cert)

    assert [status.bottom_line for status in statuses] == [True, True]


def test_signed_file_keeps_its_pages():
    content = add_signature(create_pdf(), create_foreign_signer())

    assert render_pages(read_content(create_sealed_document(content=content).sealed_file)) == render_pages(content)


def test_draft_of_signed_file_has_invisible_seal_mode():
    assert create_draft(content=add_signature(create_pdf(), create_foreign_signer())).seal_mode == "invisible"


def test_draft_with_empty_signature_field_has_stamp_mode():
    content = create_sample_pdf(
        page_entries="/Annots [5 0 R]",
        catalog_entries="/AcroForm << /Fields [5 0 R] >>",
        objects=["<< /Type /Annot /Subtype /Widget /FT /Sig /T (Buyer) /Rect [0 0 100 50] >>"],
    )

    assert create_draft(content=content).seal_mode == "stamp"


def test_file_that_forbids_changes_gets_only_a_certificate():
    content = add_signature(create_pdf(), create_foreign_signer(), certify=True, docmdp_permissions=MDPPerm.NO_CHANGES)

    document = create_sealed_document(content=content)

    assert (document.seal_mode, document.sealed_file) == ("untouched", None)
    assert has_valid_seal(read_content(document.certificate_file))


def test_signed_form_that_needs_appearances_stays_untouched(monkeypatch):
    monkeypatch.setattr("pyhanko.sign.signers.cms_embedder.ensure_sig_flags", lambda *args, **kwargs: None)
    form = create_sample_pdf(catalog_entries="/AcroForm << /Fields [] /NeedAppearances true >>")

    assert create_draft(content=add_signature(form, create_foreign_signer())).seal_mode == "untouched"


def test_unsigned_file_that_fails_the_trial_stays_untouched(monkeypatch, tmp_path):
    monkeypatch.setattr(trial_script, "apply_seal", Mock(side_effect=KeyError("/Root")))
    path = tmp_path / "agreement.pdf"
    path.write_bytes(create_pdf())

    assert trial_script.find_seal_mode(str(path)) == "untouched"


def test_repeated_sealing_keeps_first_files(completed_document):
    first_file_id = process_seal_job(completed_document).sealed_file_id

    seal_document(document_id=completed_document.id)

    completed_document.refresh_from_db()
    assert completed_document.sealed_file_id == first_file_id


def test_concurrent_workers_send_one_email_to_each_party(transactional_db, monkeypatch, owner):
    monkeypatch.setattr("apps.signing.sealing.tasks.run_after_commit", lambda task: None)
    monkeypatch.setattr("apps.common.emails.run_after_commit", lambda task: None)
    document = create_completed_document(owner)

    run_concurrently(*[lambda: seal_document(document_id=document.id)] * 3)

    assert get_completion_emails().count() == 2


def test_sealing_finishes_after_worker_crash(completed_document, monkeypatch):
    def stop_worker(**kwargs):
        raise SystemExit

    with monkeypatch.context() as patch, pytest.raises(SystemExit):  # noqa: PT012
        patch.setattr(services, "notify_completion", stop_worker)
        process_seal_job(completed_document)

    assert has_valid_seal(read_content(process_seal_job(completed_document).sealed_file))


def test_changed_original_is_not_sealed(completed_document):
    alter_stored_file(completed_document)

    assert process_seal_job(completed_document).certificate_file is None


def test_changed_original_is_recorded_once(completed_document, time_machine):
    alter_stored_file(completed_document)
    process_seal_job(completed_document)
    time_machine.shift(timedelta(minutes=1))

    assert get_actions(process_seal_job(completed_document)).count("hash_check_failed") == 1


def test_restored_original_is_sealed(completed_document, time_machine):
    original_content = alter_stored_file(completed_document)
    process_seal_job(completed_document)
    Path(default_storage.path(completed_document.attachment.storage_key)).write_bytes(original_content)
    time_machine.shift(timedelta(minutes=1))

    assert process_seal_job(completed_document).sealed_file is not None


def test_wrong_key_password_keeps_job_for_retry(completed_document, settings):
    settings.SEAL_KEY_PASSWORD = "wrong password"

    process_seal_job(completed_document)

    assert SealJob.objects.get().attempt_count == 1


def test_expired_key_seals_nothing(completed_document, time_machine):
    time_machine.shift(timedelta(days=21 * 365))

    assert process_seal_job(completed_document).sealed_file is None


def test_seal_has_timestamp_when_authority_is_set(settings, monkeypatch):
    authority = create_timestamp_authority()
    settings.TIMESTAMP_AUTHORITY_URL = "https://timestamps.test"
    monkeypatch.setattr("apps.signing.sealing.keys.RequestsHTTPTimeStamper", lambda url, timeout: authority)

    (status,) = validate_signatures(read_content(create_sealed_document().sealed_file), authority.tsa_cert)

    assert status.timestamp_validity.intact


def test_completion_email_waits_for_files(completed_document):
    assert not get_completion_emails().exists()


def test_completion_email_attaches_both_files(completed_document):
    process_seal_job(completed_document)

    file_names = [file["file_name"] for file in get_completion_emails().first().stored_files]
    assert file_names == ["Supply agreement (signed).pdf", "Supply agreement (certificate).pdf"]


def test_completion_email_omits_files_over_size_limit(completed_document, monkeypatch):
    monkeypatch.setattr(services, "MAX_EMAILED_SIZE_BYTES", 1000)

    process_seal_job(completed_document)

    assert get_completion_emails().first().stored_files == []


def test_signer_receives_hash_of_signed_copy(completed_document, first_client):
    content = read_content(process_seal_job(completed_document).sealed_file)

    detail = first_client.get(f"/documents/{completed_document.id}").json()

    assert detail["sealedFile"]["sha256"] == hashlib.sha256(content).hexdigest()
