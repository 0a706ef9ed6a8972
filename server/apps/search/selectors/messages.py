from dataclasses import dataclass
from datetime import datetime, time
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import F, QuerySet

from apps.accounts.models import User
from apps.chats.models import Message
from apps.common.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from apps.common.search_text import filter_by_search_terms
from apps.search.criteria import SearchCriteria

ORDERING = ("-sent_at", "-id")


class MatchedMessage(NamedTuple):
    """What a result shows of a message. Building model instances for a page costs more than the index scan."""

    id: UUID
    sequence: int
    sent_at: datetime
    chat_id: UUID
    sender_id: UUID
    text: str
    file_name: str | None


# Built once, because building it takes a tenth of a usual search. A message can be deleted after the scan.
MATCHED_ROWS = (
    Message.objects.filter(deleted=False)
    .annotate(file_name=F("attachment__file_name"))
    .values_list(*MatchedMessage._fields)
    .order_by(*ORDERING)
)


@dataclass(frozen=True)
class MatchPage:
    messages: list[MatchedMessage]
    next_cursor: str | None


def get_searchable_messages(*, user: User, criteria: SearchCriteria) -> QuerySet[Message]:
    """Return the messages of the user's chats that pass the filters of `criteria`, whatever their text."""
    messages = Message.objects.filter(chat_id__in=user.chat_memberships.values("chat_id"))
    time_zone = ZoneInfo(user.time_zone)
    if criteria.chat_id:
        messages = messages.filter(chat_id=criteria.chat_id)
    if criteria.sender_id:
        messages = messages.filter(sender_id=criteria.sender_id)
    if criteria.from_date:
        messages = messages.filter(sent_at__gte=datetime.combine(criteria.from_date, time.min, time_zone))
    if criteria.to_date:
        # Where daylight saving time ends at midnight, the day's last hour occurs twice. fold=1 is the second one.
        end_of_day = datetime.combine(criteria.to_date, time.max.replace(fold=1), time_zone)
        messages = messages.filter(sent_at__lte=end_of_day)
    if criteria.has_file:
        messages = messages.filter(has_file=True)
    if criteria.has_link:
        messages = messages.filter(has_link=True)
    return messages


def build_match_query(*, user: User, criteria: SearchCriteria, cursor: str | None = None) -> QuerySet[Message, Any]:
    """Select the sort key of every match, reading only columns of the covering index.

    A deleted message needs no condition: a constraint keeps its search_text empty, which contains no term.
    """
    messages = filter_by_search_terms(get_searchable_messages(user=user, criteria=criteria), criteria.terms)
    if cursor:
        messages = messages.filter(decode_cursor(cursor, ORDERING))
    sort_keys = messages.values_list("sent_at", "id", named=True)
    # One branch for each partial index of SEARCH_INDEXES.
    return sort_keys.filter(has_long_search_text=False).union(sort_keys.filter(has_long_search_text=True), all=True)


def load_match_page(match_query: QuerySet[Message, Any]) -> MatchPage:
    """Select the newest sort keys of `match_query`, then load only their rows."""
    sort_keys = list(match_query.order_by(*ORDERING)[: PAGE_SIZE + 1])

    if not sort_keys:
        return MatchPage(messages=[], next_cursor=None)

    rows = MATCHED_ROWS.filter(id__in=[sort_key.id for sort_key in sort_keys[:PAGE_SIZE]])
    return MatchPage(
        messages=[MatchedMessage(*row) for row in rows],
        next_cursor=encode_cursor(sort_keys[PAGE_SIZE - 1], ORDERING) if len(sort_keys) > PAGE_SIZE else None,
    )


def search_messages(*, user: User, criteria: SearchCriteria, cursor: str | None = None) -> MatchPage:
    return load_match_page(build_match_query(user=user, criteria=criteria, cursor=cursor))
