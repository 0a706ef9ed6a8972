from typing import TypedDict
from uuid import UUID, uuid4

from django.db import transaction

from apps.accounts.models import User
from apps.accounts.selectors import ensure_user_is_reachable
from apps.attachments.models import Attachment
from apps.attachments.services import delete_unreferenced_attachments
from apps.chats.events import MESSAGE_DELETED, MESSAGE_NEW
from apps.chats.models import Chat, ChatType, Message, ReferenceType
from apps.chats.selectors import get_member_ids, get_visible_chats, get_visible_messages
from apps.common.errors import PermissionDeniedError
from apps.common.events import publish_event


class MessageReference(TypedDict):
    type: str
    id: str
    title: str


def get_chat_for_update(*, user: User, chat_id: UUID) -> Chat:
    return get_visible_chats(user=user).select_for_update(of=["self"], no_key=True).get(id=chat_id)


def append_message(*, chat: Chat, message: Message) -> Message:
    """Store `message` as the latest of `chat`, whose row the caller has locked, and publish it."""
    chat.change_sequence += 1
    message.chat = chat
    message.sequence = message.change_sequence = chat.change_sequence
    message.set_search_columns(text=message.text, file_name=message.attachment.file_name if message.attachment else "")
    message.save(force_insert=True)

    chat.last_message = message
    chat.last_message_at = message.sent_at
    chat.save(update_fields=["change_sequence", "last_message", "last_message_at"])
    publish_event(event_type=MESSAGE_NEW, payload=message, user_ids=get_member_ids(chat))
    return message


@transaction.atomic
def send_message(
    *,
    sender: User,
    chat_id: UUID,
    client_key: UUID,
    text: str,
    attachment_id: UUID | None = None,
    reply_to_id: UUID | None = None,
) -> Message:
    """Send a message. A repeated `client_key` returns the first message."""
    chat = get_chat_for_update(user=sender, chat_id=chat_id)
    if first_message := sender.messages.filter(client_key=client_key).first():
        return first_message
    if chat.type == ChatType.DIRECT:
        peer = chat.members.exclude(user=sender).select_related("user").get().user
        ensure_user_is_reachable(user=sender, recipient=peer)

    message = Message(
        sender=sender,
        client_key=client_key,
        text=text,
        attachment=sender.attachments.get(id=attachment_id) if attachment_id else None,
        reply_to=chat.messages.get(id=reply_to_id) if reply_to_id else None,
    )
    return append_message(chat=chat, message=message)


@transaction.atomic
def post_message_reference(
    *, sender: User, chat_id: UUID, reference_type: ReferenceType, reference_id: UUID, title: str
) -> Message:
    """Post a message that shows a document, a listing or an order."""
    reference = MessageReference(type=reference_type, id=str(reference_id), title=title)
    message = Message(sender=sender, client_key=uuid4(), reference=reference)
    return append_message(chat=get_chat_for_update(user=sender, chat_id=chat_id), message=message)


@transaction.atomic
def delete_message(*, user: User, message_id: UUID) -> Message:
    message = get_visible_messages(user=user).get(id=message_id)
    if message.sender_id != user.id:
        raise PermissionDeniedError(f"user_id={user.id} is not the sender of message_id={message_id}.")
    chat = get_chat_for_update(user=user, chat_id=message.chat_id)
    message.refresh_from_db()
    if message.deleted:
        return message

    attachment_id = message.attachment_id
    chat.change_sequence += 1
    chat.save(update_fields=["change_sequence"])
    message.change_sequence = chat.change_sequence
    message.deleted = True
    message.text = ""
    message.attachment = message.reply_to = message.reference = None
    message.set_search_columns(text="", file_name="")
    message.save()

    if attachment_id:
        delete_unreferenced_attachments(attachments=Attachment.objects.filter(id=attachment_id))
    publish_event(event_type=MESSAGE_DELETED, payload=message, user_ids=get_member_ids(chat))
    return message
