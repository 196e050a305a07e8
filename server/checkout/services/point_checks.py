from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import CheckStatus, Point, PointCheck
from projects.changes import MemberChange
from projects.permissions import Action
from projects.statuses import StatusConflict
from punch.services.automatic import Defect, preserve_overruled_defect, track_point_check


def record_point_check(
    change: MemberChange,
    *,
    operation_id: UUID,
    checked_at: datetime,
    point_id: UUID,
    base_operation_id: UUID | None,
    check_status: str,
    observed_value: str | None = None,
    live_value: str | None = None,
    na_reason: str | None = None,
    note: str | None = None,
    tolerance: str | None = None,
    steps: list[dict[str, Any]] | None = None,
    defect: Defect | None = None,
) -> StatusConflict | None:
    """Append a verdict to the point's history. It sets the status only if `base_operation_id` is current."""
    change.require(Action.RECORD_CHECKOUT)
    if check_status == CheckStatus.NA and not na_reason:
        raise ValidationError("N/A needs a reason.")
    if (check_status == CheckStatus.FAIL) != (defect is not None):
        raise ValidationError("defect is required when checkStatus is fail, and not allowed otherwise.")

    point = change.get_record(Point, point_id)
    check = PointCheck(
        id=operation_id,
        project=change.project,
        point=point,
        base_operation_id=base_operation_id,
        check_status=check_status,
        observed_value=observed_value,
        live_value=live_value,
        na_reason=na_reason,
        note=note,
        tolerance=tolerance,
        steps=steps,
        is_applied=base_operation_id == point.status_operation_id,
        checked_by=change.user,
        checked_at=checked_at,
    )
    change.save(check)

    if not check.is_applied:
        if defect:
            preserve_overruled_defect(change, check=check, defect=defect)
        return StatusConflict(server_status=point.check_status, changed_by_id=point.checked_by_id)

    copy_check_to_point(check, point)
    change.save(point)
    track_point_check(change, check=check, defect=defect)
    return None


def copy_check_to_point(check: PointCheck, point: Point) -> None:
    point.check_status = check.check_status
    point.observed_value = check.observed_value
    point.live_value = check.live_value
    point.na_reason = check.na_reason
    point.checked_by_id = check.checked_by_id
    point.checked_at = check.checked_at
    point.status_operation_id = check.id
