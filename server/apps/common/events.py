"""WebSocket events. Each app declares its own in an `events` module, which the OpenAPI file describes."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from rest_framework.renderers import JSONRenderer

from apps.common.serializers import CamelCaseSerializer


@dataclass(frozen=True)
class EventType:
    name: str
    payload_serializer: type[CamelCaseSerializer]

    @cached_property
    def serializer(self) -> CamelCaseSerializer:
        """One instance serves every frame, because building its fields costs more than using them."""
        return self.payload_serializer()

    def parse_payload(self, payload: dict[str, Any]) -> dict[str, Any]:
        return dict(self.serializer.run_validation(payload))

    def encode_frame(self, payload: object) -> str:
        return (
            JSONRenderer().render({"type": self.name, "payload": self.serializer.to_representation(payload)}).decode()
        )


SERVER_EVENT_TYPES: list[EventType] = []
CLIENT_EVENT_TYPES: list[EventType] = []


def declare_server_event(name: str, payload_serializer: type[CamelCaseSerializer]) -> EventType:
    SERVER_EVENT_TYPES.append(EventType(name, payload_serializer))
    return SERVER_EVENT_TYPES[-1]


def declare_client_event(name: str, payload_serializer: type[CamelCaseSerializer]) -> EventType:
    CLIENT_EVENT_TYPES.append(EventType(name, payload_serializer))
    return CLIENT_EVENT_TYPES[-1]


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


async def send_to_users(user_ids: list[UUID], layer_message: dict[str, str]) -> None:
    for user_id in user_ids:
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_user_group_name(user_id), layer_message)


def notify_consumers(*, user_ids: Iterable[UUID], layer_message: dict[str, str]) -> None:
    """Send `layer_message` to the users' sockets after commit. A Redis failure is logged, not raised."""
    send = async_to_sync(send_to_users)
    recipient_ids = list(user_ids)
    transaction.on_commit(lambda: send(recipient_ids, layer_message), robust=True)


def publish_event(*, event_type: EventType, payload: object, user_ids: Iterable[UUID]) -> None:
    frame = event_type.encode_frame(payload)
    notify_consumers(user_ids=user_ids, layer_message={"type": "forward_frame", "frame": frame})
