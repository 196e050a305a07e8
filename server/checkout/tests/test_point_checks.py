import pytest

from checkout.models import PointCheck
from checkout.tests.factories import PointFactory
from punch.models import PunchItem
from sync.tests.requests import build_verdict, push_operations


@pytest.fixture
def point(project):
    return PointFactory(project=project)


def list_punch_states():
    return list(PunchItem.objects.order_by("number").values_list("source", "status"))


def test_verdict_sets_status_and_checker(point, technician):
    push_operations(technician, build_verdict(point, "pass", observedValue="55"))

    point.refresh_from_db()
    assert (point.check_status, point.observed_value, point.checked_by) == ("pass", "55", technician)


def test_na_requires_reason(point, technician):
    [result] = push_operations(technician, build_verdict(point, "na"))

    assert result["error"] == "N/A needs a reason."


def test_manager_cannot_record_verdict(point, manager):
    [result] = push_operations(manager, build_verdict(point, "pass"))

    assert result["outcome"] == "rejected"


def test_fail_creates_punch_item(point, technician):
    push_operations(technician, build_verdict(point, "fail"))

    assert list_punch_states() == [("point_fail", "open")]


def test_pass_resolves_automatic_punch_item(point, technician):
    fail = build_verdict(point, "fail")

    push_operations(technician, fail, build_verdict(point, "pass", base=fail))

    assert list_punch_states() == [("point_fail", "resolved")]


def test_repeated_fail_creates_no_second_item(point, technician):
    fail = build_verdict(point, "fail")
    defect = {"title": "Still failing", "description": "", "isCreatedOnDevice": False}

    push_operations(technician, fail, build_verdict(point, "fail", base=fail, defect=defect))

    assert list_punch_states() == [("point_fail", "open")]


def test_stale_verdict_reports_the_status_that_the_server_kept(point, technician, lead):
    push_operations(lead, build_verdict(point, "pass"))

    [result] = push_operations(technician, build_verdict(point, "fail"))

    assert result["conflict"] == {"serverStatus": "pass", "changedById": str(lead.id)}


def test_losing_verdict_stays_in_history(point, technician, lead):
    push_operations(lead, build_verdict(point, "pass"))

    push_operations(technician, build_verdict(point, "fail"))

    assert PointCheck.objects.get(checked_by=technician).is_applied is False


def test_verdict_based_on_a_losing_verdict_also_loses(point, technician, lead):
    push_operations(lead, build_verdict(point, "pass"))
    losing = build_verdict(point, "pass")

    results = push_operations(technician, losing, build_verdict(point, "na", base=losing, naReason="Removed"))

    assert [result["outcome"] for result in results] == ["conflict", "conflict"]


def test_fail_that_loses_to_pass_keeps_a_manual_item(point, technician, lead):
    push_operations(lead, build_verdict(point, "pass"))

    push_operations(technician, build_verdict(point, "fail"))

    assert list_punch_states() == [("manual", "open")]


def test_two_offline_fails_converge_on_one_item(point, technician, lead):
    push_operations(lead, build_verdict(point, "fail"))

    push_operations(technician, build_verdict(point, "fail"))

    assert list_punch_states() == [("point_fail", "open")]
