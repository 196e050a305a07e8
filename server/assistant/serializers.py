from rest_framework import serializers

from assistant.models import MAX_QUESTION_LENGTH
from common.serializers import CamelCaseSerializer


class QuestionSerializer(CamelCaseSerializer):
    project_id = serializers.UUIDField()
    controller_id = serializers.UUIDField(required=False, allow_null=True)
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)


class CitationSerializer(CamelCaseSerializer):
    # Citations are stored as devices pull them, with camelCase keys.
    documentId = serializers.UUIDField()  # noqa: N815
    page = serializers.IntegerField()


class AnswerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    citations = CitationSerializer(many=True)
