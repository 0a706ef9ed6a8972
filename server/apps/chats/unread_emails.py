"""The e-mail that tells a user whom no push can reach about their unread chats."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from apps.accounts.models import Block, User
from apps.accounts.selectors import get_primary_email
from apps.accounts.services.locks import lock_user
from apps.chats.models import ChatMember, Message
from apps.common.emails import queue_email
from apps.common.public_pages import build_app_link
from apps.notifications.models import UnreadEmailState
from apps.notifications.selectors import get_unread_email_recipients

UNREAD_DELAY = timedelta(minutes=15)
# An older message causes no e-mail, which bounds each scan to the recently active chats.
MAX_MESSAGE_AGE = timedelta(days=1)
MAX_NAMED_CHAT_COUNT = 10


def build_overdue_message_subquery() -> QuerySet[Message]:
    """Select the messages that the outer `ChatMember` has left unread for `UNREAD_DELAY`."""
    blocks = Block.objects.filter(blocker=OuterRef(OuterRef("user")), blocked_user=OuterRef("sender"))
    return Message.objects.filter(
        ~Q(sender=OuterRef("user")),
        ~Exists(blocks),
        chat=OuterRef("chat"),
        sequence__gt=OuterRef("last_read_sequence"),
        sent_at__lte=timezone.now() - UNREAD_DELAY,
        sent_at__gte=OuterRef("joined_at"),
        deleted=False,
        event_type="",
        sender__deleted_at=None,
    )


def get_due_memberships() -> QuerySet[ChatMember]:
    """Return the memberships that cause an e-mail now."""
    min_sent_at = timezone.now() - MAX_MESSAGE_AGE
    messages = build_overdue_message_subquery().filter(sent_at__gt=min_sent_at)
    messages_after_app_opening = messages.filter(sent_at__gt=OuterRef("user__unread_email_state__app_opened_at"))
    is_first_email_due = Q(Exists(messages), user__unread_email_state=None)
    return ChatMember.objects.filter(
        is_first_email_due | Exists(messages_after_app_opening),
        is_muted=False,
        user__in=get_unread_email_recipients(),
        chat__last_message_at__gt=min_sent_at,
    )


@dataclass(frozen=True)
class UnreadChat:
    title: str
    # Set for a direct chat, which has no title.
    peer: User | None
    link: str


def describe_chat(membership: ChatMember) -> UnreadChat:
    chat = membership.chat
    peer = None if chat.title else chat.members.exclude(id=membership.id).get().user
    return UnreadChat(title=chat.title, peer=peer, link=build_app_link(f"chats/{chat.id}"))


@transaction.atomic
def queue_unread_email(*, user_id: UUID) -> None:
    user = lock_user(user_id)
    # A concurrent run may have e-mailed the user while this one waited for the lock.
    if not get_due_memberships().filter(user=user).exists():
        return

    overdue_memberships = user.chat_memberships.filter(Exists(build_overdue_message_subquery()), is_muted=False)
    memberships = list(overdue_memberships.select_related("chat").order_by("-chat__last_message_at"))
    named_chats = [describe_chat(membership) for membership in memberships[:MAX_NAMED_CHAT_COUNT]]
    UnreadEmailState.objects.update_or_create(user=user, defaults={"app_opened_at": None})
    queue_email(
        recipient=get_primary_email(user),
        language=user.language,
        template_name="unread_chats",
        context={
            "chat_count": len(memberships),
            "chats": named_chats,
            "omitted_chat_count": len(memberships[MAX_NAMED_CHAT_COUNT:]),
            "settings_link": build_app_link("settings/notifications"),
        },
        source_user_ids=[chat.peer.id for chat in named_chats if chat.peer],
    )
