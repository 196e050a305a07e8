from uuid import uuid4

import pytest

from accounts.tests.factories import create_api_client
from checkout.tests.factories import ControllerFactory
from common.tests.responses import read_streamed_body
from projects.models import Project
from projects.tests.factories import create_test_project
from reports.generation import generate_report
from reports.services import MAX_QUEUED_REPORTS_PER_MEMBER
from reports.tests.factories import ReportFactory
from reports.tests.pdf import queue_report
from sync.tests.requests import pull_changes


def post_report(user, project, **body):
    body = {"projectId": str(project.id), "kind": "point", **body}
    return create_api_client(user).post("/api/reports", body, format="json")


@pytest.fixture
def ready_report(project, lead):
    report = queue_report(project, lead)
    generate_report(report_id=report.id)
    return report


def test_request_returns_a_queued_report(project, manager):
    response = post_report(manager, project)

    assert (response.status_code, response.json()["state"], response.json()["fileUrl"]) == (
        202,
        "queued",
        None,
    )


def test_request_dispatches_after_commit(project, lead, send_task, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        report_id = post_report(lead, project).json()["id"]

    assert send_task.call_args.kwargs["args"] == [report_id]


def test_repeated_request_returns_the_same_queued_report(project, lead):
    assert post_report(lead, project).json()["id"] == post_report(lead, project).json()["id"]


def test_closed_project_allows_reports(project, technician):
    Project.objects.filter(id=project.id).update(status="closed")

    assert post_report(technician, project).status_code == 202


def test_non_member_cannot_request_a_report(project, non_member):
    assert post_report(non_member, project).status_code == 403


def test_controller_of_another_project_is_rejected(project, lead):
    controller = ControllerFactory(project=create_test_project(lead, name="Tower B"))

    assert post_report(lead, project, controllerId=str(controller.id)).status_code == 400


@pytest.mark.parametrize("body", [{"kind": "invoice"}, {"timeZone": "Mars/Olympus"}, {"timeZone": "../UTC"}])
def test_invalid_field_is_named_in_the_error(project, lead, body):
    response = post_report(lead, project, **body)

    assert (response.status_code, next(iter(body)) in response.json()["detail"]) == (400, True)


def test_labels_need_a_controller(project, lead):
    assert "Import controllers" in post_report(lead, project, kind="labels").json()["detail"]


def test_queue_is_limited_per_member(project, lead):
    ReportFactory.create_batch(
        MAX_QUEUED_REPORTS_PER_MEMBER, project=project, requested_by=lead, kind="punch"
    )

    assert "Wait for one to finish" in post_report(lead, project).json()["detail"]


def test_ready_report_has_a_file_url_that_serves_the_pdf(ready_report, technician):
    client = create_api_client(technician)
    file_url = client.get(f"/api/reports/{ready_report.id}").json()["fileUrl"]

    assert read_streamed_body(client.get(file_url)).startswith(b"%PDF")


def test_portal_session_can_read_the_file(ready_report, manager, client):
    client.force_login(manager)

    assert client.get(f"/api/reports/{ready_report.id}/file").status_code == 200


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("get", "/file"), ("post", "/retry")])
def test_non_member_gets_not_found(ready_report, non_member, method, suffix):
    send_request = getattr(create_api_client(non_member), method)

    assert send_request(f"/api/reports/{ready_report.id}{suffix}").status_code == 404


def test_unknown_report_is_not_found(lead):
    assert create_api_client(lead).get(f"/api/reports/{uuid4()}").status_code == 404


def test_failed_report_has_its_reason(project, lead):
    report = ReportFactory(project=project, state="failed", failure_reason="Storage is full.")

    assert (
        create_api_client(lead).get(f"/api/reports/{report.id}").json()["failureReason"] == "Storage is full."
    )


def test_retry_queues_a_failed_report(project, lead):
    report = ReportFactory(project=project, state="failed", failure_reason="Storage is full.")

    body = create_api_client(lead).post(f"/api/reports/{report.id}/retry").json()

    assert (body["state"], body["failureReason"]) == ("queued", None)


def test_retry_leaves_a_ready_report_unchanged(ready_report, lead):
    assert create_api_client(lead).post(f"/api/reports/{ready_report.id}/retry").json()["state"] == "ready"


def test_devices_pull_the_finished_state(project, lead):
    report = queue_report(project, lead)
    cursor = pull_changes(lead)["cursor"]

    generate_report(report_id=report.id)

    assert [row["state"] for row in pull_changes(lead, cursor)["rows"]["reports"]] == ["ready"]
