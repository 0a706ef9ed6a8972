from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.chats.models import ChatMember
from apps.common.search_text import filter_by_search_terms, parse_search_terms
from apps.signing.models import AuditEvent, DocumentStatus, RequestStatus, SignatureDocument, SignatureRequest


class DocumentFilter(models.TextChoices):
    ALL = "all"
    TO_SIGN = "to_sign"
    WAITING = "waiting"
    COMPLETED = "completed"
    DECLINED = "declined"
    DRAFT = "draft"
    CANCELLED = "cancelled"


def get_requests_with_access() -> QuerySet[SignatureRequest]:
    """Return the requests whose signers may see the document. Cancelling ends access for those who have not signed."""
    open_statuses = [DocumentStatus.PENDING, DocumentStatus.COMPLETED, DocumentStatus.DECLINED]
    return SignatureRequest.objects.filter(Q(document__status__in=open_statuses) | Q(status=RequestStatus.SIGNED))


def get_visible_documents(*, user: User) -> QuerySet[SignatureDocument]:
    """Return the documents of which `user` is a party."""
    # A union of IDs uses both indexes, where an OR would scan every document.
    owned_ids = user.signature_documents.values("id")
    requested_ids = get_requests_with_access().filter(signer=user).order_by().values("document_id")
    return SignatureDocument.objects.filter(id__in=owned_ids.union(requested_ids))


def get_chat_documents(*, user: User) -> QuerySet[SignatureDocument]:
    """Return the documents that a message shows in one of the user's chats."""
    return SignatureDocument.objects.filter(chat__members__user=user, message__deleted=False)


def get_document_summaries(*, user: User) -> QuerySet[SignatureDocument]:
    """Return the visible documents with everything that `DocumentSummarySerializer` reads."""
    return (
        get_visible_documents(user=user)
        .annotate(is_chat_member=Exists(ChatMember.objects.filter(chat=OuterRef("chat_id"), user=user)))
        .select_related("owner", "attachment")
        .prefetch_related(Prefetch("requests", queryset=SignatureRequest.objects.select_related("signer")))
        .order_by("-updated_at", "-id")
    )


def get_document_detail(*, user: User, document_id: UUID) -> SignatureDocument:
    events = AuditEvent.objects.select_related("actor", "request__signer")
    return (
        get_document_summaries(user=user)
        .select_related("sealed_file", "certificate_file")
        .prefetch_related("requests__signature_fields", Prefetch("events", queryset=events))
        .get(id=document_id)
    )


def build_turn_filter(user: User) -> Exists:
    waiting_requests = user.signature_requests.filter(status=RequestStatus.WAITING)
    return Exists(waiting_requests.filter(document=OuterRef("id"), order=OuterRef("current_order")))


def build_party_filter(*, user_id: UUID | None, email: str | None) -> Q:
    """Match a party by account or address, but only by what `disclosure` reveals of them."""
    requests = SignatureRequest.objects.filter(document=OuterRef("id"))
    has_responded = ~Q(status=RequestStatus.WAITING)
    party_filter = Q()
    if user_id:
        party_filter |= Q(owner_id=user_id)
        party_filter |= Q(Exists(requests.filter(has_responded | Q(is_picked_account=True), signer_id=user_id)))
    if email:
        party_filter |= Q(sender_email=email)
        party_filter |= Q(Exists(requests.filter(has_responded | Q(is_picked_account=False), email=email)))
    return party_filter


def get_listed_documents(
    *,
    user: User,
    filter: str = DocumentFilter.ALL,
    search: str = "",
    party_user_id: UUID | None = None,
    party_email: str | None = None,
    chat_id: UUID | None = None,
    ids: Sequence[UUID] = (),
) -> QuerySet[SignatureDocument]:
    documents = get_document_summaries(user=user).filter(build_party_filter(user_id=party_user_id, email=party_email))
    documents = filter_by_search_terms(documents, parse_search_terms(search))
    if chat_id:
        documents = documents.filter(chat_id=chat_id)
    if ids:
        documents = documents.filter(id__in=ids)

    match filter:
        case DocumentFilter.ALL:
            return documents
        case DocumentFilter.TO_SIGN:
            return documents.filter(build_turn_filter(user))
        case DocumentFilter.WAITING:
            return documents.filter(~build_turn_filter(user), status=DocumentStatus.PENDING)
        case status:
            return documents.filter(status=status)


def count_documents_to_sign(*, user: User) -> int:
    # Only a pending document has a current order, and its signers can see it.
    current_requests = user.signature_requests.filter(status=RequestStatus.WAITING, order=F("document__current_order"))
    return current_requests.values("document_id").distinct().count()


@dataclass(frozen=True)
class DocumentCard:
    status: str
    attachment: Attachment | None
    # Set for parties only.
    document: SignatureDocument | None


def get_document_card(*, user: User, document_id: UUID) -> DocumentCard:
    if document := get_document_summaries(user=user).filter(id=document_id).first():
        return DocumentCard(status=document.status, attachment=document.attachment, document=document)
    document = get_chat_documents(user=user).select_related("attachment").get(id=document_id)
    is_cancelled = document.status == DocumentStatus.CANCELLED
    return DocumentCard(status=document.status, attachment=None if is_cancelled else document.attachment, document=None)


def is_file_of_visible_document(user: User, attachment: Attachment) -> bool:
    has_file = Q(attachment=attachment) | Q(sealed_file=attachment) | Q(certificate_file=attachment)
    chat_documents = get_chat_documents(user=user).exclude(status=DocumentStatus.CANCELLED)
    return (
        get_visible_documents(user=user).filter(has_file).exists()
        or chat_documents.filter(attachment=attachment).exists()
    )


def get_owned_document_for_update(*, owner: User, document_id: UUID) -> SignatureDocument:
    return owner.signature_documents.select_for_update(no_key=True).get(id=document_id)


def get_own_request_for_update(*, signer: User, request_id: UUID) -> SignatureRequest:
    """Lock the request's document, which guards all of its requests, then read the request's current state."""
    requests = signer.signature_requests.exclude(document__status=DocumentStatus.DRAFT)
    document_id = requests.get(id=request_id).document_id
    return SignatureDocument.objects.select_for_update(no_key=True).get(id=document_id).requests.get(id=request_id)
