"""Changes that members make to a project and its team."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from projects.changes import MemberChange, set_newer_fields
from projects.models import ProjectMember
from projects.permissions import Action
from projects.services import remove_member, set_member_role


def update_project(change: MemberChange, *, fields: Mapping[str, Any], changed_at: datetime) -> None:
    """Set validated `fields`. `status` closes or reopens; a closed project accepts no other field."""
    change.require(Action.CHANGE_PROJECT_STATUS if set(fields) == {"status"} else Action.EDIT_PROJECT)
    set_newer_fields(change.project, fields, changed_at=changed_at)
    change.save(change.project)


def change_member_role(change: MemberChange, *, member_id: UUID, role: str) -> None:
    change.require(Action.MANAGE_TEAM)
    member = change.get_record(ProjectMember, member_id)
    set_member_role(change, user=member.user, role=role)
    if member.user == change.user:
        # Later operations in the same batch share this change.
        change.role = role


def remove_team_member(change: MemberChange, *, member_id: UUID) -> None:
    """Do nothing if the member is already removed."""
    change.require(Action.MANAGE_TEAM)
    member = ProjectMember.objects.filter(project=change.project, id=member_id).first()
    if member is None:
        return
    if member.user == change.user:
        raise ValidationError("You can't remove yourself. Ask another lead or a manager to do it.")
    remove_member(change, member=member)
