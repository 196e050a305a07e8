"""Invitations by mail. A token is random, expires, works once, and is stored only as a hash."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from common.rate_limits import consume_rate_limit
from jobs.dispatch import dispatch_job
from projects.changes import MemberChange, open_system_change
from projects.models import Invitation, ProjectMember
from projects.permissions import Action
from projects.services import set_member_role

INVITATION_LIFETIME = timedelta(days=7)
MAX_PENDING_INVITATION_COUNT = 100


def invite_member(
    change: MemberChange, *, email: str, role: str, invitation_id: UUID | None = None
) -> Invitation:
    """Queue the mail. An earlier invitation of `email` is replaced, and its link stops working."""
    change.require(Action.MANAGE_TEAM)
    email = email.lower()
    if ProjectMember.objects.filter(project=change.project, user__email=email).exists():
        raise ValidationError(f"{email} is already on this team.")
    invitations = Invitation.objects.filter(project=change.project)
    if invitations.exclude(email=email).count() >= MAX_PENDING_INVITATION_COUNT:
        raise ValidationError(
            f"A project can have up to {MAX_PENDING_INVITATION_COUNT} open invitations. Cancel one first."
        )
    consume_rate_limit("invitation", key=change.user.id)
    change.delete_many(list(invitations.filter(email=email)))
    invitation = Invitation(
        id=invitation_id or uuid4(),
        project=change.project,
        email=email,
        role=role,
        invited_by=change.user,
        expires_at=timezone.now() + INVITATION_LIFETIME,
    )
    change.save(invitation)
    transaction.on_commit(partial(dispatch_job, invitation))
    return invitation


def revoke_invitation(change: MemberChange, *, invitation_id: UUID) -> None:
    """Do nothing if the invitation is already accepted or revoked."""
    change.require(Action.MANAGE_TEAM)
    change.delete_many(list(Invitation.objects.filter(project=change.project, id=invitation_id)))


def find_open_invitation(*, token: str) -> Invitation | None:
    return Invitation.objects.filter(
        token_hash=Invitation.hash_token(token), expires_at__gt=timezone.now()
    ).first()


def accept_invitation(*, invitation: Invitation, display_name: str = "", password: str | None = None) -> None:
    """Add the invited account to the project. `display_name` and `password` apply only to a new account."""
    with open_system_change(project_id=invitation.project_id) as change:
        # Read again under the lock, so that concurrent requests cannot both use the token.
        change.delete_many([change.get_record(Invitation, invitation.id)])
        user = User.objects.filter(email=invitation.email).first()
        if user is None:
            user = User.objects.create_user(invitation.email, password, display_name=display_name)
        if not ProjectMember.objects.filter(project=change.project, user=user).exists():
            set_member_role(change, user=user, role=invitation.role)
