"""Page images and page text of a PDF. Each is rendered once from hash-verified bytes, and stored beside the file."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from tempfile import NamedTemporaryFile
from typing import IO

from django.core import signing
from django.core.files.storage import default_storage

from apps.accounts.models import DeviceSession
from apps.accounts.services.sessions import get_active_session
from apps.attachments.errors import NotPreviewableError
from apps.attachments.models import Attachment
from apps.attachments.pdf_inspection import PDF_SCRIPT_MODULE
from apps.attachments.pdf_subprocess import run_pdf_script
from apps.attachments.selectors import get_visible_attachment
from apps.attachments.storage import open_verified_copy, save_file, verify_stored_file
from apps.common.errors import NotFoundError

PAGE_WIDTH_PIXELS = 1600
THUMBNAIL_WIDTH_PIXELS = 360
PREVIEW_TOKEN_LIFETIME = timedelta(minutes=15)
PREVIEW_TOKEN_SALT = "pdf_preview"


@dataclass(frozen=True)
class PdfPreview:
    pages_path: str
    page_sizes: list[dict[str, float]]


def create_preview(*, attachment: Attachment, device_session: DeviceSession) -> PdfPreview:
    """Return a short-lived path to the pages, for a WebView, which cannot send the bearer header."""
    if attachment.pdf_problem:
        raise NotPreviewableError(f"attachment_id={attachment.id} has pdf_problem={attachment.pdf_problem}.")
    verify_stored_file(attachment)
    token = signing.dumps([str(attachment.id), str(device_session.id)], salt=PREVIEW_TOKEN_SALT)
    return PdfPreview(
        pages_path=f"/previews/{token}/pages",
        page_sizes=[{"width": width, "height": height} for width, height in attachment.page_sizes],
    )


def get_previewed_attachment(*, token: str) -> Attachment:
    """Return the token's attachment, if its session is still active and its user still has access."""
    try:
        attachment_id, session_id = signing.loads(token, salt=PREVIEW_TOKEN_SALT, max_age=PREVIEW_TOKEN_LIFETIME)
    except signing.BadSignature as error:
        raise NotFoundError("The preview token is invalid or expired.") from error
    return get_visible_attachment(user=get_active_session(session_id=session_id).user, attachment_id=attachment_id)


def open_page_image(*, attachment: Attachment, page_number: int) -> IO[bytes]:
    return default_storage.open(f"{_store_page(attachment, page_number, PAGE_WIDTH_PIXELS)}.webp")


def open_page_text(*, attachment: Attachment, page_number: int) -> IO[bytes]:
    return default_storage.open(f"{_store_page(attachment, page_number, PAGE_WIDTH_PIXELS)}.txt")


def open_pdf_thumbnail(*, attachment: Attachment) -> IO[bytes]:
    return default_storage.open(f"{_store_page(attachment, 1, THUMBNAIL_WIDTH_PIXELS)}.webp")


def _store_page(attachment: Attachment, page_number: int, width_pixels: int) -> str:
    """Render the page unless it is stored already, and return its storage key without an extension."""
    if not 1 <= page_number <= len(attachment.page_sizes):
        raise NotFoundError(f"attachment_id={attachment.id} has no page_number={page_number}.")
    key_prefix = f"{attachment.storage_directory}/page-{page_number}-{width_pixels}"
    # The text is written last, so its presence means that the image is complete.
    if default_storage.exists(f"{key_prefix}.txt"):
        return key_prefix

    with open_verified_copy(attachment) as file, NamedTemporaryFile() as image_file:
        text = run_pdf_script(
            PDF_SCRIPT_MODULE,
            "render_page",
            path=file.name,
            page_number=page_number,
            width_pixels=width_pixels,
            image_path=image_file.name,
        )
        save_file(storage_key=f"{key_prefix}.webp", file=image_file)
    save_file(storage_key=f"{key_prefix}.txt", file=BytesIO(text.encode()))
    return key_prefix
