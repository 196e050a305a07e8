"""Writes shared by manual and automatic punch items. Callers check permission and transitions."""

from datetime import datetime
from uuid import UUID

from django.db.models import Max

from projects.changes import MemberChange, ProjectChange
from punch.models import OPEN_PUNCH_STATUSES, PunchItem, PunchStatus, PunchStatusChange
from punch.rules import derive_status_change_id


def get_next_punch_number(change: ProjectChange) -> int:
    items = PunchItem.with_deleted.filter(project=change.project)
    highest_number: int = items.aggregate(highest=Max("number", default=0))["highest"]
    return highest_number + 1


def set_punch_status(
    change: MemberChange,
    *,
    item: PunchItem,
    status: str,
    operation_id: UUID,
    changed_at: datetime,
    is_automatic: bool,
) -> None:
    change.save(
        PunchStatusChange(
            id=derive_status_change_id(punch_item_id=item.id, operation_id=operation_id),
            project=change.project,
            punch_item=item,
            from_status=item.status,
            to_status=status,
            is_automatic=is_automatic,
            author=change.user,
            created_at=changed_at,
        )
    )
    item.status = status
    item.status_operation_id = operation_id
    change.save(item)


def save_as_open(change: MemberChange, *, item: PunchItem, operation_id: UUID, changed_at: datetime) -> None:
    """Save the item of a failed check, reopening it if it is resolved or closed."""
    item.is_deleted = False
    if item.status in OPEN_PUNCH_STATUSES:
        change.save(item)
    else:
        set_punch_status(
            change,
            item=item,
            status=PunchStatus.REOPENED,
            operation_id=operation_id,
            changed_at=changed_at,
            is_automatic=True,
        )
