from rest_framework import serializers

from common.serializers import CamelCaseSerializer, TimestampField
from photos.marks import MARK_COLORS, MARK_SHAPES, MAX_MARK_COUNT
from photos.models import PhotoOwnerType


class PhotoMarkSerializer(CamelCaseSerializer):
    shape = serializers.ChoiceField(MARK_SHAPES)
    color = serializers.ChoiceField(list(MARK_COLORS))
    x1 = serializers.FloatField(min_value=0, max_value=1)
    y1 = serializers.FloatField(min_value=0, max_value=1)
    x2 = serializers.FloatField(min_value=0, max_value=1)
    y2 = serializers.FloatField(min_value=0, max_value=1)


class UpdatePhotoSerializer(CamelCaseSerializer):
    marks = serializers.ListField(child=PhotoMarkSerializer(), max_length=MAX_MARK_COUNT)


class CreatePhotoSerializer(CamelCaseSerializer):
    owner_type = serializers.ChoiceField(PhotoOwnerType.choices)
    owner_id = serializers.UUIDField()
    taken_at = TimestampField(required=False, help_text="Defaults to the operation's changedAt.")
    marks = serializers.ListField(child=PhotoMarkSerializer(), max_length=MAX_MARK_COUNT, required=False)


class UploadPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file = serializers.FileField()


class UploadedPhotoSerializer(CamelCaseSerializer):
    remote_url = serializers.CharField()
