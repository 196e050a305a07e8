from collections import defaultdict
from typing import Any
from uuid import UUID

from accounts.models import User
from checkout.models import CheckStatus, Point, PointCheck
from checkout.selectors.progress import Progress
from punch.models import PunchItem
from reports.content.controllers import list_controller_facts
from reports.content.formatting import MISSING_CELL, build_cell, format_count, join_parts
from reports.content.snapshot import Snapshot
from reports.pdf import styles
from reports.pdf.document import Cell, Column, Facts, Row, Section, Table
from reports.selectors import get_report_scope

POINT_COLUMNS = [
    Column("Object", 64),
    Column("Point", 130),
    Column("Status", 56),
    Column("Expected", 56),
    Column("Observed", 56),
    Column("Live", 50),
    Column("Units", 44),
    Column("Tolerance", 56),
    Column("Checked by", 76),
    Column("Time", 94),
    Column("Punch", 38),
]
STATUS_CELLS: dict[str, Cell] = {
    CheckStatus.PASS: Cell("Pass", styles.SUCCESS),
    CheckStatus.FAIL: Cell("Fail", styles.DESTRUCTIVE),
    CheckStatus.NA: Cell("N/A", styles.STRONG),
    CheckStatus.UNCHECKED: Cell("Unchecked", styles.MUTED),
}


def build_point_sections(snapshot: Snapshot) -> list[Section]:
    rows_by_controller = _build_rows_by_controller(snapshot)
    return [
        Section(
            title=controller.name,
            summary=_summarize_points(snapshot.progress_by_controller[controller.id]),
            elements=[
                Facts(list_controller_facts(controller)),
                Table(POINT_COLUMNS, rows_by_controller[controller.id], "This controller has no points."),
            ],
        )
        for controller in snapshot.controllers
    ]


def _summarize_points(progress: Progress) -> str:
    counts = {
        "pass": progress.pass_count,
        "fail": progress.fail_count,
        "N/A": progress.na_count,
        "unchecked": progress.unchecked_count,
    }
    return join_parts(
        [
            format_count(progress.point_count, "point"),
            *(f"{count:,} {label}" for label, count in counts.items() if count),
        ]
    )


def _build_rows_by_controller(snapshot: Snapshot) -> defaultdict[UUID, list[Row]]:
    points = Point.objects.filter(get_report_scope(snapshot.report))
    checkers = User.objects.filter(id__in=points.values("checked_by_id"))
    checker_names: dict[UUID | None, str] = dict(checkers.values_list("id", "display_name"))
    checks = PointCheck.objects.filter(id__in=points.values("status_operation_id"))
    checks_by_point = {check.point_id: check for check in checks.only("point", "tolerance", "steps", "note")}
    punch_numbers = defaultdict(list)
    punch_items = PunchItem.objects.filter(project_id=snapshot.report.project_id, point__isnull=False)
    for point_id, number in punch_items.order_by("number").values_list("point_id", "number"):
        punch_numbers[point_id].append(f"#{number}")

    rows_by_controller = defaultdict(list)
    for point in points.defer("field_timestamps").order_by("object_type", "object_instance").iterator():
        check = checks_by_point.get(point.id)
        cells = [
            Cell(f"{point.object_type}:{point.object_instance}", styles.IDENTIFIER),
            Cell(point.name, styles.STRONG, detail=point.description),
            STATUS_CELLS[point.check_status],
            build_cell(point.expected_value),
            build_cell(point.observed_value),
            build_cell(_remove_units(point.live_value, point.units)),
            build_cell(point.units),
            build_cell((check and check.tolerance) or point.tolerance),
            build_cell(checker_names.get(point.checked_by_id)),
            Cell(snapshot.format_time(point.checked_at)) if point.checked_at else MISSING_CELL,
            build_cell(", ".join(punch_numbers.get(point.id, []))),
        ]
        rows_by_controller[point.controller_id].append(Row(cells, _list_notes(point, check)))
    return rows_by_controller


def _remove_units(value: str | None, units: str | None) -> str | None:
    """The app records a live value with its units, which have their own column."""
    return value.removesuffix(f" {units}") if value and units else value


def _list_notes(point: Point, check: PointCheck | None) -> list[str]:
    notes = []
    if point.na_reason:
        notes.append(f"N/A reason: {point.na_reason}")
    if check and check.steps:
        notes.append(f"Stroke test: {join_parts(_describe_step(step) for step in check.steps)}")
    if check and check.note:
        notes.append(f"Note: {check.note}")
    return notes


def _describe_step(step: dict[str, Any]) -> str:
    result = "confirmed" if step["isConfirmed"] else "not confirmed"
    live_value = f" (live {step['liveValue']})" if step["liveValue"] else ""
    return f"{step['label']} {result}{live_value}"
