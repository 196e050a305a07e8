"""Dispatches queued reports, holding back those that wait for photos."""

from datetime import timedelta
from itertools import islice

from django.db.models import Count, Window
from django.db.models.functions import RowNumber
from django.utils import timezone

from jobs.dispatch import MAX_DISPATCHES_PER_RUN, dispatch_job, filter_due_jobs
from projects.changes import open_system_change
from reports.models import Report, ReportState
from reports.selectors import has_pending_install_photos

PHOTO_UPLOAD_TIMEOUT = timedelta(hours=24)


def dispatch_queued_reports() -> None:
    """Take projects in turn, smallest backlog first, so that large backlogs do not hold up the others."""
    index_in_project = Window(RowNumber(), partition_by="project_id", order_by="created_at")
    backlog_size = Window(Count("id"), partition_by="project_id")
    queued_reports = Report.objects.filter(state=ReportState.QUEUED)
    due_reports = filter_due_jobs(queued_reports).order_by(index_in_project, backlog_size, "created_at")
    unblocked_reports = (report for report in due_reports if not _must_wait_for_photos(report))
    for report in islice(unblocked_reports, MAX_DISPATCHES_PER_RUN):
        if report.is_waiting_for_photos:
            _end_photo_wait(report)
        dispatch_job(report)


def _must_wait_for_photos(report: Report) -> bool:
    is_timed_out = timezone.now() >= report.created_at + PHOTO_UPLOAD_TIMEOUT
    return report.is_waiting_for_photos and not is_timed_out and has_pending_install_photos(report)


def _end_photo_wait(report: Report) -> None:
    with open_system_change(project_id=report.project_id) as change:
        report.refresh_from_db()
        report.is_waiting_for_photos = False
        change.save(report)
