"""Seals a file with a temporary key, in a subprocess, to find the `SealMode` that works for it."""

from io import BytesIO
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric import ec
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign import SimpleSigner
from pyhanko.sign.fields import MDPPerm

from apps.attachments.pdfium_setup import open_document, run_requested_function
from apps.signing.sealing.pades import apply_seal, create_self_issued_pkcs12
from apps.signing.sealing.stamp_script import rewrite_document


def apply_trial_seal(content: bytes, *, certify: bool) -> bytes:
    private_key = ec.generate_private_key(ec.SECP256R1())
    key_file = create_self_issued_pkcs12(private_key=private_key, common_name="Trial", password="trial")
    signer = SimpleSigner.load_pkcs12_data(key_file, other_certs=[], passphrase=b"trial")
    return apply_seal(content, signer=signer, certify=certify)


def create_reader(content: bytes) -> PdfFileReader:
    reader = PdfFileReader(BytesIO(content), strict=False)
    if reader.encrypted:
        reader.decrypt("")
    return reader


def is_signed(content: bytes) -> bool:
    # A signature dictionary is never compressed. The search spares unsigned files pyHanko's stricter parser.
    return b"/ByteRange" in content and bool(create_reader(content).embedded_signatures)


def accepts_invisible_seal(content: bytes) -> bool:
    reader = create_reader(content)
    # A seal removes /NeedAppearances, which can change how form values look.
    if "/NeedAppearances" in reader.root["/AcroForm"]:
        return False
    if any(signature.docmdp_level == MDPPerm.NO_CHANGES for signature in reader.embedded_signatures):
        return False

    signatures = create_reader(apply_trial_seal(content, certify=False)).embedded_signatures
    for signature in signatures:
        signature.compute_integrity_info()
    return all(signature.summarise_integrity_info()["docmdp_ok"] for signature in signatures)


def find_seal_mode(path: str) -> str:
    content = Path(path).read_bytes()
    try:
        if is_signed(content):
            return "invisible" if accepts_invisible_seal(content) else "untouched"
        apply_trial_seal(rewrite_document(open_document(path)), certify=True)
    except Exception:
        # pyHanko raises built-in exceptions as well as its own on a malformed file.
        return "untouched"
    return "stamp"


if __name__ == "__main__":
    run_requested_function(find_seal_mode)
