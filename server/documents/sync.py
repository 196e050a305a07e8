from rest_framework import serializers

from common.serializers import CamelCaseSerializer, EmptyPayloadSerializer
from documents.models import MAX_TITLE_LENGTH, Document
from documents.services import delete_document, rename_document
from projects.changes import MemberChange
from sync.registry import Operation, register_operation, register_table

register_table(
    "documents",
    Document,
    fields=["title", "byte_count", "page_count", "index_state", "index_failure", "created_at"],
)


class RenameDocumentSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)


@register_operation("documents.update", RenameDocumentSerializer)
def apply_rename(change: MemberChange, operation: Operation) -> None:
    rename_document(
        change,
        document_id=operation.record_id,
        title=operation.payload["title"],
        changed_at=operation.changed_at,
    )


@register_operation("documents.delete", EmptyPayloadSerializer)
def apply_delete(change: MemberChange, operation: Operation) -> None:
    delete_document(change, document_id=operation.record_id)
