from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services.locks import lock_user
from apps.attachments.models import Attachment
from apps.attachments.services import copy_attachment, delete_unreferenced_attachments
from apps.common.errors import InvalidTransitionError
from apps.common.rate_limits import RateLimit
from apps.moderation.errors import SelfReportError
from apps.moderation.models import Report, ReportResolution, ReportTargetType
from apps.moderation.services.sanctions import hide_listing, suspend_account
from apps.moderation.snapshots import CAPTURE_FUNCTIONS

REPORTS_PER_USER = RateLimit("reports_per_user", max_count=30, window=timedelta(days=1))


@transaction.atomic
def create_report(
    *, reporter: User, client_key: UUID, target_type: str, target_id: UUID, reason: str, details: str
) -> Report:
    """Store a report with its own copy of the target. A repeated `client_key` returns the first report."""
    lock_user(reporter.id)
    if first_report := reporter.filed_reports.filter(client_key=client_key).first():
        return first_report

    REPORTS_PER_USER.consume(reporter.id)
    snapshot = CAPTURE_FUNCTIONS[target_type](reporter, target_id)
    if snapshot.author == reporter:
        raise SelfReportError(f"target_id={target_id} belongs to the caller's user_id={reporter.id}.")

    report = reporter.filed_reports.create(
        client_key=client_key,
        reported_user=snapshot.author,
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        details=details,
        snapshot=snapshot.get_labeled_texts(),
    )
    for attachment in snapshot.attachments:
        report.files.create(attachment=copy_attachment(source=attachment, owner=snapshot.author))
    return report


def get_allowed_resolutions(report: Report) -> list[ReportResolution]:
    if report.closed_at:
        return []
    is_listing = report.target_type == ReportTargetType.LISTING
    return [
        resolution for resolution in ReportResolution if is_listing or resolution != ReportResolution.LISTING_HIDDEN
    ]


@transaction.atomic
def close_report(*, report_id: UUID, resolution: ReportResolution) -> Report:
    """Apply `resolution`, and erase the report's details and its copy of the target."""
    report = Report.objects.select_for_update().get(id=report_id)
    if resolution not in get_allowed_resolutions(report):
        raise InvalidTransitionError(f"report_id={report_id} does not allow resolution={resolution}.")

    if resolution == ReportResolution.LISTING_HIDDEN:
        hide_listing(listing_id=report.target_id)
    elif resolution == ReportResolution.ACCOUNT_SUSPENDED:
        suspend_account(user=report.reported_user)

    attachment_ids = list(report.files.values_list("attachment_id", flat=True))
    report.files.all().delete()
    delete_unreferenced_attachments(attachments=Attachment.objects.filter(id__in=attachment_ids))

    report.resolution = resolution
    report.closed_at = timezone.now()
    report.details = ""
    report.snapshot = []
    report.save()
    return report
