from dataclasses import dataclass
from datetime import date
from uuid import UUID

from apps.common.search_text import parse_search_terms
from apps.search.errors import QueryTooLongError, QueryTooShortError

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200


@dataclass(frozen=True)
class SearchCriteria:
    """A message matches when it meets every criterion. Both dates are inclusive, in the searching user's time zone."""

    terms: list[str]
    sender_id: UUID | None = None
    chat_id: UUID | None = None
    from_date: date | None = None
    to_date: date | None = None
    has_file: bool = False
    has_link: bool = False

    @property
    def has_filters(self) -> bool:
        return self != SearchCriteria(terms=self.terms)


def parse_message_query(query: str) -> list[str]:
    """Return the terms of `query`, or raise if its length in code points is out of range."""
    if len(query) > MAX_QUERY_LENGTH:
        raise QueryTooLongError(
            f"query has {len(query)} characters, expected at most {MAX_QUERY_LENGTH}.", {"maxLength": MAX_QUERY_LENGTH}
        )
    terms = parse_search_terms(query)
    if len(query) < MIN_QUERY_LENGTH or not terms:
        raise QueryTooShortError(
            f"query needs at least {MIN_QUERY_LENGTH} visible characters.", {"minLength": MIN_QUERY_LENGTH}
        )
    return terms
