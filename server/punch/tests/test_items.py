from datetime import date, timedelta
from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError
from django.utils import timezone

from checkout.tests.factories import ControllerFactory, PointFactory
from projects.changes import open_member_change, open_system_change
from projects.models import ProjectMember
from projects.tests.factories import create_test_project
from punch.models import PunchComment, PunchItem
from punch.services.items import create_punch_item
from punch.tests.factories import PunchItemFactory
from sync.tests.requests import build_operation, push_operations


@pytest.fixture
def item(project):
    return PunchItemFactory(project=project)


def build_create(project, **payload):
    return build_operation("punchItems.create", project.id, {"title": "Cover is missing", **payload})


def build_update(item, *, changed_at=None, **payload):
    return build_operation(
        "punchItems.update", item.project_id, payload, record_id=item.id, changed_at=changed_at
    )


def build_comment(item, text):
    return build_operation(
        "punchComments.create", item.project_id, {"punchItemId": str(item.id), "text": text}
    )


def test_items_are_numbered_per_project(project, lead):
    other_project = create_test_project(lead, name="Tower B")

    push_operations(lead, build_create(project), build_create(other_project), build_create(project))

    assert sorted(PunchItem.objects.filter(project=project).values_list("number", flat=True)) == [1, 2]


@pytest.mark.parametrize(
    ("title", "outcome"), [(" ", "rejected"), ("x" * 140, "applied"), ("x" * 141, "rejected")]
)
def test_title_has_1_to_140_characters(project, technician, title, outcome):
    [result] = push_operations(technician, build_create(project, title=title))

    assert result["outcome"] == outcome


def test_create_service_requires_title(project, lead):
    with (
        pytest.raises(ValidationError, match="Enter a title"),
        open_member_change(project_id=project.id, user=lead) as change,
    ):
        create_punch_item(change, punch_item_id=uuid4(), fields={}, created_at=timezone.now())


def test_manager_cannot_create_item(project, manager):
    [result] = push_operations(manager, build_create(project))

    assert result["outcome"] == "rejected"


def test_point_determines_controller(project, technician):
    point = PointFactory(project=project)
    other_controller = ControllerFactory(project=project)

    push_operations(
        technician, build_create(project, pointId=str(point.id), controllerId=str(other_controller.id))
    )

    assert PunchItem.objects.get().controller == point.controller


def test_point_of_another_project_is_rejected(project, lead):
    point = PointFactory(project=create_test_project(lead, name="Tower B"))

    [result] = push_operations(lead, build_create(project, pointId=str(point.id)))

    assert result["error"] == "This point is not in the project."


def test_item_for_deleted_controller_is_kept_without_link(project, technician):
    controller = ControllerFactory(project=project, is_deleted=True)

    push_operations(technician, build_create(project, controllerId=str(controller.id)))

    assert PunchItem.objects.get().controller is None


def test_non_member_assignee_is_rejected(project, lead, non_member):
    [result] = push_operations(lead, build_create(project, assigneeId=str(non_member.id)))

    assert result["error"] == "This project member is not in the project."


def test_item_for_removed_member_is_kept_unassigned(project, lead, technician):
    with open_system_change(project_id=project.id) as change:
        change.delete_many([ProjectMember.objects.get(user=technician)])

    push_operations(lead, build_create(project, assigneeId=str(technician.id)))

    assert PunchItem.objects.get().assignee is None


def test_last_write_wins_per_field(item, lead, technician):
    push_operations(lead, build_update(item, title="Newer title"))
    earlier_time = timezone.now() - timedelta(hours=1)

    push_operations(
        technician, build_update(item, changed_at=earlier_time, title="Older title", priority="high")
    )

    item.refresh_from_db()
    assert (item.title, item.priority) == ("Newer title", "high")


def test_manager_can_set_assignee_and_due_date(item, manager, technician):
    push_operations(manager, build_update(item, assigneeId=str(technician.id), dueDate="2030-03-01"))

    item.refresh_from_db()
    assert (item.assignee, item.due_date) == (technician, date(2030, 3, 1))


def test_manager_cannot_edit_title(item, manager):
    [result] = push_operations(manager, build_update(item, title="Renamed"))

    assert result["outcome"] == "rejected"


def test_automatic_item_keeps_its_links(project, lead):
    item = PunchItemFactory(project=project, point=PointFactory(project=project), source="point_fail")

    [result] = push_operations(lead, build_update(item, pointId=None))

    assert result["outcome"] == "rejected"


def test_comment_records_its_author(item, manager):
    push_operations(manager, build_comment(item, "Parts ordered"))

    assert PunchComment.objects.values_list("text", "author").get() == ("Parts ordered", manager.id)


def test_comment_on_item_of_another_project_is_rejected(item, non_member):
    operation = build_comment(item, "Hello") | {"projectId": str(create_test_project(non_member).id)}

    [result] = push_operations(non_member, operation)

    assert result["outcome"] == "rejected"
