from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from checkout.models import ChecklistResponse, Controller
from photos.models import Photo
from projects.selectors import list_member_projects
from reports.models import Report


def get_member_report(*, user: User, report_id: UUID) -> Report:
    """Raise Http404 unless `user` is a member of the report's project."""
    reports = Report.objects.filter(project__in=list_member_projects(user=user))
    return get_object_or_404(reports.select_related("project", "controller"), id=report_id)


def list_project_reports(*, project_id: UUID) -> QuerySet[Report]:
    reports = Report.objects.filter(project_id=project_id)
    return reports.select_related("project", "controller", "requested_by").order_by("-created_at")


def get_report_scope(report: Report, *, controller_column: str = "controller_id") -> Q:
    """Return the condition that selects the records which `report` covers."""
    scope = Q(project_id=report.project_id)
    return scope & Q(**{controller_column: report.controller_id}) if report.controller_id else scope


def has_pending_install_photos(report: Report) -> bool:
    """Return whether a photo of the report's controllers or checklists has yet to be uploaded."""
    controllers = Controller.objects.filter(get_report_scope(report, controller_column="id"))
    responses = ChecklistResponse.objects.filter(controller__in=controllers)
    has_owner_in_scope = Q(owner_id__in=controllers.values("id")) | Q(owner_id__in=responses.values("id"))
    return Photo.objects.filter(has_owner_in_scope, project_id=report.project_id, file="").exists()
