"""Walks every socket event of openapi.yaml, in both directions."""

from dataclasses import replace

import pytest
from channels.db import database_sync_to_async

from apps.accounts.services.sessions import issue_tokens, sign_out
from apps.accounts.tests.factories import DeviceSessionFactory, UserFactory
from apps.chats.services.groups import add_group_members, remove_group_member
from apps.common.events import publish_event
from apps.realtime.consumer import NOT_AUTHENTICATED_CLOSE_CODE
from apps.realtime.events import PONG
from apps.realtime.tests.utilities import RECEIVE_TIMEOUT_SECONDS, receive_event
from config.tests.operations import get_event_types, substitute_ids
from config.tests.socket_access import MEMBER_CLIENT_EVENTS, PRIVATE_CLIENT_EVENTS, PUBLISHED_EVENTS, REPLY_EVENTS

pytestmark = pytest.mark.usefixtures("transactional_db")

CLOSE_MESSAGE = {"type": "websocket.close", "code": NOT_AUTHENTICATED_CLOSE_CODE}


@pytest.fixture
def tokens(records):
    return issue_tokens(DeviceSessionFactory(user=records.owner))


@pytest.fixture(params=["outsider", "former member"])
async def excluded_connection(request, open_socket, records):
    """Return the user and their socket. The former member's socket was open before their removal."""
    if request.param == "outsider":
        outsider = await database_sync_to_async(UserFactory)()
        return outsider, await open_socket(outsider)
    member, group = records.former_member, {"user": records.owner, "chat_id": records.ids["chatId"]}
    await database_sync_to_async(add_group_members)(**group, user_ids=[member.id])
    socket = await open_socket(member)
    await database_sync_to_async(remove_group_member)(**group, member_user_id=member.id)
    await receive_event(socket, "chat.removed")
    return member, socket


@pytest.fixture(params=["anonymous", "revoked before connecting", "revoked while connected"])
async def unauthenticated_socket(request, open_socket, tokens):
    revoke_session = database_sync_to_async(lambda: sign_out(refresh_token=tokens.refresh_token))
    if request.param == "revoked before connecting":
        await revoke_session()
    socket = await open_socket(tokens=replace(tokens, access_token="") if request.param == "anonymous" else tokens)
    if request.param == "revoked while connected":
        await revoke_session()
    return socket


@database_sync_to_async
def publish_events(records, event_types):
    for event_type in event_types:
        PUBLISHED_EVENTS[event_type](records.owner, records.ids)


async def receive_event_types(socket, user):
    """Return the types of the events published so far. They arrive in order, so a final pong marks their end."""
    await database_sync_to_async(publish_event)(event_type=PONG, payload={}, user_ids=[user.id])
    event_types = []
    while (event := await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS))["type"] != PONG.name:
        event_types.append(event["type"])
    return event_types


async def send_event(socket, event_type, ids):
    payload = (PRIVATE_CLIENT_EVENTS | MEMBER_CLIENT_EVENTS)[event_type]
    await socket.send_json_to({"type": event_type, "payload": substitute_ids(payload, ids)})


def test_every_server_event_has_one_entry():
    assert sorted([*PUBLISHED_EVENTS, *REPLY_EVENTS]) == get_event_types("ServerEvent")


def test_every_client_event_has_one_entry():
    assert sorted([*PRIVATE_CLIENT_EVENTS, *MEMBER_CLIENT_EVENTS]) == get_event_types("ClientEvent")


async def test_owner_receives_each_event(open_socket, records):
    socket = await open_socket(records.owner)

    for event_type in PUBLISHED_EVENTS:
        await publish_events(records, [event_type])

        assert await receive_event(socket, event_type)


async def test_others_receive_no_event(excluded_connection, records):
    user, socket = excluded_connection

    await publish_events(records, PUBLISHED_EVENTS)

    assert await receive_event_types(socket, user) == []


async def test_unauthenticated_socket_is_closed_before_any_event(unauthenticated_socket, records):
    await publish_events(records, PUBLISHED_EVENTS)

    assert await unauthenticated_socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == CLOSE_MESSAGE


@pytest.mark.parametrize("event_type", PRIVATE_CLIENT_EVENTS)
async def test_private_record_does_not_exist_for_others(excluded_connection, records, event_type):
    _, socket = excluded_connection

    await send_event(socket, event_type, records.ids)

    assert (await receive_event(socket, "frame.rejected"))["error"]["code"] == "not_found"


async def test_member_event_reveals_no_private_record(excluded_connection, records):
    _, socket = excluded_connection

    for event_type in MEMBER_CLIENT_EVENTS:
        await send_event(socket, event_type, records.ids)

        assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "pong", "payload": {}}


@pytest.mark.parametrize("event_type", PRIVATE_CLIENT_EVENTS)
async def test_private_event_closes_socket_that_missed_its_revocation(open_socket, records, event_type):
    socket = await open_socket(records.owner)
    await records.owner.device_sessions.all().adelete()

    await send_event(socket, event_type, records.ids)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == CLOSE_MESSAGE
