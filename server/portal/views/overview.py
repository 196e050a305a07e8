from django.contrib.auth.decorators import login_required
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from accounts.authentication import get_request_user
from checkout.selectors.progress import get_progress_by_project
from commands.selectors import list_held_commands
from common.database import open_consistent_read
from portal.selectors.activity import list_recent_events
from portal.selectors.overview import get_overview
from portal.selectors.plan import get_plan_statuses
from portal.views.base import render_project_page, require_membership
from projects.models import ProjectMember
from projects.selectors import list_member_projects

FLOOR_PAGE_SIZE = 10


@require_safe
@never_cache
@login_required
def show_portfolio(request: HttpRequest) -> HttpResponse:
    projects = list(list_member_projects(user=get_request_user(request)).order_by("status", "name"))
    project_ids = [project.id for project in projects]
    progress = get_progress_by_project(project_ids=project_ids)
    plan_statuses = get_plan_statuses(project_ids=project_ids, today=timezone.localdate())
    context = {
        "rows": [(project, progress[project.id], plan_statuses[project.id]) for project in projects],
        "version": sum(project.latest_version for project in projects),
    }
    return render(request, "portal/portfolio.html", context)


@require_safe
@require_membership
def show_overview(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    with open_consistent_read():
        overview = get_overview(project=member.project, today=timezone.localdate())
    return render_project_page(
        request,
        member,
        "overview",
        overview=overview,
        progress=overview.progress,
        page=Paginator(overview.floors, FLOOR_PAGE_SIZE).get_page(request.GET.get("page")),
        is_point_grid=request.GET.get("grid") == "points",
        events=list_recent_events(project=member.project),
        held_commands=list_held_commands(project=member.project),
    )
