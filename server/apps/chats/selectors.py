from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Func, IntegerField, OuterRef, Prefetch, Q, QuerySet, Subquery, Sum

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.chats.models import Chat, ChatMember, ChatType, Message
from apps.common.pagination import PAGE_SIZE

CHANGE_PAGE_SIZE = 200
MESSAGE_RELATIONS = ("sender", "attachment", "reply_to__sender", "reply_to__attachment")


def get_visible_chats(*, user: User) -> QuerySet[Chat]:
    return Chat.objects.filter(members__user=user)


def annotate_unread_count(*, user: User) -> QuerySet[Chat]:
    unread_messages = Message.objects.filter(
        chat=OuterRef("id"), sequence__gt=OuterRef("last_read_sequence"), deleted=False
    ).exclude(sender=user)
    unread_count = unread_messages.values(count=Func("id", function="COUNT", output_field=IntegerField()))
    return get_visible_chats(user=user).annotate(
        last_read_sequence=F("members__last_read_sequence"), unread_count=Subquery(unread_count)
    )


def get_chat_summaries(*, user: User) -> QuerySet[Chat]:
    """Return the user's chats with everything that `ChatSerializer` reads."""
    peers = ChatMember.objects.filter(chat__type=ChatType.DIRECT).exclude(user=user).select_related("user")
    return (
        annotate_unread_count(user=user)
        .annotate(member_ids=ArraySubquery(ChatMember.objects.filter(chat=OuterRef("id")).values("user_id")))
        .select_related(*(f"last_message__{relation}" for relation in MESSAGE_RELATIONS))
        .prefetch_related(Prefetch("members", queryset=peers, to_attr="peer_members"))
        .order_by("-last_message_at", "-id")
    )


def get_listed_chats(*, user: User) -> QuerySet[Chat]:
    """Leave out a chat that someone else has opened but not yet written in."""
    return get_chat_summaries(user=user).filter(Q(last_message__isnull=False) | Q(created_by=user))


def count_unread_messages(*, user: User) -> int:
    total: int = annotate_unread_count(user=user).aggregate(total=Sum("unread_count", default=0))["total"]
    return total


def get_member_ids(chat: Chat) -> list[UUID]:
    return list(chat.members.values_list("user_id", flat=True))


def get_visible_messages(*, user: User) -> QuerySet[Message]:
    return Message.objects.filter(chat__members__user=user).select_related(*MESSAGE_RELATIONS)


def is_attached_to_visible_message(user: User, attachment: Attachment) -> bool:
    return get_visible_messages(user=user).filter(attachment=attachment).exists()


@dataclass(frozen=True)
class MessagePage:
    results: list[Message]
    has_older: bool
    has_newer: bool
    change_sequence: int


def get_message_page(
    *, user: User, chat_id: UUID, before: int | None, after: int | None, around: int | None
) -> MessagePage:
    """Return consecutive messages, oldest first: next to the given sequence, or else the latest."""
    # Read before the messages, so that the page reflects every change up to this change_sequence.
    change_sequence = get_visible_chats(user=user).get(id=chat_id).change_sequence
    messages = get_visible_messages(user=user).filter(chat_id=chat_id)
    oldest_first, newest_first = messages.order_by("sequence"), messages.order_by("-sequence")

    if around is not None:
        older_messages = list(newest_first.filter(sequence__lte=around)[: PAGE_SIZE // 2])
        page = older_messages[::-1] + list(oldest_first.filter(sequence__gt=around)[: PAGE_SIZE // 2])
    elif after is not None:
        page = list(oldest_first.filter(sequence__gt=after)[:PAGE_SIZE])
    else:
        page = list(newest_first.filter(sequence__lt=before or change_sequence + 1)[:PAGE_SIZE])[::-1]

    return MessagePage(
        results=page,
        has_older=bool(page) and messages.filter(sequence__lt=page[0].sequence).exists(),
        has_newer=bool(page)
        and messages.filter(sequence__gt=page[-1].sequence, sequence__lte=change_sequence).exists(),
        change_sequence=change_sequence,
    )


@dataclass(frozen=True)
class MessageChanges:
    results: list[Message]
    has_more: bool
    change_sequence: int


def get_message_changes(*, user: User, chat_id: UUID, after: int) -> MessageChanges:
    """Return the current state of the messages that changed after the change_sequence `after`."""
    chat = get_visible_chats(user=user).get(id=chat_id)
    changed_messages = get_visible_messages(user=user).filter(chat=chat, change_sequence__gt=after)
    messages = list(changed_messages.order_by("change_sequence")[: CHANGE_PAGE_SIZE + 1])
    page = messages[:CHANGE_PAGE_SIZE]
    return MessageChanges(
        results=page,
        has_more=len(messages) > CHANGE_PAGE_SIZE,
        change_sequence=page[-1].change_sequence if page else chat.change_sequence,
    )
