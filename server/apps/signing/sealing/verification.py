import ssl
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from cryptography import x509
from django.db import models

from apps.attachments.errors import FileChangedError
from apps.attachments.models import Attachment
from apps.attachments.storage import verify_stored_file
from apps.common.rate_limits import RateLimit
from apps.signing.audit import find_broken_event
from apps.signing.models import AuditAction, DocumentStatus, SealCertificate, SignatureDocument

VERIFICATIONS_PER_IP_ADDRESS = RateLimit("verifications_per_ip_address", max_count=120, window=timedelta(hours=1))

REQUIRED_ACTIONS: dict[str, set[str]] = {
    DocumentStatus.DRAFT: {AuditAction.CREATED},
    DocumentStatus.PENDING: {AuditAction.SENT},
    DocumentStatus.COMPLETED: {AuditAction.COMPLETED},
    DocumentStatus.DECLINED: {AuditAction.DECLINED},
    DocumentStatus.CANCELLED: {AuditAction.CANCELLED, AuditAction.EXPIRED},
}


class SealedFileType(models.TextChoices):
    SIGNED_COPY = "signed_copy"
    CERTIFICATE = "certificate"


@dataclass(frozen=True)
class SealedFileMatch:
    """All that a holder of the file learns: no title and no names."""

    file_type: SealedFileType
    status: str
    ended_at: datetime | None


def find_sealed_file(*, sha256: str) -> SealedFileMatch | None:
    if document := SignatureDocument.objects.filter(sealed_file__sha256=sha256).first():
        return SealedFileMatch(SealedFileType.SIGNED_COPY, document.status, document.ended_at)
    if document := SignatureDocument.objects.filter(certificate_file__sha256=sha256).first():
        return SealedFileMatch(SealedFileType.CERTIFICATE, document.status, document.ended_at)
    return None


@dataclass(frozen=True)
class PublishedCertificate:
    fingerprint: str
    subject: str
    first_used_at: datetime
    expires_at: datetime


def get_published_certificates() -> Iterator[PublishedCertificate]:
    """Yield the newest certificate, then the retired ones."""
    for row in SealCertificate.objects.order_by("-first_used_at"):
        certificate = x509.load_der_x509_certificate(bytes(row.der))
        subject = ", ".join(str(attribute.value) for attribute in certificate.subject)
        yield PublishedCertificate(row.fingerprint, subject, row.first_used_at, certificate.not_valid_after_utc)


def encode_certificate_as_pem(certificate: SealCertificate) -> str:
    return ssl.DER_cert_to_PEM_cert(bytes(certificate.der))


def find_changed_files() -> Iterator[str]:
    for attachment in Attachment.objects.iterator():
        try:
            verify_stored_file(attachment)
        except FileChangedError as error:
            yield error.detail


def find_broken_documents() -> Iterator[str]:
    documents = SignatureDocument.objects.select_related("attachment").prefetch_related("events")
    for document in documents.iterator(chunk_size=200):
        events = document.events.all()
        if broken_event := find_broken_event(events):
            yield f"The audit chain of document_id={document.id} breaks at sequence={broken_event.sequence}."
        # A chain whose last events were removed is still consistent.
        elif REQUIRED_ACTIONS[document.status].isdisjoint(event.action for event in events):
            yield f"The audit chain of document_id={document.id} lacks the event for status={document.status}."
        if any(event.doc_hash != document.attachment.sha256 for event in events):
            yield f"The audit events of document_id={document.id} name another SHA-256 than its file has."
