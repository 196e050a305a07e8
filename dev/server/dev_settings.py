"""Settings for `npm run dev` and for the browser tests."""

import os
import warnings

# WhiteNoise serves static files from a synchronous iterator, and containers run Celery as root.
warnings.filterwarnings(
    "ignore", "StreamingHttpResponse must consume|You.re running the worker|No directory at"
)

os.environ.setdefault("SECRET_KEY", "development-only-key-" + "x" * 50)
os.environ.setdefault("ALLOWED_HOSTS", "localhost,127.0.0.1")
os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/ringout_dev")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")

# Names the database and Redis keys of one test run.
TEST_INSTANCE_NAME = os.environ.get("TEST_INSTANCE_NAME")
if TEST_INSTANCE_NAME:
    os.environ["REDIS_KEY_PREFIX"] = TEST_INSTANCE_NAME

from config.settings import *  # noqa: E402, F403
from config.settings import DATABASES, INSTALLED_APPS, MIDDLEWARE, RATE_LIMITS  # noqa: E402

PREVIEW_URL = os.environ.get("PREVIEW_URL", "http://localhost:8082")

INSTALLED_APPS += ["corsheaders", "devtools"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGINS = [PREVIEW_URL]
# The preview watches its sign-in popup, which needs the opener link.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
# Tests, benchmarks and checks exceed the production limits.
RATE_LIMITS = dict.fromkeys(RATE_LIMITS, (1_000_000, 60))
WHITENOISE_AUTOREFRESH = WHITENOISE_USE_FINDERS = True

if TEST_INSTANCE_NAME:
    DATABASES["default"]["NAME"] = TEST_INSTANCE_NAME
    ROOT_URLCONF = "devtools.urls"
    PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    ACCOUNT_RATE_LIMITS = False
else:
    DEBUG = True
