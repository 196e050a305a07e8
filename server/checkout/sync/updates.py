from rest_framework import serializers

from checkout.services.updates import update_controllers, update_point
from checkout.sync.configuration import ControllerConfigurationSerializer, PointConfigurationSerializer
from checkout.sync.serializers import PartialSerializer
from common.serializers import OptionalTextField
from projects.changes import MemberChange
from sync.registry import MAX_ROWS_PER_OPERATION, Operation, register_operation


class UpdateControllersSerializer(PartialSerializer, ControllerConfigurationSerializer):
    omitted_names = ("id",)
    required_names = ("ids",)

    ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ROWS_PER_OPERATION
    )
    notes = OptionalTextField(max_length=4000)
    checklist_template_id = serializers.UUIDField(allow_null=True)
    assignee_id = serializers.UUIDField(allow_null=True)
    due_date = serializers.DateField(allow_null=True)


class UpdatePointSerializer(PartialSerializer, PointConfigurationSerializer):
    omitted_names = ("id", "controllerId")


@register_operation("controllers.update", UpdateControllersSerializer)
def apply_update_controllers(change: MemberChange, operation: Operation) -> None:
    fields = dict(operation.payload)
    controller_ids = fields.pop("ids")
    update_controllers(change, controller_ids=controller_ids, fields=fields, changed_at=operation.changed_at)


@register_operation("points.update", UpdatePointSerializer)
def apply_update_point(change: MemberChange, operation: Operation) -> None:
    update_point(
        change, point_id=operation.record_id, fields=operation.payload, changed_at=operation.changed_at
    )
