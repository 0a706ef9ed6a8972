import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory
from config.asgi import application


@pytest.fixture(params=["in_memory", "redis"])
def _use_channel_layer(request, settings, transactional_db):
    if request.param == "in_memory":
        settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}


@pytest.fixture
async def open_socket(_use_channel_layer):
    """Return a coroutine function that connects a new device of `user`, or the device of `tokens`."""
    sockets = []

    async def connect_device(user=None, tokens=None):
        tokens = tokens or issue_tokens(await database_sync_to_async(DeviceSessionFactory)(user=user))
        headers = [(b"authorization", f"Bearer {tokens.access_token}".encode())]
        sockets.append(WebsocketCommunicator(application, "/socket", headers=headers))
        await sockets[-1].connect(timeout=10)
        return sockets[-1]

    yield connect_device
    for socket in sockets:
        await socket.disconnect(timeout=10)
    await get_channel_layer().flush()
