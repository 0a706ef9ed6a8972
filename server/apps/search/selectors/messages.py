from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.db import OperationalError, connection, transaction
from django.db.models import QuerySet
from psycopg.errors import QueryCanceled

from apps.accounts.models import User
from apps.chats.models import Message
from apps.common.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from apps.common.search_text import filter_by_search_terms
from apps.search.criteria import SearchCriteria
from apps.search.errors import SearchTimeoutError

SEARCH_TIMEOUT_MILLISECONDS = 5000
ORDERING = ("-sent_at", "-id")
RESULT_RELATIONS = ("chat", "sender", "attachment")


@dataclass(frozen=True)
class MatchPage:
    messages: list[Message]
    next_cursor: str | None


@contextmanager
def enforce_search_timeout() -> Iterator[None]:
    try:
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SET LOCAL statement_timeout = %s", [SEARCH_TIMEOUT_MILLISECONDS])
            yield
    except OperationalError as error:
        if isinstance(error.__cause__, QueryCanceled):
            raise SearchTimeoutError(f"The search ran longer than {SEARCH_TIMEOUT_MILLISECONDS} ms.") from error
        raise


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


def search_messages(*, user: User, criteria: SearchCriteria, cursor: str | None = None) -> MatchPage:
    """Return one page of matches, newest first."""
    match_query = build_match_query(user=user, criteria=criteria, cursor=cursor).order_by(*ORDERING)
    with enforce_search_timeout():
        sort_keys = list(match_query[: PAGE_SIZE + 1])

    # A message can be deleted between the two queries.
    messages = Message.objects.filter(id__in=[sort_key.id for sort_key in sort_keys[:PAGE_SIZE]], deleted=False)
    return MatchPage(
        messages=list(messages.select_related(*RESULT_RELATIONS).order_by(*ORDERING)),
        next_cursor=encode_cursor(sort_keys[PAGE_SIZE - 1], ORDERING) if len(sort_keys) > PAGE_SIZE else None,
    )


def count_matches(*, user: User, criteria: SearchCriteria) -> int:
    with enforce_search_timeout():
        return build_match_query(user=user, criteria=criteria).count()
