"""Creates and resolves punch items from checklist answers.

A response has one item, which a recurring problem reopens, so every device derives the same ID.
"""

from datetime import datetime
from uuid import UUID

from checkout.models import ChecklistResponse
from projects.changes import MemberChange
from punch.models import OPEN_PUNCH_STATUSES, PunchItem, PunchSource, PunchStatus
from punch.rules import derive_automatic_punch_id
from punch.services.automatic import Defect
from punch.services.records import get_next_punch_number, save_as_open, set_punch_status


def report_checklist_problem(
    change: MemberChange,
    *,
    response: ChecklistResponse,
    defect: Defect,
    operation_id: UUID,
    changed_at: datetime,
) -> None:
    """Leave the item of `response` open, creating it from `defect` if there is none."""
    item_id = _derive_item_id(response)
    item = PunchItem.with_deleted.filter(project=change.project, id=item_id).first() or PunchItem(
        id=item_id,
        project=change.project,
        number=get_next_punch_number(change),
        controller_id=response.controller_id,
        checklist_response=response,
        title=defect["title"],
        description=defect["description"],
        source=PunchSource.CHECKLIST_FAIL,
        created_by=change.user,
        created_at=changed_at,
    )
    save_as_open(change, item=item, operation_id=operation_id, changed_at=changed_at)


def resolve_checklist_problem(
    change: MemberChange, *, response: ChecklistResponse, operation_id: UUID, changed_at: datetime
) -> None:
    """Resolve the item of `response`, if it has an open one."""
    item = PunchItem.objects.filter(
        project=change.project, id=_derive_item_id(response), status__in=OPEN_PUNCH_STATUSES
    ).first()
    if item:
        set_punch_status(
            change,
            item=item,
            status=PunchStatus.RESOLVED,
            operation_id=operation_id,
            changed_at=changed_at,
            is_automatic=True,
        )


def _derive_item_id(response: ChecklistResponse) -> UUID:
    return derive_automatic_punch_id(subject_id=response.id, base_operation_id=None)
