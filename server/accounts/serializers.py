from rest_framework import serializers

from common.serializers import CamelCaseSerializer


class AccountSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    can_create_projects = serializers.BooleanField()


class SessionSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    account = AccountSerializer()


class RefreshSessionSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()
