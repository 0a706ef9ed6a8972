from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from apps.accounts.actor import Actor
from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email, get_reachable_users
from apps.attachments.storage import verify_stored_file
from apps.chats.models import Chat, ChatType, ReferenceType
from apps.chats.services.messages import post_message_reference
from apps.common.dates import get_end_of_day
from apps.common.rate_limits import RateLimit
from apps.notifications.services import remove_push_recipients
from apps.signing.audit import record_audit_event
from apps.signing.errors import DeadlinePassedError, NoSignersError, ReminderTooEarlyError
from apps.signing.models import AuditAction, DocumentStatus, SignatureDocument, SignatureRequest
from apps.signing.selectors import get_owned_document_for_update
from apps.signing.services.changes import save_document
from apps.signing.services.invitations import assign_address_holder, get_verified_identifiers
from apps.signing.services.lifecycle import ensure_document_is_open
from apps.signing.services.notices import get_current_requests, notify_current_signers, remind_current_signers
from apps.signing.services.signers import ensure_signers_are_reachable, get_picked_user_ids, get_signer_entry

# Counts every signer but the owner, so that the limit says nothing about who has an account.
INVITATIONS_PER_USER = RateLimit("invitations_per_user", max_count=200, window=timedelta(days=1))
REMINDER_INTERVAL = timedelta(days=1)


def freeze_address(request: SignatureRequest) -> None:
    if request.signer:
        request.email = get_primary_email(request.signer)
    elif identifier := get_verified_identifiers().filter(value=request.email).first():
        assign_address_holder(request=request, holder=identifier.user)
    request.save()


def can_write_in_chat(*, user: User, chat: Chat) -> bool:
    reachable_members = get_reachable_users(user=user).filter(chat_memberships__chat=chat)
    is_peer_reachable = chat.type != ChatType.DIRECT or reachable_members.exclude(id=user.id).exists()
    return is_peer_reachable and reachable_members.filter(id=user.id).exists()


def post_to_chat(document: SignatureDocument) -> None:
    """Show the document in its chat, unless the owner can no longer write there."""
    if document.chat is None or not can_write_in_chat(user=document.owner, chat=document.chat):
        document.chat = None
        return
    document.message = post_message_reference(
        sender=document.owner,
        chat_id=document.chat.id,
        reference_type=ReferenceType.DOCUMENT,
        reference_id=document.id,
        title=document.title,
    )
    # The first signers get the signature request's push instead.
    signer_ids = [request.signer_id for request in get_current_requests(document) if request.signer_id]
    remove_push_recipients(subject_id=document.message.id, user_ids=signer_ids)


@transaction.atomic
def send_document(*, actor: Actor, document_id: UUID) -> SignatureDocument:
    """Freeze a draft and ask its first signers. A repeat returns the sent document."""
    owner = actor.user
    document = get_owned_document_for_update(owner=owner, document_id=document_id)
    if document.status != DocumentStatus.DRAFT:
        return document
    requests = list(document.requests.all())
    if not requests:
        raise NoSignersError(f"Expected at least one signer for document_id={document.id}.")
    if document.deadline:
        document.expires_at = get_end_of_day(day=document.deadline, time_zone=ZoneInfo(owner.time_zone))
        if document.expires_at <= timezone.now():
            raise DeadlinePassedError(f"deadline={document.deadline} has ended in time_zone={owner.time_zone}.")
    ensure_signers_are_reachable(owner=owner, user_ids=get_picked_user_ids([*map(get_signer_entry, requests)]))
    INVITATIONS_PER_USER.consume(owner.id, amount=sum(request.signer_id != owner.id for request in requests))

    verify_stored_file(document.attachment)
    document.sha256 = document.attachment.sha256
    for request in requests:
        freeze_address(request)
    document.status = DocumentStatus.PENDING
    document.current_order = requests[0].order
    document.sender_name = owner.display_name
    document.sender_email = get_primary_email(owner)
    document.sent_at = record_audit_event(document=document, action=AuditAction.SENT, actor=actor).at
    post_to_chat(document)
    save_document(document)
    notify_current_signers(document=document)
    return document


def get_next_reminder_time(document: SignatureDocument) -> datetime | None:
    """Return when the owner may remind again, or None if they may now."""
    if document.reminded_at and timezone.now() < document.reminded_at + REMINDER_INTERVAL:
        return document.reminded_at + REMINDER_INTERVAL
    return None


@transaction.atomic
def send_reminder(*, actor: Actor, document_id: UUID) -> SignatureDocument:
    document = get_owned_document_for_update(owner=actor.user, document_id=document_id)
    ensure_document_is_open(document)
    if retry_at := get_next_reminder_time(document):
        raise ReminderTooEarlyError(
            f"document_id={document.id} allows one reminder per {REMINDER_INTERVAL}.", {"retryAt": retry_at.isoformat()}
        )

    document.reminded_at = record_audit_event(document=document, action=AuditAction.REMINDED, actor=actor).at
    save_document(document)
    remind_current_signers(document=document)
    return document
