"""Streams records and stored files into a ZIP file, so that memory use does not grow with an account's files."""

import json
import re
import shutil
from collections.abc import Iterable, Mapping
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone

from apps.attachments.errors import FileChangedError
from apps.attachments.models import Attachment
from apps.attachments.storage import open_verified_copy

Record = Mapping[str, object]

# Path separators, control characters, and what Windows forbids in a file name.
UNSAFE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f/\\:*?"<>|]')
# At 4 bytes a character, a name stays under the 255 bytes that file systems allow.
MAX_STEM_LENGTH = 48
MAX_SUFFIX_LENGTH = 10


def sanitize_name(name: str) -> str:
    """Convert a user's text into one path segment that extracts safely on every system."""
    safe_name = UNSAFE_NAME_CHARACTERS.sub("_", name)
    if len(safe_name) > MAX_STEM_LENGTH + MAX_SUFFIX_LENGTH:
        path = PurePosixPath(safe_name)
        safe_name = path.stem[:MAX_STEM_LENGTH] + path.suffix[:MAX_SUFFIX_LENGTH]
    return safe_name.strip(". ") or "file"


def encode_record(record: Record) -> bytes:
    return json.dumps(record, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2).encode()


class ArchiveWriter:
    def __init__(self, zip_file: ZipFile) -> None:
        self._zip_file = zip_file
        self._attachment_paths: set[str] = set()
        self.missing_paths: list[str] = []

    def write_bytes(self, path: str, content: bytes) -> None:
        self._zip_file.writestr(self._create_entry(path), content, ZIP_DEFLATED)

    def write_records(self, path: str, records: Iterable[Record]) -> None:
        """Write a JSON array. It is staged on disk, because producing `records` may write attachments."""
        with TemporaryFile() as file:
            file.write(b"[\n")
            for index, record in enumerate(records):
                file.write(b",\n" + encode_record(record) if index else encode_record(record))
            file.write(b"\n]\n")
            file.seek(0)

            entry = self._create_entry(path)
            entry.compress_type = ZIP_DEFLATED
            with self._zip_file.open(entry, "w", force_zip64=True) as entry_file:
                shutil.copyfileobj(file, entry_file)

    def write_attachment(self, path: str, attachment: Attachment) -> str:
        """Store the file once, uncompressed, and return `path`. A lost or altered file goes into `missing_paths`."""
        if path not in self._attachment_paths:
            self._attachment_paths.add(path)
            try:
                with open_verified_copy(attachment) as file, self._zip_file.open(self._create_entry(path), "w") as copy:
                    shutil.copyfileobj(file, copy)
            except FileChangedError:
                self.missing_paths.append(path)
        return path

    @staticmethod
    def _create_entry(path: str) -> ZipInfo:
        return ZipInfo(path, date_time=timezone.now().timetuple()[:6])
