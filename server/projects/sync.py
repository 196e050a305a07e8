from django.db.models import F
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from projects.models import Project, ProjectMember
from sync.registry import register_table


class CreateProjectSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=120)
    site_name = serializers.CharField(max_length=120, allow_blank=True)


register_table(
    "projects",
    Project,
    fields=[
        "name",
        "site_name",
        "status",
        "created_at",
        "updated_at",
        "bacnet_port",
        "bbmd_address",
        "tolerances",
    ],
    field_types={"tolerances": serializers.DictField(child=serializers.CharField())},
)

register_table(
    "projectMembers",
    ProjectMember,
    fields=["user_id", "role"],
    annotations={
        "display_name": F("user__display_name"),
        "email": F("user__email"),
        "is_removed": F("is_deleted"),
    },
    field_types={
        "display_name": serializers.CharField(),
        "email": serializers.CharField(),
        "is_removed": serializers.BooleanField(),
    },
    has_tombstone_rows=True,
)
