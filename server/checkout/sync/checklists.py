from checkout.models import ChecklistItemTemplate, ChecklistResponse, ChecklistTemplate, InstallReview
from sync.registry import register_table

register_table("checklistTemplates", ChecklistTemplate, fields=["name"])

register_table(
    "checklistItemTemplates",
    ChecklistItemTemplate,
    fields=[
        "template_id",
        "order",
        "label",
        "type",
        "unit",
        "is_required",
        "instructions",
        "min_value",
        "max_value",
        "document_id",
        "document_page",
    ],
)

register_table(
    "checklistResponses",
    ChecklistResponse,
    fields=[
        "controller_id",
        "item_template_id",
        "value",
        "note",
        "has_problem",
        "answered_by_id",
        "answered_at",
    ],
)

register_table(
    "installReviews", InstallReview, fields=["controller_id", "action", "comment", "author_id", "created_at"]
)
