from collections.abc import Iterator
from contextlib import contextmanager

from django.db import OperationalError, connection, transaction
from psycopg.errors import QueryCanceled

from apps.search.errors import SearchTimeoutError

SEARCH_TIMEOUT_MILLISECONDS = 5000


@contextmanager
def enforce_search_timeout() -> Iterator[None]:
    """Raise `SearchTimeoutError` when a statement in the block exceeds the timeout."""
    try:
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SET LOCAL statement_timeout = %s", [SEARCH_TIMEOUT_MILLISECONDS])
            yield
    except OperationalError as error:
        if isinstance(error.__cause__, QueryCanceled):
            raise SearchTimeoutError(f"The search ran longer than {SEARCH_TIMEOUT_MILLISECONDS} ms.") from error
        raise
