from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import OutboxEntry, UuidModel

EXPORT_LIFETIME = timedelta(days=7)


def compute_export_expiry() -> datetime:
    return timezone.now() + EXPORT_LIFETIME


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DataExport(UuidModel):
    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="+")
    status = models.CharField(max_length=7, choices=ExportStatus, default=ExportStatus.PENDING)
    size_bytes = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(default=compute_export_expiry, db_index=True)

    @property
    def storage_directory(self) -> str:
        return f"exports/{self.id}"

    @property
    def storage_key(self) -> str:
        return f"{self.storage_directory}/content"


class ExportJob(OutboxEntry):
    # Not a foreign key, so that deleting an account never waits for the lock of a running job.
    export_id = models.UUIDField()


class DirectoryDeletion(OutboxEntry):
    """A storage directory whose database row is gone."""

    storage_directory = models.CharField(max_length=64)


class ErasureJob(OutboxEntry):
    """An erasure of a deleted account's records."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    erases_messages = models.BooleanField()
