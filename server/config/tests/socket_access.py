"""How each socket event of openapi.yaml is caused. A "$name" stands for an ID of `create_private_records`."""

from apps.chats.services.chats import set_chat_muted
from apps.chats.services.departure import remove_user_from_chats
from apps.chats.services.groups import remove_group_member, rename_group
from apps.chats.services.message_changes import delete_message, edit_message
from apps.moderation.services.blocks import block_user
from apps.orders.services.status_changes import apply_order_action
from apps.privacy.services.deletion import delete_account
from apps.privacy.services.exports import request_export
from apps.signing.services.lifecycle import cancel_document
from apps.signing.tests.factories import create_actor
from config.tests.route_access import KEY

# The owner's action that publishes each event. They run in this order, on the same records.
PUBLISHED_EVENTS = {
    "message.new": lambda user, ids: rename_group(user=user, chat_id=ids["chatId"], title="Renamed"),
    "message.edited": lambda user, ids: edit_message(user=user, message_id=ids["messageId"], text="Edited"),
    "message.deleted": lambda user, ids: delete_message(user=user, message_id=ids["messageId"]),
    "chat.updated": lambda user, ids: set_chat_muted(user=user, chat_id=ids["chatId"], is_muted=True),
    "document.updated": lambda user, ids: cancel_document(actor=create_actor(user), document_id=ids["documentId"]),
    "order.updated": lambda user, ids: apply_order_action(user=user, order_id=ids["orderId"], action="accept"),
    "export.updated": lambda user, ids: request_export(user=user),
    "block.updated": lambda user, ids: block_user(user=user, user_id=ids["userId"]),
    "chat.removed": lambda user, ids: remove_group_member(user=user, chat_id=ids["chatId"], member_user_id=user.id),
    "chat.reset": lambda user, ids: remove_user_from_chats(user=user, erases_messages=True),
    "account.deleted": lambda user, ids: delete_account(user=user, erases_messages=True),
}

# The server sends these only to the socket whose frame they answer.
REPLY_EVENTS = ["frame.rejected", "message.accepted", "pong"]

# These frames name a private record, and are rejected for everyone outside it.
PRIVATE_CLIENT_EVENTS = {"message.send": {"chatId": "$chatId", "clientKey": KEY, "text": "hello"}}

# Any signed-in member may send these. The reply is a pong, whichever records they name.
MEMBER_CLIENT_EVENTS = {"message.acknowledge": {"messageIds": ["$messageId"]}, "ping": {}}
