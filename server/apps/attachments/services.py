import mimetypes
from datetime import timedelta
from io import SEEK_END, BytesIO
from pathlib import Path, PurePath
from typing import IO
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.attachments.models import MAX_FILE_NAME_LENGTH, Attachment, PdfProblem
from apps.attachments.pdf_inspection import inspect_pdf
from apps.attachments.photos import process_photo
from apps.attachments.selectors import filter_unreferenced
from apps.attachments.storage import (
    compute_sha256,
    copy_to_temporary_file,
    delete_directory,
    open_verified_copy,
    save_file,
)
from apps.common.rate_limits import RateLimit

UPLOADS_PER_USER = RateLimit("uploads_per_user", max_count=1000, window=timedelta(days=1))


def store_attachment(*, attachment: Attachment, file: IO[bytes]) -> Attachment:
    """Write the file, then its row, so that no row lacks a file. A repeated client_key returns the first row."""
    attachment.size_bytes = file.seek(0, SEEK_END)
    attachment.sha256 = compute_sha256(file)
    save_file(storage_key=attachment.storage_key, file=file)
    try:
        with transaction.atomic():
            attachment.save(force_insert=True)
    except IntegrityError:
        delete_directory(attachment.storage_directory)
        return attachment.owner.attachments.get(client_key=attachment.client_key)
    return attachment


def upload_file(*, owner: User, client_key: UUID, file_name: str, content: IO[bytes]) -> Attachment:
    UPLOADS_PER_USER.consume(owner.id)
    with copy_to_temporary_file(content) as file:
        inspection = inspect_pdf(Path(file.name))
        is_pdf = inspection.problem != PdfProblem.NOT_PDF
        mime_type = "application/pdf" if is_pdf else mimetypes.guess_type(file_name)[0]
        attachment = Attachment(
            owner=owner,
            client_key=client_key,
            file_name=file_name,
            mime_type=mime_type or "application/octet-stream",
            pdf_problem=inspection.problem,
            page_sizes=inspection.page_sizes,
        )
        return store_attachment(attachment=attachment, file=file)


def upload_photo(*, owner: User, client_key: UUID, file_name: str, content: IO[bytes]) -> Attachment:
    UPLOADS_PER_USER.consume(owner.id)
    photo = process_photo(BytesIO(content.read()))
    attachment = Attachment(
        owner=owner,
        client_key=client_key,
        file_name=PurePath(file_name).stem[: MAX_FILE_NAME_LENGTH - len(".jpg")] + ".jpg",
        mime_type="image/jpeg",
        width=photo.width,
        height=photo.height,
    )
    save_file(storage_key=attachment.thumbnail_storage_key, file=BytesIO(photo.thumbnail))
    return store_attachment(attachment=attachment, file=BytesIO(photo.content))


def copy_attachment(*, source: Attachment, owner: User) -> Attachment:
    """Store an independent copy, which outlives `source`."""
    copy = Attachment(
        owner=owner,
        client_key=uuid4(),
        file_name=source.file_name,
        mime_type=source.mime_type,
        pdf_problem=source.pdf_problem,
        page_sizes=source.page_sizes,
        width=source.width,
        height=source.height,
    )
    with open_verified_copy(source) as file:
        if source.width is not None:
            save_file(storage_key=copy.thumbnail_storage_key, file=BytesIO(process_photo(file).thumbnail))
        return store_attachment(attachment=copy, file=file)


def delete_attachment(attachment: Attachment) -> None:
    storage_directory = attachment.storage_directory
    attachment.delete()
    transaction.on_commit(lambda: delete_directory(storage_directory), robust=True)


@transaction.atomic
def delete_unreferenced_attachments(*, attachments: QuerySet[Attachment]) -> None:
    """Delete those of `attachments` that no row refers to, and their files after commit."""
    for attachment in filter_unreferenced(attachments).select_for_update():
        delete_attachment(attachment)
