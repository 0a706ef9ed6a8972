"""What happens to documents when an account changes."""

from django.db import transaction
from django.db.models import Q, QuerySet

from apps.accounts.models import Identifier, User
from apps.signing.models import CancellationReason, DocumentStatus, RequestStatus, SignatureDocument, SignatureRequest
from apps.signing.services.changes import build_search_text
from apps.signing.services.drafts import delete_draft
from apps.signing.services.lifecycle import cancel_locked_document


def get_waiting_requests(*, user: User) -> QuerySet[SignatureRequest]:
    return user.signature_requests.filter(status=RequestStatus.WAITING)


def get_documents_awaiting_address(*, identifier: Identifier) -> QuerySet[SignatureDocument]:
    requests = get_waiting_requests(user=identifier.user).filter(email=identifier.value)
    return SignatureDocument.objects.filter(status=DocumentStatus.PENDING, id__in=requests.values("document_id"))


def get_documents_cancelled_by_deletion(*, user: User) -> QuerySet[SignatureDocument]:
    is_awaiting_user = Q(id__in=get_waiting_requests(user=user).values("document_id"))
    return SignatureDocument.objects.filter(Q(owner=user) | is_awaiting_user, status=DocumentStatus.PENDING)


def lock_documents(documents: QuerySet[SignatureDocument]) -> list[SignatureDocument]:
    return list(documents.order_by("id").select_for_update(no_key=True))


def refresh_search_text(documents: list[SignatureDocument]) -> None:
    for document in documents:
        document.search_text = build_search_text(document)
    SignatureDocument.objects.bulk_update(documents, ["search_text"])


def lock_documents_showing_profile(*, user: User) -> list[SignatureDocument]:
    """Lock the documents that show the user's current name, and not one recorded at signing."""
    requests = get_waiting_requests(user=user).filter(is_picked_account=True)
    return lock_documents(SignatureDocument.objects.filter(id__in=requests.values("document_id")))


@transaction.atomic
def refresh_signer_search_text(*, user: User) -> None:
    refresh_search_text(lock_documents_showing_profile(user=user))


@transaction.atomic
def cancel_documents_awaiting_address(*, identifier: Identifier) -> None:
    requests = get_waiting_requests(user=identifier.user).filter(email=identifier.value)
    for document in lock_documents(get_documents_awaiting_address(identifier=identifier)):
        # The signer may have signed while this transaction waited for the lock.
        if request := requests.filter(document=document).first():
            cancel_locked_document(document=document, reason=CancellationReason.ADDRESS_REMOVED, request=request)


@transaction.atomic
def close_account_documents(*, user: User) -> None:
    """Delete the user's drafts and cancel their open documents. Call it after `deleted_at` and the name are saved."""
    for draft in user.signature_documents.filter(status=DocumentStatus.DRAFT):
        delete_draft(owner=user, document_id=draft.id)
    # This lock waits for a draft that is being sent to the user, so that the next query finds it pending.
    documents = lock_documents_showing_profile(user=user)
    for document in lock_documents(get_documents_cancelled_by_deletion(user=user)):
        request = get_waiting_requests(user=user).filter(document=document).first()
        if request or document.owner_id == user.id:
            cancel_locked_document(document=document, reason=CancellationReason.ACCOUNT_DELETED, request=request)

    picked_requests = get_waiting_requests(user=user).filter(is_picked_account=True)
    picked_requests.filter(document__status=DocumentStatus.DRAFT).delete()
    picked_requests.update(email="")
    refresh_search_text(documents)
