from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.db.models import Q

from apps.accounts.errors import UserUnavailableError
from apps.accounts.models import Identifier, User
from apps.accounts.selectors import get_reachable_users
from apps.signing.errors import DuplicateSignerError
from apps.signing.models import SignatureDocument, SignatureRequest


class SignerEntry(TypedDict):
    """What the owner entered: either `user_id` or `email`."""

    user_id: UUID | None
    email: str
    order: int


def get_signer_entry(request: SignatureRequest) -> SignerEntry:
    if request.is_picked_account:
        return SignerEntry(user_id=request.signer_id, email="", order=request.order)
    return SignerEntry(user_id=None, email=request.email, order=request.order)


def get_entry_key(entry: SignerEntry) -> UUID | str:
    return entry["user_id"] or entry["email"]


def ensure_signers_are_distinct(*, owner: User, entries: Sequence[SignerEntry]) -> None:
    # Comparing an address that its holder keeps undiscoverable would tell the owner whose address it is.
    typed_addresses_of_picked_accounts = Identifier.objects.filter(
        Q(is_discoverable=True) | Q(user=owner),
        verified_at__isnull=False,
        user__in=[entry["user_id"] for entry in entries],
        value__in=[entry["email"] for entry in entries],
    )
    if len(set(map(get_entry_key, entries))) < len(entries) or typed_addresses_of_picked_accounts.exists():
        raise DuplicateSignerError("Expected signers with distinct addresses.")


def ensure_signers_are_reachable(*, owner: User, user_ids: set[UUID]) -> None:
    if get_reachable_users(user=owner).filter(id__in=user_ids).count() < len(user_ids):
        raise UserUnavailableError(f"user_id={owner.id} cannot reach every picked signer.")


def get_picked_user_ids(entries: Sequence[SignerEntry]) -> set[UUID]:
    return {entry["user_id"] for entry in entries if entry["user_id"]}


def replace_signers(*, document: SignatureDocument, entries: Sequence[SignerEntry]) -> None:
    """Set a draft's signers, with consecutive orders from 1. A signer who stays keeps their request and fields."""
    old_requests = {get_entry_key(get_signer_entry(request)): request for request in document.requests.all()}
    added_entries = [entry for entry in entries if get_entry_key(entry) not in old_requests]
    ensure_signers_are_distinct(owner=document.owner, entries=entries)
    ensure_signers_are_reachable(owner=document.owner, user_ids=get_picked_user_ids(added_entries))

    distinct_orders = sorted({entry["order"] for entry in entries})
    for index, entry in enumerate(entries):
        request = old_requests.pop(get_entry_key(entry), None) or SignatureRequest(
            document=document,
            is_picked_account=bool(entry["user_id"]),
            signer_id=entry["user_id"],
            email=entry["email"],
        )
        request.order = distinct_orders.index(entry["order"]) + 1
        request.index = index
        request.save()
    for removed_request in old_requests.values():
        removed_request.delete()
