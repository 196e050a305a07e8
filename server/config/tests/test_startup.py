import pytest
from django.core.exceptions import ImproperlyConfigured

from config.startup import check_backing_services


def test_unreachable_postgresql_names_its_variable(settings, monkeypatch):
    monkeypatch.setitem(settings.DATABASES["default"], "PORT", 1)

    with pytest.raises(ImproperlyConfigured, match=r"PostgreSQL is unreachable.*DATABASE_URL"):
        check_backing_services()


@pytest.mark.django_db
def test_unreachable_redis_names_its_variable(settings):
    settings.REDIS_URL = "redis://127.0.0.1:1/0"

    with pytest.raises(ImproperlyConfigured, match=r"Redis is unreachable.*REDIS_URL"):
        check_backing_services()
