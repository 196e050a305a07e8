from datetime import datetime
from uuid import UUID

from checkout.models import CheckStatus, PointCheck
from checkout.services.point_checks import copy_check_to_point
from projects.changes import MemberChange
from projects.permissions import Action
from projects.statuses import StatusConflict
from punch.services.undo import reverse_punch_transition

RESTORED_FIELDS = ["check_status", "observed_value", "live_value", "na_reason", "note", "tolerance", "steps"]


def undo_point_check(
    change: MemberChange, *, operation_id: UUID, undone_check_id: UUID, undone_at: datetime
) -> StatusConflict | None:
    """Append a history entry that restores the status before `undone_check_id`, if that is still current."""
    change.require(Action.RECORD_CHECKOUT)
    undone_check = change.get_record(PointCheck, undone_check_id)
    point = undone_check.point
    if point.status_operation_id != undone_check.id:
        return StatusConflict(server_status=point.check_status, changed_by_id=point.checked_by_id)

    previous_verdict = _find_previous_verdict(undone_check)
    source = previous_verdict or PointCheck(check_status=CheckStatus.UNCHECKED)
    undo = PointCheck(
        id=operation_id,
        project=change.project,
        point=point,
        base_operation_id=undone_check.id,
        is_undo=True,
        checked_by=change.user,
        checked_at=undone_at,
        **{name: getattr(source, name) for name in RESTORED_FIELDS},
    )
    change.save(undo)

    copy_check_to_point(source, point)
    point.status_operation_id = undo.id
    change.save(point)
    reverse_punch_transition(change, undone_check=undone_check, undo=undo)
    return None


def _find_previous_verdict(check: PointCheck) -> PointCheck | None:
    """Return the verdict that was in force before `check`, skipping verdicts that were undone."""
    previous = PointCheck.objects.get(id=check.base_operation_id) if check.base_operation_id else None
    if previous and previous.is_undo and previous.base_operation_id:
        return _find_previous_verdict(PointCheck.objects.get(id=previous.base_operation_id))
    return previous
