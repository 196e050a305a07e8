from typing import Any

import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError
from psycopg import sql

from devtools.postgres import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Deletes the database and Redis keys named by TEST_INSTANCE_NAME."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        name = settings.TEST_INSTANCE_NAME
        if not name:
            raise CommandError("TEST_INSTANCE_NAME is not set.")
        with connect_to_maintenance_database() as maintenance:
            maintenance.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
        client = redis.Redis.from_url(settings.REDIS_URL)
        for key in client.scan_iter(f"{name}:*"):
            client.delete(key)
