from reports.models import Report
from sync.registry import register_table

register_table(
    "reports",
    Report,
    fields=[
        "kind",
        "controller_id",
        "requested_by_id",
        "created_at",
        "state",
        "is_waiting_for_photos",
        "failure_reason",
        "page_count",
        "generated_at",
    ],
)
