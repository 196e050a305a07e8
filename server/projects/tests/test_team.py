from datetime import timedelta

import pytest
from django.utils import timezone

from projects.models import ProjectMember
from sync.tests.requests import build_operation, pull_changes, push_operations


def update_project(user, project, payload, **options):
    operation = build_operation("projects.update", project.id, payload, record_id=project.id, **options)
    [result] = push_operations(user, operation)
    project.refresh_from_db()
    return result


def build_member_operation(action, user, payload):
    member = ProjectMember.objects.get(user=user)
    return build_operation(f"projectMembers.{action}", member.project_id, payload, record_id=member.id)


def test_settings_reach_other_devices(project, lead, technician):
    payload = {"name": "B", "bacnetPort": 47809, "bbmdAddress": "10.0.4.2:47808", "tolerances": {"°F": "2"}}

    update_project(lead, project, payload)

    assert payload.items() <= pull_changes(technician)["rows"]["projects"][0].items()


def test_older_edit_loses_to_a_newer_one(project, lead):
    update_project(lead, project, {"name": "Newer"})

    update_project(lead, project, {"name": "Older"}, changed_at=timezone.now() - timedelta(hours=1))

    assert project.name == "Newer"


@pytest.mark.parametrize(
    "payload",
    [
        {"name": " "},
        {"bacnetPort": 0},
        {"bbmdAddress": "10.0.4"},
        {"bbmdAddress": "10.0.4.2:70000"},
        {"tolerances": {"°F": "tight"}},
    ],
)
def test_invalid_setting_is_rejected(project, lead, payload):
    assert update_project(lead, project, payload)["outcome"] == "rejected"


@pytest.mark.parametrize("payload", [{"name": "Tower B"}, {"status": "closed"}])
def test_technician_cannot_change_the_project(project, technician, payload):
    assert "role" in update_project(technician, project, payload)["error"]


def test_closed_project_refuses_edits(project, lead):
    update_project(lead, project, {"status": "closed"})

    assert "closed" in update_project(lead, project, {"name": "Tower B"})["error"]


def test_closed_project_reopens(project, lead):
    update_project(lead, project, {"status": "closed"})

    update_project(lead, project, {"status": "active"})

    assert project.status == "active"


def test_lead_changes_a_role(lead, technician):
    push_operations(lead, build_member_operation("update", technician, {"role": "manager"}))

    assert ProjectMember.objects.get(user=technician).role == "manager"


def test_technician_cannot_change_a_role(technician):
    [result] = push_operations(technician, build_member_operation("update", technician, {"role": "lead"}))

    assert "role" in result["error"]


def test_new_role_applies_to_the_rest_of_the_batch(manager, technician):
    results = push_operations(
        manager,
        build_member_operation("update", manager, {"role": "technician"}),
        build_member_operation("delete", technician, {}),
    )

    assert [result["outcome"] for result in results] == ["applied", "rejected"]


def test_only_lead_cannot_be_removed(lead, manager):
    [result] = push_operations(manager, build_member_operation("delete", lead, {}))

    assert "at least one lead" in result["error"]


def test_member_cannot_remove_themselves(manager):
    [result] = push_operations(manager, build_member_operation("delete", manager, {}))

    assert "yourself" in result["error"]


def test_removed_member_loses_the_project(project, lead, technician):
    cursor = pull_changes(technician)["cursor"]

    push_operations(lead, build_member_operation("delete", technician, {}))

    assert pull_changes(technician, cursor)["revokedProjectIds"] == [str(project.id)]


def test_member_promoted_to_lead_can_create_projects(project, lead, technician):
    push_operations(lead, build_member_operation("update", technician, {"role": "lead"}))

    technician.refresh_from_db()
    assert technician.can_create_projects
