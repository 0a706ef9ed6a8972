import os
from pathlib import Path
from shutil import copyfileobj
from typing import IO, Any
from uuid import uuid4

from django.core.files.storage import FileSystemStorage

from apps.attachments.storage_backends.base import ErrorConvertingStorage


class DiskStorage(ErrorConvertingStorage, FileSystemStorage):
    """Replaces a file atomically, as S3 does, so that a full disk or a crash leaves no partial file under a key."""

    def __init__(self) -> None:
        super().__init__(allow_overwrite=True)

    def _save(self, name: str, content: IO[Any]) -> str:
        path = Path(self.path(name))
        partial_path = path.with_name(f"{uuid4()}.partial")
        path.parent.mkdir(parents=True, exist_ok=True)
        content.seek(0)
        try:
            with partial_path.open("wb") as file:
                copyfileobj(content, file)
                file.flush()
                # The content must be durable before a row that refers to it is.
                os.fsync(file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        return name
