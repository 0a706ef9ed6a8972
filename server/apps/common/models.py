from uuid import uuid4

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)

    class Meta:
        abstract = True


class OutboxEntry(UuidModel):
    """Work that must happen, written in the transaction that causes it. `process_outbox` consumes it."""

    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        abstract = True


class OutgoingEmail(OutboxEntry):
    recipient = models.EmailField()
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="en")
    subject = models.TextField()
    body = models.TextField()
    # A list of `emails.StoredFile`.
    stored_files = models.JSONField(default=list)
    # The accounts whose actions the e-mail reports. Deleting one of them drops it.
    source_user_ids = ArrayField(models.UUIDField(), default=list)


class RateLimitCounter(models.Model):
    key_hash = models.CharField(max_length=64)
    window_end = models.DateTimeField(db_index=True)
    usage_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["key_hash", "window_end"], name="unique_rate_limit_window")]
