from http import HTTPStatus

from apps.common.errors import ApiError


class FileTooLargeError(ApiError):
    code = "file_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class FileEmptyError(ApiError):
    code = "file_empty"


class NotAnImageError(ApiError):
    code = "not_an_image"


class ImageTooLargeError(ApiError):
    code = "image_too_large"


class FileChangedError(ApiError):
    code = "document_changed"
    status = HTTPStatus.CONFLICT


class StorageUnavailableError(ApiError):
    code = "storage_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE


class NotPreviewableError(ApiError):
    code = "not_previewable"


class PdfProcessingError(ApiError):
    code = "pdf_processing_failed"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
