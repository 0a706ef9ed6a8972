"""The checks of the `verify_evidence` command. Each yields a description of every failure."""

from collections.abc import Iterator

from apps.attachments.errors import FileChangedError
from apps.attachments.models import Attachment
from apps.attachments.storage import verify_stored_file
from apps.signing.audit import find_broken_event
from apps.signing.models import AuditAction, DocumentStatus, SignatureDocument

REQUIRED_ACTIONS: dict[str, set[str]] = {
    DocumentStatus.DRAFT: {AuditAction.CREATED},
    DocumentStatus.PENDING: {AuditAction.SENT},
    DocumentStatus.COMPLETED: {AuditAction.COMPLETED},
    DocumentStatus.DECLINED: {AuditAction.DECLINED},
    DocumentStatus.CANCELLED: {AuditAction.CANCELLED, AuditAction.EXPIRED},
}


def find_changed_files() -> Iterator[str]:
    for attachment in Attachment.objects.iterator():
        try:
            verify_stored_file(attachment)
        except FileChangedError as error:
            yield error.detail


def find_broken_documents() -> Iterator[str]:
    documents = SignatureDocument.objects.select_related("attachment").prefetch_related("events")
    for document in documents.iterator(chunk_size=200):
        events = document.events.all()
        if broken_event := find_broken_event(events):
            yield f"The audit chain of document_id={document.id} breaks at sequence={broken_event.sequence}."
        # A chain whose last events were removed is still consistent.
        elif REQUIRED_ACTIONS[document.status].isdisjoint(event.action for event in events):
            yield f"The audit chain of document_id={document.id} lacks the event for status={document.status}."
        if any(event.doc_hash != document.attachment.sha256 for event in events):
            yield f"The audit events of document_id={document.id} name another SHA-256 than its file has."
