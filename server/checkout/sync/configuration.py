from rest_framework import serializers

from checkout.models import MAX_DEVICE_INSTANCE, Controller, ObjectType, Point
from checkout.services.configuration import (
    delete_controllers,
    delete_points,
    import_controllers,
    import_points,
)
from common.serializers import CamelCaseSerializer, OptionalTextField
from projects.changes import MemberChange
from sync.registry import MAX_ROWS_PER_OPERATION, Operation, register_operation, register_table

register_table(
    "controllers",
    Controller,
    fields=[
        "external_id",
        "name",
        "model",
        "device_instance",
        "network_number",
        "ip_address",
        "mac_address",
        "floor",
        "location",
        "label_code",
        "equipment_type",
        "notes",
        "checklist_template_id",
        "assignee_id",
        "due_date",
        "install_status",
        "is_returned",
        "status_operation_id",
        "submission_id",
        "updated_at",
    ],
)

register_table(
    "points",
    Point,
    fields=[
        "controller_id",
        "external_id",
        "name",
        "object_type",
        "object_instance",
        "description",
        "units",
        "expected_value",
        "terminal",
        "signal_type",
        "state_texts",
        "tolerance",
        "is_protected",
        "check_status",
        "observed_value",
        "live_value",
        "na_reason",
        "checked_by_id",
        "checked_at",
        "status_operation_id",
    ],
    field_types={"state_texts": serializers.ListField(child=serializers.CharField(), allow_null=True)},
)


class ControllerConfigurationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    external_id = serializers.CharField(max_length=255)
    name = serializers.CharField(max_length=255)
    device_instance = serializers.IntegerField(min_value=0, max_value=MAX_DEVICE_INSTANCE)
    model = OptionalTextField(max_length=120)
    network_number = serializers.IntegerField(min_value=0, max_value=65534, required=False, allow_null=True)
    ip_address = OptionalTextField(max_length=64)
    mac_address = OptionalTextField(max_length=64)
    floor = OptionalTextField(max_length=64)
    location = OptionalTextField(max_length=255)
    label_code = OptionalTextField(max_length=120)
    equipment_type = OptionalTextField(max_length=120)


class PointConfigurationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    controller_id = serializers.UUIDField()
    external_id = serializers.CharField(max_length=255)
    name = serializers.CharField(max_length=255)
    object_type = serializers.ChoiceField(ObjectType.choices)
    object_instance = serializers.IntegerField(min_value=0, max_value=MAX_DEVICE_INSTANCE)
    description = OptionalTextField(max_length=500)
    units = OptionalTextField(max_length=64)
    expected_value = OptionalTextField(max_length=120)
    terminal = OptionalTextField(max_length=64)
    signal_type = OptionalTextField(max_length=120)
    state_texts = serializers.ListField(
        child=serializers.CharField(max_length=120, allow_blank=True),
        max_length=256,
        required=False,
        allow_null=True,
    )
    tolerance = OptionalTextField(max_length=32)
    is_protected = serializers.BooleanField(required=False)


class CreateControllersSerializer(CamelCaseSerializer):
    rows = serializers.ListField(child=ControllerConfigurationSerializer(), max_length=MAX_ROWS_PER_OPERATION)


class CreatePointsSerializer(CamelCaseSerializer):
    rows = serializers.ListField(child=PointConfigurationSerializer(), max_length=MAX_ROWS_PER_OPERATION)


class DeleteRecordsSerializer(CamelCaseSerializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_ROWS_PER_OPERATION)


@register_operation("controllers.create", CreateControllersSerializer)
def apply_create_controllers(change: MemberChange, operation: Operation) -> None:
    import_controllers(change, rows=operation.payload["rows"], changed_at=operation.changed_at)


@register_operation("points.create", CreatePointsSerializer)
def apply_create_points(change: MemberChange, operation: Operation) -> None:
    import_points(change, rows=operation.payload["rows"], changed_at=operation.changed_at)


@register_operation("controllers.delete", DeleteRecordsSerializer)
def apply_delete_controllers(change: MemberChange, operation: Operation) -> None:
    delete_controllers(change, controller_ids=operation.payload["ids"])


@register_operation("points.delete", DeleteRecordsSerializer)
def apply_delete_points(change: MemberChange, operation: Operation) -> None:
    delete_points(change, point_ids=operation.payload["ids"])
