from zoneinfo import ZoneInfo

from django.db import models
from django.urls import reverse
from django.utils import timezone
from django.utils.text import slugify

from accounts.models import User
from checkout.models import Controller
from jobs.models import Job
from projects.models import Project, ProjectRecord


class ReportKind(models.TextChoices):
    INSTALL = "install", "Install checkout report"
    POINT = "point", "Point checkout report"
    PUNCH = "punch", "Punch list report"
    LABELS = "labels", "Controller labels"


class ReportState(models.TextChoices):
    QUEUED = "queued"
    READY = "ready"
    FAILED = "failed"


class Report(ProjectRecord, Job):
    """A request for a PDF and its result. A ready report never changes."""

    task_name = "reports.generate"

    kind = models.CharField(max_length=10, choices=ReportKind)
    # Null for a report on the whole project.
    controller = models.ForeignKey(Controller, on_delete=models.CASCADE, null=True, related_name="+")
    # Null for an automatic report.
    requested_by = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    # The IANA time zone of the times in the PDF.
    time_zone = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)
    state = models.CharField(max_length=10, choices=ReportState, default=ReportState.QUEUED)
    is_waiting_for_photos = models.BooleanField(default=False)
    failure_reason = models.CharField(max_length=200, null=True)
    file = models.FileField(blank=True, max_length=200)
    page_count = models.PositiveIntegerField(null=True)
    generated_at = models.DateTimeField(null=True)
    # The project version of the approval or verdict that caused an automatic report.
    event_version = models.BigIntegerField(null=True)

    class Meta(ProjectRecord.Meta):
        indexes = [
            *ProjectRecord.Meta.indexes,
            models.Index(fields=["created_at"], condition=models.Q(state="queued"), name="queued_reports"),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} {self.id}"

    @property
    def file_url(self) -> str | None:
        return reverse("reports:file", args=[self.id]) if self.state == ReportState.READY else None

    @property
    def filename(self) -> str:
        date = (self.generated_at or self.created_at).astimezone(ZoneInfo(self.time_zone)).date()
        controller_name = self.controller.name if self.controller else ""
        name = f"{self.project.name[:40]} {controller_name[:40]} {self.get_kind_display()} {date}"
        return f"{slugify(name)}.pdf"


class AutomaticReportCursor(models.Model):
    """The project version up to which changes have been examined for automatic reports."""

    project = models.OneToOneField(
        Project, on_delete=models.CASCADE, primary_key=True, related_name="automatic_report_cursor"
    )
    version = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Project {self.project_id} at version {self.version}"
