"""The dashboard's figures. Each function runs three queries, whatever the number of records."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.utils import timezone

from checkout.models import CheckStatus, Controller, InstallStatus, Point
from checkout.progress import calculate_percent
from punch.models import OPEN_PUNCH_STATUSES, PunchItem, PunchPriority


@dataclass(frozen=True)
class Progress:
    """The counts of one project or one controller."""

    controller_count: int = 0
    not_started_count: int = 0
    in_progress_count: int = 0
    submitted_count: int = 0
    approved_count: int = 0
    # Returned controllers are also counted in in_progress_count.
    returned_count: int = 0
    point_count: int = 0
    pass_count: int = 0
    fail_count: int = 0
    na_count: int = 0
    open_punch_count: int = 0
    # Subsets of open_punch_count. An item can be in both.
    critical_punch_count: int = 0
    overdue_punch_count: int = 0

    @property
    def completed_point_count(self) -> int:
        return self.pass_count + self.na_count

    @property
    def unchecked_count(self) -> int:
        return self.point_count - self.completed_point_count - self.fail_count

    @property
    def install_percent(self) -> int | None:
        return calculate_percent(completed_count=self.approved_count, total_count=self.controller_count)

    @property
    def point_percent(self) -> int | None:
        return calculate_percent(completed_count=self.completed_point_count, total_count=self.point_count)


def get_project_progress(*, project_id: UUID) -> Progress:
    return get_progress_by_project(project_ids=[project_id])[project_id]


def get_progress_by_project(*, project_ids: Collection[UUID]) -> dict[UUID, Progress]:
    counts = _count_records(Q(project_id__in=project_ids), controller_key="project_id", key="project_id")
    return {project_id: Progress(**counts[project_id]) for project_id in project_ids}


def get_progress_by_controller(*, project_id: UUID) -> dict[UUID, Progress]:
    """Return an entry for every controller. Punch items without a controller are in none of them."""
    counts = _count_records(Q(project_id=project_id), controller_key="id", key="controller_id")
    return {
        controller_id: Progress(**controller_counts)
        for controller_id, controller_counts in counts.items()
        if "controller_count" in controller_counts
    }


def _count_records(scope: Q, *, controller_key: str, key: str) -> defaultdict[UUID, dict[str, int]]:
    """Group controllers by the column `controller_key`, and points and punch items by the column `key`."""
    counts: defaultdict[UUID, dict[str, int]] = defaultdict(dict)

    def add_counts(records: QuerySet[Any], group_key: str, **conditions: Q | None) -> None:
        aggregates = {name: Count("id", filter=condition) for name, condition in conditions.items()}
        for row in records.filter(scope).values(group_key).annotate(**aggregates):
            counts[row.pop(group_key)].update(row)

    add_counts(
        Controller.objects.all(),
        controller_key,
        controller_count=None,
        not_started_count=Q(install_status=InstallStatus.NOT_STARTED),
        in_progress_count=Q(install_status=InstallStatus.IN_PROGRESS),
        submitted_count=Q(install_status=InstallStatus.SUBMITTED),
        approved_count=Q(install_status=InstallStatus.APPROVED),
        returned_count=Q(is_returned=True),
    )
    add_counts(
        Point.objects.all(),
        key,
        point_count=None,
        pass_count=Q(check_status=CheckStatus.PASS),
        fail_count=Q(check_status=CheckStatus.FAIL),
        na_count=Q(check_status=CheckStatus.NA),
    )
    add_counts(
        PunchItem.objects.filter(status__in=OPEN_PUNCH_STATUSES),
        key,
        open_punch_count=None,
        critical_punch_count=Q(priority=PunchPriority.CRITICAL),
        overdue_punch_count=Q(due_date__lt=timezone.localdate()),
    )
    return counts
