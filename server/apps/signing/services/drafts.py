import re
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from apps.accounts.actor import Actor
from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.accounts.services.locks import lock_user
from apps.attachments.errors import FileChangedError
from apps.attachments.models import Attachment
from apps.attachments.selectors import get_visible_attachment
from apps.attachments.services import copy_attachment, delete_unreferenced_attachments
from apps.chats.models import Chat, ChatType
from apps.chats.selectors import get_visible_chats
from apps.common.errors import NotFoundError
from apps.common.model_changes import apply_changes
from apps.common.rate_limits import RateLimit
from apps.signing.audit import record_audit_event
from apps.signing.errors import DocumentAlreadySentError, UnsignableFileError
from apps.signing.models import MAX_TITLE_LENGTH, AuditAction, DocumentStatus, SignatureDocument, SignatureField
from apps.signing.sealing.seal_modes import determine_seal_mode
from apps.signing.selectors import get_owned_document_for_update
from apps.signing.services.changes import publish_document_update, save_document
from apps.signing.services.signers import (
    SignerEntry,
    ensure_signers_are_distinct,
    ensure_signers_are_reachable,
    get_picked_user_ids,
    get_signer_entry,
    replace_signers,
)

DRAFTS_PER_USER = RateLimit("drafts_per_user", max_count=200, window=timedelta(days=1))


def get_draft_for_update(*, owner: User, document_id: UUID) -> SignatureDocument:
    document = get_owned_document_for_update(owner=owner, document_id=document_id)
    if document.status != DocumentStatus.DRAFT:
        raise DocumentAlreadySentError(f"Expected status=draft for document_id={document.id}, got {document.status}.")
    return document


@transaction.atomic
def find_repeated_draft(*, owner: User, client_key: UUID) -> SignatureDocument | None:
    """Return the result of an earlier request with `client_key`. The lock makes a concurrent repeat wait for it."""
    lock_user(owner.id)
    return owner.signature_documents.filter(client_key=client_key).first()


def get_default_title(file_name: str) -> str:
    return re.sub(r"(?<=.)\.pdf$", "", file_name, flags=re.IGNORECASE)[:MAX_TITLE_LENGTH]


def propose_signers(*, owner: User, chat: Chat | None) -> list[SignerEntry]:
    if chat is None or chat.type != ChatType.DIRECT:
        return []
    peers = get_reachable_users(user=owner).filter(chat_memberships__chat=chat).exclude(id=owner.id)
    return [SignerEntry(user_id=peer.id, email="", order=1) for peer in peers]


def store_draft(*, actor: Actor, draft: SignatureDocument, source: Attachment, signers: Sequence[SignerEntry]) -> None:
    # These refusals precede the copy, because a rollback would not remove its file.
    ensure_signers_are_distinct(owner=actor.user, entries=signers)
    ensure_signers_are_reachable(owner=actor.user, user_ids=get_picked_user_ids(signers))

    draft.attachment = copy_attachment(source=source, owner=actor.user)
    draft.save(force_insert=True)
    replace_signers(document=draft, entries=signers)
    record_audit_event(document=draft, action=AuditAction.CREATED, actor=actor)
    save_document(draft)


def get_signable_attachment(*, user: User, attachment_id: UUID) -> Attachment:
    attachment = get_visible_attachment(user=user, attachment_id=attachment_id)
    if attachment.pdf_problem:
        raise UnsignableFileError(
            f"attachment_id={attachment.id} has pdf_problem={attachment.pdf_problem}.",
            {"context": attachment.pdf_problem},
        )
    return attachment


def create_draft(
    *,
    actor: Actor,
    client_key: UUID,
    attachment_id: UUID,
    chat_id: UUID | None = None,
    signers: Sequence[SignerEntry] = (),
) -> SignatureDocument:
    """Make a draft with its own copy of the file. Without `signers`, a direct chat proposes its other member."""
    owner = actor.user
    # The trial seal precedes the transaction, so that a file that hangs it holds no lock and no pooled connection.
    try:
        source = get_signable_attachment(user=owner, attachment_id=attachment_id)
        DRAFTS_PER_USER.consume(owner.id)
        seal_mode = determine_seal_mode(source)
    except (NotFoundError, FileChangedError):
        # The first request with `client_key` deletes the upload that it has copied.
        if first_draft := find_repeated_draft(owner=owner, client_key=client_key):
            return first_draft
        raise

    with transaction.atomic():
        if first_draft := find_repeated_draft(owner=owner, client_key=client_key):
            return first_draft
        chat = get_visible_chats(user=owner).get(id=chat_id) if chat_id else None
        title = get_default_title(source.file_name)
        draft = SignatureDocument(owner=owner, client_key=client_key, title=title, chat=chat, seal_mode=seal_mode)
        signers = signers or propose_signers(owner=owner, chat=chat)
        store_draft(actor=actor, draft=draft, source=source, signers=signers)
        delete_unreferenced_attachments(attachments=owner.attachments.filter(id=source.id))
        return draft


@transaction.atomic
def copy_document(*, actor: Actor, document_id: UUID, client_key: UUID) -> SignatureDocument:
    """Make a draft with the same file, title, note, signers and fields, without signers who are now unreachable."""
    owner = actor.user
    if first_draft := find_repeated_draft(owner=owner, client_key=client_key):
        return first_draft
    original = owner.signature_documents.get(id=document_id)
    DRAFTS_PER_USER.consume(owner.id)
    unreachable_requests = original.requests.filter(is_picked_account=True).exclude(
        signer__in=get_reachable_users(user=owner)
    )
    original_requests = list(original.requests.exclude(id__in=unreachable_requests))

    draft = SignatureDocument(
        owner=owner, client_key=client_key, title=original.title, note=original.note, seal_mode=original.seal_mode
    )
    store_draft(
        actor=actor, draft=draft, source=original.attachment, signers=[*map(get_signer_entry, original_requests)]
    )
    for original_request, request in zip(original_requests, draft.requests.all(), strict=True):
        fields = list(original_request.signature_fields.all())
        for field in fields:
            field.id, field.request = uuid4(), request
        SignatureField.objects.bulk_create(fields)
    return draft


@transaction.atomic
def update_draft(
    *, owner: User, document_id: UUID, signers: Sequence[SignerEntry] | None = None, **changes: Any
) -> SignatureDocument:
    """Apply `changes` to the title, note and deadline, and replace the signers if they are given."""
    draft = get_draft_for_update(owner=owner, document_id=document_id)
    apply_changes(draft, changes)
    if signers is not None:
        replace_signers(document=draft, entries=signers)
    save_document(draft)
    return draft


@transaction.atomic
def delete_draft(*, owner: User, document_id: UUID) -> None:
    draft = get_draft_for_update(owner=owner, document_id=document_id)
    publish_document_update(document=draft)
    draft.delete()
    delete_unreferenced_attachments(attachments=Attachment.objects.filter(id=draft.attachment_id))
