from collections.abc import Mapping
from http import HTTPStatus
from typing import ClassVar

ErrorParameter = str | int | None


class ApiError(Exception):
    """A refusal with a stable `code`. The app interpolates `params` into its translation of the code."""

    code: ClassVar[str]
    status: ClassVar[HTTPStatus] = HTTPStatus.BAD_REQUEST

    def __init__(self, detail: str, params: Mapping[str, ErrorParameter] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.params = dict(params or {})
        self.field_errors: dict[str, list[dict[str, str]]] = {}


class InvalidInputError(ApiError):
    code = "invalid_input"


class NotAuthenticatedError(ApiError):
    code = "not_authenticated"
    status = HTTPStatus.UNAUTHORIZED


class PermissionDeniedError(ApiError):
    code = "permission_denied"
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    code = "not_found"
    status = HTTPStatus.NOT_FOUND


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status = HTTPStatus.METHOD_NOT_ALLOWED


class InvalidTransitionError(ApiError):
    code = "invalid_transition"
    status = HTTPStatus.CONFLICT


class RateLimitedError(ApiError):
    code = "rate_limited"
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServerError(ApiError):
    code = "server_error"
    status = HTTPStatus.INTERNAL_SERVER_ERROR


class EmailUnavailableError(ApiError):
    code = "email_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
