from http import HTTPStatus

from apps.common.errors import ApiError


class CodeRejectedError(ApiError):
    """Base class of the refusals whose attempt count `verification_transaction` commits."""


class WrongCodeError(CodeRejectedError):
    code = "wrong_code"


class CodeLockedError(CodeRejectedError):
    code = "code_locked"
    status = HTTPStatus.TOO_MANY_REQUESTS


class LockoutStartedError(CodeLockedError):
    """The wrong attempt that starts the lockout."""


class SignInCodeVoidedError(CodeRejectedError):
    code = "sign_in_code_voided"
    status = HTTPStatus.TOO_MANY_REQUESTS


class CodeExpiredError(CodeRejectedError):
    code = "code_expired"


class ResendTooEarlyError(ApiError):
    code = "resend_too_early"
    status = HTTPStatus.TOO_MANY_REQUESTS


class AccountSuspendedError(ApiError):
    code = "account_suspended"
    status = HTTPStatus.FORBIDDEN


class UserUnavailableError(ApiError):
    code = "user_unavailable"
    status = HTTPStatus.FORBIDDEN
