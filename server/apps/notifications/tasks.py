from datetime import timedelta

from apps.common.outbox import process_outbox
from apps.common.periodic_tasks import periodic_task
from apps.notifications.delivery import attempt_delivery, create_deliveries
from apps.notifications.models import PushDelivery, QueuedPush


@periodic_task(interval=timedelta(seconds=2))
def send_pushes() -> None:
    process_outbox(entries=QueuedPush.objects.all(), process_entry=create_deliveries)
    process_outbox(entries=PushDelivery.objects.all(), process_entry=attempt_delivery)
