"""What members do to punch items, from the app or the portal."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import PointCheck
from projects.changes import MemberChange, set_newer_fields
from projects.permissions import Action
from projects.statuses import StatusConflict
from punch.models import MAX_COMMENT_LENGTH, PunchComment, PunchItem, PunchSource, PunchStatus
from punch.rules import get_punch_transitions
from punch.selectors import find_open_automatic_item, get_status_author_id
from punch.services.fields import LINK_FIELDS, PLANNING_FIELDS, clean_punch_fields, clean_required_text
from punch.services.records import get_next_punch_number, set_punch_status


def create_punch_item(
    change: MemberChange, *, punch_item_id: UUID, fields: Mapping[str, Any], created_at: datetime
) -> PunchItem:
    """Create a manual item. `fields` needs `title`; see `clean_punch_fields` for the others."""
    change.require(Action.EDIT_PUNCH_ITEM)
    item = PunchItem(
        id=punch_item_id,
        project=change.project,
        number=get_next_punch_number(change),
        created_by=change.user,
        created_at=created_at,
        **clean_punch_fields(change, {"title": "", **fields}),
    )
    change.save(item)
    return item


def update_punch_item(
    change: MemberChange, *, punch_item_id: UUID, fields: Mapping[str, Any], changed_at: datetime
) -> PunchItem:
    """Set the changed `fields`. A manager may set only `PLANNING_FIELDS`."""
    if not (fields.keys() <= PLANNING_FIELDS and change.is_allowed(Action.ASSIGN_WORK)):
        change.require(Action.EDIT_PUNCH_ITEM)
    item = change.get_record(PunchItem, punch_item_id)
    if item.source != PunchSource.MANUAL and fields.keys() & LINK_FIELDS:
        raise ValidationError("An automatic punch item stays linked to the check that raised it.")
    set_newer_fields(item, clean_punch_fields(change, fields), changed_at=changed_at)
    change.save(item)
    return item


def add_punch_comment(
    change: MemberChange, *, comment_id: UUID, punch_item_id: UUID, text: str, created_at: datetime
) -> PunchComment:
    change.require(Action.COMMENT_ON_PUNCH_ITEM)
    comment = PunchComment(
        id=comment_id,
        project=change.project,
        punch_item=change.get_record(PunchItem, punch_item_id),
        text=clean_required_text(text, label="comment", max_length=MAX_COMMENT_LENGTH),
        author=change.user,
        created_at=created_at,
    )
    change.save(comment)
    return comment


def change_punch_status(
    change: MemberChange,
    *,
    operation_id: UUID,
    punch_item_id: UUID,
    base_operation_id: UUID | None,
    to_status: str,
    changed_at: datetime,
) -> StatusConflict | None:
    """Set `to_status` if `base_operation_id` is the item's current `status_operation_id`."""
    item = change.get_record(PunchItem, punch_item_id)
    action = get_punch_transitions(from_status=item.status).get(to_status)
    if base_operation_id != item.status_operation_id or (action is None and _is_set_by_undo(item)):
        return StatusConflict(server_status=item.status, changed_by_id=get_status_author_id(item=item))
    if action is None:
        raise ValidationError(
            f"This punch item is {item.get_status_display().lower()}, so it can't move to that status."
        )
    change.require(action)

    if to_status == PunchStatus.REOPENED and _has_open_automatic_sibling(item):
        # A point has at most one open automatic item.
        item.source = PunchSource.MANUAL
    set_punch_status(
        change,
        item=item,
        status=to_status,
        operation_id=operation_id,
        changed_at=changed_at,
        is_automatic=False,
    )
    return None


def _is_set_by_undo(item: PunchItem) -> bool:
    """An Undo restores the status in the server's history, which can differ from what its device showed."""
    operation_id = item.status_operation_id
    return operation_id is not None and PointCheck.objects.filter(id=operation_id, is_undo=True).exists()


def _has_open_automatic_sibling(item: PunchItem) -> bool:
    return item.point_id is not None and find_open_automatic_item(point_id=item.point_id) is not None
