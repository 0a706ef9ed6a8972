"""Reads a conversation: pages of its messages, and the changes that a device has missed."""

from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.chats.models import Message
from apps.chats.selectors import get_chat_messages, get_visible_chats
from apps.common.pagination import PAGE_SIZE

MAX_CHANGE_COUNT = 200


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
    chat = get_visible_chats(user=user).get(id=chat_id)
    change_sequence = chat.change_sequence
    messages = get_chat_messages(chat)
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
    requires_reload: bool
    change_sequence: int


def get_message_changes(*, user: User, chat_id: UUID, after: int) -> MessageChanges:
    """Return the current state of the messages that changed after the change_sequence `after`."""
    chat = get_visible_chats(user=user).get(id=chat_id)
    changed_messages = get_chat_messages(chat).filter(change_sequence__gt=after)
    messages = list(changed_messages.order_by("change_sequence")[: MAX_CHANGE_COUNT + 1])
    # A device is ahead of the chat after the database was restored from a backup.
    if len(messages) > MAX_CHANGE_COUNT or not chat.reset_sequence <= after <= chat.change_sequence:
        return MessageChanges(results=[], requires_reload=True, change_sequence=after)
    return MessageChanges(results=messages, requires_reload=False, change_sequence=chat.change_sequence)
