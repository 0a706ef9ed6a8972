from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Func, IntegerField, OuterRef, Prefetch, Q, QuerySet, Subquery, Sum

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.chats.models import Chat, ChatMember, ChatType, Message, ReferenceType, parse_direct_key

CHAT_CATEGORY_FILTERS = {"all": Q(), "unread": Q(unread_count__gt=0), "groups": Q(type=ChatType.GROUP)}
CHAT_ORDERING = ("-last_message_at", "-id")
UNMUTED_CHATS = Q(is_muted=False)
MESSAGE_RELATIONS = ("sender", "attachment", "event_user", "reply_to__sender", "reply_to__attachment")


def get_visible_chats(*, user: User) -> QuerySet[Chat]:
    return Chat.objects.filter(members__user=user)


def filter_unread_messages(*, user: User) -> QuerySet[Message]:
    """A subquery for a chat with the annotations of `annotate_unread_count`."""
    return Message.objects.filter(
        chat=OuterRef("id"),
        sequence__gt=OuterRef("last_read_sequence"),
        sent_at__gte=OuterRef("joined_at"),
        deleted=False,
        event_type="",
    ).exclude(sender=user)


def annotate_unread_count(*, user: User) -> QuerySet[Chat]:
    row_count = Func("id", function="COUNT", output_field=IntegerField())
    return get_visible_chats(user=user).annotate(
        last_read_sequence=F("members__last_read_sequence"),
        joined_at=F("members__joined_at"),
        is_muted=F("members__is_muted"),
        unread_count=Subquery(filter_unread_messages(user=user).values(count=row_count)),
    )


def get_chat_summaries(*, user: User) -> QuerySet[Chat]:
    """Return the user's chats with everything that `ChatSerializer` reads."""
    members = ChatMember.objects.filter(chat=OuterRef("id"))
    other_read_sequences = members.exclude(user=user).order_by("-last_read_sequence").values("last_read_sequence")
    peers = ChatMember.objects.filter(chat__type=ChatType.DIRECT).exclude(user=user).select_related("user")
    return (
        annotate_unread_count(user=user)  # type: ignore[no-redef]
        .annotate(
            member_ids=ArraySubquery(members.values("user_id")),
            first_unread_sequence=Subquery(
                filter_unread_messages(user=user).order_by("sequence").values("sequence")[:1]
            ),
            peer_read_sequence=Subquery(other_read_sequences[:1]),
        )
        .select_related(*(f"last_message__{relation}" for relation in MESSAGE_RELATIONS))
        .prefetch_related(Prefetch("members", queryset=peers, to_attr="peer_members"))
        .order_by(*CHAT_ORDERING)
    )


def build_listed_filter(user: User) -> Q:
    """Leave out a chat that someone else has opened but not yet written in."""
    return Q(last_message__isnull=False) | Q(created_by=user)


def get_listed_chats(*, user: User) -> QuerySet[Chat]:
    return get_visible_chats(user=user).filter(build_listed_filter(user)).order_by(*CHAT_ORDERING)


def get_listed_chat_summaries(*, user: User, category: str) -> QuerySet[Chat]:
    return get_chat_summaries(user=user).filter(build_listed_filter(user), CHAT_CATEGORY_FILTERS[category])


def get_chat_members(*, user: User, chat_id: UUID) -> QuerySet[ChatMember]:
    return get_visible_chats(user=user).get(id=chat_id).members.select_related("user").order_by("joined_at", "id")


def count_unread_messages(*, user: User) -> int:
    """Count the unread messages of the chats that are not muted."""
    # The comparison of sequences spares the subquery for each chat that is read to its end.
    chats = annotate_unread_count(user=user).filter(UNMUTED_CHATS, change_sequence__gt=F("last_read_sequence"))
    total: int = chats.aggregate(total=Sum("unread_count", default=0))["total"]
    return total


def get_member_ids(chat: Chat) -> list[UUID]:
    # The members of a direct chat never change, so reading them from its key saves each send a query.
    if chat.direct_key:
        return parse_direct_key(chat.direct_key)
    return list(ChatMember.objects.values_list("user_id", flat=True).filter(chat_id=chat.id))


def get_visible_messages(*, user: User) -> QuerySet[Message]:
    return Message.objects.filter(chat__members__user=user).select_related(*MESSAGE_RELATIONS)


def get_chat_messages(chat: Chat) -> QuerySet[Message]:
    """Like `get_visible_messages` for a chat known to be visible. PostgreSQL plans it faster, with two joins fewer."""
    return Message.objects.filter(chat=chat).select_related(*MESSAGE_RELATIONS)


def get_messages_with_files(*, user: User, chat_id: UUID) -> QuerySet[Message]:
    """Return the chat's messages that have an attachment or refer to a document, newest first."""
    messages = get_chat_messages(get_visible_chats(user=user).get(id=chat_id))
    has_file = Q(attachment__isnull=False) | Q(reference__type=ReferenceType.DOCUMENT)
    return messages.filter(has_file).order_by("-sequence")


def is_attached_to_visible_message(user: User, attachment: Attachment) -> bool:
    return get_visible_messages(user=user).filter(attachment=attachment).exists()
