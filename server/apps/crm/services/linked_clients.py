"""Clients that stand for a member's account."""

from django.db import transaction

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email
from apps.crm.models import Client
from apps.crm.services.locks import lock_client_list


@transaction.atomic
def ensure_client_for_buyer(*, seller: User, buyer: User) -> Client:
    """Return the seller's client for `buyer`. An existing client gains at most the link, and keeps its fields."""
    lock_client_list(seller)
    if linked_client := seller.clients.filter(linked_user=buyer).first():
        return linked_client

    email = get_primary_email(buyer)
    unlinked_clients = seller.clients.filter(linked_user=None, email=email).select_for_update(no_key=True)
    client = unlinked_clients.order_by("created_at").first()
    if client is None:
        client = Client(owner=seller, name=buyer.display_name, company=buyer.company, email=email)
    client.linked_user = buyer
    client.save()
    return client
