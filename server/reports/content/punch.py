from collections import defaultdict
from collections.abc import Sequence

from django.db.models import QuerySet

from photos.selectors import group_photos_by_owner
from punch.models import OPEN_PUNCH_STATUSES, PunchComment, PunchItem, PunchPriority, PunchStatus
from reports.content.formatting import build_cell, format_count, format_date, join_parts
from reports.content.snapshot import Snapshot
from reports.pdf import styles
from reports.pdf.document import Cell, Column, Row, Section, Table
from reports.selectors import get_report_scope

PUNCH_COLUMNS = [
    Column("No.", 38),
    Column("Item", 218),
    Column("Controller", 110),
    Column("Priority", 50),
    Column("Status", 60),
    Column("Assigned to", 88),
    Column("Due", 62),
    Column("Raised", 94),
]
PRIORITY_STYLES: dict[str, styles.TextStyle] = {
    PunchPriority.CRITICAL: styles.DESTRUCTIVE,
    PunchPriority.HIGH: styles.WARNING,
}
OPEN_ITEMS_TITLE = "Open punch items"
STATUS_GROUPS = {
    OPEN_ITEMS_TITLE: OPEN_PUNCH_STATUSES,
    "Resolved punch items": [PunchStatus.RESOLVED],
    "Closed punch items": [PunchStatus.CLOSED],
}


def build_open_punch_section(snapshot: Snapshot) -> Section:
    items = _list_items(snapshot).filter(status__in=OPEN_PUNCH_STATUSES)
    return _build_section(OPEN_ITEMS_TITLE, [Row(_build_cells(snapshot, item)) for item in items])


def build_punch_sections(snapshot: Snapshot) -> list[Section]:
    """Return every item, grouped by status, with its comments and photos."""
    items = list(_list_items(snapshot))
    photos_by_owner = group_photos_by_owner(project_id=snapshot.report.project_id)
    notes_by_item = defaultdict(list)
    comments = PunchComment.objects.filter(project_id=snapshot.report.project_id).select_related("author")
    for comment in comments.order_by("created_at"):
        byline = f"{comment.author.display_name}, {snapshot.format_time(comment.created_at)}"
        notes_by_item[comment.punch_item_id].append(f"{byline}: {comment.text}")

    def build_row(item: PunchItem) -> Row:
        pictures = [snapshot.build_picture(photo) for photo in photos_by_owner.get(item.id, [])]
        return Row(_build_cells(snapshot, item), notes_by_item[item.id], pictures)

    return [
        _build_section(title, [build_row(item) for item in items if item.status in statuses])
        for title, statuses in STATUS_GROUPS.items()
    ]


def _list_items(snapshot: Snapshot) -> QuerySet[PunchItem]:
    items = PunchItem.objects.filter(get_report_scope(snapshot.report))
    return items.select_related("controller", "point", "assignee", "created_by").order_by("number")


def _build_section(title: str, rows: Sequence[Row]) -> Section:
    return Section(title, format_count(len(rows), "item") if rows else "None", [Table(PUNCH_COLUMNS, rows)])


def _build_cells(snapshot: Snapshot, item: PunchItem) -> list[Cell]:
    point = item.point
    point_label = join_parts([f"{point.object_type}:{point.object_instance}", point.name]) if point else None
    return [
        Cell(f"#{item.number}", styles.IDENTIFIER),
        Cell(item.title, styles.STRONG, detail=item.description),
        build_cell(item.controller.name if item.controller else None, detail=point_label),
        Cell(item.get_priority_display(), PRIORITY_STYLES.get(item.priority, styles.BODY)),
        Cell(item.get_status_display()),
        build_cell(item.assignee.display_name if item.assignee else None, detail=item.trade),
        build_cell(format_date(item.due_date) if item.due_date else None),
        Cell(item.created_by.display_name, detail=snapshot.format_time(item.created_at)),
    ]
