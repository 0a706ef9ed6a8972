"""Combines the selectors' rows with their snippets into what the search endpoints return."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import PurePosixPath
from uuid import UUID

from apps.accounts.models import User
from apps.chats.selectors import get_visible_chats
from apps.search.criteria import SearchCriteria
from apps.search.selectors.messages import MatchedMessage, build_match_query, search_messages
from apps.search.selectors.names import ChatLabel, get_chat_labels, search_chats
from apps.search.snippets import Segment, build_snippet, highlight_text
from apps.search.timeout import enforce_search_timeout

MAX_CHAT_RESULT_COUNT = 5
MAX_EXTENSION_LENGTH = 5


@dataclass(frozen=True)
class ChatResult:
    chat: ChatLabel
    name_segments: list[Segment]
    company_segments: list[Segment]


@dataclass(frozen=True)
class FileResult:
    extension: str
    name_segments: list[Segment]


@dataclass(frozen=True)
class MessageResult:
    id: UUID
    sequence: int
    sent_at: datetime
    chat: ChatLabel
    sender: User
    text_segments: list[Segment]
    file: FileResult | None


@dataclass(frozen=True)
class SearchResults:
    chats: list[ChatResult]
    results: list[MessageResult]
    next_cursor: str | None


@dataclass(frozen=True)
class ConversationMatches:
    sequences: list[int]
    total_count: int
    next_cursor: str | None


def build_chat_result(chat: ChatLabel, terms: list[str]) -> ChatResult:
    name, company = (chat.peer.display_name, chat.peer.company) if chat.peer else (chat.title, "")
    return ChatResult(
        chat=chat, name_segments=highlight_text(name, terms), company_segments=highlight_text(company, terms)
    )


def build_file_result(file_name: str, terms: list[str]) -> FileResult:
    extension = PurePosixPath(file_name).suffix.removeprefix(".")
    return FileResult(
        extension=extension if len(extension) <= MAX_EXTENSION_LENGTH else "",
        name_segments=build_snippet(file_name, terms),
    )


def build_message_results(*, user: User, messages: list[MatchedMessage], terms: list[str]) -> list[MessageResult]:
    chats = get_chat_labels(user=user, chat_ids={message.chat_id for message in messages})
    senders = User.objects.in_bulk({message.sender_id for message in messages})
    return [
        MessageResult(
            id=message.id,
            sequence=message.sequence,
            sent_at=message.sent_at,
            chat=chats[message.chat_id],
            sender=senders[message.sender_id],
            text_segments=build_snippet(message.text, terms),
            file=build_file_result(message.file_name, terms) if message.file_name else None,
        )
        for message in messages
    ]


@enforce_search_timeout()
def get_search_results(*, user: User, criteria: SearchCriteria, cursor: str | None) -> SearchResults:
    """Return a page of messages. The first page of an unfiltered search also has the chats whose name matches."""
    includes_chats = not cursor and not criteria.has_filters
    chats = search_chats(user=user, terms=criteria.terms, limit=MAX_CHAT_RESULT_COUNT) if includes_chats else []
    page = search_messages(user=user, criteria=criteria, cursor=cursor)
    return SearchResults(
        chats=[build_chat_result(chat, criteria.terms) for chat in chats],
        results=build_message_results(user=user, messages=page.messages, terms=criteria.terms),
        next_cursor=page.next_cursor,
    )


@enforce_search_timeout()
def get_conversation_matches(*, user: User, chat_id: UUID, terms: list[str], cursor: str | None) -> ConversationMatches:
    criteria = SearchCriteria(terms=terms, chat_id=get_visible_chats(user=user).get(id=chat_id).id)
    page = search_messages(user=user, criteria=criteria, cursor=cursor)
    return ConversationMatches(
        sequences=[message.sequence for message in page.messages],
        total_count=build_match_query(user=user, criteria=criteria).count(),
        next_cursor=page.next_cursor,
    )
