from http import HTTPStatus

from apps.common.errors import ApiError


class UnsignableFileError(ApiError):
    """`params.context` is the attachment's `PdfProblem`, which selects the variant of the translation."""

    code = "unsignable_file"


class NoSignersError(ApiError):
    code = "no_signers"


class DuplicateSignerError(ApiError):
    code = "duplicate_signer"


class DeadlinePassedError(ApiError):
    code = "deadline_passed"
    status = HTTPStatus.CONFLICT


class DocumentAlreadySentError(ApiError):
    code = "document_already_sent"
    status = HTTPStatus.CONFLICT


class DocumentNotPendingError(ApiError):
    code = "document_not_pending"
    status = HTTPStatus.CONFLICT


class SignerOutOfTurnError(ApiError):
    code = "signer_out_of_turn"
    status = HTTPStatus.CONFLICT


class ReminderTooEarlyError(ApiError):
    code = "reminder_too_early"
    status = HTTPStatus.TOO_MANY_REQUESTS
