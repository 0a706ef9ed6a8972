"""The audit trail: a hash chain of a document's events."""

import hashlib
import json
from collections.abc import Iterable
from datetime import UTC

from apps.accounts.actor import Actor
from apps.accounts.selectors import get_primary_email
from apps.signing.models import AuditAction, AuditEvent, SignatureDocument, SignatureRequest


def compute_event_hash(event: AuditEvent) -> str:
    """Return the SHA-256 of the event's canonical JSON. A change to this format invalidates every stored chain."""
    content = {
        "action": event.action,
        "actorEmail": event.actor_email,
        "actorId": str(event.actor_id or ""),
        "actorName": event.actor_name,
        "at": event.at.astimezone(UTC).isoformat(timespec="microseconds"),
        "consentVersion": event.consent_version,
        "deviceId": event.device_id,
        "deviceName": event.device_name,
        "docHash": event.doc_hash,
        "documentId": str(event.document_id),
        "ipAddress": event.ip_address,
        "previousHash": event.previous_hash,
        "reason": event.reason,
        "requestId": str(event.request_id or ""),
        "sequence": event.sequence,
    }
    return hashlib.sha256(json.dumps(content, sort_keys=True, separators=(",", ":")).encode()).hexdigest()


def find_broken_event(events: Iterable[AuditEvent]) -> AuditEvent | None:
    """Return the first of one document's `events`, in sequence, that does not continue the chain."""
    previous_hash = ""
    for event in events:
        if event.previous_hash != previous_hash or event.event_hash != compute_event_hash(event):
            return event
        previous_hash = event.event_hash
    return None


def record_audit_event(
    *,
    document: SignatureDocument,
    action: AuditAction,
    actor: Actor | None = None,
    request: SignatureRequest | None = None,
    reason: str = "",
    consent_version: str = "",
) -> AuditEvent:
    """Append an event to `document`, whose row the caller has locked."""
    previous_event = AuditEvent.objects.filter(document=document).last()
    event = AuditEvent(
        document=document,
        sequence=previous_event.sequence + 1 if previous_event else 1,
        previous_hash=previous_event.event_hash if previous_event else "",
        action=action,
        doc_hash=document.sha256 or document.attachment.sha256,
        request=request,
        reason=reason,
        consent_version=consent_version,
    )
    if actor:
        event.actor = actor.user
        event.actor_name = actor.user.display_name
        event.actor_email = request.email if request else get_primary_email(actor.user)
        event.ip_address = actor.ip_address
        event.device_id = str(actor.device_session.device_id)
        event.device_name = actor.device_session.device_name
    event.event_hash = compute_event_hash(event)
    event.save(force_insert=True)
    return event
