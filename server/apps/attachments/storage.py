import hashlib
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from io import BufferedIOBase
from tempfile import NamedTemporaryFile
from typing import IO, cast

from django.core.files import File
from django.core.files.storage import default_storage

from apps.attachments.errors import FileChangedError
from apps.attachments.models import Attachment
from apps.attachments.storage_backends.base import convert_storage_errors


def compute_sha256(file: IO[bytes]) -> str:
    """Hash the whole file and rewind it."""
    file.seek(0)
    digest = hashlib.file_digest(cast(BufferedIOBase, file), "sha256").hexdigest()
    file.seek(0)
    return digest


def save_file(*, storage_key: str, file: IO[bytes]) -> None:
    default_storage.save(storage_key, File(file))


def delete_directory(storage_directory: str) -> None:
    for file_name in default_storage.listdir(storage_directory)[1]:
        default_storage.delete(f"{storage_directory}/{file_name}")
    default_storage.delete(storage_directory)


@contextmanager
def copy_to_temporary_file(source: IO[bytes]) -> Iterator[IO[bytes]]:
    with NamedTemporaryFile() as temporary_file:
        # A second handle does the writing, because a full disk can fail the flush in `close` too.
        with convert_storage_errors(), open(temporary_file.name, "wb") as output_file:
            shutil.copyfileobj(source, output_file)
        yield temporary_file


def open_stored_file(attachment: Attachment) -> IO[bytes]:
    try:
        return default_storage.open(attachment.storage_key)
    except FileNotFoundError as error:
        raise FileChangedError(f"The stored file of attachment_id={attachment.id} is missing.") from error


def ensure_hash_matches(*, attachment: Attachment, file: IO[bytes]) -> None:
    if compute_sha256(file) != attachment.sha256:
        raise FileChangedError(f"The stored file of attachment_id={attachment.id} differs from its SHA-256.")


def verify_stored_file(attachment: Attachment) -> None:
    """Raise `FileChangedError` if the stored file is missing or no longer has its hash."""
    with open_stored_file(attachment) as stored_file:
        ensure_hash_matches(attachment=attachment, file=stored_file)


@contextmanager
def open_verified_copy(attachment: Attachment) -> Iterator[IO[bytes]]:
    """Yield a local copy of the stored file, or raise `FileChangedError` if it no longer has its hash."""
    with open_stored_file(attachment) as stored_file, copy_to_temporary_file(stored_file) as copy:
        ensure_hash_matches(attachment=attachment, file=copy)
        yield copy
