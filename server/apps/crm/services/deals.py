from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.common.model_changes import apply_changes
from apps.crm.models import Deal
from apps.crm.selectors.deals import get_deals
from apps.crm.services.clients import get_client_for_update


def get_deal_for_update(*, owner: User, deal_id: UUID) -> Deal:
    return get_deals(owner=owner).select_for_update(of=["self"], no_key=True).get(id=deal_id)


@transaction.atomic
def create_deal(*, owner: User, client_key: UUID, client_id: UUID, **fields: Any) -> Deal:
    """A repeated `client_key` updates the first deal, because the user can edit the form before a retry."""
    client = get_client_for_update(owner=owner, client_id=client_id)
    deal, is_created = owner.deals.get_or_create(client_key=client_key, defaults={"client": client, **fields})
    return deal if is_created else update_deal(owner=owner, deal_id=deal.id, client_id=client_id, **fields)


@transaction.atomic
def update_deal(*, owner: User, deal_id: UUID, client_id: UUID | None = None, **changes: Any) -> Deal:
    if client_id:
        changes["client"] = get_client_for_update(owner=owner, client_id=client_id)
    deal = get_deal_for_update(owner=owner, deal_id=deal_id)
    if changes.get("stage", deal.stage) != deal.stage:
        deal.stage_changed_at = timezone.now()
    apply_changes(deal, changes)
    deal.save()
    return deal


@transaction.atomic
def delete_deal(*, owner: User, deal_id: UUID) -> None:
    get_deal_for_update(owner=owner, deal_id=deal_id).delete()
