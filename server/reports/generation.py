import logging
from datetime import datetime
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from django.core.files.base import ContentFile
from django.utils import timezone

from common.database import open_consistent_read
from jobs.claims import claim_job
from projects.changes import open_system_change
from reports.content.labels import list_labels
from reports.content.report import build_document
from reports.models import Report, ReportKind, ReportState
from reports.pdf.drawing import RenderedPdf
from reports.pdf.labels import render_labels
from reports.pdf.rendering import render_document

logger = logging.getLogger(__name__)

INTERRUPTED_REASON = "The server was interrupted while making this report."
TIMEOUT_REASON = "This report took too long. Try one controller at a time."
ERROR_REASON = "The server could not make this report."


def generate_report(*, report_id: UUID) -> None:
    """Take a queued report to ready or failed. Do nothing if it is finished or another worker has it."""
    with claim_job(Report.objects.filter(state=ReportState.QUEUED), report_id) as report:
        if report is None:
            return
        if report.has_exceeded_attempts:
            _save_failure(report, INTERRUPTED_REASON)
            return
        try:
            generated_at = timezone.now()
            _save_pdf(report, _render_report(report, generated_at=generated_at), generated_at=generated_at)
        except SoftTimeLimitExceeded:
            _save_failure(report, TIMEOUT_REASON)
        except Exception:
            logger.exception("Report %s of kind %s failed", report.id, report.kind)
            _save_failure(report, ERROR_REASON)


def _render_report(report: Report, *, generated_at: datetime) -> RenderedPdf:
    if report.kind == ReportKind.LABELS:
        return render_labels(list_labels(report), title=report.get_kind_display())
    with open_consistent_read():
        document = build_document(report, generated_at=generated_at)
    return render_document(document)


def _save_pdf(report: Report, pdf: RenderedPdf, *, generated_at: datetime) -> None:
    report.file.save(f"reports/{report.project_id}/{report.id}.pdf", ContentFile(pdf.content), save=False)
    report.state = ReportState.READY
    report.page_count = pdf.page_count
    report.generated_at = generated_at
    _save_result(report)


def _save_failure(report: Report, reason: str) -> None:
    report.state = ReportState.FAILED
    report.failure_reason = reason
    _save_result(report)


def _save_result(report: Report) -> None:
    """Discard the result of a report that was deleted while it was rendered."""
    with open_system_change(project_id=report.project_id) as change:
        if Report.objects.filter(id=report.id).exists():
            change.save(report)
        else:
            report.file.delete(save=False)
