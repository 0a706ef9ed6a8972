from django.utils import timezone

from apps.crm.selectors.tasks import get_tasks
from apps.notifications.models import NotificationCategory
from apps.notifications.push_builders import PushContent, PushRequest, register_push_builder


@register_push_builder(NotificationCategory.TASKS)
def build_reminder_push(request: PushRequest) -> PushContent | None:
    """Return None for a task that was completed, postponed or deleted while its push waited."""
    due_tasks = get_tasks(owner=request.recipient).filter(completed_at=None, due_at__lte=timezone.now())
    task = due_tasks.filter(id=request.subject_id).first()
    if task is None:
        return None
    return PushContent(template_name="task_reminder_push", context={"task": task}, path=f"tasks/{task.id}")
