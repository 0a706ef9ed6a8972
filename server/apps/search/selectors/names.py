"""Finds chats and people by name. Names are few and have no normalized column, so Python compares them."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from apps.accounts.models import User
from apps.chats.models import Chat, ChatMember, ChatType
from apps.chats.selectors import get_listed_chats
from apps.common.search_text import join_search_fields


@dataclass(frozen=True)
class ChatLabel:
    """What the app needs to show a chat's name and avatar."""

    id: UUID
    title: str
    peer: User | None


def get_peer_members(*, user: User) -> QuerySet[ChatMember]:
    return ChatMember.objects.filter(chat__type=ChatType.DIRECT).exclude(user=user)


def get_chat_labels(*, user: User, chat_ids: Collection[UUID]) -> dict[UUID, ChatLabel]:
    if not chat_ids:
        return {}
    peer_members = get_peer_members(user=user).filter(chat_id__in=chat_ids).select_related("user")
    peers = {member.chat_id: member.user for member in peer_members}
    titles = Chat.objects.filter(id__in=chat_ids).values_list("id", "title")
    return {chat_id: ChatLabel(id=chat_id, title=title, peer=peers.get(chat_id)) for chat_id, title in titles}


def select_matching_ids(rows: Iterable[tuple[UUID, *tuple[str, ...]]], terms: Sequence[str], limit: int) -> list[UUID]:
    """Return the IDs of the first `limit` rows of (id, *names) whose names contain every term."""
    search_texts = ((row_id, join_search_fields(*names)) for row_id, *names in rows)
    return list(islice((row_id for row_id, text in search_texts if all(term in text for term in terms)), limit))


def search_chats(*, user: User, terms: Sequence[str], limit: int) -> list[ChatLabel]:
    """Match a group's title, or a direct chat's peer by name and company. The most recently active come first."""
    peer_member = get_peer_members(user=user).filter(chat=OuterRef("id"))
    rows = get_listed_chats(user=user).values_list(
        "id", "title", Subquery(peer_member.values("user__display_name")), Subquery(peer_member.values("user__company"))
    )
    chat_ids = select_matching_ids(rows, terms, limit)
    labels = get_chat_labels(user=user, chat_ids=chat_ids)
    return [labels[chat_id] for chat_id in chat_ids]


def search_senders(*, user: User, terms: Sequence[str], chat_id: UUID | None, limit: int) -> list[User]:
    """Match the other members of the user's chats, or of the one chat `chat_id`, by name and company."""
    chats = get_listed_chats(user=user).filter(Q(id=chat_id) if chat_id else Q())
    shares_chat = Exists(ChatMember.objects.filter(user=OuterRef("id"), chat__in=chats.values("id")))
    members = User.objects.filter(shares_chat, deleted_at=None).exclude(id=user.id).order_by("display_name", "id")
    user_ids = select_matching_ids(members.values_list("id", "display_name", "company"), terms, limit)
    return list(members.filter(id__in=user_ids))
