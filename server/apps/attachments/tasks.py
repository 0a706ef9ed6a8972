from datetime import timedelta

from django.utils import timezone

from apps.attachments.models import Attachment
from apps.attachments.orphans import delete_orphaned_directories
from apps.attachments.services import delete_unreferenced_attachments
from apps.common.periodic_tasks import periodic_task

UNUSED_UPLOAD_RETENTION = timedelta(days=7)


@periodic_task(interval=timedelta(hours=6))
def delete_abandoned_uploads() -> None:
    old_attachments = Attachment.objects.filter(created_at__lt=timezone.now() - UNUSED_UPLOAD_RETENTION)
    delete_unreferenced_attachments(attachments=old_attachments)


@periodic_task(interval=timedelta(days=1))
def delete_orphaned_files() -> None:
    delete_orphaned_directories()
