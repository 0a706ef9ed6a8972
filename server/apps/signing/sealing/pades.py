"""PAdES seals through pyHanko. The trial subprocess imports this, so it imports nothing from Django."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import pkcs12
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.sign import PdfSignatureMetadata, PdfSigner, Signer
from pyhanko.sign.fields import MDPPerm, SigSeedSubFilter
from pyhanko.sign.timestamps import TimeStamper

CERTIFICATE_LIFETIME = timedelta(days=20 * 365)
SIGNATURE_SIZE_BYTES = 4096
TIMESTAMP_SIZE_BYTES = 16384


def create_self_issued_pkcs12(
    *, private_key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey, common_name: str, password: str
) -> bytes:
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=True,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=False,
        crl_sign=False,
        encipher_only=False,
        decipher_only=False,
    )
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        # A verifier's clock may be behind the server's.
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + CERTIFICATE_LIFETIME)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(private_key.public_key()), critical=False)
        .sign(private_key, hashes.SHA256())
    )
    encryption = serialization.BestAvailableEncryption(password.encode())
    return pkcs12.serialize_key_and_certificates(None, private_key, certificate, None, encryption)


def apply_seal(content: bytes, *, signer: Signer, certify: bool, timestamper: TimeStamper | None = None) -> bytes:
    """Append an invisible seal. With `certify` it forbids all changes, which only a file's first signature may do."""
    writer = IncrementalPdfFileWriter(BytesIO(content), strict=False)
    if writer.prev.encrypted:
        writer.encrypt("")  # type: ignore[no-untyped-call]
    metadata = PdfSignatureMetadata(
        field_name=f"HandselSeal-{uuid4().hex[:8]}",
        md_algorithm="sha256",
        subfilter=SigSeedSubFilter.PADES,
        certify=certify,
        docmdp_permissions=MDPPerm.NO_CHANGES if certify else MDPPerm.FILL_FORMS,
    )
    # Without a given size, pyHanko signs twice and asks the timestamp authority twice, to measure the result.
    certificate_size = sum(len(certificate.dump()) for certificate in signer.cert_registry)
    size_bytes = certificate_size + SIGNATURE_SIZE_BYTES + (TIMESTAMP_SIZE_BYTES if timestamper else 0)

    output = BytesIO()
    PdfSigner(metadata, signer, timestamper=timestamper).sign_pdf(writer, bytes_reserved=2 * size_bytes, output=output)
    return output.getvalue()
