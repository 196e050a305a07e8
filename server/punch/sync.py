from projects.changes import MemberChange
from projects.statuses import StatusConflict
from punch.models import PunchComment, PunchItem, PunchStatusChange
from punch.serializers import (
    CreatePunchCommentSerializer,
    CreatePunchItemSerializer,
    CreatePunchStatusChangeSerializer,
    UpdatePunchItemSerializer,
)
from punch.services.items import add_punch_comment, change_punch_status, create_punch_item, update_punch_item
from sync.registry import Operation, register_operation, register_table

register_table(
    "punchItems",
    PunchItem,
    fields=[
        "number",
        "controller_id",
        "point_id",
        "checklist_response_id",
        "title",
        "description",
        "priority",
        "trade",
        "assignee_id",
        "due_date",
        "source",
        "status",
        "status_operation_id",
        "created_by_id",
        "created_at",
    ],
)

register_table("punchComments", PunchComment, fields=["punch_item_id", "text", "author_id", "created_at"])

register_table(
    "punchStatusChanges",
    PunchStatusChange,
    fields=["punch_item_id", "from_status", "to_status", "is_automatic", "author_id", "created_at"],
)


@register_operation("punchItems.create", CreatePunchItemSerializer)
def apply_create_punch_item(change: MemberChange, operation: Operation) -> None:
    create_punch_item(
        change, punch_item_id=operation.record_id, fields=operation.payload, created_at=operation.changed_at
    )


@register_operation("punchItems.update", UpdatePunchItemSerializer)
def apply_update_punch_item(change: MemberChange, operation: Operation) -> None:
    update_punch_item(
        change, punch_item_id=operation.record_id, fields=operation.payload, changed_at=operation.changed_at
    )


@register_operation("punchComments.create", CreatePunchCommentSerializer)
def apply_create_punch_comment(change: MemberChange, operation: Operation) -> None:
    add_punch_comment(
        change, comment_id=operation.record_id, created_at=operation.changed_at, **operation.payload
    )


@register_operation("punchStatusChanges.create", CreatePunchStatusChangeSerializer)
def apply_create_punch_status_change(change: MemberChange, operation: Operation) -> StatusConflict | None:
    return change_punch_status(
        change, operation_id=operation.id, changed_at=operation.changed_at, **operation.payload
    )
