from datetime import timedelta

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.template.defaultfilters import pluralize
from django.utils import timezone

from checkout.services.updates import update_controllers
from portal.forms.filters import ControllerFilterForm
from portal.forms.work import BulkAssignmentForm, WeekForm
from portal.schedule import get_week_start
from portal.selectors.plan import WEEK_COUNT, list_week_starts, list_workloads
from portal.views.base import get_submitted_data, open_form_change, render_project_page, require_membership
from portal.views.controllers import build_controller_list_context
from projects.models import ProjectMember


@require_membership
def edit_plan(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    filter_form = ControllerFilterForm(request.GET, project=member.project)
    form = BulkAssignmentForm(get_submitted_data(request), project=member.project)
    if form.is_valid():
        is_filtered = form.cleaned_data["scope"] == "filtered"
        controllers = filter_form.filter_controllers() if is_filtered else form.cleaned_data["controllers"]
        with open_form_change(member, form) as change:
            controller_ids = list(controllers.values_list("id", flat=True))
            if not controller_ids:
                raise ValidationError("Select at least one controller.")
            fields = form.get_controller_fields()
            update_controllers(
                change, controller_ids=controller_ids, fields=fields, changed_at=timezone.now()
            )
            count = len(controller_ids)
            messages.success(request, f"Updated {count:,} controller{pluralize(count)}.")
            return HttpResponseRedirect(request.get_full_path())

    today = timezone.localdate()
    week_form = WeekForm(request.GET)
    first_week = get_week_start(week_form.cleaned_data["week"] if week_form.is_valid() else today)
    return render_project_page(
        request,
        member,
        "plan",
        form=form,
        selected_ids=request.POST.getlist("controllers"),
        workloads=list_workloads(project=member.project, first_week=first_week, today=today),
        week_starts=list_week_starts(first_week),
        current_week=get_week_start(today),
        earlier_week=first_week - timedelta(weeks=WEEK_COUNT),
        later_week=first_week + timedelta(weeks=WEEK_COUNT),
        **build_controller_list_context(request, filter_form),
    )
