from datetime import timedelta

from django.utils import timezone

from apps.common.email_delivery import deliver_due_emails
from apps.common.models import RateLimitCounter
from apps.common.periodic_tasks import periodic_task


@periodic_task(interval=timedelta(seconds=10))
def send_outgoing_emails() -> None:
    deliver_due_emails()


@periodic_task(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(window_end__lt=timezone.now()).delete()
