from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.chats.errors import ChatWithSelfError
from apps.chats.events import CHAT_UPDATED
from apps.chats.models import Chat, ChatMember, ChatType, build_direct_key
from apps.chats.selectors import get_visible_chats
from apps.common.events import publish_event


@transaction.atomic
def get_or_create_direct_chat(*, user: User, peer: User) -> Chat:
    chat, is_created = Chat.objects.get_or_create(
        direct_key=build_direct_key(user.id, peer.id), defaults={"type": ChatType.DIRECT, "created_by": user}
    )
    if is_created:
        ChatMember.objects.bulk_create([ChatMember(chat=chat, user=user), ChatMember(chat=chat, user=peer)])
    return chat


def open_direct_chat(*, user: User, user_id: UUID) -> Chat:
    if user_id == user.id:
        raise ChatWithSelfError(f"A direct chat needs a second user, got the caller's user_id={user_id}.")
    return get_or_create_direct_chat(user=user, peer=get_reachable_users(user=user).get(id=user_id))


def publish_chat_update(*, chat: Chat, user_ids: Iterable[UUID]) -> None:
    publish_event(event_type=CHAT_UPDATED, payload={"chat_id": chat.id}, user_ids=user_ids)


@transaction.atomic
def mark_chat_read(*, user: User, chat_id: UUID, sequence: int) -> None:
    chat = get_visible_chats(user=user).get(id=chat_id)
    membership = chat.members.select_for_update().get(user=user)
    previous_sequence, read_sequence = membership.last_read_sequence, min(sequence, chat.change_sequence)
    if read_sequence <= previous_sequence:
        return

    membership.last_read_sequence = read_sequence
    membership.save(update_fields=["last_read_sequence"])
    read_messages = chat.messages.filter(sequence__gt=previous_sequence, sequence__lte=read_sequence)
    sender_ids = chat.members.filter(user__in=read_messages.values("sender")).values_list("user_id", flat=True)
    publish_chat_update(chat=chat, user_ids={user.id, *sender_ids})


def set_chat_muted(*, user: User, chat_id: UUID, is_muted: bool) -> None:
    chat = get_visible_chats(user=user).get(id=chat_id)
    chat.members.filter(user=user).update(is_muted=is_muted)
    publish_chat_update(chat=chat, user_ids=[user.id])
