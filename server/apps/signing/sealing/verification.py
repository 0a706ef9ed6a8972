"""What the public verification page looks up."""

import ssl
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from cryptography import x509
from django.db import models

from apps.common.rate_limits import RateLimit
from apps.signing.models import SealCertificate, SignatureDocument

VERIFICATIONS_PER_IP_ADDRESS = RateLimit("verifications_per_ip_address", max_count=120, window=timedelta(hours=1))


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
