from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Lookup, Q, TextField
from django.db.models.sql.compiler import SQLCompiler

# STRPOS skips ahead by up to the term's length, which makes it faster than LIKE from this length.
MIN_STRPOS_TERM_BYTES = 4


class EqualsAny(Lookup):
    """`lhs = ANY(rhs)`, for an array `rhs`. PostgreSQL plans it without the join that `IN (subquery)` needs."""

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_parameters = self.process_lhs(compiler, connection)
        rhs_sql, rhs_parameters = compiler.compile(self.rhs)
        return f"{lhs_sql} = ANY({rhs_sql})", (*lhs_parameters, *rhs_parameters)


@TextField.register_lookup
class ContainsByStrpos(Lookup):
    lookup_name = "contains_by_strpos"

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_parameters = self.process_lhs(compiler, connection)
        rhs_sql, rhs_parameters = self.process_rhs(compiler, connection)
        return f"STRPOS({lhs_sql}, {rhs_sql}) > 0", (*lhs_parameters, *rhs_parameters)


def build_term_condition(term: str) -> Q:
    if len(term.encode()) >= MIN_STRPOS_TERM_BYTES:
        return Q(search_text__contains_by_strpos=term)
    return Q(search_text__contains=term)
