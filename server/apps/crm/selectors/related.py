"""The chats and documents of a deal or a client. Each list starts from what the owner may see now."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.chats.models import Chat, ChatMember
from apps.chats.selectors import get_chat_summaries
from apps.crm.selectors.clients import get_clients
from apps.crm.selectors.deals import get_deals
from apps.signing.models import SignatureDocument
from apps.signing.selectors import build_party_filter, get_document_summaries

MAX_RELATED_COUNT = 50


@dataclass(frozen=True)
class RelatedRecords:
    chats: QuerySet[Chat]
    documents: QuerySet[SignatureDocument]


def get_related_records(*, owner: User, chat_filter: Q, document_filter: Q) -> RelatedRecords:
    return RelatedRecords(
        chats=get_chat_summaries(user=owner).filter(chat_filter)[:MAX_RELATED_COUNT],
        documents=get_document_summaries(user=owner).filter(document_filter)[:MAX_RELATED_COUNT],
    )


def get_deal_attachments(*, owner: User, deal_id: UUID) -> RelatedRecords:
    deal = get_deals(owner=owner).get(id=deal_id)
    return get_related_records(owner=owner, chat_filter=Q(attached_deals=deal), document_filter=Q(attached_deals=deal))


def get_client_related_records(*, owner: User, client_id: UUID) -> RelatedRecords:
    """Return what is attached to the client's deals, and the chats and documents in which the client takes part."""
    client = get_clients(owner=owner).get(id=client_id)
    chat_filter = Q(id__in=client.deals.values("chats"))
    if client.linked_user_id:
        chat_filter |= Q(id__in=ChatMember.objects.filter(user_id=client.linked_user_id).values("chat_id"))
    party_filter = build_party_filter(user_id=client.linked_user_id, email=client.email)
    document_filter = Q(id__in=client.deals.values("documents")) | party_filter
    return get_related_records(owner=owner, chat_filter=chat_filter, document_filter=document_filter)
