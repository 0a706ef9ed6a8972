from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

# Django must be set up before the consumer imports a model.
http_application = get_asgi_application()

from apps.realtime.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
