from http import HTTPStatus

from apps.common.errors import ApiError


class QueryTooShortError(ApiError):
    code = "query_too_short"


class QueryTooLongError(ApiError):
    code = "query_too_long"


class SearchTimeoutError(ApiError):
    code = "search_timeout"
    status = HTTPStatus.SERVICE_UNAVAILABLE
