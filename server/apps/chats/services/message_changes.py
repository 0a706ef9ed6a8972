from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.services import delete_unreferenced_attachments
from apps.chats.errors import EditPeriodEndedError
from apps.chats.events import MESSAGE_DELETED, MESSAGE_EDITED
from apps.chats.models import Chat, Message
from apps.chats.search_columns import SearchColumns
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


def erase_messages(messages: QuerySet[Message]) -> None:
    """Mark the messages as deleted, and remove their content and the files that nothing else refers to."""
    attachment_ids = list(messages.exclude(attachment=None).values_list("attachment_id", flat=True))
    empty_search_columns = {field.name: field.get_default() for field in SearchColumns._meta.fields}
    messages.update(deleted=True, text="", attachment=None, reply_to=None, reference=None, **empty_search_columns)
    delete_unreferenced_attachments(attachments=Attachment.objects.filter(id__in=attachment_ids))


@transaction.atomic
def delete_message(*, user: User, message_id: UUID) -> Message:
    message = get_own_message_for_update(user=user, message_id=message_id)
    chat = message.chat
    if not message.deleted:
        erase_messages(chat.messages.filter(id=message_id))
        message.refresh_from_db()
        save_message_change(chat=chat, message=message)
        publish_event(event_type=MESSAGE_DELETED, payload=message, user_ids=chat.member_ids)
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
