from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.services import delete_unreferenced_attachments
from apps.chats.errors import EditPeriodEndedError
from apps.chats.events import MESSAGE_DELETED, MESSAGE_EDITED
from apps.chats.models import Chat, Message
from apps.chats.selectors import get_visible_messages
from apps.chats.services.messages import ensure_peer_is_reachable, get_chat_for_update
from apps.common.errors import InvalidInputError, PermissionDeniedError
from apps.common.events import publish_event

EDIT_PERIOD = timedelta(minutes=15)


def get_own_message_for_update(*, user: User, message_id: UUID) -> Message:
    """Return the message as it is once its chat's row is locked."""
    message = get_visible_messages(user=user).get(id=message_id)
    if message.sender_id != user.id or message.event_type:
        raise PermissionDeniedError(f"user_id={user.id} did not write message_id={message_id}.")
    chat = get_chat_for_update(user=user, chat_id=message.chat_id)
    message.refresh_from_db()
    message.chat = chat
    return message


def save_message_change(*, chat: Chat, message: Message) -> None:
    """Save `message` under the next change_sequence of `chat`, whose row the caller has locked."""
    chat.change_sequence += 1
    chat.save(update_fields=["change_sequence"])
    message.change_sequence = chat.change_sequence
    message.update_search_columns()
    message.save()


def erase_message(*, chat: Chat, message: Message) -> None:
    attachment_id = message.attachment_id
    message.deleted = True
    message.text = ""
    message.attachment = message.reply_to = message.reference = None
    save_message_change(chat=chat, message=message)
    if attachment_id:
        delete_unreferenced_attachments(attachments=Attachment.objects.filter(id=attachment_id))


@transaction.atomic
def delete_message(*, user: User, message_id: UUID) -> Message:
    message = get_own_message_for_update(user=user, message_id=message_id)
    if not message.deleted:
        erase_message(chat=message.chat, message=message)
        publish_event(event_type=MESSAGE_DELETED, payload=message, user_ids=message.chat.member_ids)
    return message


@transaction.atomic
def edit_message(*, user: User, message_id: UUID, text: str) -> Message:
    message = get_own_message_for_update(user=user, message_id=message_id)
    if message.deleted or message.is_forwarded or message.reference:
        raise PermissionDeniedError(f"message_id={message_id} is deleted, forwarded or a reference.")
    if timezone.now() > message.sent_at + EDIT_PERIOD:
        raise EditPeriodEndedError(f"message_id={message_id} was sent more than {EDIT_PERIOD} ago.")
    if not text and not message.attachment_id:
        raise InvalidInputError(f"message_id={message_id} has no attachment, so text must not be empty.")
    ensure_peer_is_reachable(chat=message.chat, sender=user)

    if text != message.text:
        message.text = text
        message.edited_at = timezone.now()
        save_message_change(chat=message.chat, message=message)
        publish_event(event_type=MESSAGE_EDITED, payload=message, user_ids=message.chat.member_ids)
    return message
