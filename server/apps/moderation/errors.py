from apps.common.errors import ApiError


class SelfBlockError(ApiError):
    code = "self_block"


class SelfReportError(ApiError):
    code = "self_report"
