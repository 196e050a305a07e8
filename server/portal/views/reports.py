from uuid import UUID

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.http import require_POST

from portal.forms.filters import ReportFilterForm
from portal.forms.project import ReportForm
from portal.views.base import (
    PAGE_SIZE,
    open_button_change,
    redirect_to_page,
    render_project_page,
    require_membership,
    require_valid_data,
)
from projects.models import ProjectMember
from reports.models import ReportKind
from reports.services import request_report, retry_report

_DESCRIPTIONS = {
    ReportKind.INSTALL: "Each controller’s checklist, photos and approval.",
    ReportKind.POINT: "Every point’s verdict and values, and who checked it.",
    ReportKind.PUNCH: "Punch items with their status and photos.",
    ReportKind.LABELS: "QR labels to print and stick on controllers.",
}


@require_membership
def manage_reports(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    if request.method == "POST":
        with open_button_change(request, member) as change:
            values = require_valid_data(ReportForm(request.POST))
            request_report(change, time_zone=timezone.get_current_timezone_name(), **values)
            messages.success(request, "Report requested. You can download it here once it’s ready.")
        return redirect_to_page(member, "reports")
    filter_form = ReportFilterForm(request.GET, project=member.project)
    reports = Paginator(filter_form.filter_reports(), PAGE_SIZE)
    return render_project_page(
        request,
        member,
        "reports",
        kinds=_DESCRIPTIONS.items(),
        filter_form=filter_form,
        page=reports.get_page(request.GET.get("page")),
    )


@require_POST
@require_membership
def retry_generation(request: HttpRequest, member: ProjectMember, report_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        retry_report(change, report_id=report_id)
    return redirect_to_page(member, "reports")
