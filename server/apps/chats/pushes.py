from datetime import timedelta
from uuid import UUID

from apps.chats.models import ChatMember, Message, ReferenceType
from apps.notifications.models import NotificationCategory
from apps.notifications.push_builders import PushContent, PushRequest, register_push_builder
from apps.notifications.selectors import get_notification_settings
from apps.notifications.services import queue_push

# A socket can die silently, so a device counts as connected only if it acknowledges the message within this time.
ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=3)


def announces_order_status(message: Message) -> bool:
    is_order = message.reference is not None and message.reference["type"] == ReferenceType.ORDER
    return is_order and not message.is_forwarded


def queue_message_push(*, message: Message, member_ids: list[UUID]) -> None:
    """Queue the push, except for a group event and for an order's status change, which has a push of its own."""
    if message.event_type or announces_order_status(message):
        return
    queue_push(
        user_ids=member_ids,
        category=NotificationCategory.MESSAGES,
        subject_id=message.id,
        actor=message.sender,
        delay=ACKNOWLEDGEMENT_TIMEOUT,
    )


@register_push_builder(NotificationCategory.MESSAGES)
def build_message_push(request: PushRequest) -> PushContent | None:
    messages = Message.objects.filter(id=request.subject_id, deleted=False, sender__deleted_at=None)
    message = messages.select_related("chat", "sender", "attachment").first()
    if message is None:
        return None
    membership = ChatMember.objects.filter(chat=message.chat, user=request.recipient)
    if not membership.filter(is_muted=False, last_read_sequence__lt=message.sequence).exists():
        return None

    is_text_hidden = get_notification_settings(user=request.recipient).hide_message_text
    return PushContent(
        template_name="hidden_message_push" if is_text_hidden else "message_push",
        context={"message": message},
        path=f"chats/{message.chat_id}",
    )
