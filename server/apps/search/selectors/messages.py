from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, time
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Q, QuerySet
from django.db.models.expressions import RawSQL

from apps.accounts.models import User
from apps.chats.models import ChatMember, Message
from apps.common.dates import get_end_of_day
from apps.common.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from apps.search.criteria import SearchCriteria
from apps.search.lookups import EqualsAny, build_term_condition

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


# Built once, because building querysets takes a large part of a usual search.
MEMBER_CHAT_IDS = ChatMember.objects.values("chat_id")
SORT_KEYS: QuerySet[Message, Any] = Message.objects.values_list("sent_at", "id", named=True)
MATCHED_ROWS = (
    Message.objects.annotate(file_name=F("attachment__file_name"))
    .values_list(*MatchedMessage._fields)
    .order_by(*ORDERING)
)


@dataclass(frozen=True)
class MatchPage:
    messages: list[MatchedMessage]
    next_cursor: str | None


def build_membership_condition(user: User) -> Q:
    return Q(EqualsAny(F("chat_id"), ArraySubquery(MEMBER_CHAT_IDS.filter(user_id=user.id))))


def build_filter_conditions(*, user: User, criteria: SearchCriteria, cursor: str | None) -> Iterator[Q]:
    """Yield the conditions of the cursor and of the filters of `criteria`. None concerns the text or membership."""
    time_zone = ZoneInfo(user.time_zone)
    if cursor:
        yield decode_cursor(cursor, ORDERING)
    if criteria.chat_id:
        yield Q(chat_id=criteria.chat_id)
    if criteria.sender_id:
        yield Q(sender_id=criteria.sender_id)
    if criteria.from_date:
        yield Q(sent_at__gte=datetime.combine(criteria.from_date, time.min, time_zone))
    if criteria.to_date:
        yield Q(sent_at__lte=get_end_of_day(day=criteria.to_date, time_zone=time_zone))
    if criteria.has_file:
        yield Q(has_file=True)
    if criteria.has_link:
        yield Q(has_link=True)


def build_match_query(*, user: User, criteria: SearchCriteria, cursor: str | None = None) -> QuerySet[Message, Any]:
    """Select the sort key of every match, reading only columns of the covering index.

    A deleted message needs no condition: a constraint keeps its search_text empty, which contains no term.
    """
    sort_keys = SORT_KEYS.filter(
        build_membership_condition(user),
        *build_filter_conditions(user=user, criteria=criteria, cursor=cursor),
        # The longest term rejects the most rows, so it is tested first.
        *map(build_term_condition, sorted(criteria.terms, key=len, reverse=True)),
    )
    # One branch for each partial index of SEARCH_INDEXES.
    return sort_keys.filter(has_long_search_text=False).union(sort_keys.filter(has_long_search_text=True), all=True)


def load_match_page(match_query: QuerySet[Message, Any]) -> MatchPage:
    """Load the rows of the newest sort keys of `match_query`, in one statement."""
    # Django cannot select one column of a sorted union, so its SQL is wrapped here.
    sql, parameters = match_query.order_by(*ORDERING)[: PAGE_SIZE + 1].query.sql_with_params()
    rows = MATCHED_ROWS.filter(id__in=RawSQL(f"SELECT id FROM ({sql}) AS sort_keys", parameters))
    messages = [MatchedMessage(*row) for row in rows]
    return MatchPage(
        messages=messages[:PAGE_SIZE],
        next_cursor=encode_cursor(messages[PAGE_SIZE - 1], ORDERING) if len(messages) > PAGE_SIZE else None,
    )


def search_messages(*, user: User, criteria: SearchCriteria, cursor: str | None = None) -> MatchPage:
    return load_match_page(build_match_query(user=user, criteria=criteria, cursor=cursor))
