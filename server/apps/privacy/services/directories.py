from collections.abc import Iterable
from contextlib import suppress

from apps.attachments.storage import delete_directory
from apps.privacy.models import DirectoryDeletion


def delete_directory_if_present(storage_directory: str) -> None:
    with suppress(FileNotFoundError):
        delete_directory(storage_directory)


def queue_directory_deletions(storage_directories: Iterable[str]) -> None:
    """Record the deletions in the current transaction, so that beat repeats them until the storage accepts them."""
    DirectoryDeletion.objects.bulk_create(
        DirectoryDeletion(storage_directory=storage_directory) for storage_directory in storage_directories
    )
