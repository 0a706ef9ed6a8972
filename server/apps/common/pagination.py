from collections.abc import Sequence
from typing import Any

from django.core import signing
from django.db.models import Q
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.errors import InvalidInputError

PAGE_SIZE = 50


def build_following_rows_filter(ordering: Sequence[str], values: Sequence[str]) -> Q:
    """Match the rows that sort after `values`. The inclusive bound lets PostgreSQL seek in the index."""
    field_name = ordering[0].removeprefix("-")
    lookup = f"{field_name}__lt" if ordering[0].startswith("-") else f"{field_name}__gt"
    is_after = Q(**{lookup: values[0]})
    if len(ordering) == 1:
        return is_after
    return Q(**{f"{lookup}e": values[0]}) & (is_after | build_following_rows_filter(ordering[1:], values[1:]))


def encode_cursor(row: object, ordering: Sequence[str]) -> str:
    values = [str(getattr(row, field_name.removeprefix("-"))) for field_name in ordering]
    return signing.Signer(salt=",".join(ordering)).sign_object(values)


def decode_cursor(cursor: str, ordering: Sequence[str]) -> Q:
    try:
        values = signing.Signer(salt=",".join(ordering)).unsign_object(cursor)
    except signing.BadSignature as error:
        raise InvalidInputError("The cursor was not issued for this list.") from error
    return build_following_rows_filter(ordering, values)


class KeysetPagination(BasePagination):
    """Pages by the queryset's `order_by`: non-null fields or annotations, the last of them unique."""

    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: APIView | None = None) -> list[Any]:
        ordering = [str(field_name) for field_name in queryset.query.order_by]
        if cursor := request.query_params.get("cursor"):
            queryset = queryset.filter(decode_cursor(cursor, ordering))
        rows = list(queryset[: PAGE_SIZE + 1])
        if len(rows) > PAGE_SIZE:
            self.next_cursor = encode_cursor(rows[PAGE_SIZE - 1], ordering)
        return rows[:PAGE_SIZE]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextCursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
