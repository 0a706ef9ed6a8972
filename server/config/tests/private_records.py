from dataclasses import dataclass
from uuid import uuid4

from apps.accounts.models import User
from apps.accounts.tests.factories import DeviceSessionFactory, IdentifierFactory, UserFactory
from apps.attachments.previews import create_preview
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.services.groups import remove_group_member
from apps.chats.services.quick_replies import save_quick_reply
from apps.chats.tests.factories import create_group_chat, create_message
from apps.crm.tests.factories import ClientFactory, DealFactory, TaskFactory
from apps.market.tests.factories import ListingFactory
from apps.orders.tests.factories import OrderFactory
from apps.privacy.services.exports import request_export
from apps.privacy.tasks import build_exports
from apps.signing.tests.factories import create_pending_document

# Every private record contains this text.
MARKER = "confidential"


@dataclass(frozen=True)
class PrivateRecords:
    owner: User
    former_member: User
    ids: dict


def create_preview_token(attachment, user):
    preview = create_preview(attachment=attachment, device_session=DeviceSessionFactory(user=user))
    return preview.pages_path.removeprefix("/previews/").removesuffix("/pages")


def create_private_records():
    """Create one user with a record of every type, and a group from which another user was removed."""
    owner, peer, former_member = UserFactory(), UserFactory(), UserFactory()
    group = create_group_chat(owner, peer, former_member, title=MARKER)
    attachment = create_attachment(owner, file_name=f"{MARKER}.pdf")
    document = create_pending_document(owner, [owner, peer], chat=group, title=MARKER)
    deal = DealFactory(
        owner=owner, title=MARKER, client=ClientFactory(owner=owner, name=MARKER, email="client@example.com")
    )
    listing = ListingFactory(seller=owner)
    ListingFactory(seller=owner, title=MARKER, active=False)

    ids = {
        "attachmentId": attachment.id,
        "chatId": group.id,
        "clientId": deal.client.id,
        "clientKey": save_quick_reply(owner=owner, client_key=uuid4(), text=MARKER).client_key,
        "dealId": deal.id,
        "documentId": document.id,
        "exportId": request_export(user=owner).id,
        "identifierId": IdentifierFactory(user=owner, value=f"{MARKER}@example.com").id,
        "listingId": listing.id,
        "messageId": create_message(group, owner, MARKER, attachment_id=attachment.id).id,
        "orderId": OrderFactory(listing=listing, buyer=peer, note=MARKER).id,
        "pageNumber": 1,
        "photoId": create_photo(owner).id,
        "primaryIdentifierId": owner.identifiers.get(is_primary=True).id,
        "receivedMessageId": create_message(group, peer, MARKER).id,
        "requestId": document.requests.get(signer=owner).id,
        "sellerId": owner.id,
        "sessionId": DeviceSessionFactory(user=owner, device_name=MARKER).id,
        "taskId": TaskFactory(owner=owner, deal=deal, title=MARKER).id,
        "token": create_preview_token(attachment, owner),
        "userId": peer.id,
    }
    build_exports()
    remove_group_member(user=owner, chat_id=group.id, member_user_id=former_member.id)
    return PrivateRecords(owner, former_member, ids)
