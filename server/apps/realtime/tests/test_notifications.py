from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory
from apps.notifications.acknowledgements import is_acknowledged
from apps.notifications.models import UnreadEmailState
from apps.realtime.tests.utilities import receive_event

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture
def session():
    return DeviceSessionFactory()


@pytest.fixture
async def socket(open_socket, session):
    return await open_socket(tokens=issue_tokens(session))


async def send_acknowledgement(socket, message_ids):
    payload = {"messageIds": [str(message_id) for message_id in message_ids]}
    await socket.send_json_to({"type": "message.acknowledge", "payload": payload})


async def test_acknowledgement_is_recorded_for_session(socket, session):
    message_id = uuid4()

    await send_acknowledgement(socket, [message_id])

    await receive_event(socket, "pong")
    assert is_acknowledged(session_id=session.id, message_id=message_id)


@pytest.mark.parametrize("message_ids", [[], ["1"], [uuid4()] * 101], ids=["empty", "malformed", "too_many"])
async def test_invalid_acknowledgement_is_rejected(socket, message_ids):
    await send_acknowledgement(socket, message_ids)

    assert (await receive_event(socket, "frame.rejected"))["error"]["code"] == "invalid_input"


async def test_connecting_counts_as_opening_app(open_socket, session):
    await database_sync_to_async(UnreadEmailState.objects.create)(user=session.user)

    await open_socket(tokens=issue_tokens(session))

    assert (await database_sync_to_async(UnreadEmailState.objects.get)()).app_opened_at is not None
