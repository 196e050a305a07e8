from rest_framework import serializers

from common.serializers import CamelCaseSerializer


class DefectSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=140)
    description = serializers.CharField(max_length=4000, allow_blank=True)
    is_created_on_device = serializers.BooleanField()
