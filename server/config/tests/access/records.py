"""A project with a row in every synced table, and the kinds of user that ask for it."""

from contextlib import contextmanager
from dataclasses import dataclass
from types import SimpleNamespace

from django.core.files.base import ContentFile
from django.db import transaction

from accounts.models import User
from accounts.services import create_session
from accounts.tests.factories import create_api_client
from assistant.services import ask_question
from checkout.models import PointCheck
from checkout.tests.checklist_factories import ChecklistItemFactory, ChecklistTemplateFactory
from checkout.tests.factories import ControllerFactory, PointFactory
from commands.tests.factories import CommandRecordFactory
from photos.tests.factories import create_uploaded_photo
from portal.tests.factories import add_records
from portal.tests.requests import create_browser, post_form
from projects.models import Project
from reports.tests.factories import ReportFactory

MEMBERS = {"technician", "lead", "manager"}
FIELD_ROLES = {"technician", "lead"}
SUPERVISORS = {"lead", "manager"}
# non_member and removed_member each lead another project. deactivated_lead signed in while active.
ACCOUNTS = MEMBERS | {"non_member", "removed_member"}
ACTORS = sorted(ACCOUNTS | {"anonymous", "deactivated_lead"})


@dataclass
class Actor:
    name: str
    user: User

    def __post_init__(self):
        self.access_token = create_session(user=self.user).access_token
        self.api_client = create_api_client(self.user)
        self.browser = create_browser(self.user)


def create_records(project, lead, technician):
    """Return the ID of one record of each kind, as text."""
    records = add_records(project, lead)
    template = ChecklistTemplateFactory(project=project)
    ChecklistItemFactory(template=template)
    item_template = ChecklistItemFactory(template=template)
    controller = ControllerFactory(project=project, checklist_template=template)
    ready_report = ReportFactory(project=project, state="ready")
    ready_report.file.save("report.pdf", ContentFile(b"%PDF-"))
    for status in ("in_progress", "resolved"):
        fields = {"to_status": status, "base_operation_id": records.item.status_operation_id or ""}
        post_form(lead, "change-punch-status", project, records.item, **fields)
        records.item.refresh_from_db()
    ask_question(user=lead, project_id=project.id, question="What is the supply voltage?")
    photo_fields = {"owner_type": "controller", "owner_id": controller.id, "taken_by": technician}
    records_by_name = {
        "project": project,
        "check": PointCheck.objects.filter(project=project).first(),
        "command": CommandRecordFactory(project=project, controller=controller, recorded_by=technician),
        "controller": controller,
        "document": records.document,
        "failed_report": records.report,
        "invitation": records.invitation,
        "item": records.item,
        "item_template": item_template,
        "member": records.member,
        "photo": create_uploaded_photo(project=project, **photo_fields),
        "point": PointFactory(project=project, controller=controller),
        "report": ready_report,
        "submitted_controller": records.controller,
        "template": template,
        "unused_template": ChecklistTemplateFactory(project=project),
        "user": records.member.user,
    }
    return SimpleNamespace(
        **{name: str(record.id) for name, record in records_by_name.items()},
        item_status=str(records.item.status_operation_id),
        submission=str(records.controller.status_operation_id),
    )


def get_project_version(project_id):
    return Project.objects.get(id=project_id).latest_version


@contextmanager
def roll_back_changes():
    """Let many cases share one set of records."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
