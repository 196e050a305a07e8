"""Queues a report when a controller's or a project's install or point checkout becomes complete.

This runs in a periodic task, so a push does no extra work and does not depend on the broker.
"""

from collections.abc import Iterator
from functools import partial
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from django.conf import settings
from django.db import transaction
from django.db.models import BigIntegerField, Exists, F, Max, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from checkout.models import (
    COMPLETED_CHECK_STATUSES,
    Controller,
    InstallAction,
    InstallReview,
    Point,
    PointCheck,
)
from checkout.selectors.progress import Progress, get_progress_by_controller
from common.database import open_consistent_read
from projects.changes import ProjectChange, open_system_change
from projects.models import Project
from reports.models import AutomaticReportCursor, Report, ReportKind
from reports.selectors import has_pending_install_photos


class Completion(NamedTuple):
    kind: ReportKind
    # None for the whole project.
    controller_id: UUID | None
    # The version of the approval or verdict that completed the work. It identifies the event.
    event_version: int


def queue_automatic_reports() -> None:
    changed_projects = Project.objects.annotate(
        examined_version=Coalesce("automatic_report_cursor__version", 0, output_field=BigIntegerField())
    ).filter(latest_version__gt=F("examined_version"))
    for project_id, examined_version in changed_projects.values_list("id", "examined_version"):
        with open_consistent_read():
            latest_version = Project.objects.get(id=project_id).latest_version
            completions = list(_find_completions(project_id, since_version=examined_version))
        undone_report_ids = _find_undone_report_ids(project_id, since_version=examined_version)
        if completions or undone_report_ids:
            with open_system_change(project_id=project_id) as change:
                _delete_reports(change, undone_report_ids)
                _create_reports(change, completions)
        AutomaticReportCursor.objects.update_or_create(
            project_id=project_id, defaults={"version": latest_version}
        )


def _find_completions(project_id: UUID, *, since_version: int) -> Iterator[Completion]:
    is_changed = {"project_id": project_id, "version__gt": since_version}
    changed_ids = {
        *Controller.with_deleted.filter(**is_changed).values_list("id", flat=True),
        *Point.with_deleted.filter(**is_changed).values_list("controller_id", flat=True).distinct(),
    }
    if not changed_ids:
        return
    progress_by_controller = get_progress_by_controller(project_id=project_id)
    for kind in (ReportKind.INSTALL, ReportKind.POINT):
        percents = {key: _get_percent(kind, progress) for key, progress in progress_by_controller.items()}
        completed_ids = {controller_id for controller_id, percent in percents.items() if percent == 100}
        # A controller without points has no percentage, and does not hold the project back.
        is_project_complete = set(percents.values()) - {None} == {100}
        event_versions = _get_event_versions(
            kind, controller_ids=completed_ids if is_project_complete else completed_ids & changed_ids
        )
        for controller_id in changed_ids & event_versions.keys():
            yield Completion(kind, controller_id, event_versions[controller_id])
        if is_project_complete and event_versions:
            yield Completion(kind, None, max(event_versions.values()))


def _find_undone_report_ids(project_id: UUID, *, since_version: int) -> set[UUID]:
    """Return the automatic point reports whose completion depended on a verdict that was then undone."""
    undone_check = PointCheck.objects.filter(id=OuterRef("base_operation_id"))
    undos = (
        PointCheck.objects.filter(project_id=project_id, version__gt=since_version, is_undo=True)
        .exclude(check_status__in=COMPLETED_CHECK_STATUSES)
        .annotate(undone_version=Subquery(undone_check.values("version")))
    )
    report_ids: set[UUID] = set()
    for controller_id, undone_version, undo_version in undos.values_list(
        "point__controller_id", "undone_version", "version"
    ):
        reports = Report.objects.filter(
            Q(controller_id=controller_id) | Q(controller=None),
            project_id=project_id,
            kind=ReportKind.POINT,
            event_version__range=(undone_version, undo_version),
        )
        report_ids.update(reports.values_list("id", flat=True))
    return report_ids


def _delete_reports(change: ProjectChange, report_ids: set[UUID]) -> None:
    reports = list(Report.objects.filter(id__in=report_ids))
    change.delete_many(reports)
    for report in reports:
        transaction.on_commit(partial(report.file.delete, save=False))


def _get_percent(kind: ReportKind, progress: Progress) -> int | None:
    return progress.install_percent if kind == ReportKind.INSTALL else progress.point_percent


def _get_event_versions(kind: ReportKind, *, controller_ids: set[UUID]) -> dict[UUID, int]:
    """Return the version of each controller's latest approval, or latest verdict that completed a point."""
    events: QuerySet[Any]
    if kind == ReportKind.INSTALL:
        events = InstallReview.objects.filter(action=InstallAction.APPROVE)
        controller_column = "controller_id"
    else:
        completing_checks = PointCheck.objects.filter(
            is_applied=True, check_status__in=COMPLETED_CHECK_STATUSES
        )
        # Passing a point that had already passed completes nothing, and an undo restores an earlier event.
        had_completed = Exists(completing_checks.filter(id=OuterRef("base_operation_id")))
        events = completing_checks.filter(~had_completed, is_undo=False)
        controller_column = "point__controller_id"
    events = events.filter(**{f"{controller_column}__in": controller_ids})
    return dict(events.values_list(controller_column).annotate(Max("version")))


def _create_reports(change: ProjectChange, completions: list[Completion]) -> None:
    time_zone = _get_latest_time_zone(change.project)
    for kind, controller_id, event_version in completions:
        # The ID derives from the event, so an event that is examined twice has one report.
        report_id = uuid5(change.project.id, f"report:{kind}:{controller_id}:{event_version}")
        if Report.with_deleted.filter(id=report_id).exists():
            continue
        report = Report(
            id=report_id,
            project=change.project,
            kind=kind,
            controller_id=controller_id,
            time_zone=time_zone,
            event_version=event_version,
        )
        report.is_waiting_for_photos = kind == ReportKind.INSTALL and has_pending_install_photos(report)
        change.save(report)


def _get_latest_time_zone(project: Project) -> str:
    reports = Report.objects.filter(project=project).exclude(time_zone=settings.TIME_ZONE)
    return reports.order_by("created_at").values_list("time_zone", flat=True).last() or settings.TIME_ZONE
