from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, Q

from checkout.models import Controller, InstallStatus
from portal.schedule import PlanStatus, get_week_start
from projects.models import Project, ProjectMember, Role

WEEK_COUNT = 6


@dataclass
class WeekLoad:
    start: date
    due_count: int = 0
    approved_count: int = 0


@dataclass
class Workload:
    """One row of the week-by-technician table. `user_id` is None for unassigned controllers."""

    user_id: UUID | None
    name: str
    weeks: list[WeekLoad]
    overdue_count: int = 0
    undated_count: int = 0


@dataclass
class _AssigneeCounts:
    due_counts: Counter[date | None] = field(default_factory=Counter)
    approved_counts: Counter[date | None] = field(default_factory=Counter)
    overdue_count: int = 0


def get_plan_statuses(*, project_ids: Collection[UUID], today: date) -> defaultdict[UUID, PlanStatus]:
    rows = (
        Controller.objects.filter(project__in=project_ids)
        .values("project_id")
        .annotate(
            planned_count=Count("due_date"),
            past_due_count=Count("id", filter=Q(due_date__lt=today)),
            approved_count=Count("id", filter=Q(install_status=InstallStatus.APPROVED)),
        )
        .values_list("project_id", "planned_count", "past_due_count", "approved_count")
    )
    return defaultdict(PlanStatus, {project_id: PlanStatus(*counts) for project_id, *counts in rows})


def list_week_starts(first_week: date) -> list[date]:
    return [first_week + timedelta(weeks=index) for index in range(WEEK_COUNT)]


def list_workloads(*, project: Project, first_week: date, today: date) -> list[Workload]:
    """Return a row for each technician, anyone else with controllers, and last the unassigned ones."""
    counts_by_assignee = _count_by_assignee(project=project, today=today)
    members = ProjectMember.with_deleted.filter(project=project).select_related("user")
    names: dict[UUID | None, str] = {
        member.user_id: member.user.display_name + (" (removed)" if member.is_deleted else "")
        for member in members.order_by("user__display_name")
        if member.user_id in counts_by_assignee or (member.role == Role.TECHNICIAN and not member.is_deleted)
    }
    if None in counts_by_assignee:
        names[None] = "Unassigned"

    def build_workload(user_id: UUID | None, name: str) -> Workload:
        counts = counts_by_assignee[user_id]
        weeks = [
            WeekLoad(start, counts.due_counts[start], counts.approved_counts[start])
            for start in list_week_starts(first_week)
        ]
        undated_count = counts.due_counts[None] - counts.approved_counts[None]
        return Workload(user_id, name, weeks, counts.overdue_count, undated_count)

    return [build_workload(user_id, name) for user_id, name in names.items()]


def _count_by_assignee(*, project: Project, today: date) -> defaultdict[UUID | None, _AssigneeCounts]:
    rows = (
        Controller.objects.filter(project=project)
        .values_list("assignee_id", "due_date")
        .annotate(
            due_count=Count("id"), approved_count=Count("id", filter=Q(install_status=InstallStatus.APPROVED))
        )
    )
    counts_by_assignee: defaultdict[UUID | None, _AssigneeCounts] = defaultdict(_AssigneeCounts)
    for assignee_id, due_date, due_count, approved_count in rows:
        counts = counts_by_assignee[assignee_id]
        week_start = due_date and get_week_start(due_date)
        counts.due_counts[week_start] += due_count
        counts.approved_counts[week_start] += approved_count
        if due_date and due_date < today:
            counts.overdue_count += due_count - approved_count
    return counts_by_assignee
