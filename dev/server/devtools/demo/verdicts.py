"""Point checkout so far: the two lowest floors are nearly done, and the third has begun."""

from datetime import timedelta
from uuid import uuid4

from django.db.models import Q
from django.utils import timezone

from checkout.models import Point
from checkout.services.point_checks import Verdict, record_point_checks
from devtools.demo.team import Team
from projects.changes import open_member_change
from projects.models import Project

FAILED_READINGS = {"AHU-3.MA-T": "-40", "VAV-2-4.DA-T": "91", "VAV-2-9.SA-F": "0", "VAV-3-2.ZN-T": "64"}


def add_verdicts(project: Project, team: Team) -> None:
    is_checked = (
        Q(controller__floor__in=["L1", "L2"])
        | Q(controller__device_instance__range=(3101, 3106))
        | Q(controller__name="AHU-3", object_type="AI", object_instance__lte=3)
    )
    points = list(
        Point.objects.filter(is_checked, project=project).order_by(
            "controller__floor", "-controller__device_instance", "object_type", "object_instance"
        )
    )
    handover_index = len(points) * 2 // 5
    for login, start_index, stop_index in [
        ("technician2", 0, handover_index),
        ("technician", handover_index, len(points)),
    ]:
        verdicts = [
            Verdict(
                operation_id=uuid4(),
                checked_at=timezone.now() - timedelta(hours=2) * (len(points) - index),
                point_id=points[index].id,
                base_operation_id=None,
                **_choose_verdict(points[index]),
            )
            for index in range(start_index, stop_index)
        ]
        with open_member_change(project_id=project.id, user=team[login]) as change:
            record_point_checks(change, verdicts)


def _choose_verdict(point: Point) -> dict[str, object]:
    reading = FAILED_READINGS.get(point.external_id)
    if reading:
        description = f"Expected: {point.expected_value} {point.units}\nObserved: {reading} {point.units}"
        defect = {
            "title": f"{point.name} failed checkout",
            "description": description,
            "is_created_on_device": True,
        }
        return {"check_status": "fail", "observed_value": reading, "defect": defect}
    if point.name == "RA-H":
        return {"check_status": "na", "na_reason": "Sensor deleted from the contract"}
    return {"check_status": "pass", **_build_evidence(point)}


def _build_evidence(point: Point) -> dict[str, object]:
    if point.object_type in ("AO", "BO"):
        labels = ["0 %", "50 %", "100 %"] if point.object_type == "AO" else point.state_texts or []
        return {"steps": [{"label": label, "liveValue": label, "isConfirmed": True} for label in labels]}
    tolerance = {"°F": "±1 °F", "ppm": "±75 ppm", "cfm": "±10 %", "in. w.c.": "±0.05 in. w.c."}.get(
        point.units or ""
    )
    live_value = point.expected_value
    if live_value and tolerance:
        live_value = f"{float(live_value) * 1.004:.3g} {point.units}"
    return {"observed_value": point.expected_value, "live_value": live_value, "tolerance": tolerance}
