from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.models import UuidModel

MAX_REPORT_DETAILS_LENGTH = 1000


class ReportTargetType(models.TextChoices):
    MESSAGE = "message"
    LISTING = "listing"
    USER = "user"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    FRAUD = "fraud", "Scam or fraud"
    HARASSMENT = "harassment", "Harassment or hate"
    PROHIBITED = "prohibited", "Illegal or explicit content"
    OTHER = "other"


class ReportResolution(models.TextChoices):
    DISMISSED = "dismissed"
    LISTING_HIDDEN = "listing_hidden"
    ACCOUNT_SUSPENDED = "account_suspended"


class Report(UuidModel):
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="filed_reports", db_index=False)
    client_key = models.UUIDField()
    reported_user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="received_reports")
    target_type = models.CharField(max_length=7, choices=ReportTargetType)
    # Not a foreign key, because the report outlives its target.
    target_id = models.UUIDField()
    reason = models.CharField(max_length=10, choices=ReportReason)
    details = models.CharField(max_length=MAX_REPORT_DETAILS_LENGTH, blank=True)
    # The target's content at the time of the report, as [label, text] pairs.
    snapshot = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now)
    resolution = models.CharField(max_length=17, choices=ReportResolution, blank=True)
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["reporter", "client_key"], name="unique_report_client_key"),
            models.CheckConstraint(
                condition=Q(closed_at=None, resolution="")
                | (Q(closed_at__isnull=False, details="", snapshot=[]) & ~Q(resolution="")),
                name="closed_report_has_resolution_and_no_content",
            ),
        ]

    def __str__(self) -> str:
        # The admin log stores this text, so it holds nothing about a person.
        return f"{self.get_target_type_display()} report {self.id.hex[:8]}"


class ReportFile(UuidModel):
    """The report's own copy of a file or photo of its target."""

    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="files")
    attachment = models.OneToOneField(Attachment, on_delete=models.PROTECT, related_name="report_file")
