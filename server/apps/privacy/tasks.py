from datetime import timedelta

from django.utils import timezone

from apps.common.outbox import process_outbox
from apps.common.periodic_tasks import periodic_task
from apps.privacy.models import DataExport, DirectoryDeletion, ErasureJob, ExportJob
from apps.privacy.services.directories import delete_directory_if_present
from apps.privacy.services.erasure import erase_account_data
from apps.privacy.services.exports import delete_exports, process_export_job


@periodic_task(interval=timedelta(seconds=15))
def build_exports() -> None:
    process_outbox(entries=ExportJob.objects.all(), process_entry=process_export_job)


@periodic_task(interval=timedelta(hours=1))
def delete_expired_exports() -> None:
    delete_exports(exports=DataExport.objects.filter(expires_at__lte=timezone.now()))


@periodic_task(interval=timedelta(seconds=30))
def delete_queued_directories() -> None:
    process_outbox(
        entries=DirectoryDeletion.objects.all(),
        process_entry=lambda deletion: delete_directory_if_present(deletion.storage_directory),
    )


@periodic_task(interval=timedelta(minutes=1))
def erase_deleted_accounts() -> None:
    process_outbox(
        entries=ErasureJob.objects.all(),
        process_entry=lambda job: erase_account_data(user=job.user, erases_messages=job.erases_messages),
    )
