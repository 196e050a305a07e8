from contextlib import suppress
from typing import Any

import psycopg
from allauth.idp.oidc.models import Client
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import BaseCommand, CommandError, call_command
from psycopg import sql

from config.startup import check_backing_services
from devtools.postgres import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it, and lets the preview sign in."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        # If it exists or cannot be created, check_backing_services reports whether it is usable.
        with suppress(psycopg.Error), connect_to_maintenance_database() as maintenance:
            maintenance.execute(
                sql.SQL("CREATE DATABASE {}").format(sql.Identifier(settings.DATABASES["default"]["NAME"]))
            )
        try:
            check_backing_services()
        except ImproperlyConfigured as error:
            raise CommandError(error) from None
        call_command("migrate", verbosity=0)

        client = Client.objects.get(id="ringout-app")
        client.set_redirect_uris(
            sorted({*client.get_redirect_uris(), f"{settings.PREVIEW_URL}/callback.html"})
        )
        client.save()
