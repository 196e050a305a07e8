import pytest

from checkout.models import Controller
from checkout.tests.checklist_factories import ChecklistTemplateFactory
from checkout.tests.factories import ControllerFactory, PointFactory
from common.tests.contract import load_contract_cases
from projects.tests.factories import create_test_project
from sync.tests.requests import build_operation, push_operations


@pytest.fixture
def controller(project):
    return ControllerFactory(project=project)


def build_update(*controllers, **fields):
    payload = {"ids": [str(controller.id) for controller in controllers], **fields}
    return build_operation("controllers.update", controllers[0].project_id, payload)


def test_manager_assigns_many_controllers(project, manager, technician):
    controllers = ControllerFactory.create_batch(3, project=project)

    push_operations(manager, build_update(*controllers, assigneeId=str(technician.id), dueDate="2027-03-01"))

    assert Controller.objects.filter(assignee=technician, due_date="2027-03-01").count() == 3


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"notes": "Behind the duct"}, "applied"),
        ({"assigneeId": None}, "rejected"),
        ({"checklistTemplateId": None}, "rejected"),
        ({"name": "Renamed"}, "rejected"),
    ],
)
def test_technician_edits_only_notes(controller, technician, fields, expected):
    [result] = push_operations(technician, build_update(controller, **fields))

    assert result["outcome"] == expected


def test_assignee_must_be_a_member(controller, lead, non_member):
    [result] = push_operations(lead, build_update(controller, assigneeId=str(non_member.id)))

    assert result["error"] == "The assignee is not a member of this project."


def test_template_must_belong_to_the_project(controller, lead):
    other_template = ChecklistTemplateFactory(project=create_test_project(lead))

    [result] = push_operations(lead, build_update(controller, checklistTemplateId=str(other_template.id)))

    assert result["outcome"] == "rejected"


def test_device_instance_stays_unique(project, controller, lead):
    ControllerFactory(project=project, name="AHU-1", device_instance=77)

    [result] = push_operations(lead, build_update(controller, deviceInstance=77))

    assert result["error"] == "Device instance 77 is already used by AHU-1."


def test_lead_edits_one_field_of_a_point(project, lead):
    point = PointFactory(project=project, name="ZN-T")

    push_operations(
        lead, build_operation("points.update", project.id, {"terminal": "UI-1"}, record_id=point.id)
    )

    point.refresh_from_db()
    assert (point.name, point.terminal) == ("ZN-T", "UI-1")


@pytest.mark.parametrize("case", load_contract_cases("tolerances"))
def test_point_accepts_only_valid_tolerance(project, lead, case):
    point = PointFactory(project=project)

    [result] = push_operations(
        lead, build_operation("points.update", project.id, {"tolerance": case["text"]}, record_id=point.id)
    )

    assert result["outcome"] == ("applied" if case["isValid"] else "rejected")


def test_point_edit_omits_invalid_tolerance_and_applies_other_fields(project, lead):
    point = PointFactory(project=project, tolerance="1")
    payload = {"name": "Renamed", "tolerance": "1 °F"}

    push_operations(lead, build_operation("points.update", project.id, payload, record_id=point.id))

    point.refresh_from_db()
    assert (point.name, point.tolerance) == ("Renamed", "1")


def test_point_object_stays_unique(project, controller, lead):
    PointFactory(project=project, controller=controller, name="ZN-T", object_instance=1)
    point = PointFactory(project=project, controller=controller, object_instance=2)

    [result] = push_operations(
        lead, build_operation("points.update", project.id, {"objectInstance": 1}, record_id=point.id)
    )

    assert result["error"] == "AI:1 is already used by ZN-T."
