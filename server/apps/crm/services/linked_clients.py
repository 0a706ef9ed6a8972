"""Clients that stand for a member's account."""

from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email, get_reachable_users
from apps.accounts.services.locks import lock_user
from apps.chats.selectors import get_visible_chats
from apps.contacts.services import find_user_by_email
from apps.crm.errors import ClientIsOwnerError
from apps.crm.models import Client
from apps.crm.services.clients import get_client_for_update


def ensure_user_is_not_owner(*, owner: User, user_id: UUID) -> None:
    if user_id == owner.id:
        raise ClientIsOwnerError(f"A client cannot be linked to its owner, user_id={user_id}.")


@transaction.atomic
def ensure_client_for_buyer(*, seller: User, buyer: User) -> Client:
    """Return the seller's client for `buyer`. An existing client gains at most the link, and keeps its fields."""
    lock_user(seller.id)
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


@transaction.atomic
def ensure_client_for_participant(*, owner: User, user_id: UUID) -> Client:
    """Return the client for a member of one of the owner's chats. A new one holds none of the member's identifiers."""
    ensure_user_is_not_owner(owner=owner, user_id=user_id)
    lock_user(owner.id)
    if linked_client := owner.clients.filter(linked_user_id=user_id).first():
        return linked_client

    shared_chats = get_visible_chats(user=owner).filter(members__user=OuterRef("id"))
    user = get_reachable_users(user=owner).filter(Exists(shared_chats)).get(id=user_id)
    return owner.clients.create(name=user.display_name, company=user.company, linked_user=user)


@transaction.atomic
def link_client_by_email(*, owner: User, client_id: UUID) -> User | None:
    """Return the account at the client's e-mail address, and link it unless another client already has it."""
    lock_user(owner.id)
    client = get_client_for_update(owner=owner, client_id=client_id)
    if client.linked_user or not client.email:
        return client.linked_user

    user = find_user_by_email(user=owner, email=client.email)
    if user is None:
        return None
    ensure_user_is_not_owner(owner=owner, user_id=user.id)
    if not owner.clients.filter(linked_user=user).exists():
        client.linked_user = user
        client.save()
    return user
