from datetime import timedelta
from tempfile import TemporaryFile

from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.accounts.services.locks import lock_user
from apps.accounts.services.notices import notify_account
from apps.attachments.storage import save_file
from apps.common.events import publish_event
from apps.common.public_pages import build_app_link
from apps.common.rate_limits import RateLimit
from apps.privacy.archive.contents import write_archive
from apps.privacy.events import EXPORT_UPDATED
from apps.privacy.models import EXPORT_LIFETIME, DataExport, ExportJob, ExportStatus
from apps.privacy.selectors import get_visible_exports
from apps.privacy.services.directories import queue_directory_deletions

EXPORTS_PER_USER = RateLimit("exports_per_user", max_count=3, window=timedelta(days=1))
MAX_ATTEMPT_COUNT = 5


@transaction.atomic
def delete_exports(*, exports: QuerySet[DataExport]) -> None:
    for data_export in exports.select_for_update():
        queue_directory_deletions([data_export.storage_directory])
        data_export.delete()


@transaction.atomic
def request_export(*, user: User) -> DataExport:
    """Replace the user's export with a pending one. While one is pending, return it."""
    lock_user(user.id)
    if pending_export := get_visible_exports(user=user).filter(status=ExportStatus.PENDING).first():
        return pending_export

    EXPORTS_PER_USER.consume(user.id)
    delete_exports(exports=DataExport.objects.filter(user=user))
    data_export = DataExport.objects.create(user=user)
    ExportJob.objects.create(export_id=data_export.id)
    publish_event(event_type=EXPORT_UPDATED, payload=data_export, user_ids=[user.id])
    return data_export


def store_archive(data_export: DataExport) -> int:
    """Build and store the ZIP file, and return its size in bytes."""
    with TemporaryFile() as file:
        write_archive(user=data_export.user, file=file)
        size_bytes = file.tell()
        file.seek(0)
        save_file(storage_key=data_export.storage_key, file=file)
    return size_bytes


def finish_export(*, data_export: DataExport, status: ExportStatus, size_bytes: int = 0) -> None:
    if not DataExport.objects.filter(id=data_export.id).update(status=status, size_bytes=size_bytes):
        # The account was deleted while the archive was being built.
        queue_directory_deletions([data_export.storage_directory])
        return

    data_export.refresh_from_db()
    publish_event(event_type=EXPORT_UPDATED, payload=data_export, user_ids=[data_export.user_id])
    if status == ExportStatus.READY:
        context = {"link": build_app_link("settings/export"), "day_count": EXPORT_LIFETIME.days}
        notify_account(user=data_export.user, template_name="export_ready", context=context)


def process_export_job(job: ExportJob) -> None:
    data_export = DataExport.objects.filter(id=job.export_id).first()
    if data_export is None:
        # An earlier attempt may have stored the archive after the export's deletion.
        queue_directory_deletions([DataExport(id=job.export_id).storage_directory])
    elif job.attempt_count >= MAX_ATTEMPT_COUNT:
        finish_export(data_export=data_export, status=ExportStatus.FAILED)
    else:
        finish_export(data_export=data_export, status=ExportStatus.READY, size_bytes=store_archive(data_export))
