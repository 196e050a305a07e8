from datetime import date

import pytest

from portal.tests.factories import get_relative_date
from portal.tests.requests import get_message_text, get_page, post_form, pull_row
from punch.tests.factories import PunchItemFactory
from sync.tests.requests import pull_changes


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["Sensor", "Damper"]),
        ({"status": "all"}, ["Valve", "Sensor", "Damper"]),
        ({"status": "closed"}, ["Valve"]),
        ({"status": "overdue"}, ["Damper"]),
        ({"priority": "critical"}, ["Sensor"]),
        ({"trade": "Electrical"}, ["Sensor"]),
        ({"q": "damp"}, ["Damper"]),
        ({"q": "#72"}, ["Sensor"]),
        ({"q": "9" * 50}, []),
    ],
)
def test_list_follows_the_query_string(project, lead, query, expected_titles):
    yesterday = get_relative_date(-1)
    PunchItemFactory(project=project, number=71, title="Damper", due_date=yesterday)
    PunchItemFactory(project=project, number=72, title="Sensor", priority="critical", trade="Electrical")
    PunchItemFactory(project=project, number=73, title="Valve", status="closed", due_date=yesterday)

    page = get_page(lead, "punch-list", project, **query).context["page"]

    assert [item.title for item in page] == expected_titles


def test_comment_reaches_devices(project, manager, technician):
    post_form(
        manager, "comment-on-punch-item", project, PunchItemFactory(project=project), text="Part ordered"
    )

    assert [row["text"] for row in pull_changes(technician)["rows"]["punchComments"]] == ["Part ordered"]


def test_manager_assigns_an_item(project, manager, technician):
    item = PunchItemFactory(project=project)

    post_form(manager, "assign-punch-item", project, item, assignee_id=technician.id)

    assert pull_row(technician, "punchItems", item)["assigneeId"] == str(technician.id)


def test_assignment_keeps_a_due_date_set_after_the_page_loaded(project, manager, technician):
    item = PunchItemFactory(project=project, due_date=date(2027, 4, 1))

    post_form(
        manager, "assign-punch-item", project, item, assignee_id=technician.id, **{"initial-due_date": ""}
    )

    assert pull_row(technician, "punchItems", item)["dueDate"] == "2027-04-01"


@pytest.mark.parametrize(("from_status", "to_status"), [("resolved", "closed"), ("closed", "reopened")])
def test_manager_changes_the_status(project, manager, from_status, to_status):
    item = PunchItemFactory(project=project, status=from_status)

    post_form(manager, "change-punch-status", project, item, to_status=to_status)

    assert pull_row(manager, "punchItems", item)["status"] == to_status


def test_technician_is_not_offered_close(project, technician):
    item = PunchItemFactory(project=project, status="resolved")

    assert get_page(technician, "punch-item", project, item).context["transitions"] == [
        ("reopened", "Reopen")
    ]


def test_stale_status_change_is_reported(project, manager):
    item = PunchItemFactory(project=project, status="resolved")
    post_form(manager, "change-punch-status", project, item, to_status="reopened")

    response = post_form(manager, "change-punch-status", project, item, to_status="closed")

    assert "your change wasn’t saved" in get_message_text(response)
