from datetime import datetime
from functools import partial
from uuid import UUID, uuid5

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction

from accounts.models import User
from checkout.services.templates import create_default_templates
from projects.changes import ProjectChange, open_system_change
from projects.models import Project, ProjectMember, Role
from projects.notifications import notify_access_changed


@transaction.atomic
def create_project(
    *, user: User, project_id: UUID, name: str, site_name: str, created_at: datetime
) -> Project:
    if not user.can_create_projects:
        raise PermissionDenied("Only leads can create projects.")
    if Project.with_deleted.filter(id=project_id).exists():
        raise ValidationError("This project already exists.")
    Project.objects.create(id=project_id, name=name, site_name=site_name, created_at=created_at)
    with open_system_change(project_id=project_id) as change:
        change.save(change.project)
        set_member_role(change, user=user, role=Role.LEAD)
        create_default_templates(change)
    return change.project


def set_member_role(change: ProjectChange, *, user: User, role: str) -> ProjectMember:
    """Add `user` to the project, or change their role. The caller checks permission.

    A lead of any project can create projects.
    """
    member = ProjectMember.with_deleted.filter(project=change.project, user=user).first()
    if member is None:
        # The app derives the same ID for the creator of a project made offline.
        member = ProjectMember(
            id=uuid5(change.project.id, f"member:{user.id}"), project=change.project, user=user
        )
    elif role != Role.LEAD:
        _require_another_lead(member)
    member.role = role
    member.is_deleted = False
    change.save(member)
    if role == Role.LEAD and not user.can_create_projects:
        user.can_create_projects = True
        user.save(update_fields=["can_create_projects"])
    transaction.on_commit(partial(notify_access_changed, user.id))
    return member


def remove_member(change: ProjectChange, *, member: ProjectMember) -> None:
    """The caller checks permission."""
    _require_another_lead(member)
    change.delete_many([member])
    transaction.on_commit(partial(notify_access_changed, member.user_id))


def is_only_lead(member: ProjectMember) -> bool:
    lead_ids = ProjectMember.objects.filter(project=member.project_id, role=Role.LEAD).values_list(
        "id", flat=True
    )
    return list(lead_ids) == [member.id]


def _require_another_lead(member: ProjectMember) -> None:
    if is_only_lead(member):
        raise ValidationError("A project needs at least one lead. Make someone else a lead first.")


def publish_user_profile(*, user: User) -> None:
    """Version the memberships of `user`, whose rows carry their name and email to devices."""
    for project_id in (
        ProjectMember.objects.filter(user=user).order_by("project_id").values_list("project_id", flat=True)
    ):
        with open_system_change(project_id=project_id) as change:
            change.save(ProjectMember.with_deleted.get(project=change.project, user=user))
    transaction.on_commit(partial(notify_access_changed, user.id))
