from rest_framework import serializers

from checkout.models import ChecklistItemType, ChecklistResponse, InstallAction, InstallReview
from checkout.services.install_reviews import record_install_review
from checkout.services.responses import record_response
from common.serializers import CamelCaseSerializer, OptionalTextField
from projects.changes import MemberChange
from projects.statuses import StatusConflict
from punch.serializers import DefectSerializer
from sync.registry import Operation, register_operation, register_table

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


class SubmittedItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    type = serializers.ChoiceField(ChecklistItemType.choices)
    unit = serializers.CharField(allow_null=True)
    is_required = serializers.BooleanField()
    min_value = serializers.FloatField(allow_null=True)
    max_value = serializers.FloatField(allow_null=True)
    is_retired = serializers.BooleanField()


register_table(
    "installReviews",
    InstallReview,
    fields=["controller_id", "action", "comment", "items", "author_id", "created_at"],
    field_types={"items": SubmittedItemSerializer(many=True, allow_null=True)},
)


class CreateChecklistResponseSerializer(CamelCaseSerializer):
    controller_id = serializers.UUIDField()
    item_template_id = serializers.UUIDField()
    value = OptionalTextField(max_length=2000)
    note = OptionalTextField(max_length=2000)
    has_problem = serializers.BooleanField(required=False)
    defect = DefectSerializer(required=False)


class CreateInstallReviewSerializer(CamelCaseSerializer):
    controller_id = serializers.UUIDField()
    base_operation_id = serializers.UUIDField(allow_null=True)
    action = serializers.ChoiceField(InstallAction.choices)
    comment = OptionalTextField(max_length=2000)


@register_operation("checklistResponses.create", CreateChecklistResponseSerializer)
def apply_create_response(change: MemberChange, operation: Operation) -> None:
    record_response(change, operation_id=operation.id, answered_at=operation.changed_at, **operation.payload)


@register_operation("installReviews.create", CreateInstallReviewSerializer)
def apply_create_install_review(change: MemberChange, operation: Operation) -> StatusConflict | None:
    return record_install_review(
        change, operation_id=operation.id, created_at=operation.changed_at, **operation.payload
    )
