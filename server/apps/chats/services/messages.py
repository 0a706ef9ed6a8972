from typing import TypedDict
from uuid import UUID, uuid4

from django.core.exceptions import ObjectDoesNotExist
from django.db import IntegrityError, transaction

from apps.accounts.models import User
from apps.accounts.selectors import ensure_user_is_reachable
from apps.chats.events import MESSAGE_NEW
from apps.chats.models import Chat, ChatType, Message, ReferenceType
from apps.chats.pushes import queue_message_push
from apps.chats.selectors import get_member_ids
from apps.common.errors import ApiError, NotFoundError
from apps.common.events import publish_event


class MessageReference(TypedDict):
    type: str
    id: str
    title: str


def get_chat_for_update(*, user: User, chat_id: UUID) -> Chat:
    chat = Chat.objects.select_for_update(no_key=True).get(id=chat_id)
    # Read after the lock, because the user may have been removed while this transaction waited for it.
    chat.member_ids = get_member_ids(chat)
    if user.id not in chat.member_ids:
        raise NotFoundError(f"user_id={user.id} is not a member of chat_id={chat_id}.")
    return chat


def ensure_peer_is_reachable(*, chat: Chat, sender: User) -> None:
    if chat.type == ChatType.DIRECT:
        [peer_id] = [member_id for member_id in chat.member_ids if member_id != sender.id]
        ensure_user_is_reachable(user=sender, recipient=User.objects.get(id=peer_id))


def store_message(*, chat: Chat, message: Message) -> None:
    """Store `message` as the latest of `chat`, which comes from `get_chat_for_update`."""
    chat.change_sequence += 1
    message.chat = chat
    message.sequence = message.change_sequence = chat.change_sequence
    message.update_search_columns()
    message.save(force_insert=True)

    chat.last_message = message
    chat.last_message_at = message.sent_at
    chat.save(update_fields=["change_sequence", "last_message", "last_message_at"])


def append_message(*, chat: Chat, message: Message) -> Message:
    """Store `message`, publish it, and queue its push."""
    store_message(chat=chat, message=message)
    publish_event(event_type=MESSAGE_NEW, payload=message, user_ids=chat.member_ids)
    queue_message_push(message=message, member_ids=chat.member_ids)
    return message


def send_message(
    *,
    sender: User,
    chat_id: UUID,
    client_key: UUID,
    text: str,
    attachment_id: UUID | None = None,
    reply_to_id: UUID | None = None,
) -> Message:
    """Send a message. A repeated `client_key` returns the first message, even if sending is refused by now."""
    try:
        with transaction.atomic():
            chat = get_chat_for_update(user=sender, chat_id=chat_id)
            ensure_peer_is_reachable(chat=chat, sender=sender)
            message = Message(
                sender=sender,
                client_key=client_key,
                text=text,
                attachment=sender.attachments.get(id=attachment_id) if attachment_id else None,
                reply_to=chat.messages.get(id=reply_to_id) if reply_to_id else None,
            )
            return append_message(chat=chat, message=message)
    except (IntegrityError, ApiError, ObjectDoesNotExist):
        # Repeats are rare, so the unique constraint finds them and a first send needs no look-up.
        first_message = sender.messages.filter(client_key=client_key).first()
        if first_message is None:
            raise
        return first_message


@transaction.atomic
def post_message_reference(
    *, sender: User, chat_id: UUID, reference_type: ReferenceType, reference_id: UUID, title: str
) -> Message:
    """Post a message that shows a document, a listing or an order."""
    reference = MessageReference(type=reference_type, id=str(reference_id), title=title)
    message = Message(sender=sender, client_key=uuid4(), reference=reference)
    return append_message(chat=get_chat_for_update(user=sender, chat_id=chat_id), message=message)
