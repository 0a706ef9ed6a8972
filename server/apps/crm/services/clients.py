from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.model_changes import apply_changes
from apps.crm.models import Client
from apps.crm.selectors.clients import get_clients


def get_client_for_update(*, owner: User, client_id: UUID) -> Client:
    return get_clients(owner=owner).select_for_update(of=["self"], no_key=True).get(id=client_id)


def create_client(*, owner: User, client_key: UUID, **fields: Any) -> Client:
    """A repeated `client_key` updates the first client, because the user can edit the form before a retry."""
    client, is_created = owner.clients.get_or_create(client_key=client_key, defaults=fields)
    return client if is_created else update_client(owner=owner, client_id=client.id, **fields)


@transaction.atomic
def update_client(*, owner: User, client_id: UUID, **changes: Any) -> Client:
    client = get_client_for_update(owner=owner, client_id=client_id)
    apply_changes(client, changes)
    client.save()
    return client


@transaction.atomic
def delete_client(*, owner: User, client_id: UUID) -> None:
    get_client_for_update(owner=owner, client_id=client_id).delete()
