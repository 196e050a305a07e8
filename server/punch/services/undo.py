from checkout.models import CheckStatus, PointCheck
from photos.models import Photo
from projects.changes import MemberChange
from punch.models import PunchItem, PunchSource, PunchStatus, PunchStatusChange
from punch.rules import derive_automatic_punch_id, derive_status_change_id
from punch.selectors import find_open_automatic_item
from punch.services.records import set_punch_status


def reverse_punch_transition(change: MemberChange, *, undone_check: PointCheck, undo: PointCheck) -> None:
    items = PunchItem.objects.filter(point=undone_check.point_id, source=PunchSource.POINT_FAIL)
    if undone_check.check_status == CheckStatus.FAIL:
        item_id = derive_automatic_punch_id(
            subject_id=undone_check.point_id, base_operation_id=undone_check.base_operation_id
        )
        if created_item := items.filter(id=item_id).first():
            _withdraw_item(change, item=created_item, undone_check=undone_check)
    elif resolved_item := items.filter(
        status=PunchStatus.RESOLVED, status_operation_id=undone_check.id
    ).first():
        resolution_id = derive_status_change_id(punch_item_id=resolved_item.id, operation_id=undone_check.id)
        if find_open_automatic_item(point_id=undone_check.point_id):
            resolved_item.source = PunchSource.MANUAL
        set_punch_status(
            change,
            item=resolved_item,
            status=PunchStatusChange.objects.get(id=resolution_id).from_status,
            operation_id=undo.id,
            changed_at=undo.checked_at,
            is_automatic=True,
        )


def _withdraw_item(change: MemberChange, *, item: PunchItem, undone_check: PointCheck) -> None:
    """Delete the item of an undone Fail. If anyone has added to it, it stays as a manual item."""
    fails_sharing_item = PointCheck.objects.filter(
        point=undone_check.point_id,
        base_operation_id=undone_check.base_operation_id,
        check_status=CheckStatus.FAIL,
    )
    has_additions = (
        item.field_timestamps
        or item.status_operation_id
        or item.comments.exists()
        or Photo.objects.filter(owner_id=item.id).exists()
        or fails_sharing_item.count() > 1
    )
    if has_additions:
        item.source = PunchSource.MANUAL
        change.save(item)
    else:
        change.delete_many([item])
