import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.startup import check_backing_services

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()
check_backing_services()

application = ProtocolTypeRouter({"http": http_application})
