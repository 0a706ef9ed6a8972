import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, Any

from django.core.files import File
from django.core.files.storage import Storage

from apps.attachments.errors import StorageUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Raise `StorageUnavailableError` for every failure but a missing file. boto3's errors share no base class."""
    try:
        yield
    except (FileNotFoundError, StorageUnavailableError):
        raise
    except Exception as error:
        logger.exception("A storage operation failed.")
        raise StorageUnavailableError(f"The storage failed with {type(error).__name__}.") from error


class ErrorConvertingStorage(Storage):
    """Gives the failures of any backend the code `storage_unavailable`."""

    @convert_storage_errors()
    def open(self, name: str, mode: str = "rb") -> "File[Any]":
        file = super().open(name, mode)
        # S3 downloads the content on the first access, which must fail here and not in the caller.
        file.seek(0)
        return file

    @convert_storage_errors()
    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        return super().save(name, content, max_length)

    @convert_storage_errors()
    def exists(self, name: str) -> bool:
        return super().exists(name)

    @convert_storage_errors()
    def listdir(self, path: str) -> tuple[list[str], list[str]]:
        return super().listdir(path)

    @convert_storage_errors()
    def delete(self, name: str) -> None:
        super().delete(name)
