from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        """Import each app's `sync` module, which registers its tables and operations."""
        autodiscover_modules("sync")
