from datetime import date

import pytest

from checkout.models import Controller
from checkout.tests.factories import ControllerFactory
from portal.selectors.plan import list_workloads
from portal.tests.factories import create_approved_controller
from portal.tests.requests import get_page, post_form, pull_row
from projects.tests.factories import create_test_project

MONDAY = date(2027, 3, 15)
SUNDAY = date(2027, 3, 21)


@pytest.fixture
def controller(project, lead):
    return ControllerFactory(project=project, assignee=lead, due_date=MONDAY)


def assign_selected(user, controller, **fields):
    return post_form(user, "plan", controller.project, scope="selected", controllers=controller.id, **fields)


def test_assignment_reaches_the_technician(controller, manager, technician):
    assign_selected(manager, controller, assignee=technician.id, due_date="2027-04-01")

    row = pull_row(technician, "controllers", controller)
    assert (row["assigneeId"], row["dueDate"]) == (str(technician.id), "2027-04-01")


@pytest.mark.parametrize(
    ("fields", "is_assigned", "expected_due_date"),
    [
        ({"assignee": "none"}, False, MONDAY),
        ({"due_date": SUNDAY}, True, SUNDAY),
        ({"is_due_date_cleared": "on"}, True, None),
    ],
)
def test_only_the_chosen_field_changes(controller, manager, fields, is_assigned, expected_due_date):
    assign_selected(manager, controller, **fields)

    controller.refresh_from_db()
    assert (controller.assignee is not None, controller.due_date) == (is_assigned, expected_due_date)


def test_manager_cannot_be_assigned_a_controller(controller, manager):
    assign_selected(manager, controller, assignee=manager.id)

    assert not Controller.objects.filter(assignee=manager).exists()


def test_floor_is_assigned_across_pages(project, manager, technician):
    ControllerFactory.create_batch(26, project=project, floor="L2")
    ControllerFactory(project=project, floor="L3")

    post_form(manager, "plan", project, query={"floor": "L2"}, scope="filtered", assignee=technician.id)

    assert list(Controller.objects.filter(assignee=None).values_list("floor", flat=True)) == ["L3"]


def test_invalid_filter_assigns_nothing(project, controller, manager):
    response = post_form(manager, "plan", project, query={"floor": "L9"}, scope="filtered", assignee="none")

    assert "Select at least one controller" in response.text


def test_submission_without_a_change_keeps_the_selection(controller, manager):
    response = assign_selected(manager, controller)

    assert "Choose an assignee, a due date or both" in response.text
    assert response.context["selected_ids"] == [str(controller.id)]


def test_mistyped_year_is_refused(controller, manager):
    assert "due_date" in assign_selected(manager, controller, due_date="0027-04-01").context["form"].errors


def test_controller_of_another_project_is_refused(project, manager, non_member):
    controller = ControllerFactory(project=create_test_project(non_member))

    response = post_form(
        manager, "plan", project, scope="selected", controllers=controller.id, assignee="none"
    )

    assert "no longer in the project" in response.text


def test_workload_groups_monday_to_sunday(project, lead, technician):
    for due_date in (MONDAY, SUNDAY, date(2027, 3, 22), None):
        ControllerFactory(project=project, assignee=technician, due_date=due_date)

    [workload] = list_workloads(project=project, first_week=MONDAY, today=MONDAY)

    assert [week.due_count for week in workload.weeks] == [2, 1, 0, 0, 0, 0]
    assert workload.undated_count == 1


def test_approved_install_is_not_overdue(project, lead):
    ControllerFactory(project=project, due_date=MONDAY)
    create_approved_controller(project, lead, due_date=MONDAY)

    [workload] = list_workloads(project=project, first_week=MONDAY, today=SUNDAY)

    assert (workload.name, workload.overdue_count) == ("Unassigned", 1)


def test_week_filter_lists_that_weeks_controllers(project, controller, manager):
    ControllerFactory(project=project, due_date=date(2027, 3, 22))

    assert get_page(manager, "plan", project, due=MONDAY).context["controllers"] == [controller]


def test_workload_count_links_to_its_controllers(project, lead, controller):
    html = get_page(lead, "plan", project, week=MONDAY).text

    assert f'href="?assignee={lead.id}&amp;week={MONDAY}&amp;due={MONDAY}#assign"' in html
