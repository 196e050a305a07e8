import psycopg
import redis
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db import connection

CONNECT_TIMEOUT_SECONDS = 5


def check_backing_services() -> None:
    """Raise ImproperlyConfigured, naming the variable to set, if PostgreSQL or Redis is unreachable."""
    try:
        # A direct connection fails at once; the pool would retry until its timeout.
        parameters = {**connection.get_connection_params(), "connect_timeout": CONNECT_TIMEOUT_SECONDS}
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError as error:
        raise ImproperlyConfigured(
            "PostgreSQL is unreachable. Start it, or set DATABASE_URL to "
            f"postgres://USER:PASSWORD@HOST:5432/DATABASE. Cause: {error}"
        ) from None
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except redis.RedisError as error:
        raise ImproperlyConfigured(
            f"Redis is unreachable. Start it, or set REDIS_URL to redis://HOST:6379/0. Cause: {error}"
        ) from None
