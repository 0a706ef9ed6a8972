from uuid import UUID, uuid5

from django.db import transaction

from apps.accounts.models import User
from apps.chats.models import Chat, Message
from apps.chats.selectors import get_visible_messages
from apps.chats.services.messages import append_message, ensure_peer_is_reachable, get_chat_for_update


def append_copy(*, sender: User, chat: Chat, original: Message, client_key: UUID) -> None:
    if sender.messages.filter(client_key=client_key).exists():
        return
    ensure_peer_is_reachable(chat=chat, sender=sender)
    copy = Message(
        sender=sender,
        client_key=client_key,
        text=original.text,
        attachment=original.attachment,
        reference=original.reference,
        is_forwarded=True,
    )
    append_message(chat=chat, message=copy)


@transaction.atomic
def forward_message(*, sender: User, message_id: UUID, chat_ids: list[UUID], client_key: UUID) -> None:
    """Send a copy of the message to each chat, or to none. The copies share the original's attachment."""
    messages = get_visible_messages(user=sender).filter(deleted=False, event_type="")
    source_chat_id = messages.get(id=message_id).chat_id
    # The source chat's lock excludes a deletion of the original. A fixed order prevents deadlocks.
    chats = [get_chat_for_update(user=sender, chat_id=chat_id) for chat_id in sorted({source_chat_id, *chat_ids})]
    original = messages.get(id=message_id)
    for chat in chats:
        if chat.id in chat_ids:
            append_copy(sender=sender, chat=chat, original=original, client_key=uuid5(client_key, str(chat.id)))
