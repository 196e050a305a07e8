from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import CheckStatus, Point, PointCheck
from projects.changes import MemberChange
from projects.permissions import Action
from projects.statuses import StatusConflict
from punch.selectors import list_open_automatic_items
from punch.services.automatic import Defect, preserve_overruled_defect, track_point_check


@dataclass(frozen=True, kw_only=True)
class Verdict:
    operation_id: UUID
    checked_at: datetime
    point_id: UUID
    base_operation_id: UUID | None
    check_status: str
    observed_value: str | None = None
    live_value: str | None = None
    na_reason: str | None = None
    note: str | None = None
    tolerance: str | None = None
    steps: list[dict[str, Any]] | None = None
    defect: Defect | None = None


def record_point_checks(change: MemberChange, verdicts: Sequence[Verdict]) -> list[StatusConflict | None]:
    """Append `verdicts` to their points' histories in order, and return the conflict of each.

    A verdict sets its point's status only if its `base_operation_id` is current.
    """
    change.require(Action.RECORD_CHECKOUT)
    points = change.get_records(Point, [verdict.point_id for verdict in verdicts])
    # Only a verdict on one of these points can create or resolve a punch item.
    defective_point_ids = {
        *list_open_automatic_items(point_ids=list(points)).values_list("point_id", flat=True),
        *(verdict.point_id for verdict in verdicts if verdict.defect),
    }
    checks: list[PointCheck] = []
    conflicts: list[StatusConflict | None] = []
    for verdict in verdicts:
        _validate_verdict(verdict)
        point = points[verdict.point_id]
        check = _build_check(change, verdict=verdict, point=point)
        checks.append(check)
        if check.is_applied:
            copy_check_to_point(check, point)
            if point.id in defective_point_ids:
                track_point_check(change, check=check, defect=verdict.defect)
            conflicts.append(None)
        else:
            if verdict.defect:
                preserve_overruled_defect(change, check=check, defect=verdict.defect)
            conflicts.append(
                StatusConflict(server_status=point.check_status, changed_by_id=point.checked_by_id)
            )
    change.save_many(checks)
    change.save_many(list({check.point for check in checks if check.is_applied}))
    return conflicts


def _validate_verdict(verdict: Verdict) -> None:
    if verdict.check_status == CheckStatus.NA and not verdict.na_reason:
        raise ValidationError("N/A needs a reason.")
    if (verdict.check_status == CheckStatus.FAIL) != (verdict.defect is not None):
        raise ValidationError("defect is required when checkStatus is fail, and not allowed otherwise.")


def _build_check(change: MemberChange, *, verdict: Verdict, point: Point) -> PointCheck:
    return PointCheck(
        id=verdict.operation_id,
        project=change.project,
        point=point,
        base_operation_id=verdict.base_operation_id,
        check_status=verdict.check_status,
        observed_value=verdict.observed_value,
        live_value=verdict.live_value,
        na_reason=verdict.na_reason,
        note=verdict.note,
        tolerance=verdict.tolerance,
        steps=verdict.steps,
        is_applied=verdict.base_operation_id == point.status_operation_id,
        checked_by=change.user,
        checked_at=verdict.checked_at,
    )


def copy_check_to_point(check: PointCheck, point: Point) -> None:
    point.check_status = check.check_status
    point.observed_value = check.observed_value
    point.live_value = check.live_value
    point.na_reason = check.na_reason
    point.checked_by_id = check.checked_by_id
    point.checked_at = check.checked_at
    point.status_operation_id = check.id
