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


class SecondaryEmailError(ApiError):
    """Not a `CodeRejectedError`, so the code stays valid for starting a new account."""

    code = "secondary_email"
    status = HTTPStatus.CONFLICT


class TooManyEmailsError(ApiError):
    code = "too_many_emails"
    status = HTTPStatus.CONFLICT


class TooManyPhoneNumbersError(ApiError):
    code = "too_many_phone_numbers"
    status = HTTPStatus.CONFLICT


class IdentifierAlreadyAddedError(ApiError):
    code = "identifier_already_added"
    status = HTTPStatus.CONFLICT


class PrimaryOfAnotherAccountError(ApiError):
    code = "primary_of_another_account"
    status = HTTPStatus.CONFLICT


class PrimaryNotRemovableError(ApiError):
    code = "primary_not_removable"
    status = HTTPStatus.CONFLICT


class AuthorizationRequiredError(ApiError):
    code = "authorization_required"
    status = HTTPStatus.FORBIDDEN


class SmsNotConfiguredError(ApiError):
    code = "sms_not_configured"
    status = HTTPStatus.CONFLICT


class SmsUnavailableError(ApiError):
    code = "sms_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
