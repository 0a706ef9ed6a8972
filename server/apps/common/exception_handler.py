"""Converts every refusal into the API's single error shape."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions

from apps.common import errors
from apps.common.serializers import ErrorResponseSerializer


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, dict[str, str]]]:
    """Yield (dotted field path, error) for each leaf of a nested `ValidationError.detail`."""
    if isinstance(detail, dict):
        for field_name, child in detail.items():
            yield from flatten_field_errors(child, (*path, str(field_name)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from flatten_field_errors(child, path if isinstance(child, str) else (*path, str(index)))
    else:
        yield ".".join(path), {"code": detail.code, "detail": str(detail)}


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Return the refusal that `exception` represents, or None if it is a defect."""
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError():
            error = errors.InvalidInputError("One or more fields are invalid.")
            for field_path, field_error in flatten_field_errors(exception.detail):
                error.field_errors.setdefault(field_path, []).append(field_error)
            return error
        case exceptions.ParseError() | exceptions.UnsupportedMediaType() | RequestDataTooBig():
            return errors.InvalidInputError(str(exception))
        case exceptions.NotAuthenticated():
            return errors.NotAuthenticatedError(str(exception))
        case exceptions.MethodNotAllowed():
            return errors.MethodNotAllowedError(str(exception))
        case ObjectDoesNotExist() | Http404():
            return errors.NotFoundError(str(exception))
        case _:
            return None


def create_error_response(error: errors.ApiError) -> JsonResponse:
    headers = {"WWW-Authenticate": "Bearer"} if error.status == HTTPStatus.UNAUTHORIZED else {}
    return JsonResponse(ErrorResponseSerializer(error).data, status=error.status, headers=headers)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    error = convert_exception(exception)
    return create_error_response(error) if error else None


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(errors.NotFoundError("No route matches the request path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(errors.ServerError("The request failed with an unhandled exception."))
