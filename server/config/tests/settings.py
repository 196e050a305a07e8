"""Settings for pytest and mypy. Each process has its own database and Redis keys."""

import os

os.environ.setdefault("SECRET_KEY", "test-only-key-" + "x" * 50)
os.environ.setdefault("ALLOWED_HOSTS", "testserver")
os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/postgres")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ["REDIS_KEY_PREFIX"] = f"ringout-test-{os.getpid()}"

from config.settings import *  # noqa: F403
from config.settings import DATABASES, RATE_LIMITS, STORAGES

DATABASES["default"]["TEST"] = {"NAME": f"ringout_test_{os.getpid()}"}
STORAGES["default"] = {"BACKEND": "django.core.files.storage.InMemoryStorage"}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
RATE_LIMITS = dict.fromkeys(RATE_LIMITS, (1_000_000, 60))
SECURE_SSL_REDIRECT = False
WHITENOISE_AUTOREFRESH = True
ASSISTANT_MODEL_URL = ""
