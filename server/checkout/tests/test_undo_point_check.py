import pytest

from checkout.tests.factories import PointFactory
from punch.models import PunchItem
from punch.tests.requests import build_status_change
from sync.tests.requests import build_undo, build_verdict, push_operations


@pytest.fixture
def point(project):
    return PointFactory(project=project)


def test_undo_of_first_verdict_leaves_the_point_unchecked(point, technician):
    verdict = build_verdict(point, "pass", observedValue="55")

    push_operations(technician, verdict, build_undo(verdict))

    point.refresh_from_db()
    assert (point.check_status, point.observed_value, point.checked_by) == ("unchecked", None, None)


def test_repeated_undo_restores_the_original_reading_and_checker(point, technician, lead):
    original = build_verdict(point, "pass", observedValue="55")
    push_operations(lead, original)
    first = build_verdict(point, "fail", base=original)
    first_undo = build_undo(first)
    second = build_verdict(point, "fail", base=first_undo)

    push_operations(technician, first, first_undo, second, build_undo(second))

    point.refresh_from_db()
    assert (point.check_status, point.observed_value, point.checked_by) == ("pass", "55", lead)


def test_undo_of_fail_removes_its_untouched_item(point, technician):
    fail = build_verdict(point, "fail")

    push_operations(technician, fail, build_undo(fail))

    assert not PunchItem.objects.exists()


def test_undo_of_fail_keeps_an_item_that_another_fail_shares(point, technician, lead):
    fail = build_verdict(point, "fail")
    push_operations(technician, fail)
    push_operations(lead, build_verdict(point, "fail"))

    push_operations(technician, build_undo(fail))

    assert PunchItem.objects.get().source == "manual"


def test_undo_of_pass_returns_its_item_to_open(point, technician):
    fail = build_verdict(point, "fail")
    passed = build_verdict(point, "pass", base=fail)

    push_operations(technician, fail, passed, build_undo(passed))

    assert PunchItem.objects.get().status == "open"


def test_undo_loses_to_a_later_verdict(point, technician, lead):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    push_operations(lead, build_verdict(point, "fail", base=verdict))

    [result] = push_operations(technician, build_undo(verdict))

    assert result["outcome"] == "conflict"


def test_move_from_a_status_that_undo_did_not_restore_is_a_conflict(point, technician, lead):
    fail = build_verdict(point, "fail")
    push_operations(technician, fail)
    item = PunchItem.objects.get()
    push_operations(lead, build_status_change(item, "in_progress"))
    passed = build_verdict(point, "pass", base=fail)
    undo = build_undo(passed)

    results = push_operations(technician, passed, undo, build_status_change(item, "in_progress", base=undo))

    assert results[-1]["outcome"] == "conflict"
