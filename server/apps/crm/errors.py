from apps.common.errors import ApiError


class ClientIsOwnerError(ApiError):
    code = "client_is_owner"


class TooManyDealAttachmentsError(ApiError):
    code = "too_many_deal_attachments"


class CsvTooLargeError(ApiError):
    code = "csv_too_large"


class CsvIsWorkbookError(ApiError):
    code = "csv_is_workbook"


class CsvNotTextError(ApiError):
    code = "csv_not_text"


class CsvMalformedError(ApiError):
    code = "csv_malformed"


class CsvEmptyError(ApiError):
    code = "csv_empty"


class CsvTooManyRowsError(ApiError):
    code = "csv_too_many_rows"


class CsvTooManyColumnsError(ApiError):
    code = "csv_too_many_columns"
