"""Matches table rows to their header by font weight and position, so that their cells can be labelled."""

import re
from itertools import pairwise

from documents.indexing.layout import Row

MAX_LABEL_LENGTH = 60
_WORD_PATTERN = re.compile(r"[^\W\d]{2}")


def match_table_headers(rows: list[Row]) -> list[Row | None]:
    """Return each row's header, or None unless the row has exactly one cell under each header cell."""
    headers: list[Row | None] = []
    header = None
    for index, row in enumerate(rows):
        if len(row.cells) == 1:
            header = None
        elif row.is_bold:
            # Below another row it may be a highlighted row, or the second tier of a header.
            is_first_row = index == 0 or len(rows[index - 1].cells) == 1
            header = row if is_first_row and _has_column_labels(row) else None
        headers.append(header if header and header is not row and _is_aligned(row, header) else None)
    return headers


def _has_column_labels(row: Row) -> bool:
    """Bold numbers and single letters are values, or the labels of a drawing."""
    return all(len(cell) <= MAX_LABEL_LENGTH and _WORD_PATTERN.search(cell) for cell in row.cells)


def _is_aligned(row: Row, header: Row) -> bool:
    """Return whether a vertical gap through both rows separates each column from the next."""
    if len(row.cells) != len(header.cells):
        return False
    column_extents = [
        (min(cell_left, label_left), max(cell_right, label_right))
        for (cell_left, cell_right), (label_left, label_right) in zip(
            row.cell_extents, header.cell_extents, strict=True
        )
    ]
    return all(right <= next_left for (_, right), (next_left, _) in pairwise(column_extents))
