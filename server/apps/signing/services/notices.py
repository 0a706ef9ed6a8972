"""E-mails and pushes about a document. They name a signer only as `disclosure` allows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email
from apps.common.emails import StoredFile, queue_email
from apps.common.public_pages import build_app_link
from apps.notifications.models import NotificationCategory
from apps.notifications.services import queue_push
from apps.signing.disclosure import get_signer_identity
from apps.signing.models import RequestStatus, SignatureDocument, SignatureRequest
from apps.signing.pushes import PushEvent, get_document_path
from apps.signing.services.invitations import has_block


@dataclass(frozen=True)
class Recipient:
    email: str
    language: str
    user_id: UUID | None


def get_owner_recipients(document: SignatureDocument) -> list[Recipient]:
    owner = document.owner
    return [] if owner.is_deleted else [Recipient(get_primary_email(owner), owner.language, owner.id)]


def get_signer_recipients(requests: Iterable[SignatureRequest]) -> list[Recipient]:
    """Return each request's frozen address, unless the signer's account no longer holds it."""
    recipients = []
    for request in requests:
        signer = request.signer
        if signer is None and not request.is_suppressed:
            recipients.append(Recipient(request.email, request.document.owner.language, None))
        elif signer and not signer.is_deleted:
            holds_address = signer.identifiers.filter(value=request.email, verified_at__isnull=False).exists()
            email = request.email if holds_address else get_primary_email(signer)
            recipients.append(Recipient(email, signer.language, signer.id))
    return recipients


def get_party_recipients(document: SignatureDocument) -> list[Recipient]:
    return get_owner_recipients(document) + get_signer_recipients(document.requests.all())


def get_current_requests(document: SignatureDocument) -> list[SignatureRequest]:
    return [request for request in document.requests.filter(status=RequestStatus.WAITING) if request.is_current]


def queue_emails(
    *,
    document: SignatureDocument,
    recipients: Iterable[Recipient],
    template_name: str,
    stored_files: Sequence[StoredFile] = (),
    source_user_ids: Sequence[UUID] = (),
    **context: object,
) -> None:
    link = build_app_link(get_document_path(document))
    recipients_by_email = {recipient.email: recipient for recipient in recipients}
    for recipient in recipients_by_email.values():
        queue_email(
            recipient=recipient.email,
            language=recipient.language,
            template_name=template_name,
            context={
                "document": document,
                "link": link,
                "email": recipient.email,
                "is_owner": recipient.user_id == document.owner_id,
                "files": stored_files,
                **context,
            },
            stored_files=stored_files,
            source_user_ids=source_user_ids,
        )


def queue_pushes(
    *, document: SignatureDocument, recipients: Iterable[Recipient], event: PushEvent, actor: User | None = None
) -> None:
    user_ids = {recipient.user_id for recipient in recipients if recipient.user_id}
    queue_push(
        user_ids=user_ids, category=NotificationCategory.SIGNING, subject_id=document.id, event=event, actor=actor
    )


def notify_current_signers(*, document: SignatureDocument) -> None:
    # An address gets the same e-mail whether or not it has an account.
    recipients = get_signer_recipients(get_current_requests(document))
    queue_emails(
        document=document, recipients=recipients, template_name="signature_request", source_user_ids=[document.owner_id]
    )
    queue_pushes(document=document, recipients=recipients, event=PushEvent.REQUESTED, actor=document.owner)


def remind_current_signers(*, document: SignatureDocument) -> None:
    recipients = get_signer_recipients(
        request
        for request in get_current_requests(document)
        if not (request.signer and has_block(document.owner, request.signer))
    )
    queue_emails(
        document=document,
        recipients=recipients,
        template_name="signature_request",
        source_user_ids=[document.owner_id],
        is_reminder=True,
    )
    queue_pushes(document=document, recipients=recipients, event=PushEvent.REMINDED, actor=document.owner)


def notify_signature(*, request: SignatureRequest) -> None:
    recipients = get_owner_recipients(request.document)
    queue_pushes(document=request.document, recipients=recipients, event=PushEvent.SIGNED, actor=request.signer)


def notify_last_signature(*, request: SignatureRequest) -> None:
    recipients = get_party_recipients(request.document)
    queue_pushes(document=request.document, recipients=recipients, event=PushEvent.COMPLETED, actor=request.signer)


def notify_completion(*, document: SignatureDocument, stored_files: Sequence[StoredFile] = ()) -> None:
    """E-mail all parties, once the sealed file and the certificate exist."""
    recipients = get_party_recipients(document)
    queue_emails(
        document=document, recipients=recipients, template_name="document_completed", stored_files=stored_files
    )


def notify_decline(*, request: SignatureRequest) -> None:
    document = request.document
    recipients = get_party_recipients(document)
    queue_emails(document=document, recipients=recipients, template_name="document_declined", request=request)
    queue_pushes(document=document, recipients=recipients, event=PushEvent.DECLINED, actor=request.signer)


def notify_cancellation(*, document: SignatureDocument, request: SignatureRequest | None, actor: User | None) -> None:
    recipients = get_party_recipients(document)
    signer_label = get_signer_identity(request).label if request else ""
    queue_emails(
        document=document, recipients=recipients, template_name="document_cancelled", signer_label=signer_label
    )
    queue_pushes(document=document, recipients=recipients, event=PushEvent.CANCELLED, actor=actor)


def notify_changed_file(*, document: SignatureDocument) -> None:
    recipients = get_owner_recipients(document)
    queue_emails(document=document, recipients=recipients, template_name="document_changed")
    queue_pushes(document=document, recipients=recipients, event=PushEvent.FILE_CHANGED)
