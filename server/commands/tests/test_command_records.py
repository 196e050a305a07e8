from datetime import timedelta

import pytest
from django.utils import timezone

from checkout.tests.factories import ControllerFactory
from commands.models import CommandRecord
from commands.selectors import list_held_commands
from projects.changes import open_system_change
from projects.models import Project, ProjectStatus, Role
from projects.tests.factories import add_member, create_test_project
from sync.tests.requests import build_operation, pull_changes, push_operations


@pytest.fixture
def controller(project):
    return ControllerFactory(project=project)


def build_event(controller, event="commanded", *, previous=None, **overrides):
    payload = {
        "event": event,
        "previousRecordId": previous and previous["recordId"],
        "controllerId": str(controller.id),
        "objectType": "AO",
        "objectInstance": 1,
        "pointName": "CHW-V",
        "value": 100,
        "valueText": "100 %",
        "priority": 8,
        "originalValue": None,
        "recordedAt": timezone.now().isoformat(),
    }
    return build_operation("commandRecords.create", controller.project_id, payload | overrides)


@pytest.fixture
def command(controller, technician):
    operation = build_event(controller)
    push_operations(technician, operation)
    return operation


def list_held_values(project):
    return [record.value_text for record in list_held_commands(project=project)]


def test_command_is_held_until_released(project, command):
    assert list_held_values(project) == ["100 %"]


@pytest.mark.parametrize("event", ["released", "overwritten", "dismissed"])
def test_closing_event_ends_command(project, controller, technician, command, event):
    push_operations(technician, build_event(controller, event, previous=command))

    assert list_held_values(project) == []


def test_new_value_replaces_held_command(project, controller, technician, command):
    push_operations(technician, build_event(controller, previous=command, value=50, valueText="50 %"))

    assert list_held_values(project) == ["50 %"]


def test_release_with_earlier_time_ends_command(project, controller, technician, command):
    earlier_time = (timezone.now() - timedelta(days=1)).isoformat()

    push_operations(
        technician, build_event(controller, "released", previous=command, recordedAt=earlier_time)
    )

    assert list_held_values(project) == []


def test_lead_pulls_command_with_author(lead, technician, command):
    [row] = pull_changes(lead)["rows"]["commandRecords"]

    assert (row["id"], row["recordedById"]) == (command["recordId"], str(technician.id))


def test_lead_releases_command_of_another_member(project, controller, lead, command):
    push_operations(lead, build_event(controller, "released", previous=command))

    assert list_held_values(project) == []


def test_technician_cannot_release_command_of_another_member(project, controller, command):
    other_technician = add_member(project, Role.TECHNICIAN)

    [result] = push_operations(other_technician, build_event(controller, "released", previous=command))

    assert result["outcome"] == "rejected"


def test_manager_cannot_command(controller, manager):
    [result] = push_operations(manager, build_event(controller))

    assert result["outcome"] == "rejected"


def test_author_releases_command_in_closed_project(project, controller, technician, command):
    Project.objects.filter(id=project.id).update(status=ProjectStatus.CLOSED)

    push_operations(technician, build_event(controller, "released", previous=command))

    assert list_held_values(project) == []


def test_command_on_deleted_controller_is_recorded(project, controller, technician):
    with open_system_change(project_id=project.id) as change:
        change.delete_many([controller])

    push_operations(technician, build_event(controller))

    assert list_held_values(project) == ["100 %"]


def test_controller_of_another_project_is_rejected(controller, lead):
    other_controller = ControllerFactory(project=create_test_project(lead, "Tower B"))

    [result] = push_operations(lead, build_event(controller, controllerId=str(other_controller.id)))

    assert result["error"] == "This controller is not in the project."


def test_record_queued_twice_is_stored_once(controller, technician, command):
    [result] = push_operations(technician, build_event(controller) | {"recordId": command["recordId"]})

    assert (result["outcome"], CommandRecord.objects.count()) == ("applied", 1)


@pytest.mark.parametrize(
    "overrides",
    [{"priority": 6}, {"priority": None}, {"originalValue": 1}, {"event": "released"}, {"value": "NaN"}],
)
def test_invalid_payload_is_rejected(controller, technician, overrides):
    [result] = push_operations(technician, build_event(controller, **overrides))

    assert result["outcome"] == "rejected"
