from datetime import timedelta
from types import SimpleNamespace

from django.utils import timezone

from checkout.tests.checklist_factories import review_controller, submit_controller
from checkout.tests.factories import ControllerFactory, PointFactory
from commands.tests.factories import CommandRecordFactory
from documents.tests.factories import create_document
from photos.tests.factories import create_uploaded_photo
from portal.tests.requests import post_form
from projects.models import Invitation, ProjectMember, Role
from projects.tests.factories import add_member
from punch.models import PunchItem
from punch.tests.factories import PunchItemFactory
from reports.tests.factories import ReportFactory
from sync.tests.requests import build_verdict, push_operations


def get_relative_date(day_count):
    return timezone.localdate() + timedelta(days=day_count)


def create_submitted_controller(project, technician, **fields):
    controller = ControllerFactory(project=project, **fields)
    submit_controller(controller, technician)
    controller.refresh_from_db()
    return controller


def create_approved_controller(project, lead, **fields):
    controller = create_submitted_controller(project, lead, **fields)
    review_controller(controller, lead, "approve")
    controller.refresh_from_db()
    return controller


def add_records(project, lead, *, text="Sample", controller=None, item=None):
    """Add a record of every kind that the portal shows, each holding `text`."""
    technician = add_member(project, Role.TECHNICIAN)
    technician.display_name = text
    technician.save()
    fields = {"floor": text, "location": text, "assignee": technician, "due_date": get_relative_date(-1)}
    new_controller = create_submitted_controller(project, technician, name=text, **fields)
    create_approved_controller(project, lead, **fields)
    controller = controller or new_controller
    for check_status in ("pass", "fail"):
        point = PointFactory(project=project, controller=controller, name=text)
        push_operations(technician, build_verdict(point, check_status, note=text))
    new_item = PunchItemFactory(
        number=PunchItem.objects.count() + 1,
        project=project,
        controller=controller,
        title=text,
        description=text,
        trade=text,
        assignee=technician,
    )
    item = item or new_item
    post_form(technician, "comment-on-punch-item", project, item, text=text)
    create_uploaded_photo(project=project, owner_type="punch", owner_id=item.id, taken_by=technician)
    CommandRecordFactory(project=project, controller=controller, recorded_by=technician, point_name=text)
    post_form(lead, "team", project, email=f"invited.{technician.email}", role="manager")
    return SimpleNamespace(
        controller=controller,
        item=item,
        member=ProjectMember.objects.get(project=project, user=technician),
        invitation=Invitation.objects.filter(project=project).first(),
        report=ReportFactory(project=project, controller=controller, kind="install", state="failed"),
        document=create_document(project, lead, title=text),
    )
