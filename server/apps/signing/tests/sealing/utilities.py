from io import BytesIO

import pypdfium2 as pdfium
from cryptography.hazmat.primitives.asymmetric import ec
from django.core.files.storage import default_storage
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign import PdfSignatureMetadata, SimpleSigner, sign_pdf
from pyhanko.sign.validation import SignatureCoverageLevel, validate_pdf_signature
from pyhanko_certvalidator import ValidationContext

from apps.signing.sealing.fields import replace_fields
from apps.signing.sealing.keys import load_seal_signer
from apps.signing.sealing.pades import create_self_issued_pkcs12
from apps.signing.sealing.services import process_seal_jobs
from apps.signing.tests.factories import create_draft, send_draft, sign_request

FIELD = {"type": "signature", "page_number": 1, "x": 0.1, "y": 0.6, "width": 0.4, "height": 0.1}
STROKES = [[[100, 200], [180, 60], [220, 220], [300, 120], [380, 200], [500, 140]], [[420, 80]]]


def process_seal_job(document):
    process_seal_jobs()
    document.refresh_from_db()
    return document


def create_sealed_document(*, signers=None, fields=(), strokes=None, printed_name="", **draft_options):
    """Complete and seal a document. Each of `fields` overrides values of `FIELD`, for the first signer."""
    draft = create_draft(signers=signers, **draft_options)
    if fields:
        placements = [{"request_id": draft.requests.first().id, **FIELD, **field} for field in fields]
        replace_fields(owner=draft.owner, document_id=draft.id, placements=placements)
    for request in send_draft(draft).requests.all():
        sign_request(request, strokes=strokes, printed_name=printed_name)
    return process_seal_job(draft)


def read_content(attachment):
    with default_storage.open(attachment.storage_key) as file:
        return file.read()


def extract_text(attachment, page_indexes=slice(None)):
    with pdfium.PdfDocument(read_content(attachment)) as document:
        return " ".join(" ".join(page.get_textpage().get_text_bounded().split()) for page in [*document][page_indexes])


def create_foreign_signer():
    private_key = ec.generate_private_key(ec.SECP256R1())
    key_file = create_self_issued_pkcs12(private_key=private_key, common_name="Handsel test", password="password")
    return SimpleSigner.load_pkcs12_data(key_file, other_certs=[], passphrase=b"password")


def add_signature(content, signer, **metadata):
    writer = IncrementalPdfFileWriter(BytesIO(content))
    if writer.prev.encrypted:
        writer.encrypt("")
    return sign_pdf(writer, PdfSignatureMetadata(field_name="Earlier", **metadata), signer).getvalue()


def validate_signatures(content, *trusted_certificates):
    context = ValidationContext(trust_roots=[load_seal_signer().signing_cert, *trusted_certificates])
    reader = PdfFileReader(BytesIO(content), strict=False)
    if reader.encrypted:
        reader.decrypt("")
    return [validate_pdf_signature(signature, context) for signature in reader.embedded_signatures]


def has_valid_seal(content):
    """`valid` alone stays true after a changed byte, and `bottom_line` alone allows some appended revisions."""
    status = validate_signatures(content)[-1]
    return status.bottom_line and status.coverage == SignatureCoverageLevel.ENTIRE_FILE
