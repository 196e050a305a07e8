import gc
import os

from django.core.asgi import get_asgi_application

from config.startup import check_backing_services

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()
check_backing_services()

# Consumers import models, so Django must be set up first.
from config.routing import create_router  # noqa: E402

application = create_router(http_application)

# A full collection would otherwise scan every imported module, which stalls all requests for about 150 ms.
gc.freeze()
