from channels.routing import URLRouter
from django.urls import path

from apps.realtime.consumer import DeviceConsumer

websocket_router = URLRouter([path("socket", DeviceConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
