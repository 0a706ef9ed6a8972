"""The signature certificate. Every party reads the same file, so it shows only what `disclosure` reveals to all."""

import hashlib
from collections.abc import Sequence
from io import BytesIO

from django.conf import settings
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign import SimpleSigner

from apps.signing.disclosure import Identity, get_event_actor, get_signer_identity
from apps.signing.models import AuditAction, AuditEvent, RequestStatus, SignatureDocument, SignatureRequest
from apps.signing.sealing.keys import publish_certificate, seal_pdf
from apps.signing.sealing.printable_text import convert_to_printable, is_name_printable
from apps.signing.sealing.signed_copy import SealedPdf
from apps.signing.sealing.typesetting import describe_signature, format_utc_time, load_labels, typeset_pdf

A4_PAGE_SIZE = [595.28, 841.89]
RESPONSE_ACTIONS = (AuditAction.SIGNED, AuditAction.DECLINED)


def describe_identity(identity: Identity, request: SignatureRequest | None = None) -> dict[str, str]:
    name = request.printed_name if request and request.printed_name else identity.name
    return {
        "name": convert_to_printable(name) if is_name_printable(name) else "",
        "email": convert_to_printable(identity.email),
        "ip_address": convert_to_printable(identity.ip_address),
        "device_name": convert_to_printable(identity.device_name),
        "device_id": identity.device_id,
    }


def describe_event(event: AuditEvent, *, language: str) -> dict[str, object]:
    is_cancellation = event.action in (AuditAction.CANCELLED, AuditAction.EXPIRED)
    reason = load_labels(language)["cancellation_reasons"][event.reason] if is_cancellation else event.reason
    return {
        "sequence": event.sequence,
        "action": event.action,
        "time": format_utc_time(event.at),
        "actor": describe_identity(get_event_actor(event), event.request),
        "reason": convert_to_printable(reason),
        "consent_version": event.consent_version,
    }


def describe_signer(request: SignatureRequest, *, events: Sequence[AuditEvent], language: str) -> dict[str, object]:
    own_events = [event for event in events if event.request_id == request.id]
    view = next((event for event in own_events if event.action == AuditAction.VIEWED), None)
    response = next((event for event in own_events if event.action in RESPONSE_ACTIONS), None)
    return {
        "identity": describe_identity(get_signer_identity(request), request),
        "order": request.order,
        "status": request.status,
        "signature": describe_signature(request) if request.status == RequestStatus.SIGNED else None,
        "viewed_at": format_utc_time(view.at) if view else "",
        "response": describe_event(response, language=language) if response else None,
    }


def create_certificate(
    *, document: SignatureDocument, signed_copy: SealedPdf | None, signer: SimpleSigner
) -> SealedPdf:
    language = document.owner.language
    events = list(document.events.select_related("actor", "request__signer"))
    requests = document.requests.select_related("signer")
    values = {
        "title": convert_to_printable(document.title),
        "document_id": str(document.id),
        "status": document.status,
        "seal_mode": document.seal_mode,
        "sender": describe_identity(Identity(name=document.sender_name, email=document.sender_email)),
        "sent_at": document.sent_at and format_utc_time(document.sent_at),
        "ended_at": document.ended_at and format_utc_time(document.ended_at),
        "original": {"sha256": document.sha256, "page_count": document.attachment.page_count},
        "signed_copy": signed_copy
        and {"sha256": hashlib.sha256(signed_copy.content).hexdigest(), "page_count": len(signed_copy.page_sizes)},
        "signers": [describe_signer(request, events=events, language=language) for request in requests],
        "events": [describe_event(event, language=language) for event in events],
        "last_event_hash": events[-1].event_hash,
        "verification_url": f"{settings.PUBLIC_URL}/verify",
        "seal_fingerprint": publish_certificate(signer).fingerprint,
    }
    content = typeset_pdf(template_name="certificate", language=language, values=values)
    page_count = PdfFileReader(BytesIO(content)).root["/Pages"]["/Count"]
    return SealedPdf(seal_pdf(content, signer=signer), [A4_PAGE_SIZE] * page_count)
