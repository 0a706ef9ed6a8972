from uuid import uuid4

from apps.accounts.selectors import get_primary_email
from apps.accounts.tests.factories import BlockFactory, IdentifierFactory, UserFactory
from apps.attachments.avatars import set_avatar
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.crm.tests.factories import DealFactory, TaskFactory
from apps.market.tests.factories import ListingFactory
from apps.moderation.tests.factories import file_report
from apps.notifications.services import update_notification_settings
from apps.notifications.tests.factories import PushTokenFactory
from apps.orders.services.placement import place_order
from apps.orders.tests.factories import OrderFactory
from apps.signing.tests.factories import create_draft, create_pending_document
from apps.signing.tests.sealing.utilities import create_sealed_document

SECONDARY_EMAIL = "sales@zq-trading.example"
PHONE_NUMBER = "+12025550178"


def order_listing(buyer, listing):
    return place_order(
        buyer=buyer,
        client_key=uuid4(),
        listing_id=listing.id,
        quantity=1,
        expected_price_minor=listing.price_minor,
        expected_currency=listing.currency,
    )


def use_every_feature(user, peer):
    """Give `user` one of each kind of record, with their name and identifiers in the free text."""
    contact_text = f"{user.display_name} {get_primary_email(user)} {PHONE_NUMBER}"

    IdentifierFactory(user=user, value=SECONDARY_EMAIL)
    IdentifierFactory(user=user, type="phone", value=PHONE_NUMBER)
    PushTokenFactory(session__user=user, session__device_name=f"Phone of {user.display_name}")
    update_notification_settings(user=user, hide_message_text=True)
    set_avatar(user=user, attachment_id=create_photo(user).id)
    create_attachment(user, contact_text.encode(), "unused upload.txt")

    chat = create_direct_chat(user, peer)
    card = create_attachment(user, contact_text.encode(), f"{user.display_name}.vcf")
    message = create_message(chat, user, contact_text, attachment_id=card.id)
    create_message(chat, peer, "Thanks", reply_to_id=message.id)
    create_message(create_group_chat(user, peer), user, contact_text)
    user.quick_replies.create(client_key=uuid4(), text=contact_text)

    create_draft(user, [peer], note=contact_text)
    create_draft(peer, [user])
    create_pending_document(user, [peer], chat=chat)
    create_pending_document(peer, [user])
    create_sealed_document(owner=peer, signers=[user])

    listing = ListingFactory(seller=user, description=contact_text, photo_count=1)
    order_listing(peer, listing)
    order_listing(user, ListingFactory(seller=peer))
    OrderFactory(buyer=peer, listing=listing, status="received")

    deal = DealFactory(owner=user, client=user.clients.get(), notes=contact_text)
    TaskFactory(owner=user, deal=deal, title=contact_text)

    BlockFactory(blocker=user)
    file_report("user", UserFactory(), reporter=user, details=contact_text)
    file_report("user", user, reporter=peer)
