"""Creates and resolves punch items from point verdicts."""

from typing import TypedDict
from uuid import UUID

from checkout.models import CheckStatus, PointCheck
from projects.changes import MemberChange
from punch.models import PunchItem, PunchSource, PunchStatus
from punch.rules import derive_automatic_punch_id, get_automatic_punch_action
from punch.selectors import find_open_automatic_item
from punch.services.records import get_next_punch_number, save_as_open, set_punch_status


class Defect(TypedDict):
    """The text of the punch item for a Fail or a checklist problem."""

    title: str
    description: str
    # True if the device saw no open item and made its own, which may already have photos and comments.
    is_created_on_device: bool


def track_point_check(change: MemberChange, *, check: PointCheck, defect: Defect | None) -> None:
    open_item = find_open_automatic_item(point_id=check.point_id)
    action = get_automatic_punch_action(
        check_status=check.check_status, has_open_automatic_item=open_item is not None
    )
    if open_item and action == "resolve":
        set_punch_status(
            change,
            item=open_item,
            status=PunchStatus.RESOLVED,
            operation_id=check.id,
            changed_at=check.checked_at,
            is_automatic=True,
        )
    elif defect and action == "create":
        _ensure_open_item(change, check=check, defect=defect, source=PunchSource.POINT_FAIL)
    elif defect and defect["is_created_on_device"] and open_item and open_item.id != _derive_item_id(check):
        # A point has at most one open automatic item, so the device's second one is kept as manual.
        _ensure_open_item(change, check=check, defect=defect, source=PunchSource.MANUAL)


def preserve_overruled_defect(change: MemberChange, *, check: PointCheck, defect: Defect) -> None:
    """Keep an open item for a Fail that lost a conflict, so that its defect does not vanish."""
    if check.point.check_status == CheckStatus.FAIL:
        track_point_check(change, check=check, defect=defect)
    else:
        _ensure_open_item(change, check=check, defect=defect, source=PunchSource.MANUAL)


def _derive_item_id(check: PointCheck) -> UUID:
    return derive_automatic_punch_id(subject_id=check.point_id, base_operation_id=check.base_operation_id)


def _ensure_open_item(
    change: MemberChange, *, check: PointCheck, defect: Defect, source: PunchSource
) -> None:
    item_id = _derive_item_id(check)
    item = PunchItem.with_deleted.filter(project=change.project, id=item_id).first() or PunchItem(
        id=item_id,
        project=change.project,
        number=get_next_punch_number(change),
        controller_id=check.point.controller_id,
        point=check.point,
        title=defect["title"],
        description=defect["description"],
        created_by=change.user,
        created_at=check.checked_at,
    )
    item.source = source
    save_as_open(change, item=item, operation_id=check.id, changed_at=check.checked_at)
