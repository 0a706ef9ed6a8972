from dataclasses import dataclass
from datetime import datetime

from apps.accounts.models import User
from apps.crm.models import DealStage


@dataclass(frozen=True)
class CrmOverview:
    client_count: int
    open_deal_count: int
    due_task_count: int


def get_overview(*, owner: User, due_before: datetime) -> CrmOverview:
    return CrmOverview(
        client_count=owner.clients.count(),
        open_deal_count=owner.deals.exclude(stage__in=[DealStage.WON, DealStage.LOST]).count(),
        due_task_count=owner.tasks.filter(completed_at=None, due_at__lt=due_before).count(),
    )
