import socket

import pytest
from django.db import connection

from checkout.models import PointCheck
from checkout.tests.factories import PointFactory
from sync import views
from sync.tests.requests import build_verdict, pull_changes, push_operations

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def point(project):
    return PointFactory(project=project)


@pytest.fixture(params=["refusing", "unresponsive"])
def unavailable_redis(request, settings, point, technician):
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            redis_socket.listen()
        url = f"redis://127.0.0.1:{redis_socket.getsockname()[1]}/0"
        settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}
        settings.CHANNEL_LAYERS = {
            "default": {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [url]}}
        }
        yield


def test_sync_works_without_redis(unavailable_redis, point, technician):
    push_operations(technician, build_verdict(point, "pass"))

    assert pull_changes(technician)["rows"]["points"][0]["checkStatus"] == "pass"


def test_push_that_loses_its_database_connection_is_applied_once(point, technician, monkeypatch):
    original_push = views.push_operations

    def push_and_lose_connection(**arguments):
        monkeypatch.undo()
        original_push(**arguments)
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")

    monkeypatch.setattr(views, "push_operations", push_and_lose_connection)

    [result] = push_operations(technician, build_verdict(point, "pass"))

    assert (result["outcome"], PointCheck.objects.count()) == ("applied", 1)
