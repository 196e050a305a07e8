from collections import defaultdict
from collections.abc import Sequence

from checkout.checklist_rules import ChecklistItem
from checkout.models import Controller, InstallAction, InstallReview
from checkout.selectors.checklists import ChecklistEntry, get_controller_checklists
from photos.models import Photo
from photos.selectors import group_photos_by_owner
from reports.content.controllers import list_controller_facts
from reports.content.formatting import MISSING_CELL, build_cell, join_parts
from reports.content.snapshot import Snapshot
from reports.pdf import styles
from reports.pdf.document import Cell, Column, Element, Facts, Row, Section, Table

CHECKLIST_COLUMNS = [
    Column("No.", 28),
    Column("Checklist item", 242),
    Column("Answer", 150),
    Column("Limits", 86),
    Column("Answered by", 120),
    Column("Time", 94),
]
REVIEW_COLUMNS = [Column("Sign-off", 98), Column("Comment", 408), Column("By", 120), Column("Time", 94)]
REVIEW_STYLES: dict[str, styles.TextStyle] = {
    InstallAction.SUBMIT: styles.STRONG,
    InstallAction.APPROVE: styles.SUCCESS,
    InstallAction.REJECT: styles.DESTRUCTIVE,
    InstallAction.REOPEN: styles.WARNING,
}


def build_install_sections(snapshot: Snapshot) -> list[Section]:
    checklists = get_controller_checklists(snapshot.controllers)
    photos_by_owner = group_photos_by_owner(project_id=snapshot.report.project_id)
    review_rows = defaultdict(list)
    reviews = InstallReview.objects.filter(controller__in=snapshot.controllers).select_related("author")
    for review in reviews.order_by("version"):
        review_rows[review.controller_id].append(_build_review_row(snapshot, review))

    def build_section(controller: Controller) -> Section:
        entries = checklists[controller.id]
        answer_rows = [
            _build_answer_row(snapshot, entry, number, photos_by_owner.get(entry.response_id, []))
            for number, entry in enumerate(entries, start=1)
        ]
        elements: list[Element] = [
            Facts(list_controller_facts(controller)),
            Table(CHECKLIST_COLUMNS, answer_rows, "This controller has no checklist."),
            *_build_note_tables(snapshot, controller, photos_by_owner.get(controller.id, [])),
            Table(REVIEW_COLUMNS, review_rows[controller.id], "Not submitted for approval yet."),
        ]
        return Section(controller.name, _summarize_install(controller, entries), elements)

    return [build_section(controller) for controller in snapshot.controllers]


def _summarize_install(controller: Controller, entries: Sequence[ChecklistEntry]) -> str:
    answered_count = sum(entry.is_answered for entry in entries)
    problem_count = sum(entry.is_failing for entry in entries)
    return join_parts(
        [
            "Returned" if controller.is_returned else controller.get_install_status_display(),
            f"{answered_count} of {len(entries)} answered",
            f"{problem_count} with a problem" if problem_count else None,
        ]
    )


def _build_answer_row(snapshot: Snapshot, entry: ChecklistEntry, number: int, photos: list[Photo]) -> Row:
    response = entry.response
    cells = [
        Cell(str(number), styles.MUTED),
        Cell(entry.item.label, detail="No longer in the checklist" if entry.item.is_retired else None),
        _build_answer_cell(entry),
        build_cell(_describe_limits(entry.item)),
        Cell(response.answered_by.display_name) if response else MISSING_CELL,
        Cell(snapshot.format_time(response.answered_at)) if response else MISSING_CELL,
    ]
    notes = [f"Note: {response.note}"] if response and response.note else []
    return Row(cells, notes, [snapshot.build_picture(photo) for photo in photos])


def _build_answer_cell(entry: ChecklistEntry) -> Cell:
    if not entry.is_answered:
        return Cell("Not answered" if entry.item.is_required else "Not answered (optional)", styles.MUTED)
    if not entry.is_failing:
        return Cell(entry.display_value, styles.STRONG)
    detail = "Outside limits" if _describe_limits(entry.item) else None
    return Cell(entry.display_value, styles.DESTRUCTIVE, detail=detail)


def _describe_limits(item: ChecklistItem) -> str | None:
    unit = f" {item.unit}" if item.unit else ""
    if item.min_value is not None and item.max_value is not None:
        return f"{item.min_value:.12g} to {item.max_value:.12g}{unit}"
    if item.min_value is not None:
        return f"at least {item.min_value:.12g}{unit}"
    if item.max_value is not None:
        return f"at most {item.max_value:.12g}{unit}"
    return None


def _build_note_tables(snapshot: Snapshot, controller: Controller, photos: list[Photo]) -> list[Table]:
    if not controller.notes and not photos:
        return []
    row = Row([Cell(controller.notes or "")], pictures=[snapshot.build_picture(photo) for photo in photos])
    return [Table([Column("Controller notes and photos", 1)], [row])]


def _build_review_row(snapshot: Snapshot, review: InstallReview) -> Row:
    return Row(
        [
            Cell(review.get_action_display(), REVIEW_STYLES[review.action]),
            build_cell(review.comment),
            Cell(review.author.display_name),
            Cell(snapshot.format_time(review.created_at)),
        ]
    )
