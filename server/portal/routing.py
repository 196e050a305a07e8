from typing import Any

from channels.auth import AuthMiddlewareStack
from channels.security.websocket import AllowedHostsOriginValidator
from django.urls import path

from portal.consumers import PortalConsumer

# Browsers send cookies with any site's WebSocket, so the origin is checked.
_application: Any = AllowedHostsOriginValidator(AuthMiddlewareStack(PortalConsumer.as_asgi()))

websocket_urlpatterns: list[Any] = [
    path("live", _application),
    path("projects/<uuid:project_id>/live", _application),
]
