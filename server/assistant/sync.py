from assistant.models import AssistantMessage
from assistant.serializers import CitationSerializer
from sync.registry import register_table

register_table(
    "assistantMessages",
    AssistantMessage,
    fields=["controller_id", "role", "text", "answer_kind", "citations", "created_at"],
    field_types={"citations": CitationSerializer(many=True)},
    owner_field="user",
)
