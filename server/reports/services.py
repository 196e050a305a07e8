from functools import cache, partial
from uuid import UUID
from zoneinfo import available_timezones

from django.conf import settings
from django.core.exceptions import ValidationError
from django.db import transaction

from checkout.models import Controller
from common.rate_limits import consume_rate_limit
from jobs.dispatch import dispatch_job
from projects.changes import MemberChange
from projects.permissions import Action
from reports.models import Report, ReportKind, ReportState

MAX_QUEUED_REPORTS_PER_MEMBER = 20


def request_report(
    change: MemberChange, *, kind: str, controller_id: UUID | None = None, time_zone: str = settings.TIME_ZONE
) -> Report:
    """Queue a report. Repeating a request that no worker has started returns the same report."""
    change.require(Action.GENERATE_REPORT)
    if kind not in ReportKind.values:
        raise ValidationError(f"kind must be one of: {', '.join(ReportKind.values)}.")
    if time_zone not in _list_time_zones():
        raise ValidationError("timeZone must be an IANA time zone name, such as America/Chicago.")
    controller = change.get_record(Controller, controller_id) if controller_id else None
    if kind == ReportKind.LABELS and not Controller.objects.filter(project=change.project).exists():
        raise ValidationError("Import controllers before you print their labels.")

    queued_reports = Report.objects.filter(
        project=change.project, requested_by=change.user, state=ReportState.QUEUED
    )
    options = {"kind": kind, "controller": controller, "time_zone": time_zone}
    if identical_report := queued_reports.filter(attempt_count=0, **options).first():
        return identical_report
    if queued_reports.count() >= MAX_QUEUED_REPORTS_PER_MEMBER:
        raise ValidationError(
            f"You have {MAX_QUEUED_REPORTS_PER_MEMBER} reports in the queue. Wait for one to finish."
        )
    return _queue_report(change, Report(project=change.project, requested_by=change.user, **options))


def retry_report(change: MemberChange, *, report_id: UUID) -> Report:
    """Queue a failed report again. A report in any other state is returned unchanged."""
    change.require(Action.GENERATE_REPORT)
    report = change.get_record(Report, report_id)
    if report.state != ReportState.FAILED:
        return report
    report.state = ReportState.QUEUED
    report.failure_reason = None
    report.reset_attempts()
    return _queue_report(change, report)


def _queue_report(change: MemberChange, report: Report) -> Report:
    consume_rate_limit("report", key=change.user.id)
    change.save(report)
    transaction.on_commit(partial(dispatch_job, report))
    return report


@cache
def _list_time_zones() -> set[str]:
    return available_timezones()
