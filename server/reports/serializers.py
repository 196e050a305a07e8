from django.conf import settings
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from reports.models import ReportKind, ReportState


class ReportRequestSerializer(CamelCaseSerializer):
    project_id = serializers.UUIDField()
    controller_id = serializers.UUIDField(required=False, allow_null=True)
    kind = serializers.ChoiceField(ReportKind.choices)
    time_zone = serializers.CharField(max_length=64, default=settings.TIME_ZONE)


class ReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    controller_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(ReportKind.choices)
    requested_by_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()
    state = serializers.ChoiceField(ReportState.choices)
    is_waiting_for_photos = serializers.BooleanField()
    failure_reason = serializers.CharField(allow_null=True)
    page_count = serializers.IntegerField(allow_null=True)
    generated_at = serializers.DateTimeField(allow_null=True)
    file_url = serializers.CharField(allow_null=True)
