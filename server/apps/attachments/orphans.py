"""Deletes stored files that have no row: their transaction rolled back, or the storage failed to delete them."""

from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime, timedelta

from django.core.files.storage import default_storage
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.storage import delete_directory

ROOT_DIRECTORY = "attachments"
# A file precedes its row, so this exceeds the duration of any transaction.
MIN_ORPHAN_AGE = timedelta(days=1)


def find_directories_without_row() -> Iterator[str]:
    try:
        directory_names = set(default_storage.listdir(ROOT_DIRECTORY)[0])
    except FileNotFoundError:
        return
    for attachment_id in Attachment.objects.values_list("id", flat=True).iterator():
        directory_names.discard(str(attachment_id))
    yield from (f"{ROOT_DIRECTORY}/{name}" for name in directory_names)


def get_modification_times(storage_directory: str) -> list[datetime]:
    file_names = default_storage.listdir(storage_directory)[1]
    return [default_storage.get_modified_time(f"{storage_directory}/{name}") for name in file_names]


def delete_orphaned_directories() -> None:
    # Files older than the first account belong to another database, as when DATABASE_URL names an empty one.
    min_time = User.objects.order_by("created_at").values_list("created_at", flat=True).first()
    if min_time is None:
        return
    max_time = timezone.now() - MIN_ORPHAN_AGE

    for storage_directory in find_directories_without_row():
        # A request may delete the same directory concurrently.
        with suppress(FileNotFoundError):
            times = get_modification_times(storage_directory)
            if times and all(min_time <= time <= max_time for time in times):
                delete_directory(storage_directory)
