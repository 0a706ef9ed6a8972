from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction

from apps.accounts.errors import UserUnavailableError
from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.chats.errors import ChatWithSelfError, GroupFullError
from apps.chats.events import CHAT_REMOVED
from apps.chats.models import MAX_GROUP_MEMBER_COUNT, Chat, ChatMember, ChatType, GroupEventType, Message
from apps.chats.services.message_changes import erase_messages
from apps.chats.services.messages import append_message, get_chat_for_update, store_message
from apps.common.errors import PermissionDeniedError
from apps.common.events import publish_event
from apps.common.rate_limits import RateLimit

GROUPS_PER_USER = RateLimit("groups_per_user", max_count=100, window=timedelta(days=1))


def build_group_event(*, actor: User, event_type: GroupEventType, user: User | None = None, title: str = "") -> Message:
    return Message(sender=actor, client_key=uuid4(), event_type=event_type, event_user=user, event_title=title)


def get_administered_group_for_update(*, user: User, chat_id: UUID) -> Chat:
    chat = get_chat_for_update(user=user, chat_id=chat_id)
    if chat.administrator_id != user.id:
        raise PermissionDeniedError(f"user_id={user.id} does not administer chat_id={chat_id}.")
    return chat


def insert_members(*, chat: Chat, actor: User, user_ids: list[UUID]) -> list[User]:
    """Add those of `user_ids` that are not members yet, in the given order, and return them."""
    new_user_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in chat.member_ids]
    if len(chat.member_ids) + len(new_user_ids) > MAX_GROUP_MEMBER_COUNT:
        raise GroupFullError(f"chat_id={chat.id} would exceed {MAX_GROUP_MEMBER_COUNT} members.")
    users_by_id = get_reachable_users(user=actor).in_bulk(new_user_ids)
    if len(users_by_id) < len(new_user_ids):
        raise UserUnavailableError(f"user_id={actor.id} cannot reach one of userIds.")

    users = [users_by_id[user_id] for user_id in new_user_ids]
    ChatMember.objects.bulk_create(ChatMember(chat=chat, user=user) for user in users)
    chat.member_ids += new_user_ids
    return users


@transaction.atomic
def create_group(*, user: User, client_key: UUID, title: str, user_ids: list[UUID]) -> Chat:
    chat, is_created = Chat.objects.get_or_create(
        created_by=user, client_key=client_key, defaults={"type": ChatType.GROUP, "title": title, "administrator": user}
    )
    if not is_created:
        return chat

    GROUPS_PER_USER.consume(user.id)
    chat.members.create(user=user)
    chat.member_ids = [user.id]
    if not insert_members(chat=chat, actor=user, user_ids=user_ids):
        raise ChatWithSelfError("A group needs a second member, but userIds names only the caller.")
    append_message(chat=chat, message=build_group_event(actor=user, event_type=GroupEventType.CREATED, title=title))
    return chat


@transaction.atomic
def rename_group(*, user: User, chat_id: UUID, title: str) -> None:
    chat = get_administered_group_for_update(user=user, chat_id=chat_id)
    if chat.title != title:
        chat.title = title
        chat.save(update_fields=["title"])
        append_message(chat=chat, message=build_group_event(actor=user, event_type=GroupEventType.RENAMED, title=title))


@transaction.atomic
def add_group_members(*, user: User, chat_id: UUID, user_ids: list[UUID]) -> None:
    chat = get_administered_group_for_update(user=user, chat_id=chat_id)
    new_users = insert_members(chat=chat, actor=user, user_ids=user_ids)
    if not new_users:
        return

    *earlier_events, last_event = [
        build_group_event(actor=user, event_type=GroupEventType.MEMBER_ADDED, user=new_user) for new_user in new_users
    ]
    # Publishing each event to each member is quadratic. The gap in change_sequence makes the app fetch the others.
    for event in earlier_events:
        store_message(chat=chat, message=event)
    append_message(chat=chat, message=last_event)


def assign_next_administrator(chat: Chat) -> None:
    """Choose the longest-standing member, and a suspended one only if no other is left."""
    member_ids = chat.members.order_by("joined_at", "id").values_list("user_id", flat=True)
    chat.administrator_id = member_ids.filter(user__suspended_at=None).first() or member_ids.first()
    chat.save(update_fields=["administrator"])


def erase_group(chat: Chat) -> None:
    """Erase the titles, texts and files. The rows stay, because the foreign keys to a message have no index."""
    erase_messages(chat.messages.all())
    chat.messages.exclude(event_title="").update(event_title="")
    chat.title = ""
    chat.save(update_fields=["title"])


@transaction.atomic
def remove_group_member(*, user: User, chat_id: UUID, member_user_id: UUID) -> None:
    """Remove a member. Any member may remove themselves, and the administrator may remove anyone."""
    chat = get_chat_for_update(user=user, chat_id=chat_id)
    is_leaving = member_user_id == user.id
    if chat.type != ChatType.GROUP or not (is_leaving or chat.administrator_id == user.id):
        raise PermissionDeniedError(f"user_id={user.id} cannot remove user_id={member_user_id} from chat_id={chat_id}.")

    member = chat.members.select_related("user").get(user_id=member_user_id)
    member.delete()
    chat.member_ids.remove(member_user_id)
    if chat.administrator_id == member_user_id:
        assign_next_administrator(chat)

    event_type = GroupEventType.MEMBER_LEFT if is_leaving else GroupEventType.MEMBER_REMOVED
    append_message(chat=chat, message=build_group_event(actor=user, event_type=event_type, user=member.user))
    publish_event(event_type=CHAT_REMOVED, payload={"chat_id": chat.id}, user_ids=[member_user_id])
    if not chat.member_ids:
        erase_group(chat)
