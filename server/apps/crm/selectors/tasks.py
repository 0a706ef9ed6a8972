from uuid import UUID

from django.db.models import BigIntegerField, Case, Q, QuerySet, When
from django.db.models.functions import Cast, Coalesce, Extract
from django.utils import timezone

from apps.accounts.models import User
from apps.crm.models import Task

# iOS keeps at most 64 scheduled notifications for an app.
MAX_LOCAL_REMINDER_COUNT = 60


def get_tasks(*, owner: User, client_id: UUID | None = None, deal_id: UUID | None = None) -> QuerySet[Task]:
    """Return open tasks by due time, then completed ones, latest first. A client's tasks include those of its deals."""
    tasks = Task.objects.filter(owner=owner)
    if client_id:
        tasks = tasks.filter(Q(client_id=client_id) | Q(deal__client_id=client_id))
    if deal_id:
        tasks = tasks.filter(deal_id=deal_id)
    return (
        tasks.select_related("client", "deal")
        .annotate(
            group_index=Case(When(completed_at=None, then=0), default=1),
            sort_seconds=Cast(
                Coalesce(-Extract("completed_at", "epoch"), Extract("due_at", "epoch")), BigIntegerField()
            ),
        )
        .order_by("group_index", "sort_seconds", "id")
    )


def get_upcoming_tasks(*, owner: User) -> QuerySet[Task]:
    return get_tasks(owner=owner).filter(completed_at=None, due_at__gt=timezone.now())[:MAX_LOCAL_REMINDER_COUNT]
