import re
from uuid import uuid4

from django.core import mail

from apps.accounts.actor import Actor
from apps.chats.services.chats import get_or_create_direct_chat
from apps.signing.models import SignatureDocument
from apps.signing.sealing.fields import replace_fields
from apps.signing.sealing.services import process_seal_jobs
from apps.signing.services.drafts import create_draft
from apps.signing.services.lifecycle import cancel_document
from apps.signing.services.responses import decline_document, record_view, send_signing_code, sign_document
from apps.signing.services.sending import send_document
from apps.signing.services.signers import SignerEntry
from dev.sample_data.clock import travel_back
from dev.sample_data.files import upload_contract
from dev.sample_data.people import Actors

# The two signature lines of contract.typ.
SIGNATURE_FIELD = {"type": "signature", "page_number": 2, "y": 0.32, "width": 0.34, "height": 0.062}
SIGNATURE_FIELD_OFFSETS = [0.115, 0.54]


def prepare_draft(*, title: str, owner: Actor, counterparty: Actor, is_in_chat: bool = False) -> SignatureDocument:
    contract = upload_contract(owner=owner.user, counterparty=counterparty.user, title=title)
    chat = get_or_create_direct_chat(user=owner.user, peer=counterparty.user)
    draft = create_draft(
        actor=owner,
        client_key=uuid4(),
        attachment_id=contract.id,
        chat_id=chat.id if is_in_chat else None,
        signers=[
            SignerEntry(user_id=owner.user.id, email="", order=1),
            SignerEntry(user_id=counterparty.user.id, email="", order=2),
        ],
    )
    placements = [
        {**SIGNATURE_FIELD, "request_id": request.id, "x": offset}
        for request, offset in zip(draft.requests.all(), SIGNATURE_FIELD_OFFSETS, strict=True)
    ]
    return replace_fields(owner=owner.user, document_id=draft.id, placements=placements)


def sign_as(*, actor: Actor, document: SignatureDocument) -> None:
    request_id = document.requests.get(signer=actor.user).id
    record_view(actor=actor, request_id=request_id)
    send_signing_code(actor=actor, request_id=request_id)
    [code] = re.findall(r"^\d{6}$", str(mail.outbox[-1].body), re.MULTILINE)
    sign_document(actor=actor, request_id=request_id, code=code, consent_version="1")


def send_contract(*, title: str, owner: Actor, counterparty: Actor, is_in_chat: bool = False) -> SignatureDocument:
    """Send a contract that its owner has signed."""
    draft = prepare_draft(title=title, owner=owner, counterparty=counterparty, is_in_chat=is_in_chat)
    document = send_document(actor=owner, document_id=draft.id)
    sign_as(actor=owner, document=document)
    return document


def create_documents(actors: Actors) -> None:
    ana = actors["ana"]
    with travel_back(days=12):
        cancelled = send_contract(title="Holiday pop-up terms", owner=ana, counterparty=actors["luca"])
        cancel_document(actor=ana, document_id=cancelled.id)
    with travel_back(days=8):
        prepare_draft(title="Catering terms", owner=ana, counterparty=actors["daniel"])
    with travel_back(days=6):
        declined = send_contract(title="Price agreement", owner=ana, counterparty=actors["tom"])
        request_id = declined.requests.get(signer=actors["tom"].user).id
        decline_document(actor=actors["tom"], request_id=request_id, reason="Wrong delivery terms")
    with travel_back(days=5):
        completed = send_contract(title="Equipment lease", owner=ana, counterparty=actors["daniel"], is_in_chat=True)
    with travel_back(days=4):
        sign_as(actor=actors["daniel"], document=completed)
    with travel_back(days=1):
        send_contract(title="Wholesale agreement", owner=ana, counterparty=actors["nina"])
    with travel_back(minutes=30):
        send_contract(title="Supply agreement", owner=actors["maya"], counterparty=ana, is_in_chat=True)
    process_seal_jobs()
