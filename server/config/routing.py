from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.handlers.asgi import ASGIHandler

from config.size_limits import BodySizeLimitMiddleware, MessageSizeLimitMiddleware
from portal.routing import websocket_urlpatterns as portal_urlpatterns
from sync.routing import websocket_urlpatterns as sync_urlpatterns

websocket_urlpatterns = [*sync_urlpatterns, *portal_urlpatterns]


def create_router(http_application: ASGIHandler) -> ProtocolTypeRouter:
    return ProtocolTypeRouter(
        {
            "http": BodySizeLimitMiddleware(http_application),
            "websocket": MessageSizeLimitMiddleware(URLRouter(websocket_urlpatterns)),
        }
    )
