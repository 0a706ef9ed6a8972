from apps.common.errors import ApiError


class NameNotPrintableError(ApiError):
    code = "name_not_printable"


class FieldsNotAllowedError(ApiError):
    code = "fields_not_allowed"


class SealKeyError(Exception):
    """The operator's key cannot seal. The job stays in the outbox until the key is corrected."""
