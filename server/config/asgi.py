import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from config.startup import check_backing_services

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()
check_backing_services()

# Consumers import models, so Django must be set up first.
from portal.routing import websocket_urlpatterns as portal_urlpatterns  # noqa: E402
from sync.routing import websocket_urlpatterns as sync_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter([*sync_urlpatterns, *portal_urlpatterns])}
)
