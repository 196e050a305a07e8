"""Hands queued reports to Celery. The Report row is the durable queue; a broker message is only a hint."""

import logging
from datetime import timedelta
from itertools import islice
from uuid import UUID

from celery import current_app
from django.db.models import Q
from django.utils import timezone
from kombu.exceptions import OperationalError

from projects.changes import open_system_change
from reports.models import Report, ReportState
from reports.selectors import has_pending_install_photos

logger = logging.getLogger(__name__)

GENERATE_REPORT_TASK_NAME = "reports.generate"
REDISPATCH_INTERVAL = timedelta(seconds=60)
# A bulk approval must not put hundreds of jobs ahead of a report that a user is waiting for.
MAX_DISPATCHES_PER_RUN = 10
PHOTO_UPLOAD_TIMEOUT = timedelta(hours=24)


def dispatch_report(report_id: UUID) -> None:
    """Send the job to the broker. If the broker is down, `dispatch_queued_reports` sends it later."""
    try:
        with current_app.connection_for_write(transport_options={"max_retries": 0}) as connection:
            current_app.send_task(
                GENERATE_REPORT_TASK_NAME, args=[str(report_id)], connection=connection, retry=False
            )
    except OperationalError as error:
        logger.warning("Could not dispatch report %s: %s", report_id, error)
    else:
        Report.objects.filter(id=report_id).update(dispatched_at=timezone.now())


def dispatch_queued_reports() -> None:
    """Dispatch each queued report that was never sent, or whose message or worker may have been lost."""
    is_due = Q(dispatched_at=None) | Q(dispatched_at__lt=timezone.now() - REDISPATCH_INTERVAL)
    due_reports = Report.objects.filter(is_due, state=ReportState.QUEUED).order_by("created_at")
    unblocked_reports = (report for report in due_reports if not _must_wait_for_photos(report))
    for report in islice(unblocked_reports, MAX_DISPATCHES_PER_RUN):
        if report.is_waiting_for_photos:
            _end_photo_wait(report)
        dispatch_report(report.id)


def _must_wait_for_photos(report: Report) -> bool:
    is_timed_out = timezone.now() >= report.created_at + PHOTO_UPLOAD_TIMEOUT
    return report.is_waiting_for_photos and not is_timed_out and has_pending_install_photos(report)


def _end_photo_wait(report: Report) -> None:
    with open_system_change(project_id=report.project_id) as change:
        report.refresh_from_db()
        report.is_waiting_for_photos = False
        change.save(report)
