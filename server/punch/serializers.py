from rest_framework import serializers

from common.serializers import CamelCaseSerializer, OptionalTextField
from punch.models import (
    MAX_COMMENT_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_TRADE_LENGTH,
    PunchPriority,
    PunchStatus,
)


class DefectSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True)
    is_created_on_device = serializers.BooleanField()


class UpdatePunchItemSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, required=False, allow_blank=True)
    priority = serializers.ChoiceField(PunchPriority.choices, required=False)
    trade = OptionalTextField(max_length=MAX_TRADE_LENGTH)
    assignee_id = serializers.UUIDField(required=False, allow_null=True)
    due_date = serializers.DateField(required=False, allow_null=True)
    controller_id = serializers.UUIDField(required=False, allow_null=True)
    point_id = serializers.UUIDField(required=False, allow_null=True)


class CreatePunchItemSerializer(UpdatePunchItemSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class CreatePunchCommentSerializer(CamelCaseSerializer):
    punch_item_id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class CreatePunchStatusChangeSerializer(CamelCaseSerializer):
    punch_item_id = serializers.UUIDField()
    base_operation_id = serializers.UUIDField(allow_null=True)
    to_status = serializers.ChoiceField(PunchStatus.choices)
