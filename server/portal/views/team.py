from uuid import UUID

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.http import require_POST

from portal.forms.project import InvitationForm, RoleForm
from portal.selectors.team import list_members
from portal.views.base import (
    PAGE_SIZE,
    get_submitted_data,
    open_button_change,
    open_form_change,
    redirect_to_page,
    render_project_page,
    require_membership,
    require_valid_data,
)
from projects.invitations import invite_member, revoke_invitation
from projects.models import Invitation, ProjectMember, Role
from projects.team import change_member_role, remove_team_member


@require_membership
def manage_team(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    form = InvitationForm(get_submitted_data(request))
    if form.is_valid():
        with open_form_change(member, form) as change:
            invitation = invite_member(change, **form.cleaned_data)
            messages.success(request, f"Invited {invitation.email}.")
            return redirect_to_page(member, "team")
    return render_project_page(
        request,
        member,
        "team",
        form=form,
        roles=Role.choices,
        page=Paginator(list_members(project=member.project), PAGE_SIZE).get_page(request.GET.get("page")),
        invitations=Invitation.objects.filter(project=member.project).order_by("email"),
        now=timezone.now(),
    )


@require_POST
@require_membership
def change_role(request: HttpRequest, member: ProjectMember, member_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        change_member_role(change, member_id=member_id, **require_valid_data(RoleForm(request.POST)))
        messages.success(request, "Changed the role.")
    return redirect_to_page(member, "team")


@require_POST
@require_membership
def remove_member(request: HttpRequest, member: ProjectMember, member_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        remove_team_member(change, member_id=member_id)
        messages.success(request, "Removed them from the team.")
    return redirect_to_page(member, "team")


@require_POST
@require_membership
def cancel_invitation(request: HttpRequest, member: ProjectMember, invitation_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        revoke_invitation(change, invitation_id=invitation_id)
        messages.success(request, "Canceled the invitation.")
    return redirect_to_page(member, "team")
