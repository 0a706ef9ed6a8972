from http import HTTPStatus

from apps.common.errors import ApiError


class ListingUnavailableError(ApiError):
    code = "listing_unavailable"
    status = HTTPStatus.CONFLICT


class PriceChangedError(ApiError):
    code = "price_changed"
    status = HTTPStatus.CONFLICT
