from datetime import timedelta

from apps.common.periodic_tasks import periodic_task
from apps.crm.services.reminders import CLAIM_BATCH_SIZE, queue_due_reminders


@periodic_task(interval=timedelta(seconds=5))
def send_task_reminders() -> None:
    claimed_count = CLAIM_BATCH_SIZE
    while claimed_count == CLAIM_BATCH_SIZE:
        claimed_count = queue_due_reminders()
