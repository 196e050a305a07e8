from uuid import UUID

from celery import shared_task

from reports.automatic import queue_automatic_reports
from reports.dispatch import dispatch_queued_reports
from reports.generation import generate_report
from reports.models import Report

GENERATION_TIMEOUT_SECONDS = 15 * 60


@shared_task(
    name=Report.task_name,
    soft_time_limit=GENERATION_TIMEOUT_SECONDS,
    time_limit=GENERATION_TIMEOUT_SECONDS + 60,
)
def generate_report_task(report_id: str) -> None:
    generate_report(report_id=UUID(report_id))


@shared_task(name="reports.schedule")
def schedule_reports_task() -> None:
    try:
        queue_automatic_reports()
    finally:
        dispatch_queued_reports()
