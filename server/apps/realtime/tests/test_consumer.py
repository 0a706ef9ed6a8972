from dataclasses import replace
from unittest.mock import patch
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from apps.accounts.services.sessions import issue_tokens, sign_out
from apps.accounts.tests.factories import DeviceSessionFactory, UserFactory
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.realtime.tests.utilities import RECEIVE_TIMEOUT_SECONDS, receive_event, send_text

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture
def sender():
    return UserFactory()


@pytest.fixture
def recipient():
    return UserFactory()


@pytest.fixture
def outsider():
    return UserFactory()


@pytest.fixture
def chat(sender, recipient):
    return create_direct_chat(sender, recipient)


@pytest.fixture
def tokens(sender):
    return issue_tokens(DeviceSessionFactory(user=sender))


async def test_recipient_receives_sent_message(open_socket, chat, sender, recipient):
    recipient_socket = await open_socket(recipient)

    await send_text(await open_socket(sender), chat, "hello")

    assert (await receive_event(recipient_socket, "message.new"))["text"] == "hello"


async def test_recipient_receives_deletion(open_socket, chat, sender, recipient):
    message = await database_sync_to_async(create_message)(chat, sender)
    recipient_socket = await open_socket(recipient)

    await database_sync_to_async(delete_message)(user=sender, message_id=message.id)

    assert (await receive_event(recipient_socket, "message.deleted"))["id"] == str(message.id)


async def test_resend_is_acknowledged_with_first_message(open_socket, chat, sender):
    socket, client_key = await open_socket(sender), uuid4()
    await send_text(socket, chat, client_key=client_key)
    first_message = await receive_event(socket, "message.accepted")

    await send_text(socket, chat, client_key=client_key)

    assert await receive_event(socket, "message.accepted") == first_message


async def test_outsider_receives_nothing(open_socket, chat, sender, outsider):
    outsider_socket, sender_socket = await open_socket(outsider), await open_socket(sender)

    await send_text(sender_socket, chat)
    await receive_event(sender_socket, "message.new")

    assert await outsider_socket.receive_nothing()


async def test_outsider_cannot_send(open_socket, chat, outsider):
    socket = await open_socket(outsider)

    await send_text(socket, chat)

    assert (await receive_event(socket, "frame.rejected"))["error"]["code"] == "not_found"


async def test_text_of_4001_characters_is_rejected(open_socket, chat, sender):
    socket = await open_socket(sender)

    await send_text(socket, chat, "a" * 4001)

    rejection = await receive_event(socket, "frame.rejected")
    assert rejection["error"]["fieldErrors"]["text"][0]["code"] == "max_length"


@pytest.mark.parametrize("frame", ["{", "[]", '{"type": "unknown", "payload": {}}', '{"type": "message.send"}'])
async def test_malformed_frame_is_rejected(open_socket, sender, frame):
    socket = await open_socket(sender)

    await socket.send_to(frame)

    assert (await receive_event(socket, "frame.rejected"))["error"]["code"] == "malformed_frame"


async def test_client_key_with_lone_surrogate_is_rejected(open_socket, chat, sender):
    socket = await open_socket(sender)

    await send_text(socket, chat, client_key="\ud800")

    assert (await receive_event(socket, "frame.rejected"))["error"]["code"] == "invalid_input"


async def test_invalid_token_closes_socket(open_socket, tokens):
    socket = await open_socket(tokens=replace(tokens, access_token="invalid"))

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4401


async def test_sign_out_closes_socket(open_socket, tokens):
    socket = await open_socket(tokens=tokens)

    await database_sync_to_async(sign_out)(refresh_token=tokens.refresh_token)

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4401


async def test_sign_out_during_handshake_closes_socket(open_socket, tokens):
    def revoke_session(user_id):
        sign_out(refresh_token=tokens.refresh_token)

    with patch("apps.realtime.consumer.record_app_opening", revoke_session):
        socket = await open_socket(tokens=tokens)

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4401


async def test_lost_redis_connection_closes_socket(open_socket, sender, settings, unused_tcp_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unused_tcp_port}"

    socket = await open_socket(sender)

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4503
