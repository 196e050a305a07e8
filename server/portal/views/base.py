"""What every project page shares: the membership check, the layout's context and error reporting."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any, TypeVar
from uuid import UUID

from django import forms
from django.contrib import messages
from django.contrib.auth.decorators import login_required
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse, HttpResponseBase, QueryDict
from django.shortcuts import get_object_or_404, redirect, render
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from django.views.decorators.cache import never_cache

from accounts.authentication import get_request_user
from checkout.models import Controller, InstallStatus
from projects.changes import MemberChange, open_member_change
from projects.models import Project, ProjectMember, ProjectRecord
from projects.permissions import Action, is_action_allowed
from projects.statuses import StatusConflict

RecordT = TypeVar("RecordT", bound=ProjectRecord)

PAGE_SIZE = 25


def require_membership(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponseBase]:
    """Call `view` with the user's ProjectMember in place of `project_id`. A non-member gets 404."""

    @never_cache
    @login_required
    @wraps(view)
    def call_view(request: HttpRequest, project_id: UUID, **path_parameters: UUID) -> HttpResponse:
        members = ProjectMember.objects.select_related("project", "user")
        member = get_object_or_404(members, project=project_id, user=get_request_user(request))
        return view(request, member, **path_parameters)

    return call_view


def get_record_or_404(member: ProjectMember, model: type[RecordT], record_id: UUID) -> RecordT:
    return get_object_or_404(model.objects, project=member.project, id=record_id)


def is_member_allowed(member: ProjectMember, action: Action) -> bool:
    return is_action_allowed(action=action, role=member.role, project_status=member.project.status)


def get_submitted_data(request: HttpRequest) -> QueryDict | None:
    return request.POST if request.method == "POST" else None


def get_changed_values(form: forms.Form) -> dict[str, Any]:
    return {name: form.cleaned_data[name] for name in form.changed_data}


def render_project_page(
    request: HttpRequest, member: ProjectMember, template_name: str, **context: Any
) -> HttpResponse:
    submitted_controllers = Controller.objects.filter(
        project=member.project, install_status=InstallStatus.SUBMITTED
    )
    layout_context = {
        "project": member.project,
        "member": member,
        "can": {action.name.lower(): is_member_allowed(member, action) for action in Action},
        "today": timezone.localdate(),
        "version": member.project.latest_version,
        "review_count": submitted_controllers.count(),
    }
    return render(request, f"portal/{template_name}.html", layout_context | context)


def redirect_to_page(member: ProjectMember, url_name: str, *record_ids: UUID) -> HttpResponse:
    return redirect(f"portal:{url_name}", member.project_id, *record_ids)


@contextmanager
def open_form_change(member: ProjectMember, form: forms.Form) -> Iterator[MemberChange]:
    """Roll back on a ValidationError and add it to `form`; execution continues after the block."""
    try:
        with open_member_change(project_id=member.project_id, user=member.user) as change:
            yield change
    except ValidationError as error:
        form.add_error(None, ValidationError(error.messages))


@contextmanager
def open_button_change(request: HttpRequest, member: ProjectMember) -> Iterator[MemberChange]:
    """Like `open_form_change`, for a request with no typed text: the error is shown on the next page."""
    try:
        with open_member_change(project_id=member.project_id, user=member.user) as change:
            yield change
    except ValidationError as error:
        messages.error(request, " ".join(error.messages))


def require_valid_data(form: forms.Form) -> dict[str, Any]:
    if not form.is_valid():
        raise ValidationError("That didn’t work, and nothing was changed. Try again.")
    return form.cleaned_data


def require_no_conflict(conflict: StatusConflict | None, *, subject: object) -> None:
    if conflict:
        raise ValidationError(
            f"Someone changed {subject} after you opened it, so your change wasn’t saved. "
            "This is how it stands now."
        )


def create_csv_response(project: Project, *, subject: str) -> HttpResponse:
    filename = f"{slugify(f'{project.name} {subject}')}-{timezone.localdate()}.csv"
    disposition = content_disposition_header(as_attachment=True, filename=filename)
    return HttpResponse(content_type="text/csv; charset=utf-8", headers={"Content-Disposition": disposition})
