from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.common.model_changes import apply_changes
from apps.crm.models import Client, Deal, Task
from apps.crm.selectors.tasks import get_tasks
from apps.crm.services.clients import get_client_for_update
from apps.crm.services.deals import get_deal_for_update


def resolve_link(*, owner: User, client_id: UUID | None, deal_id: UUID | None) -> dict[str, Client | Deal | None]:
    return {
        "client": get_client_for_update(owner=owner, client_id=client_id) if client_id else None,
        "deal": get_deal_for_update(owner=owner, deal_id=deal_id) if deal_id else None,
    }


@transaction.atomic
def create_task(
    *, owner: User, client_key: UUID, title: str, due_at: datetime, client_id: UUID | None, deal_id: UUID | None
) -> Task:
    """A repeated `client_key` updates the first task, because the user can edit the form before a retry."""
    link = resolve_link(owner=owner, client_id=client_id, deal_id=deal_id)
    fields = {"title": title, "due_at": due_at, "is_reminder_pending": due_at > timezone.now(), **link}
    task, is_created = owner.tasks.get_or_create(client_key=client_key, defaults=fields)
    if is_created:
        return task
    return update_task(owner=owner, task_id=task.id, title=title, due_at=due_at, client_id=client_id, deal_id=deal_id)


@transaction.atomic
def update_task(*, owner: User, task_id: UUID, done: bool | None = None, **changes: Any) -> Task:
    """Apply `changes`. Passing client_id or deal_id replaces the task's link, whichever type it had."""
    if "client_id" in changes or "deal_id" in changes:
        link = resolve_link(owner=owner, client_id=changes.pop("client_id", None), deal_id=changes.pop("deal_id", None))
        changes.update(link)

    task = get_tasks(owner=owner).select_for_update(of=["self"]).get(id=task_id)
    previous_schedule = (task.due_at, task.done)
    apply_changes(task, changes)
    if done is not None and done != task.done:
        task.completed_at = timezone.now() if done else None
    if (task.due_at, task.done) != previous_schedule:
        task.is_reminder_pending = not task.done and task.due_at > timezone.now()
    task.save()
    return task


def delete_task(*, owner: User, task_id: UUID) -> None:
    get_tasks(owner=owner).get(id=task_id).delete()
