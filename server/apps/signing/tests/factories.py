from uuid import uuid4

from apps.accounts.actor import Actor
from apps.accounts.models import User
from apps.accounts.tests.factories import DeviceSessionFactory, UserFactory
from apps.attachments.tests.factories import create_attachment
from apps.common.tests.utilities import get_emailed_code
from apps.signing.services import drafts, responses, sending
from apps.signing.services.signers import SignerEntry


def create_actor(user):
    return Actor(user=user, device_session=DeviceSessionFactory(user=user), ip_address="203.0.113.7")


def create_signer_entry(signer, order):
    if isinstance(signer, User):
        return SignerEntry(user_id=signer.id, email="", order=order)
    return SignerEntry(user_id=None, email=signer, order=order)


def create_draft(owner=None, signers=None, *, orders=None, content=None, chat=None, **changes):
    """Each of `signers` is a user or an address. They sign in sequence, unless `orders` says otherwise."""
    owner = owner or UserFactory()
    signers = [UserFactory()] if signers is None else signers
    draft = drafts.create_draft(
        actor=create_actor(owner),
        client_key=uuid4(),
        attachment_id=create_attachment(owner, content, "Supply agreement.pdf").id,
        chat_id=chat and chat.id,
        signers=list(map(create_signer_entry, signers, orders or range(1, len(signers) + 1))),
    )
    return drafts.update_draft(owner=owner, document_id=draft.id, **changes) if changes else draft


def send_draft(draft):
    return sending.send_document(actor=create_actor(draft.owner), document_id=draft.id)


def create_pending_document(owner=None, signers=None, **options):
    return send_draft(create_draft(owner, signers, **options))


def request_code(request):
    responses.send_signing_code(actor=create_actor(request.signer), request_id=request.id)
    return get_emailed_code(request.email)


def sign_request(request, **options):
    """Sign with a real code, and return the updated document."""
    code = request_code(request)
    actor = create_actor(request.signer)
    return responses.sign_document(actor=actor, request_id=request.id, code=code, consent_version="1", **options)


def decline_request(request, reason="Wrong delivery terms"):
    return responses.decline_document(actor=create_actor(request.signer), request_id=request.id, reason=reason)


def create_completed_document(owner=None, signers=None, **options):
    document = create_pending_document(owner, signers, **options)
    for request in document.requests.all():
        document = sign_request(request)
    return document
