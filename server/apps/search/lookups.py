from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Lookup
from django.db.models.sql.compiler import SQLCompiler


class EqualsAny(Lookup):
    """`lhs = ANY(rhs)`, for an array `rhs`. PostgreSQL plans it without the join that `IN (subquery)` needs."""

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_parameters = self.process_lhs(compiler, connection)
        rhs_sql, rhs_parameters = compiler.compile(self.rhs)
        return f"{lhs_sql} = ANY({rhs_sql})", (*lhs_parameters, *rhs_parameters)
