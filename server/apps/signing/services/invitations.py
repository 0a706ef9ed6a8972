"""Links a typed address to the account that has confirmed it. Nothing here is visible to the document's owner."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from apps.accounts.models import Block, Identifier, User
from apps.common.events import publish_event
from apps.signing.events import DOCUMENT_UPDATED
from apps.signing.models import DocumentStatus, SignatureDocument, SignatureRequest

# An address can pass to someone else, and the owner cannot cancel a declined document.
DECLINED_CLAIM_PERIOD = timedelta(days=30)


def get_verified_identifiers() -> QuerySet[Identifier]:
    return Identifier.objects.filter(verified_at__isnull=False)


def get_unclaimed_invitations() -> QuerySet[SignatureRequest]:
    is_pending = Q(document__status=DocumentStatus.PENDING)
    is_recently_declined = Q(
        document__status=DocumentStatus.DECLINED, document__ended_at__gt=timezone.now() - DECLINED_CLAIM_PERIOD
    )
    return SignatureRequest.objects.filter(is_pending | is_recently_declined, signer=None, is_suppressed=False)


def has_block(first_user: User, second_user: User) -> bool:
    return Block.objects.filter(
        Q(blocker=first_user, blocked_user=second_user) | Q(blocker=second_user, blocked_user=first_user)
    ).exists()


def assign_address_holder(*, request: SignatureRequest, holder: User) -> None:
    if has_block(request.document.owner, holder):
        request.is_suppressed = True
    else:
        request.signer = holder


@transaction.atomic
def claim_invitations(*, identifier: Identifier) -> None:
    invitations = get_unclaimed_invitations().filter(email=identifier.value)
    documents = SignatureDocument.objects.filter(id__in=invitations.values("document_id"))
    for document in documents.order_by("id").select_for_update(no_key=True):
        for request in invitations.filter(document=document):
            assign_address_holder(request=request, holder=identifier.user)
            request.save(update_fields=["signer", "is_suppressed"])
        publish_event(event_type=DOCUMENT_UPDATED, payload={"document_id": document.id}, user_ids=[identifier.user_id])


def claim_invitations_of_verified_addresses() -> None:
    """Cover an address that was confirmed while the document was being sent, so neither transaction saw the other."""
    for identifier in get_verified_identifiers().filter(value__in=get_unclaimed_invitations().values("email")):
        claim_invitations(identifier=identifier)
