import pytest

from accounts.tests.factories import UserFactory


@pytest.fixture(autouse=True)
def isolated_rate_limits(settings, request):
    settings.CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
            "LOCATION": request.node.nodeid,
        }
    }


@pytest.fixture
def user(db):
    return UserFactory()
