from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from pyhanko.sign import SimpleSigner

from apps.attachments.pdf_subprocess import run_pdf_script
from apps.attachments.storage import open_verified_copy
from apps.signing.models import FieldType, SealMode, SignatureDocument, SignatureField
from apps.signing.sealing.keys import seal_pdf
from apps.signing.sealing.printable_text import convert_to_printable
from apps.signing.sealing.typesetting import describe_signature, typeset_pdf
from apps.signing.services.hash_checks import ensure_attachment_has_frozen_hash


@dataclass(frozen=True)
class SealedPdf:
    content: bytes
    page_sizes: list[list[float]]


def describe_stamp(field: SignatureField, page_sizes: list[list[float]]) -> dict[str, object]:
    page_width, page_height = page_sizes[field.page_number - 1]
    size = {"width": field.width * page_width, "height": field.height * page_height}
    return {"type": field.type, "signature": describe_signature(field.request), **size}


def describe_placement(field: SignatureField, page_sizes: list[list[float]]) -> dict[str, object]:
    page_width, page_height = page_sizes[field.page_number - 1]
    bottom = (1 - field.y - field.height) * page_height
    return {"page_number": field.page_number, "left": field.x * page_width, "bottom": bottom}


def stamp_signatures(*, document: SignatureDocument, original_path: str) -> tuple[bytes, list[list[float]]]:
    """Return the file with its stamps and its signature page, and the sizes of its pages."""
    page_sizes = document.attachment.page_sizes
    requests = document.requests.prefetch_related("signature_fields")
    fields = [field for request in requests for field in request.signature_fields.all()]
    placed_emails = {field.request.email for field in fields if field.type == FieldType.SIGNATURE}
    unplaced_requests = {request.email: request for request in requests if request.email not in placed_emails}
    values = {
        "stamps": [describe_stamp(field, page_sizes) for field in fields],
        "unplaced_signatures": [describe_signature(request) for request in unplaced_requests.values()],
        "title": convert_to_printable(document.title),
        "document_id": str(document.id),
        "original_sha256": document.sha256,
    }

    with TemporaryDirectory() as directory:
        stamps_path, output_path = Path(directory, "stamps.pdf"), Path(directory, "stamped.pdf")
        stamps_path.write_bytes(typeset_pdf(template_name="stamps", language=document.owner.language, values=values))
        appended_page_sizes = run_pdf_script(
            "apps.signing.sealing.stamp_script",
            "stamp_document",
            path=original_path,
            stamps_path=str(stamps_path),
            placements=[describe_placement(field, page_sizes) for field in fields],
            output_path=str(output_path),
        )
        return output_path.read_bytes(), page_sizes + appended_page_sizes


def create_signed_copy(*, document: SignatureDocument, signer: SimpleSigner) -> SealedPdf | None:
    """Check the frozen hash, and return the signed copy of a completed document unless its file stays untouched."""
    ensure_attachment_has_frozen_hash(document)
    original = document.attachment

    with open_verified_copy(original) as file:
        match document.seal_mode:
            case SealMode.STAMP:
                content, page_sizes = stamp_signatures(document=document, original_path=file.name)
                return SealedPdf(seal_pdf(content, signer=signer), page_sizes)
            case SealMode.INVISIBLE:
                return SealedPdf(seal_pdf(file.read(), signer=signer, certify=False), original.page_sizes)
            case _:
                return None
