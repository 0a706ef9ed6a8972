from collections.abc import Awaitable, Callable
from typing import Any

from config.asgi import application as production_application

AsgiMessage = dict[str, Any]
BEARER_SUBPROTOCOL = "bearer"


async def application(
    scope: dict[str, Any],
    receive: Callable[[], Awaitable[AsgiMessage]],
    send: Callable[[AsgiMessage], Awaitable[None]],
) -> None:
    """Convert the subprotocols ["bearer", token] into an Authorization header, which a browser cannot set."""

    async def send_with_subprotocol(message: AsgiMessage) -> None:
        is_handshake = message["type"] == "websocket.accept"
        await send({**message, "subprotocol": BEARER_SUBPROTOCOL} if is_handshake else message)

    asgi_application: Callable[..., Awaitable[None]] = production_application
    match scope.get("subprotocols"):
        case [subprotocol, access_token] if subprotocol == BEARER_SUBPROTOCOL:
            headers = [*scope["headers"], (b"authorization", f"Bearer {access_token}".encode())]
            await asgi_application({**scope, "headers": headers}, receive, send_with_subprotocol)
        case _:
            await asgi_application(scope, receive, send)
