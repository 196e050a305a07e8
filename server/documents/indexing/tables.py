"""Finds the rows of tables that are drawn with borders."""

from bisect import bisect
from collections import defaultdict
from itertools import pairwise

from documents.indexing.geometry import Bounds, TextBox

MAX_BORDER_THICKNESS = 3
MIN_BORDER_LENGTH = 15
# A taller first cell means that the table has no borders between its rows.
MAX_FIRST_CELL_LINE_COUNT = 6

RuledRow = list[list[TextBox]]


def extract_ruled_rows(
    fragments: list[TextBox], *, shapes: list[Bounds]
) -> tuple[list[RuledRow], list[TextBox]]:
    """Return each ruled row as its cells, and the fragments that are in no such row."""
    rows: list[RuledRow] = []
    for upper, lower in pairwise(_find_horizontal_borders(shapes)):
        band = Bounds(max(upper.left, lower.left), upper.bottom, min(upper.right, lower.right), lower.top)
        members = [fragment for fragment in fragments if _is_inside(fragment, band)]
        cells = _split_cells(members, borders=_find_vertical_borders(shapes, band)) if members else []
        if len(cells) > 1 and len(cells[0]) <= MAX_FIRST_CELL_LINE_COUNT:
            rows.append(cells)
    ruled_ids = {id(fragment) for row in rows for cell in row for fragment in cell}
    return rows, [fragment for fragment in fragments if id(fragment) not in ruled_ids]


def _find_horizontal_borders(shapes: list[Bounds]) -> list[Bounds]:
    """Return borders from top to bottom. Segments at one height form one border."""
    segments = sorted(
        (height, shape.left, shape.right)
        for shape in shapes
        if shape.right - shape.left >= MIN_BORDER_LENGTH and shape.bottom - shape.top <= MAX_BORDER_THICKNESS
        for height in (shape.top, shape.bottom)
    )
    borders: list[Bounds] = []
    for height, left, right in segments:
        if borders and height - borders[-1].bottom <= MAX_BORDER_THICKNESS:
            last = borders.pop()
            borders.append(Bounds(min(last.left, left), last.top, max(last.right, right), height))
        else:
            borders.append(Bounds(left, height, right, height))
    return borders


def _find_vertical_borders(shapes: list[Bounds], band: Bounds) -> list[float]:
    middle = (band.top + band.bottom) / 2
    return sorted(
        shape.left
        for shape in shapes
        if shape.right - shape.left <= MAX_BORDER_THICKNESS and shape.top < middle < shape.bottom
    )


def _is_inside(fragment: TextBox, band: Bounds) -> bool:
    is_within_height = band.top < (fragment.top + fragment.bottom) / 2 < band.bottom
    return is_within_height and band.left < (fragment.left + fragment.right) / 2 < band.right


def _split_cells(fragments: list[TextBox], *, borders: list[float]) -> RuledRow:
    cells = defaultdict(list)
    for fragment in fragments:
        cells[bisect(borders, fragment.left + MAX_BORDER_THICKNESS)].append(fragment)
    return [cells[column_index] for column_index in sorted(cells)]
