import pytest

from checkout.models import Controller, InstallReview, Point
from checkout.tests.checklist_factories import ChecklistItemFactory, ChecklistTemplateFactory, build_answer
from checkout.tests.factories import PointFactory
from commands.tests.factories import CommandRecordFactory
from photos.tests.factories import PhotoFactory
from projects.tests.factories import create_test_project
from punch.tests.factories import PunchItemFactory
from sync.tests.requests import build_operation, build_verdict, push_operations


@pytest.fixture
def point(project):
    return PointFactory(project=project)


def push_delete(user, project, record):
    table = "points" if isinstance(record, Point) else "controllers"
    [result] = push_operations(
        user, build_operation(f"{table}.deleteUnused", project.id, {}, record_id=record.id)
    )
    return result


def test_controller_is_deleted_with_its_points(project, point, lead):
    push_delete(lead, project, point.controller)

    assert (Controller.objects.count(), Point.objects.count()) == (0, 0)


def test_point_is_deleted_after_checkout_of_another_point(project, point, lead):
    checked_point = PointFactory(project=project, controller=point.controller)
    push_operations(lead, build_verdict(checked_point, "pass"))

    push_delete(lead, project, point)

    assert Point.objects.get() == checked_point


def test_second_delete_of_one_point_is_applied(project, point, lead):
    push_delete(lead, project, point)

    assert push_delete(lead, project, point)["outcome"] == "applied"


def test_technician_cannot_delete(project, point, technician):
    results = [push_delete(technician, project, record) for record in (point, point.controller)]

    assert [result["outcome"] for result in results] == ["rejected", "rejected"]


def test_records_of_another_project_are_kept(project, lead, non_member):
    other_point = PointFactory(project=create_test_project(non_member))

    push_delete(lead, project, other_point)
    push_delete(lead, project, other_point.controller)

    assert Point.objects.get() == other_point


def test_verdict_keeps_point_and_its_controller(project, point, lead):
    push_operations(lead, build_verdict(point, "pass"))

    results = [push_delete(lead, project, record) for record in (point, point.controller)]

    assert all("it has point verdicts" in result["error"] for result in results)


def test_punch_item_keeps_point_and_its_controller(project, point, lead):
    PunchItemFactory(project=project, point=point)

    results = [push_delete(lead, project, record) for record in (point, point.controller)]

    assert all("it has punch items" in result["error"] for result in results)


def test_answer_keeps_controller(project, point, lead):
    item = ChecklistItemFactory(template=ChecklistTemplateFactory(project=project))
    Controller.objects.update(checklist_template=item.template)
    push_operations(lead, build_answer(point.controller, item, value="true"))

    assert "it has checklist answers" in push_delete(lead, project, point.controller)["error"]


def test_review_keeps_controller(project, point, lead):
    InstallReview.objects.create(
        project=project,
        controller=point.controller,
        action="submit",
        author=lead,
        created_at=project.created_at,
    )

    assert "it has install reviews" in push_delete(lead, project, point.controller)["error"]


def test_photo_keeps_controller(project, point, lead):
    PhotoFactory(project=project, owner_type="controller", owner_id=point.controller_id, taken_by=lead)

    assert "it has photos" in push_delete(lead, project, point.controller)["error"]


def test_held_command_keeps_controller(project, lead):
    record = CommandRecordFactory(project=project, recorded_by=lead)

    assert "it has values still commanded" in push_delete(lead, project, record.controller)["error"]
