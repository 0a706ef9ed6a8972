from dataclasses import dataclass

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.chats.models import ChatType, Message
from apps.chats.selectors import get_listed_chats
from apps.orders.selectors import get_open_orders, get_visible_orders
from apps.privacy.models import DataExport
from apps.signing.models import DocumentStatus
from apps.signing.selectors import get_visible_documents
from apps.signing.services.accounts import get_documents_cancelled_by_deletion


def get_visible_exports(*, user: User) -> QuerySet[DataExport]:
    return DataExport.objects.filter(user=user, expires_at__gt=timezone.now())


def get_authored_messages(*, user: User) -> QuerySet[Message]:
    """Return the messages that the user sent and has not deleted, without the lines that record group changes."""
    return user.messages.filter(deleted=False, event_type="")


@dataclass(frozen=True)
class DeletionSummary:
    listing_count: int
    client_count: int
    deal_count: int
    task_count: int
    draft_count: int
    open_order_count: int
    pending_document_count: int
    direct_chat_count: int
    group_count: int
    message_count: int
    kept_document_count: int
    kept_order_count: int


def get_deletion_summary(*, user: User) -> DeletionSummary:
    chats = get_listed_chats(user=user)
    open_order_count = get_open_orders(user=user).count()
    pending_document_count = get_documents_cancelled_by_deletion(user=user).count()
    sent_documents = get_visible_documents(user=user).exclude(status=DocumentStatus.DRAFT)
    return DeletionSummary(
        listing_count=user.listings.count(),
        client_count=user.clients.count(),
        deal_count=user.deals.count(),
        task_count=user.tasks.count(),
        draft_count=user.signature_documents.filter(status=DocumentStatus.DRAFT).count(),
        open_order_count=open_order_count,
        pending_document_count=pending_document_count,
        direct_chat_count=chats.filter(type=ChatType.DIRECT).count(),
        group_count=chats.filter(type=ChatType.GROUP).count(),
        message_count=get_authored_messages(user=user).count(),
        kept_document_count=sent_documents.count() - pending_document_count,
        kept_order_count=get_visible_orders(user=user).count() - open_order_count,
    )
