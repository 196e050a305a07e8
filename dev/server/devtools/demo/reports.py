"""Requested reports, and the verdicts that the report tests expect. The worker makes the PDFs."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from checkout.models import Point
from checkout.services.point_checks import Verdict, record_point_checks
from devtools.demo.building import add_building
from devtools.demo.team import Team
from projects.changes import open_member_change, open_system_change
from projects.models import Project
from reports.generation import INTERRUPTED_REASON
from reports.models import Report

CHECKED_POINT_COUNT = 10
VERDICTS_BY_POINT_NAME = {
    "SA-T": {
        "check_status": "fail",
        "defect": {"title": "SA-T reads 6 °F high", "description": "", "is_created_on_device": True},
    },
    "RA-CO2": {"check_status": "na", "na_reason": "Sensor is not in this contract"},
}


def add_partly_checked_air_handler(project: Project, team: Team) -> None:
    add_building(project, team, floor_count=1, vav_count=0)
    points = Point.objects.filter(project=project).order_by("object_type", "object_instance")
    _record_verdicts(project, team, list(points[:CHECKED_POINT_COUNT]))


def complete_first_box(project: Project, team: Team) -> None:
    _record_verdicts(project, team, list(Point.objects.filter(project=project, controller__name="VAV-1-1")))


def add_reports(project: Project, team: Team) -> None:
    options = {"project": project, "requested_by": team["lead"], "time_zone": "America/Chicago"}
    failure = {"state": "failed", "failure_reason": INTERRUPTED_REASON}
    now = timezone.now()
    with open_system_change(project_id=project.id) as change:
        change.save(Report(kind="install", created_at=now - timedelta(days=1), **options, **failure))
        change.save(Report(kind="labels", created_at=now - timedelta(minutes=2), **options))
        change.save(Report(kind="punch", created_at=now - timedelta(minutes=1), **options))


def _record_verdicts(project: Project, team: Team, points: list[Point]) -> None:
    verdicts = [
        Verdict(
            operation_id=uuid4(),
            checked_at=timezone.now(),
            point_id=point.id,
            base_operation_id=None,
            observed_value=point.expected_value,
            **VERDICTS_BY_POINT_NAME.get(point.name, {"check_status": "pass"}),
        )
        for point in points
    ]
    with open_member_change(project_id=project.id, user=team["technician"]) as change:
        record_point_checks(change, verdicts)
