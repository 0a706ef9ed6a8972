from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.chats.selectors import get_visible_chats
from apps.crm.errors import TooManyDealAttachmentsError
from apps.crm.selectors.related import MAX_RELATED_COUNT
from apps.crm.services.deals import get_deal_for_update
from apps.signing.selectors import get_visible_documents


def ensure_attachment_capacity(other_attachment_count: int) -> None:
    if other_attachment_count >= MAX_RELATED_COUNT:
        raise TooManyDealAttachmentsError(
            f"A deal has at most {MAX_RELATED_COUNT} attachments of each type.", {"maxCount": MAX_RELATED_COUNT}
        )


@transaction.atomic
def attach_chat(*, owner: User, deal_id: UUID, chat_id: UUID) -> None:
    deal = get_deal_for_update(owner=owner, deal_id=deal_id)
    chats = get_visible_chats(user=owner)
    ensure_attachment_capacity(chats.filter(attached_deals=deal).exclude(id=chat_id).count())
    deal.chats.add(chats.get(id=chat_id))


@transaction.atomic
def attach_document(*, owner: User, deal_id: UUID, document_id: UUID) -> None:
    deal = get_deal_for_update(owner=owner, deal_id=deal_id)
    documents = get_visible_documents(user=owner)
    ensure_attachment_capacity(documents.filter(attached_deals=deal).exclude(id=document_id).count())
    deal.documents.add(documents.get(id=document_id))


@transaction.atomic
def detach_chat(*, owner: User, deal_id: UUID, chat_id: UUID) -> None:
    deal = get_deal_for_update(owner=owner, deal_id=deal_id)
    deal.chats.remove(*deal.chats.filter(id=chat_id))


@transaction.atomic
def detach_document(*, owner: User, deal_id: UUID, document_id: UUID) -> None:
    deal = get_deal_for_update(owner=owner, deal_id=deal_id)
    deal.documents.remove(*deal.documents.filter(id=document_id))
