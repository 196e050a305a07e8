import pytest

from checkout.tests.factories import PointFactory
from punch.models import PunchStatusChange
from punch.tests.factories import PunchItemFactory
from punch.tests.requests import build_status_change
from sync.tests.requests import push_operations


def test_lifecycle_is_recorded_in_history(project, lead):
    item = PunchItemFactory(project=project)
    statuses = ["in_progress", "resolved", "closed", "reopened"]
    operations = [build_status_change(item, statuses[0])]
    for status in statuses[1:]:
        operations.append(build_status_change(item, status, base=operations[-1]))

    push_operations(lead, *operations)

    assert list(PunchStatusChange.objects.order_by("version").values_list("to_status", flat=True)) == statuses


def test_open_item_cannot_be_closed(project, lead):
    [result] = push_operations(lead, build_status_change(PunchItemFactory(project=project), "closed"))

    assert result["error"] == "This punch item is open, so it can't move to that status."


@pytest.mark.parametrize(
    ("role", "outcome"), [("technician", "rejected"), ("lead", "applied"), ("manager", "applied")]
)
def test_only_leads_and_managers_close(project, request, role, outcome):
    item = PunchItemFactory(project=project, status="resolved")

    [result] = push_operations(request.getfixturevalue(role), build_status_change(item, "closed"))

    assert result["outcome"] == outcome


def test_stale_change_reports_the_status_that_the_server_kept(project, lead, technician):
    item = PunchItemFactory(project=project, status="resolved")
    push_operations(lead, build_status_change(item, "closed"))

    [result] = push_operations(technician, build_status_change(item, "reopened"))

    assert result["conflict"] == {"serverStatus": "closed", "changedById": str(lead.id)}


@pytest.mark.parametrize(("sibling_status", "source"), [("open", "manual"), ("closed", "point_fail")])
def test_reopened_automatic_item_becomes_manual_beside_an_open_one(project, lead, sibling_status, source):
    point = PointFactory(project=project)
    item = PunchItemFactory(project=project, point=point, source="point_fail", status="resolved")
    PunchItemFactory(project=project, point=point, source="point_fail", status=sibling_status)

    push_operations(lead, build_status_change(item, "reopened"))

    item.refresh_from_db()
    assert (item.status, item.source) == ("reopened", source)
