"""Names near their length limits, which the screenshots check for clipping."""

from uuid import uuid4

from django.utils import timezone

from checkout.models import Controller, Point
from devtools.demo.team import Team
from documents.models import Document
from projects.changes import open_member_change
from projects.models import Project
from punch.services.items import add_punch_comment, create_punch_item


def lengthen_names(project: Project, team: Team) -> None:
    """Append to each name, so that a test can still find it by its start."""
    for user in team.values():
        user.display_name += "-Vanderbilt de la Fuente y Castellanos"
        user.save()
    with open_member_change(project_id=project.id, user=team["lead"]) as change:
        change.project.name += " Outpatient Pavilion and Central Utility Plant, Phase 2B Renovation"
        change.project.site_name += ", North Parcel, 1200 Commonwealth Avenue"
        change.save(change.project)
        for controller in Controller.objects.filter(project=project):
            controller.name += "_NORTH_WING_OPERATING_SUITE_SUPPLY"
            change.save(controller)
        for point in Point.objects.filter(project=project):
            point.name += "_DOWNSTREAM_OF_PREHEAT_COIL"
            change.save(point)
        for document in Document.objects.filter(project=project):
            document.title += ", with wiring diagrams and sequences (approved submittal, revision C)"
            change.save(document)


def add_long_punch_item(project: Project, team: Team) -> None:
    point = Point.objects.filter(project=project).earliest("version")
    fields = {
        "title": (
            "Chilled water valve actuator is mounted upside down under the drain pan and cannot be reached "
            "without removing the ceiling grid"
        ),
        "priority": "critical",
        "trade": "General contractor",
        "assignee_id": team["technician"].id,
        "due_date": timezone.localdate(),
        "controller_id": point.controller_id,
        "point_id": point.id,
    }
    with open_member_change(project_id=project.id, user=team["lead"]) as change:
        item = create_punch_item(change, punch_item_id=uuid4(), fields=fields, created_at=timezone.now())
        text = "See https://submittals.example.com/valve_actuator_mounting_detail_revision_c.pdf"
        add_punch_comment(
            change, comment_id=uuid4(), punch_item_id=item.id, text=text, created_at=timezone.now()
        )
