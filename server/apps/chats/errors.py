from http import HTTPStatus

from apps.common.errors import ApiError


class ChatWithSelfError(ApiError):
    code = "chat_with_self"


class GroupFullError(ApiError):
    code = "group_full"
    status = HTTPStatus.CONFLICT


class EditPeriodEndedError(ApiError):
    code = "edit_period_ended"
    status = HTTPStatus.CONFLICT


class TooManyQuickRepliesError(ApiError):
    code = "too_many_quick_replies"
    status = HTTPStatus.CONFLICT
