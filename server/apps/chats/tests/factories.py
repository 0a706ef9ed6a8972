from uuid import uuid4

from apps.accounts.tests.factories import UserFactory
from apps.chats.services.chats import get_or_create_direct_chat
from apps.chats.services.groups import create_group
from apps.chats.services.messages import send_message


def create_direct_chat(user=None, peer=None):
    return get_or_create_direct_chat(user=user or UserFactory(), peer=peer or UserFactory())


def create_message(chat, sender, text="hello", **fields):
    return send_message(**{"sender": sender, "chat_id": chat.id, "client_key": uuid4(), "text": text, **fields})


def create_group_chat(administrator, *members, title="Harbor Café team"):
    return create_group(user=administrator, client_key=uuid4(), title=title, user_ids=[member.id for member in members])
