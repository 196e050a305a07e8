from datetime import datetime

from accounts.tests.factories import create_api_client
from checkout.tests.factories import ControllerFactory
from projects.changes import open_system_change
from projects.models import Project
from projects.tests.factories import remove_user
from sync.tests.requests import pull_changes


def test_anonymous_request_gets_401(client):
    assert client.get("/api/sync").status_code == 401


def test_non_member_reads_nothing(project, non_member):
    ControllerFactory(project=project)

    assert pull_changes(non_member)["rows"] == {}


def test_non_member_reads_nothing_with_a_members_cursor(project, lead, non_member):
    cursor = pull_changes(lead)["cursor"]
    ControllerFactory(project=project)

    assert pull_changes(non_member, cursor)["rows"] == {}


def test_pull_returns_only_rows_after_the_cursor(project, lead):
    ControllerFactory(project=project, name="Old")
    cursor = pull_changes(lead)["cursor"]
    ControllerFactory(project=project, name="New")

    assert [row["name"] for row in pull_changes(lead, cursor)["rows"]["controllers"]] == ["New"]


def test_time_is_pulled_as_iso_text_in_utc(project, lead):
    Project.objects.update(created_at=datetime.fromisoformat("2027-01-02T15:04:05.006+02:00"))

    assert pull_changes(lead)["rows"]["projects"][0]["createdAt"] == "2027-01-02T13:04:05.006000Z"


def test_pages_together_hold_every_row_once(project, lead, monkeypatch):
    monkeypatch.setattr("sync.selectors.PAGE_ROW_COUNT", 3)
    expected_ids = [str(controller.id) for controller in ControllerFactory.create_batch(10, project=project)]

    pages = [pull_changes(lead)]
    while pages[-1]["hasMore"]:
        pages.append(pull_changes(lead, pages[-1]["cursor"]))

    pulled_ids = [row["id"] for page in pages for row in page["rows"].get("controllers", [])]
    assert len(pages) > 1
    assert sorted(pulled_ids) == sorted(expected_ids)


def test_deleted_record_is_pulled_as_a_deletion(project, lead):
    controller = ControllerFactory(project=project)
    with open_system_change(project_id=project.id) as change:
        change.delete_many([controller])

    assert pull_changes(lead)["deletions"] == [{"table": "controllers", "id": str(controller.id)}]


def test_removal_revokes_a_project_in_the_cursor(project, technician):
    cursor = pull_changes(technician)["cursor"]
    remove_user(project, technician)

    assert pull_changes(technician, cursor)["revokedProjectIds"] == [str(project.id)]


def test_removed_member_stays_as_a_named_row(project, lead, technician):
    remove_user(project, technician)

    members = pull_changes(lead)["rows"]["projectMembers"]

    assert [member["displayName"] for member in members if member["isRemoved"]] == [technician.display_name]


def test_malformed_cursor_gets_400(lead):
    assert create_api_client(lead).get("/api/sync", {"since": "nonsense"}).status_code == 400
