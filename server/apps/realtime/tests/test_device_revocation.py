from channels.db import database_sync_to_async

from apps.accounts.tests.factories import UserFactory
from apps.realtime.consumer import NOT_AUTHENTICATED_CLOSE_CODE
from apps.realtime.tests.utilities import RECEIVE_TIMEOUT_SECONDS


async def test_signing_out_other_devices_closes_their_sockets(open_socket, create_api_client):
    user = await database_sync_to_async(UserFactory)()
    socket = await open_socket(user)

    await database_sync_to_async(lambda: create_api_client(user).delete("/device-sessions/others"))()

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == NOT_AUTHENTICATED_CLOSE_CODE
