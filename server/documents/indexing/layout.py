"""Turns a page's line fragments into rows: paragraphs, headings and table rows, in reading order."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import fmean

from documents.indexing.geometry import BULLET, PageContent, TextBox
from documents.indexing.tables import extract_ruled_rows

CELL_SEPARATOR = "\t"
# A line of this many characters probably ended because it reached the margin.
WRAPPED_LINE_LENGTH = 40
# Side-by-side text with lines this long on average is columns of prose, not columns of a table.
PROSE_LINE_LENGTH = 24
MIN_COLUMN_LINE_COUNT = 8
_LIST_ITEM_PATTERN = re.compile(rf"([{BULLET}*−–-]|\(?\d{{1,2}}[.)]|\(?[a-z][.)])\s")


@dataclass(frozen=True)
class Row:
    cells: list[str]
    # The left and right edge of each cell's text.
    cell_extents: list[tuple[float, float]]
    line_height: float
    is_bold: bool
    top: float

    @property
    def text(self) -> str:
        return CELL_SEPARATOR.join(self.cells)


def build_rows(page: PageContent) -> list[Row]:
    rows: list[Row] = []
    for column in _split_columns(page.fragments):
        ruled_rows, other_fragments = extract_ruled_rows(column, shapes=page.shapes)
        unruled_rows = map(_group_stacked, _group_side_by_side(_join_wrapped_lines(other_fragments)))
        rows += sorted(map(_build_row, [*ruled_rows, *unruled_rows]), key=lambda row: row.top)
    return rows


def _split_columns(fragments: list[TextBox]) -> list[list[TextBox]]:
    """Split where the content stream jumps from the end of one column of prose to the top of the next."""
    columns: list[list[TextBox]] = []
    start_index = 0
    for index, (previous, current) in enumerate(pairwise(fragments), start=1):
        is_jump = previous.top - current.top > MIN_COLUMN_LINE_COUNT * current.line_height
        before = fragments[max(start_index, index - MIN_COLUMN_LINE_COUNT) : index]
        after = fragments[index : index + MIN_COLUMN_LINE_COUNT]
        if is_jump and _is_prose(before) and _is_prose(after):
            columns.append(fragments[start_index:index])
            start_index = index
    return [*columns, fragments[start_index:]]


def _is_prose(fragments: list[TextBox]) -> bool:
    return fmean(len(fragment.text) for fragment in fragments) >= PROSE_LINE_LENGTH


def _join_wrapped_lines(fragments: list[TextBox]) -> list[TextBox]:
    paragraphs: list[TextBox] = []
    for index, fragment in enumerate(fragments):
        if index > 0 and _is_continuation(fragments[index - 1], fragment):
            is_hyphenated = re.search(r"\w-$", paragraphs[-1].text)
            paragraphs[-1].extend(fragment, separator="" if is_hyphenated else " ")
        else:
            paragraphs.append(replace(fragment))
    return paragraphs


def _is_continuation(previous: TextBox, line: TextBox) -> bool:
    is_below = -0.5 < (line.top - previous.bottom) / line.line_height < 0.8
    is_same_column = line.left < previous.right and previous.left < line.right
    is_same_size = 0.8 < line.line_height / previous.line_height < 1.25
    if not (is_below and is_same_column and is_same_size) or _LIST_ITEM_PATTERN.match(line.text):
        return False
    if line.text[0].islower() or re.search(r"([,&-]|\b(a|an|and|for|in|of|or|the|to|with))$", previous.text):
        return True
    if previous.is_bold != line.is_bold or previous.text.endswith((".", ":", "!", "?")):
        return False
    # The line wrapped if the next line's first word would not have fitted on it.
    first_word_width = (line.right - line.left) * len(line.text.split()[0]) / len(line.text)
    is_full = previous.right + first_word_width >= line.right
    # Consecutive lines that start alike are entries of a list.
    is_parallel = previous.text.split()[0] == line.text.split()[0]
    return len(previous.text) >= WRAPPED_LINE_LENGTH and is_full and not is_parallel


def _group_side_by_side(paragraphs: list[TextBox]) -> list[list[TextBox]]:
    groups: list[list[TextBox]] = []
    for paragraph in sorted(paragraphs, key=lambda box: box.top):
        if groups and any(member.get_vertical_overlap(paragraph) > 0.4 for member in groups[-1]):
            groups[-1].append(paragraph)
        else:
            groups.append([paragraph])
    return groups


def _group_stacked(paragraphs: list[TextBox]) -> list[list[TextBox]]:
    """Return the cells of an unruled row: paragraphs that overlap horizontally form one cell."""
    cells: list[list[TextBox]] = []
    for paragraph in sorted(paragraphs, key=lambda box: box.left):
        if cells and paragraph.left < max(member.right for member in cells[-1]):
            cells[-1].append(paragraph)
        else:
            cells.append([paragraph])
    return [sorted(cell, key=lambda box: box.top) for cell in cells]


def _build_row(cells: list[list[TextBox]]) -> Row:
    boxes = [box for cell in cells for box in cell]
    return Row(
        cells=[" ".join(box.text for box in cell) for cell in cells],
        cell_extents=[(min(box.left for box in cell), max(box.right for box in cell)) for cell in cells],
        line_height=min(box.line_height for box in boxes),
        is_bold=all(box.is_bold for box in boxes),
        top=min(box.top for box in boxes),
    )
