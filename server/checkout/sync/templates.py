from django.db.models import F
from rest_framework import serializers

from checkout.models import ChecklistItemTemplate, ChecklistItemType, ChecklistTemplate
from checkout.services import templates
from checkout.sync.serializers import PartialSerializer
from common.serializers import CamelCaseSerializer, EmptyPayloadSerializer, OptionalTextField
from projects.changes import MemberChange
from sync.registry import MAX_ROWS_PER_OPERATION, Operation, register_operation, register_table

MAX_LIMIT_MAGNITUDE = 1e15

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
    annotations={"is_removed": F("is_deleted")},
    field_types={"is_removed": serializers.BooleanField()},
    has_tombstone_rows=True,
)


class LimitField(serializers.FloatField):
    def __init__(self) -> None:
        super().__init__(
            min_value=-MAX_LIMIT_MAGNITUDE, max_value=MAX_LIMIT_MAGNITUDE, required=False, allow_null=True
        )


class ChecklistItemFieldsSerializer(CamelCaseSerializer):
    order = serializers.IntegerField(min_value=0, max_value=1_000_000)
    label = serializers.CharField(max_length=200)  # type: ignore[assignment]
    type = serializers.ChoiceField(ChecklistItemType.choices)
    unit = OptionalTextField(max_length=32)
    is_required = serializers.BooleanField()
    instructions = OptionalTextField(max_length=2000)
    min_value = LimitField()
    max_value = LimitField()
    document_id = serializers.UUIDField(required=False, allow_null=True)
    document_page = serializers.IntegerField(min_value=1, max_value=100_000, required=False, allow_null=True)


class NewTemplateItemSerializer(ChecklistItemFieldsSerializer):
    id = serializers.UUIDField()


class CreateChecklistTemplateSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=120)
    items = serializers.ListField(
        child=NewTemplateItemSerializer(), max_length=templates.MAX_ITEMS_PER_TEMPLATE, required=False
    )


class UpdateChecklistTemplateSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=120, required=False)
    item_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ROWS_PER_OPERATION, required=False
    )


class CreateChecklistItemSerializer(ChecklistItemFieldsSerializer):
    template_id = serializers.UUIDField()


class UpdateChecklistItemSerializer(PartialSerializer, ChecklistItemFieldsSerializer):
    pass


@register_operation("checklistTemplates.create", CreateChecklistTemplateSerializer)
def apply_create_template(change: MemberChange, operation: Operation) -> None:
    templates.create_template(change, template_id=operation.record_id, **operation.payload)


@register_operation("checklistTemplates.update", UpdateChecklistTemplateSerializer)
def apply_update_template(change: MemberChange, operation: Operation) -> None:
    templates.update_template(
        change, template_id=operation.record_id, changed_at=operation.changed_at, **operation.payload
    )


@register_operation("checklistTemplates.delete", EmptyPayloadSerializer)
def apply_delete_template(change: MemberChange, operation: Operation) -> None:
    templates.delete_template(change, template_id=operation.record_id)


@register_operation("checklistItemTemplates.create", CreateChecklistItemSerializer)
def apply_create_item(change: MemberChange, operation: Operation) -> None:
    templates.create_item(change, item_id=operation.record_id, **operation.payload)


@register_operation("checklistItemTemplates.update", UpdateChecklistItemSerializer)
def apply_update_item(change: MemberChange, operation: Operation) -> None:
    templates.update_item(
        change, item_id=operation.record_id, fields=operation.payload, changed_at=operation.changed_at
    )


@register_operation("checklistItemTemplates.delete", EmptyPayloadSerializer)
def apply_delete_item(change: MemberChange, operation: Operation) -> None:
    templates.delete_item(change, item_id=operation.record_id)
