from apps.common.errors import ApiError


class ChatWithSelfError(ApiError):
    code = "chat_with_self"
