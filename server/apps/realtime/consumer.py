from contextlib import suppress
from typing import Any

from asgiref.sync import sync_to_async
from autobahn.exception import Disconnected
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.accounts.models import DeviceSession
from apps.accounts.services.sessions import authenticate_bearer_header, get_active_session
from apps.chats.events import MESSAGE_ACCEPTED, MESSAGE_SEND
from apps.chats.services.messages import send_message
from apps.common.errors import NotAuthenticatedError
from apps.common.events import get_user_group_name
from apps.common.exception_handler import convert_exception
from apps.notifications.acknowledgements import record_acknowledgements
from apps.notifications.services import record_app_opening
from apps.realtime.events import FRAME_REJECTED, MESSAGE_ACKNOWLEDGE, PING, PONG
from apps.realtime.frames import Frame, MalformedFrameError, parse_frame
from apps.realtime.redis_monitor import redis_monitor

NOT_AUTHENTICATED_CLOSE_CODE = 4401
EVENTS_LOST_CLOSE_CODE = 4503


class DeviceConsumer(AsyncWebsocketConsumer):
    """The socket of one device session. It joins its user's group and relays that group's events."""

    session: DeviceSession | None = None

    async def __call__(self, *arguments: Any, **keywords: Any) -> None:
        try:
            # Daphne raises Disconnected for a frame that is sent during the closing handshake.
            with suppress(Disconnected):
                await super().__call__(*arguments, **keywords)
        finally:
            # Channels calls `disconnect` only when no handler has raised.
            redis_monitor.remove_listener(self.close_for_lost_events)
            if self.session:
                await self.channel_layer.group_discard(get_user_group_name(self.session.user_id), self.channel_name)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first waits for the shared database thread, which `database_sync_to_async` makes redundant.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        header_value = dict(self.scope["headers"]).get(b"authorization", b"").decode("latin-1")
        try:
            self.session = await self.open_session(header_value)
            await self.channel_layer.group_add(get_user_group_name(self.session.user_id), self.channel_name)
            # A revocation that committed before group_add sent its close_session message to no socket.
            await database_sync_to_async(get_active_session)(session_id=self.session.id)
        except NotAuthenticatedError:
            # A refused handshake has no close code, so the app could not tell it from a network failure.
            await self.accept()
            await self.close(code=NOT_AUTHENTICATED_CLOSE_CODE)
            return
        await self.accept()
        redis_monitor.add_listener(self.close_for_lost_events)

    @database_sync_to_async
    def open_session(self, header_value: str) -> DeviceSession:
        session = authenticate_bearer_header(header_value)
        record_app_opening(user_id=session.user_id)
        return session

    async def close_for_lost_events(self) -> None:
        """Make the app reconnect, and so catch up."""
        await self.close(code=EVENTS_LOST_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session is None:
            return
        frame = None
        try:
            frame = parse_frame(text_data)
            await self.send(await self.handle_frame(self.session, frame))
        except NotAuthenticatedError:
            await self.close(code=NOT_AUTHENTICATED_CLOSE_CODE)
        except Exception as exception:
            error = convert_exception(exception)
            if error is None:
                raise
            client_key = frame.client_key if frame else None
            await self.send(FRAME_REJECTED.encode_frame({"client_key": client_key, "error": error}))

    async def handle_frame(self, session: DeviceSession, frame: Frame) -> str:
        """Return the encoded reply to `frame`."""
        if frame.type == PING.name:
            return PONG.encode_frame({})
        if frame.type == MESSAGE_SEND.name:
            return await self.accept_message(session, frame.payload)
        if frame.type == MESSAGE_ACKNOWLEDGE.name:
            values = MESSAGE_ACKNOWLEDGE.parse_payload(frame.payload)
            # It touches only Redis, so it stays off the shared database thread.
            await sync_to_async(record_acknowledgements, thread_sensitive=False)(session_id=session.id, **values)
            return PONG.encode_frame({})
        raise MalformedFrameError("The frame has an unknown type.")

    @database_sync_to_async
    def accept_message(self, session: DeviceSession, payload: dict[str, Any]) -> str:
        # The layer can lose a close_session message, so each send checks the session again.
        sender = get_active_session(session_id=session.id).user
        message = send_message(sender=sender, **MESSAGE_SEND.parse_payload(payload))
        return MESSAGE_ACCEPTED.encode_frame(message)

    async def forward_frame(self, layer_message: dict[str, str]) -> None:
        await self.send(layer_message["frame"])

    async def close_session(self, layer_message: dict[str, str]) -> None:
        if self.session and layer_message["session_id"] == str(self.session.id):
            await self.close(code=NOT_AUTHENTICATED_CLOSE_CODE)
