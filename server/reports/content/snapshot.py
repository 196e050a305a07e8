"""The records and helpers that every kind of report starts from."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from checkout.models import Controller
from checkout.selectors.progress import Progress, get_progress_by_controller, get_project_progress
from common.sorting import get_natural_sort_key
from photos.images import render_annotated_image
from photos.models import Photo
from reports.content.formatting import format_time
from reports.models import Report
from reports.pdf.document import Picture
from reports.selectors import get_report_scope

# About 300 dpi at the printed size.
PHOTO_MAX_EDGE = 720


@dataclass(frozen=True)
class Snapshot:
    report: Report
    time_zone: ZoneInfo
    controllers: list[Controller]
    progress: Progress
    progress_by_controller: dict[UUID, Progress]

    def format_time(self, value: datetime) -> str:
        return format_time(value, self.time_zone)

    def build_picture(self, photo: Photo) -> Picture:
        return Picture(self.format_time(photo.taken_at), partial(_load_jpeg, photo))


def read_snapshot(report: Report) -> Snapshot:
    progress_by_controller = get_progress_by_controller(project_id=report.project_id)
    if report.controller_id:
        progress = progress_by_controller.get(report.controller_id, Progress())
    else:
        progress = get_project_progress(project_id=report.project_id)
    return Snapshot(
        report=report,
        time_zone=ZoneInfo(report.time_zone),
        controllers=list_report_controllers(report),
        progress=progress,
        progress_by_controller=progress_by_controller,
    )


def list_report_controllers(report: Report) -> list[Controller]:
    """Return the controllers in natural name order, in which VAV-2 precedes VAV-10."""
    controllers = Controller.objects.filter(get_report_scope(report, controller_column="id"))
    return sorted(
        controllers.order_by("device_instance"), key=lambda controller: get_natural_sort_key(controller.name)
    )


def _load_jpeg(photo: Photo) -> bytes | None:
    return render_annotated_image(photo, max_edge=PHOTO_MAX_EDGE) if photo.file else None
