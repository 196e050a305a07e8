from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from punch.models import OPEN_PUNCH_STATUSES, PunchItem, PunchSource, PunchStatusChange
from punch.rules import derive_status_change_id


def list_open_automatic_items(*, point_ids: Sequence[UUID]) -> QuerySet[PunchItem]:
    return PunchItem.objects.filter(
        point_id__in=point_ids, source=PunchSource.POINT_FAIL, status__in=OPEN_PUNCH_STATUSES
    )


def find_open_automatic_item(*, point_id: UUID) -> PunchItem | None:
    return list_open_automatic_items(point_ids=[point_id]).first()


def get_status_author_id(*, item: PunchItem) -> UUID:
    """Return the ID of the user who set the current status of `item`."""
    if item.status_operation_id is None:
        return item.created_by_id
    change_id = derive_status_change_id(punch_item_id=item.id, operation_id=item.status_operation_id)
    return PunchStatusChange.objects.get(id=change_id).author_id
