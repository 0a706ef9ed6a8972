from http import HTTPStatus

from apps.common.errors import ApiError


class OwnListingError(ApiError):
    code = "own_listing"
    status = HTTPStatus.FORBIDDEN


class ListingPhotoUnavailableError(ApiError):
    code = "listing_photo_unavailable"
