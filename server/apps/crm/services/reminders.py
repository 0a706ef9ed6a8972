from django.db import transaction
from django.utils import timezone

from apps.crm.models import Task
from apps.notifications.models import NotificationCategory
from apps.notifications.services import queue_push

CLAIM_BATCH_SIZE = 200


@transaction.atomic
def queue_due_reminders() -> int:
    """Move one batch of due reminders to the push outbox, and return its size. Concurrent calls claim distinct rows."""
    due_tasks = Task.objects.filter(is_reminder_pending=True, due_at__lte=timezone.now()).order_by("due_at")
    claimed_tasks = list(due_tasks.select_for_update(skip_locked=True)[:CLAIM_BATCH_SIZE])
    for task in claimed_tasks:
        queue_push(user_ids=[task.owner_id], category=NotificationCategory.TASKS, subject_id=task.id)
    Task.objects.filter(id__in=[task.id for task in claimed_tasks]).update(is_reminder_pending=False)
    return len(claimed_tasks)
