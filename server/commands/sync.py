from rest_framework import serializers

from checkout.models import ObjectType
from checkout.models.controllers import MAX_DEVICE_INSTANCE
from commands.models import MAX_COMMAND_PRIORITY, MIN_COMMAND_PRIORITY, CommandEvent, CommandRecord
from commands.services import record_command_event
from common.serializers import CamelCaseSerializer, TimestampField
from projects.changes import MemberChange
from sync.registry import Operation, register_operation, register_table

register_table(
    "commandRecords",
    CommandRecord,
    fields=[
        "event",
        "previous_record_id",
        "controller_id",
        "object_type",
        "object_instance",
        "point_name",
        "value",
        "value_text",
        "priority",
        "original_value",
        "recorded_by_id",
        "recorded_at",
    ],
)


class CreateCommandRecordSerializer(CamelCaseSerializer):
    event = serializers.ChoiceField(CommandEvent.choices)
    previous_record_id = serializers.UUIDField(allow_null=True)
    controller_id = serializers.UUIDField()
    object_type = serializers.ChoiceField(ObjectType.choices)
    object_instance = serializers.IntegerField(min_value=0, max_value=MAX_DEVICE_INSTANCE)
    point_name = serializers.CharField(max_length=255)
    value = serializers.FloatField()
    value_text = serializers.CharField(max_length=120)
    priority = serializers.IntegerField(
        min_value=MIN_COMMAND_PRIORITY, max_value=MAX_COMMAND_PRIORITY, allow_null=True
    )
    original_value = serializers.FloatField(allow_null=True)
    # Not the operation's time: a release made while signed out is queued at the next sign-in.
    recorded_at = TimestampField()


@register_operation("commandRecords.create", CreateCommandRecordSerializer)
def apply_create_command_record(change: MemberChange, operation: Operation) -> None:
    recorded_at = min(operation.payload["recorded_at"], operation.changed_at)
    record_command_event(
        change, record_id=operation.record_id, **{**operation.payload, "recorded_at": recorded_at}
    )
