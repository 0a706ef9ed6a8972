"""How the other party learns of a change to an order."""

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email, get_reachable_users
from apps.chats.models import ReferenceType
from apps.chats.services.chats import get_or_create_direct_chat
from apps.chats.services.messages import post_message_reference
from apps.common.emails import queue_email
from apps.common.events import publish_event
from apps.common.money import format_money
from apps.common.public_pages import build_app_link
from apps.notifications.models import NotificationCategory
from apps.notifications.services import queue_push
from apps.orders.events import ORDER_UPDATED
from apps.orders.models import Order


def build_template_context(*, order: Order, recipient: User) -> dict[str, object]:
    return {
        "order": order,
        "counterparty": order.get_counterparty(recipient),
        "total": format_money(amount_minor=order.total_minor, currency=order.currency, language=recipient.language),
    }


def announce_status(*, order: Order, actor: User) -> None:
    """Update both parties' screens. Unless a block stands between them, also post in their chat and send a push."""
    publish_event(event_type=ORDER_UPDATED, payload=order, user_ids=[order.buyer_id, order.seller_id])
    recipient = order.get_counterparty(actor)
    if not get_reachable_users(user=actor).filter(id=recipient.id).exists():
        return

    chat = get_or_create_direct_chat(user=actor, peer=recipient)
    post_message_reference(
        sender=actor, chat_id=chat.id, reference_type=ReferenceType.ORDER, reference_id=order.id, title=order.title
    )
    queue_push(
        user_ids=[recipient.id],
        category=NotificationCategory.ORDERS,
        subject_id=order.id,
        event=order.status,
        actor=actor,
    )


def queue_new_order_email(*, order: Order) -> None:
    queue_email(
        recipient=get_primary_email(order.seller),
        language=order.seller.language,
        template_name="new_order",
        context={
            **build_template_context(order=order, recipient=order.seller),
            "buyer_email": get_primary_email(order.buyer),
            "link": build_app_link(f"orders/{order.id}"),
        },
        source_user_ids=[order.buyer_id],
    )
