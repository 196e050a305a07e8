from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.http import require_POST

from portal.forms.project import ProjectSettingsForm, ProjectStatusForm
from portal.views.base import (
    get_changed_values,
    get_submitted_data,
    open_button_change,
    open_form_change,
    redirect_to_page,
    render_project_page,
    require_membership,
    require_valid_data,
)
from projects.models import ProjectMember
from projects.team import update_project


@require_membership
def edit_settings(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    form = ProjectSettingsForm(get_submitted_data(request), project=member.project)
    if form.is_valid():
        with open_form_change(member, form) as change:
            update_project(change, fields=get_changed_values(form), changed_at=timezone.now())
            messages.success(request, "Saved the settings.")
            return redirect_to_page(member, "settings")
    return render_project_page(request, member, "settings", form=form)


@require_POST
@require_membership
def change_project_status(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    with open_button_change(request, member) as change:
        fields = require_valid_data(ProjectStatusForm(request.POST))
        update_project(change, fields=fields, changed_at=timezone.now())
    return redirect_to_page(member, "settings")
