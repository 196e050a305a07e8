import pytest

from checkout.tests.checklist_factories import review_controller, submit_controller
from checkout.tests.factories import ControllerFactory
from portal.tests.factories import create_approved_controller, create_submitted_controller, get_relative_date
from portal.tests.requests import get_page, get_page_url, post_form, pull_row


def list_names(user, project, **query):
    controllers = get_page(user, "controllers", project, **query).context["controllers"]
    return [controller.name for controller in controllers]


def post_review(user, controller, action, **fields):
    fields |= {"action": action, "base_operation_id": controller.status_operation_id}
    return post_form(user, "review-controller", controller.project, controller, **fields)


@pytest.fixture
def controllers(project, lead, technician):
    ControllerFactory(project=project, name="VAV-10", floor="L2", due_date=get_relative_date(-1))
    ControllerFactory(project=project, name="VAV-2", floor="L10", location="Room 412", assignee=technician)
    create_approved_controller(project, lead, name="AHU-1", due_date=get_relative_date(-30))


@pytest.fixture
def submitted_controller(project, technician):
    return create_submitted_controller(project, technician)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["AHU-1", "VAV-2", "VAV-10"]),
        ({"sort": "-name"}, ["VAV-10", "VAV-2", "AHU-1"]),
        ({"sort": "floor"}, ["VAV-10", "VAV-2", "AHU-1"]),
        ({"sort": "-due"}, ["VAV-10", "AHU-1", "VAV-2"]),
        ({"sort": "status"}, ["VAV-2", "VAV-10", "AHU-1"]),
        ({"q": "vav room"}, ["VAV-2"]),
        ({"q": "%"}, []),
        ({"q": "\0"}, []),
        ({"floor": "L2"}, ["VAV-10"]),
        ({"floor": "none"}, ["AHU-1"]),
        ({"status": "approved"}, ["AHU-1"]),
        ({"status": "unapproved", "assignee": "none"}, ["VAV-10"]),
        ({"due": "overdue"}, ["VAV-10"]),
        ({"assignee": "unknown"}, []),
    ],
)
def test_list_follows_the_query_string(project, lead, controllers, query, expected_names):
    assert list_names(lead, project, **query) == expected_names


def test_list_is_paged(project, lead):
    for index in range(27):
        ControllerFactory(project=project, name=f"VAV-{index}")

    assert list_names(lead, project, page=2) == ["VAV-25", "VAV-26"]


def test_queue_starts_with_the_longest_waiting_install(project, manager, technician):
    first = create_submitted_controller(project, technician, name="VAV-9")
    create_submitted_controller(project, technician, name="AHU-1")

    assert get_page(manager, "review", project).context["controller"] == first


def test_approval_reaches_devices(submitted_controller, manager, technician):
    post_review(manager, submitted_controller, "approve")

    assert pull_row(technician, "controllers", submitted_controller)["installStatus"] == "approved"


def test_review_from_the_queue_returns_to_it(project, submitted_controller, manager):
    response = post_review(manager, submitted_controller, "approve", is_from_queue="1")

    assert response["Location"] == get_page_url("review", project)


def test_rejection_needs_a_comment(submitted_controller, manager):
    response = post_review(manager, submitted_controller, "reject", comment=" ")

    assert "Add a comment" in response.text
    assert response.context["controller"].install_status == "submitted"


def test_rejection_returns_the_controller(submitted_controller, manager, technician):
    post_review(manager, submitted_controller, "reject", comment="Label photo is blurred")

    row = pull_row(technician, "controllers", submitted_controller)
    assert (row["installStatus"], row["isReturned"]) == ("in_progress", True)


def test_stale_page_cannot_approve_a_resubmission(submitted_controller, manager, lead, technician):
    seen_operation_id = submitted_controller.status_operation_id
    review_controller(submitted_controller, lead, "reject", "Redo")
    submit_controller(submitted_controller, technician)
    submitted_controller.status_operation_id = seen_operation_id

    response = post_review(manager, submitted_controller, "approve")

    assert "your change wasn’t saved" in response.text
    assert response.context["controller"].install_status == "submitted"


def test_comment_survives_a_conflict(submitted_controller, manager, lead):
    seen_operation_id = submitted_controller.status_operation_id
    review_controller(submitted_controller, lead, "approve")
    submitted_controller.status_operation_id = seen_operation_id

    assert "Loose wire" in post_review(manager, submitted_controller, "reject", comment="Loose wire").text
