from datetime import timedelta

from apps.common.periodic_tasks import periodic_task, run_after_commit
from apps.signing.models import SealJob, SignatureDocument
from apps.signing.sealing.services import process_seal_jobs


@periodic_task(interval=timedelta(seconds=15))
def seal_ended_documents() -> None:
    process_seal_jobs()


def queue_sealing(*, document: SignatureDocument) -> None:
    """Call this in the transaction that ends `document`."""
    SealJob.objects.create(document=document)
    run_after_commit(seal_ended_documents)
