from collections.abc import Sequence

from rest_framework import serializers

from checkout.models import CheckStatus, PointCheck
from checkout.services.point_checks import Verdict, record_point_checks
from checkout.services.undo_point_check import undo_point_check
from common.serializers import CamelCaseSerializer, OptionalTextField
from projects.changes import MemberChange
from projects.statuses import StatusConflict
from punch.serializers import DefectSerializer
from sync.registry import Operation, register_batch_operation, register_operation, register_table


class StrokeStepSerializer(serializers.Serializer[None]):
    """Stored as JSON and pulled unchanged, so its names are already camelCase."""

    label = serializers.CharField(max_length=120)  # type: ignore[assignment]
    liveValue = serializers.CharField(max_length=120, allow_null=True)  # noqa: N815
    isConfirmed = serializers.BooleanField()  # noqa: N815


register_table(
    "pointChecks",
    PointCheck,
    fields=[
        "point_id",
        "base_operation_id",
        "check_status",
        "observed_value",
        "live_value",
        "na_reason",
        "note",
        "tolerance",
        "steps",
        "is_applied",
        "is_undo",
        "checked_by_id",
        "checked_at",
    ],
    field_types={"steps": StrokeStepSerializer(many=True, allow_null=True)},
)


class CreatePointCheckSerializer(CamelCaseSerializer):
    point_id = serializers.UUIDField()
    base_operation_id = serializers.UUIDField(allow_null=True)
    check_status = serializers.ChoiceField([CheckStatus.PASS, CheckStatus.FAIL, CheckStatus.NA])
    observed_value = OptionalTextField(max_length=120)
    live_value = OptionalTextField(max_length=120)
    na_reason = OptionalTextField(max_length=500)
    note = OptionalTextField(max_length=2000)
    tolerance = OptionalTextField(max_length=100)
    steps = serializers.ListField(
        child=StrokeStepSerializer(), max_length=300, required=False, allow_null=True
    )
    defect = DefectSerializer(required=False)


@register_batch_operation("pointChecks.create", CreatePointCheckSerializer)
def apply_create_point_checks(
    change: MemberChange, operations: Sequence[Operation]
) -> list[StatusConflict | None]:
    verdicts = [
        Verdict(operation_id=operation.id, checked_at=operation.changed_at, **operation.payload)
        for operation in operations
    ]
    return record_point_checks(change, verdicts)


class UndoPointCheckSerializer(CamelCaseSerializer):
    undone_check_id = serializers.UUIDField()


@register_operation("pointChecks.undo", UndoPointCheckSerializer)
def apply_undo_point_check(change: MemberChange, operation: Operation) -> StatusConflict | None:
    return undo_point_check(
        change, operation_id=operation.id, undone_at=operation.changed_at, **operation.payload
    )
