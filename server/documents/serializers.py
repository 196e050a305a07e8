from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from documents.models import MAX_TITLE_LENGTH


class UploadDocumentSerializer(CamelCaseSerializer):
    project_id = serializers.UUIDField()
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    file = serializers.FileField()


class UploadedDocumentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class DocumentPageSerializer(CamelCaseSerializer):
    number = serializers.IntegerField()
    text = serializers.CharField()
