from punch.models import PunchComment, PunchItem, PunchStatusChange
from sync.registry import register_table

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
