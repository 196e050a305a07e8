"""The figures of the project page."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Q
from django.db.models.functions import TruncDate

from checkout.models import (
    COMPLETED_CHECK_STATUSES,
    CheckStatus,
    Controller,
    InstallReview,
    InstallStatus,
    Point,
)
from checkout.selectors.progress import Progress, get_project_progress
from common.sorting import get_natural_sort_key
from portal.chart import ProgressChart, Series, build_progress_chart
from portal.schedule import Forecast, PlanStatus, forecast_finish, get_project_finish_date
from portal.selectors.plan import get_plan_statuses
from portal.selectors.team import list_members
from projects.models import Project, ProjectMember


class ControllerSummary(NamedTuple):
    id: UUID
    name: str
    floor: str | None
    assignee_id: UUID | None
    due_date: date | None
    install_status: str
    is_returned: bool
    point_count: int = 0
    completed_point_count: int = 0
    fail_count: int = 0


@dataclass
class ControllerGroup:
    """The controllers of one floor or one assignee."""

    controllers: list[ControllerSummary] = field(default_factory=list)
    approved_count: int = 0
    point_count: int = 0
    completed_point_count: int = 0

    def add_controller(self, controller: ControllerSummary) -> None:
        self.controllers.append(controller)
        self.approved_count += controller.install_status == InstallStatus.APPROVED
        self.point_count += controller.point_count
        self.completed_point_count += controller.completed_point_count


@dataclass(frozen=True)
class Overview:
    progress: Progress
    plan_status: PlanStatus
    # Top floor first; controllers without a floor last, under "".
    floors: list[tuple[str, ControllerGroup]]
    members: list[tuple[ProjectMember, ControllerGroup]]
    chart: ProgressChart | None
    planned_finish_date: date | None
    install_forecast: Forecast | None
    point_forecast: Forecast | None

    @property
    def undated_count(self) -> int:
        return self.progress.controller_count - self.plan_status.planned_count

    @property
    def forecast_finish_date(self) -> date | None:
        if self.progress.point_count == 0:
            return get_project_finish_date(self.install_forecast)
        return get_project_finish_date(self.install_forecast, self.point_forecast)

    @property
    def forecast_delay_days(self) -> int | None:
        """Negative if the forecast is before the last due date."""
        if self.forecast_finish_date and self.planned_finish_date:
            return (self.forecast_finish_date - self.planned_finish_date).days
        return None


def get_overview(*, project: Project, today: date) -> Overview:
    """Call inside one snapshot, so that the figures agree with each other."""
    progress = get_project_progress(project_id=project.id)
    controllers = _list_controller_summaries(project)
    floors: defaultdict[str, ControllerGroup] = defaultdict(ControllerGroup)
    assignments: defaultdict[UUID | None, ControllerGroup] = defaultdict(ControllerGroup)
    for controller in controllers:
        floors[controller.floor or ""].add_controller(controller)
        assignments[controller.assignee_id].add_controller(controller)

    due_counts = Counter(controller.due_date for controller in controllers if controller.due_date)
    approvals = _count_daily_approvals(project)
    completions = _count_daily_completed_points(project)
    return Overview(
        progress=progress,
        plan_status=get_plan_statuses(project_ids=[project.id], today=today)[project.id],
        floors=sorted(floors.items(), key=lambda item: get_natural_sort_key(item[0]), reverse=True),
        members=[(member, assignments[member.user_id]) for member in list_members(project=project)],
        chart=build_progress_chart(
            planned=Series(due_counts, progress.controller_count),
            installs=Series(approvals, progress.controller_count),
            points=Series(completions, progress.point_count),
            today=today,
        ),
        planned_finish_date=max(due_counts, default=None),
        install_forecast=forecast_finish(
            completions=approvals,
            remaining_count=progress.controller_count - progress.approved_count,
            today=today,
        ),
        point_forecast=forecast_finish(
            completions=completions,
            remaining_count=progress.point_count - progress.completed_point_count,
            today=today,
        ),
    )


def _list_controller_summaries(project: Project) -> list[ControllerSummary]:
    point_counts = _count_points_by_controller(project)
    rows = Controller.objects.filter(project=project).values_list(
        "id", "name", "floor", "assignee_id", "due_date", "install_status", "is_returned"
    )
    controllers = [ControllerSummary(*row, *point_counts.get(row[0], ())) for row in rows]
    return sorted(controllers, key=lambda controller: get_natural_sort_key(controller.name))


def _count_points_by_controller(project: Project) -> dict[UUID, list[int]]:
    """Return the counts of all, completed and failed points."""
    rows = (
        Point.objects.filter(project=project)
        .values("controller_id")
        .annotate(
            point_count=Count("*"),
            completed_count=Count("id", filter=Q(check_status__in=COMPLETED_CHECK_STATUSES)),
            fail_count=Count("id", filter=Q(check_status=CheckStatus.FAIL)),
        )
        .values_list("controller_id", "point_count", "completed_count", "fail_count")
    )
    return {controller_id: counts for controller_id, *counts in rows}


def _count_daily_approvals(project: Project) -> dict[date, int]:
    """Count only approvals that still stand, so that a reopened controller is counted once."""
    approved_controllers = Controller.objects.filter(project=project, install_status=InstallStatus.APPROVED)
    reviews = InstallReview.objects.filter(id__in=approved_controllers.values("status_operation_id"))
    return dict(reviews.values_list(TruncDate("created_at")).annotate(Count("id")))


def _count_daily_completed_points(project: Project) -> dict[date, int]:
    points = Point.objects.filter(
        project=project, check_status__in=COMPLETED_CHECK_STATUSES, checked_at__isnull=False
    )
    return dict(points.values_list(TruncDate("checked_at")).annotate(Count("id")))
