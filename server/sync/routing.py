from typing import Any

from django.urls import path

from sync.consumers import LiveConsumer

websocket_urlpatterns: list[Any] = [path("api/live", LiveConsumer.as_asgi())]  # type: ignore[arg-type]
