"""Reports, documents, team and settings."""

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from checkout.tests.factories import ControllerFactory
from documents.models import Document
from documents.tests.factories import build_pdf, create_document
from portal.tests.requests import get_message_text, get_page, post_form, pull_row
from projects.models import Invitation, ProjectMember
from reports.generation import generate_report
from reports.models import Report
from reports.tests.factories import ReportFactory


def test_generated_report_can_be_downloaded(project, manager):
    post_form(manager, "reports", project, kind="punch")
    generate_report(report_id=Report.objects.get().id)

    assert Report.objects.get().file_url in get_page(manager, "reports", project).text


@pytest.mark.parametrize(
    ("query", "expected_kinds"),
    [
        ({"q": "ahu"}, ["install"]),
        ({"kind": "punch"}, ["punch"]),
        ({"scope": "project"}, ["punch"]),
        ({"scope": "controller"}, ["install"]),
        ({"kind": "unknown"}, []),
    ],
)
def test_reports_are_filtered(project, manager, query, expected_kinds):
    ReportFactory(
        project=project, kind="install", controller=ControllerFactory(project=project, name="AHU-1")
    )
    ReportFactory(project=project, kind="punch")

    page = get_page(manager, "reports", project, **query).context["page"]

    assert [report.kind for report in page] == expected_kinds


def test_failed_report_can_be_retried(project, manager):
    post_form(manager, "retry-report", project, ReportFactory(project=project, kind="punch", state="failed"))

    assert Report.objects.get().state == "queued"


def test_document_is_titled_after_its_file(project, manager):
    post_form(manager, "documents", project, file=SimpleUploadedFile("VAV manual.pdf", build_pdf(["Text"])))

    assert pull_row(manager, "documents", Document.objects.get())["title"] == "VAV manual"


def test_file_that_is_not_a_pdf_is_refused_under_its_field(project, manager):
    response = post_form(manager, "documents", project, file=SimpleUploadedFile("notes.pdf", b"notes"))

    assert "isn't a PDF" in response.context["form"].errors["file"][0]


def test_document_is_deleted(project, manager):
    post_form(manager, "delete-document", project, create_document(project, manager))

    assert not Document.objects.exists()


def test_invitation_is_listed(project, manager):
    post_form(manager, "team", project, email="New@example.com", role="technician")

    assert "new@example.com" in get_page(manager, "team", project).text


def test_inviting_a_member_shows_an_error(project, manager):
    assert (
        "already on this team" in post_form(manager, "team", project, email=manager.email, role="lead").text
    )


def test_invitation_is_canceled(project, manager):
    post_form(manager, "team", project, email="new@example.com", role="technician")

    post_form(manager, "cancel-invitation", project, Invitation.objects.get())

    assert not Invitation.objects.exists()


def test_role_change_reaches_devices(project, manager, technician):
    member = ProjectMember.objects.get(user=technician)

    post_form(manager, "change-role", project, member, role="lead")

    assert pull_row(technician, "projectMembers", member)["role"] == "lead"


def test_only_lead_keeps_the_role(project, lead):
    response = post_form(lead, "change-role", project, ProjectMember.objects.get(user=lead), role="manager")

    assert "at least one lead" in get_message_text(response)


def test_settings_reach_devices(project, manager):
    post_form(manager, "settings", project, name="Tower B", bacnet_port=47809)

    row = pull_row(manager, "projects", project)
    assert (row["name"], row["bacnetPort"]) == ("Tower B", 47809)


def test_settings_follow_the_rules_of_the_api(project, manager):
    response = post_form(manager, "settings", project, name="A", bacnet_port=70000, bbmd_address="router")

    assert set(response.context["form"].errors) == {"bacnet_port", "bbmd_address"}


def test_closed_project_can_be_reopened(project, manager):
    post_form(manager, "change-project-status", project, status="closed")

    post_form(manager, "change-project-status", project, status="active")

    assert pull_row(manager, "projects", project)["status"] == "active"
