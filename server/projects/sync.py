from ipaddress import IPv4Address

from django.db.models import F
from rest_framework import serializers

from checkout.tolerances import is_valid_tolerance
from common.serializers import CamelCaseSerializer, EmptyPayloadSerializer
from projects.changes import MemberChange
from projects.invitations import invite_member, revoke_invitation
from projects.models import Invitation, Project, ProjectMember, ProjectStatus, Role
from projects.team import change_member_role, remove_team_member, update_project
from sync.registry import Operation, register_operation, register_table

MAX_PORT = 65535
MAX_TOLERANCE_COUNT = 200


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

register_table("invitations", Invitation, fields=["email", "role", "mail_state", "expires_at"])


def validate_bbmd_address(value: str) -> None:
    host, separator, port = value.partition(":")
    try:
        IPv4Address(host)
        is_valid = not separator or (port.isascii() and port.isdigit() and 1 <= int(port) <= MAX_PORT)
    except ValueError:
        is_valid = False
    if not is_valid:
        raise serializers.ValidationError("Enter an IPv4 address with an optional port, like 10.0.4.2:47808.")


def validate_tolerances(value: dict[str, str]) -> None:
    if len(value) > MAX_TOLERANCE_COUNT:
        raise serializers.ValidationError(f"A project can have up to {MAX_TOLERANCE_COUNT} tolerances.")
    for units, text in value.items():
        if not is_valid_tolerance(text):
            raise serializers.ValidationError(f"The tolerance for {units} must be like 0.5 or 10%.")


class UpdateProjectSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=120, required=False)
    site_name = serializers.CharField(max_length=120, allow_blank=True, required=False)
    status = serializers.ChoiceField(ProjectStatus.choices, required=False)
    bacnet_port = serializers.IntegerField(min_value=1, max_value=MAX_PORT, required=False)
    bbmd_address = serializers.CharField(
        max_length=64, allow_null=True, required=False, validators=[validate_bbmd_address]
    )
    tolerances = serializers.DictField(
        child=serializers.CharField(max_length=100), required=False, validators=[validate_tolerances]
    )


@register_operation("projects.update", UpdateProjectSerializer)
def apply_update_project(change: MemberChange, operation: Operation) -> None:
    update_project(change, fields=operation.payload, changed_at=operation.changed_at)


class UpdateProjectMemberSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField(Role.choices)


@register_operation("projectMembers.update", UpdateProjectMemberSerializer)
def apply_update_member(change: MemberChange, operation: Operation) -> None:
    change_member_role(change, member_id=operation.record_id, **operation.payload)


@register_operation("projectMembers.delete", EmptyPayloadSerializer)
def apply_delete_member(change: MemberChange, operation: Operation) -> None:
    remove_team_member(change, member_id=operation.record_id)


class CreateInvitationSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)
    role = serializers.ChoiceField(Role.choices)


@register_operation("invitations.create", CreateInvitationSerializer)
def apply_create_invitation(change: MemberChange, operation: Operation) -> None:
    invite_member(change, invitation_id=operation.record_id, **operation.payload)


@register_operation("invitations.delete", EmptyPayloadSerializer)
def apply_delete_invitation(change: MemberChange, operation: Operation) -> None:
    revoke_invitation(change, invitation_id=operation.record_id)
