from apps.chats.serializers import ChatChangeSerializer, MessageSerializer, SendMessageSerializer
from apps.common.events import declare_client_event, declare_server_event

MESSAGE_SEND = declare_client_event("message.send", SendMessageSerializer)

MESSAGE_ACCEPTED = declare_server_event("message.accepted", MessageSerializer)
MESSAGE_NEW = declare_server_event("message.new", MessageSerializer)
MESSAGE_EDITED = declare_server_event("message.edited", MessageSerializer)
MESSAGE_DELETED = declare_server_event("message.deleted", MessageSerializer)
CHAT_UPDATED = declare_server_event("chat.updated", ChatChangeSerializer)
CHAT_REMOVED = declare_server_event("chat.removed", ChatChangeSerializer)
CHAT_RESET = declare_server_event("chat.reset", ChatChangeSerializer)
