"""The operator's seal key, and the published certificates of every key that has sealed a file."""

import hashlib
from functools import lru_cache
from pathlib import Path
from typing import cast

from asn1crypto.x509 import Certificate  # type: ignore[import-untyped]
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.utils import timezone
from pyhanko.sign import SimpleSigner
from pyhanko.sign.timestamps.requests_client import RequestsHTTPTimeStamper

from apps.signing.models import SealCertificate
from apps.signing.sealing.errors import SealKeyError
from apps.signing.sealing.pades import apply_seal, create_self_issued_pkcs12

RSA_KEY_SIZE_BITS = 3072
TIMESTAMP_TIMEOUT_SECONDS = 15


def create_seal_key(*, path: Path, password: str, common_name: str) -> None:
    """Write a self-issued PKCS#12 file that only its owner can read, or raise `FileExistsError`."""
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=RSA_KEY_SIZE_BITS)
    content = create_self_issued_pkcs12(private_key=private_key, common_name=common_name, password=password)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch(mode=0o600, exist_ok=False)
    path.write_bytes(content)


@lru_cache(maxsize=1)
def _decrypt_key(content: bytes, password: str) -> SimpleSigner:
    signer: SimpleSigner = SimpleSigner.load_pkcs12_data(content, other_certs=[], passphrase=password.encode() or None)
    return signer


def load_seal_signer() -> SimpleSigner:
    """Read the key file on each call, so that a replaced key needs no restart."""
    try:
        signer = _decrypt_key(settings.SEAL_KEY_PATH.read_bytes(), settings.SEAL_KEY_PASSWORD)
    except (OSError, ValueError) as error:
        raise SealKeyError(f"SEAL_KEY_PATH={settings.SEAL_KEY_PATH} does not open with SEAL_KEY_PASSWORD.") from error
    certificate = cast(Certificate, signer.signing_cert)
    if not certificate.not_valid_before <= timezone.now() <= certificate.not_valid_after:
        raise SealKeyError(f"The certificate in SEAL_KEY_PATH={settings.SEAL_KEY_PATH} is outside its validity period.")
    return signer


def publish_certificate(signer: SimpleSigner) -> SealCertificate:
    der = cast(Certificate, signer.signing_cert).dump()
    return SealCertificate.objects.get_or_create(fingerprint=hashlib.sha256(der).hexdigest(), defaults={"der": der})[0]


def seal_pdf(content: bytes, *, signer: SimpleSigner, certify: bool = True) -> bytes:
    url = settings.TIMESTAMP_AUTHORITY_URL
    timestamper = RequestsHTTPTimeStamper(url, timeout=TIMESTAMP_TIMEOUT_SECONDS) if url else None  # type: ignore[no-untyped-call]
    return apply_seal(content, signer=signer, certify=certify, timestamper=timestamper)
