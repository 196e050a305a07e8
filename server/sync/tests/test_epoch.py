from io import StringIO

from django.core.management import call_command

from accounts.tests.factories import create_api_client
from sync.models import OperationReceipt, ServerEpoch
from sync.tests.requests import build_operation, pull_changes


def renew_server_epoch():
    call_command("renew_server_epoch", stdout=StringIO())


def get_pull_status(user, cursor):
    return create_api_client(user).get("/api/sync", {"since": cursor}).status_code


def test_pull_with_a_cursor_from_before_a_restore_gets_409(project, lead):
    cursor = pull_changes(lead)["cursor"]

    renew_server_epoch()

    assert get_pull_status(lead, cursor) == 409


def test_push_with_a_cursor_from_before_a_restore_applies_nothing(project, lead):
    cursor = pull_changes(lead)["cursor"]
    operation = build_operation("projects.update", project.id, {"name": "Renamed"})

    renew_server_epoch()
    response = create_api_client(lead).post(
        f"/api/sync?since={cursor}", {"operations": [operation]}, format="json"
    )

    assert (response.status_code, OperationReceipt.objects.count()) == (409, 0)


def test_initial_cursor_of_a_push_detects_a_later_restore(lead):
    response = create_api_client(lead).post("/api/sync", {"operations": []}, format="json")

    renew_server_epoch()

    assert get_pull_status(lead, response.json()["initialCursor"]) == 409


def test_cursor_from_after_a_restore_is_accepted(project, lead):
    renew_server_epoch()

    assert get_pull_status(lead, pull_changes(lead)["cursor"]) == 200


def test_restoring_one_backup_twice_gives_two_epochs(project, lead):
    renew_server_epoch()
    cursor = pull_changes(lead)["cursor"]

    ServerEpoch.objects.all().delete()
    renew_server_epoch()

    assert get_pull_status(lead, cursor) == 409
