from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery

from checkout.models import (
    COMPLETED_CHECK_STATUSES,
    CheckStatus,
    Controller,
    InstallReview,
    InstallStatus,
    Point,
)
from common.sorting import get_natural_sort_key
from projects.models import Project

SORT_COLUMNS = {
    "name": "name",
    "floor": "floor",
    "status": "install_status",
    "assignee": "assignee__display_name",
    "due": "due_date",
}


def build_overdue_condition(*, today: date) -> Q:
    return Q(due_date__lt=today) & ~Q(install_status=InstallStatus.APPROVED)


def sort_controller_ids(controllers: QuerySet[Controller], *, sort: str) -> list[UUID]:
    """`sort` is a key of SORT_COLUMNS, with "-" for descending. Empty values come last, ties by name."""
    column = SORT_COLUMNS[sort.removeprefix("-")]

    def get_value_key(value: Any) -> str:
        is_status = column == "install_status"
        return str(InstallStatus.values.index(value)) if is_status else get_natural_sort_key(str(value))

    rows = sorted(controllers.values_list("id", "name", column), key=lambda row: get_natural_sort_key(row[1]))
    rows_with_value = [row for row in rows if row[2]]
    rows_with_value.sort(key=lambda row: get_value_key(row[2]), reverse=sort.startswith("-"))
    return [row[0] for row in rows_with_value] + [row[0] for row in rows if not row[2]]


def load_controllers(controller_ids: Sequence[UUID]) -> list[Controller]:
    """Return the controllers in the order of `controller_ids`, each with the counts of its points."""
    is_live = Q(points__is_deleted=False)
    controllers = (
        Controller.with_deleted.select_related("assignee")
        .annotate(
            point_count=Count("points", filter=is_live),
            completed_point_count=Count(
                "points", filter=is_live & Q(points__check_status__in=COMPLETED_CHECK_STATUSES)
            ),
            fail_count=Count("points", filter=is_live & Q(points__check_status=CheckStatus.FAIL)),
        )
        .in_bulk(controller_ids)
    )
    return [controllers[controller_id] for controller_id in controller_ids]


def list_floors(*, project: Project) -> list[str]:
    floors = Controller.objects.filter(project=project).values_list("floor", flat=True).distinct()
    return sorted(filter(None, floors), key=get_natural_sort_key)


def list_review_queue(*, project: Project) -> QuerySet[Controller]:
    """Return the submitted controllers, longest waiting first."""
    submission = InstallReview.objects.filter(id=OuterRef("status_operation_id"))
    return (
        Controller.objects.filter(project=project, install_status=InstallStatus.SUBMITTED)
        .annotate(
            submitted_at=Subquery(submission.values("created_at")),
            submitter_name=Subquery(submission.values("author__display_name")),
        )
        .order_by("submitted_at", "name")
    )


def list_controller_points(*, controller: Controller) -> QuerySet[Point]:
    return controller.points.select_related("checked_by").order_by("object_type", "object_instance")
