"""Groups rows into passages that stay within one page and one section and keep table rows whole."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from textwrap import TextWrapper

from documents.indexing.layout import CELL_SEPARATOR, Row
from documents.indexing.table_headers import match_table_headers

MAX_PASSAGE_LENGTH = 1400
# Any one line fits in a quotation.
MAX_LINE_LENGTH = 600
MAX_HEADING_LENGTH = 80
MAX_HEADING_DEPTH = 3
MAX_HEADER_CELL_LENGTH = 35
# Text this much taller than the body text is a heading, even if it is not bold.
HEADING_HEIGHT_RATIO = 1.18
COVER_LINE_COUNT = 5
MIN_CONTENTS_ENTRY_COUNT = 5

_LINE_WRAPPER = TextWrapper(MAX_LINE_LENGTH, expand_tabs=False, replace_whitespace=False)
_SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[^\s.]{4}[.!?])\s+(?=[A-Z“\"])")
_SECTION_NUMBER_PATTERN = re.compile(r"(\d{1,2}(?:\.\d{1,2})*)\.? +(?=[A-Z])")
_PAGE_NUMBER_PATTERN = re.compile(r"(\w{1,2}-)?\d{1,2}")
_DOT_LEADER_PATTERN = re.compile(r"(\. ?){8}")
_CONTENTS_TITLE_PATTERN = re.compile(r"(table of )?contents|index", re.IGNORECASE)
_CALLOUT_PATTERN = re.compile(r"(notes?|notice|caution|warning|danger|important|examples?)\W*", re.IGNORECASE)


@dataclass(frozen=True)
class PassageText:
    page_number: int
    headings: list[str]
    lines: list[str]
    header_indexes: list[int | None]


@dataclass(frozen=True)
class _Line:
    text: str
    # The text of the header that labels this table row's cells.
    header: str | None = None


@dataclass(frozen=True)
class _Heading:
    text: str
    # Larger for an outer heading.
    rank: tuple[int, int]


def build_passages(pages: list[list[Row]]) -> Iterator[PassageText]:
    body_height = _get_body_height(pages)
    headings: list[_Heading] = []
    for page_number, rows in enumerate(pages, start=1):
        if _is_contents_page(rows):
            continue
        lines: list[_Line] = []
        has_new_heading = False
        body_rows = _remove_page_number(rows)
        for row, header in zip(body_rows, match_table_headers(body_rows), strict=True):
            heading = _parse_heading(row, body_height=body_height)
            if heading is None:
                lines += _build_lines(row, header=header)
                continue
            # A heading without a section below it may be a bold statement, so it stays searchable.
            if lines or (has_new_heading and headings[-1].rank <= heading.rank):
                yield from _split_section(page_number, headings, lines)
            headings = [*(outer for outer in headings if outer.rank > heading.rank), heading]
            lines = []
            has_new_heading = True
        if lines or has_new_heading:
            yield from _split_section(page_number, headings, lines)
        if page_number == 1:
            # The title is larger than every later heading, and would stay above them all.
            headings = headings[1:][-1:] if lines else []


def get_cover_lines(first_page: list[Row]) -> list[str]:
    """Return the first page's largest lines, which usually name the product."""
    short_rows = [row for row in first_page if len(row.text) <= MAX_HEADING_LENGTH]
    body_height = _get_body_height([first_page])
    largest_rows = sorted(short_rows, key=lambda row: -round(row.line_height))[:COVER_LINE_COUNT]
    is_title_page = len(first_page) <= 2 * COVER_LINE_COUNT
    return [
        row.text for row in largest_rows if row.line_height > body_height or (is_title_page and row.is_bold)
    ]


def find_table_header(lines: list[str], row_index: int) -> str | None:
    """Return the first row of the table that holds lines[row_index], if its text resembles a header."""
    if CELL_SEPARATOR not in lines[row_index]:
        return None
    header_index = row_index
    while header_index > 0 and CELL_SEPARATOR in lines[header_index - 1]:
        header_index -= 1
    header = lines[header_index]
    is_header = not re.search(r"\b\d", header) and all(
        len(cell) <= MAX_HEADER_CELL_LENGTH for cell in header.split(CELL_SEPARATOR)
    )
    return header if header_index < row_index and is_header else None


def _get_body_height(pages: list[list[Row]]) -> float:
    """Return the line height of the most characters."""
    character_counts: Counter[float] = Counter()
    for rows in pages:
        for row in rows:
            character_counts[round(row.line_height, 1)] += len(row.text)
    return max(character_counts, key=character_counts.__getitem__, default=1) + 0.1


def _is_contents_page(rows: list[Row]) -> bool:
    has_title = any(_CONTENTS_TITLE_PATTERN.fullmatch(row.text) for row in rows)
    entry_count = sum(row.text[-1].isdigit() for row in rows)
    return has_title and entry_count >= max(MIN_CONTENTS_ENTRY_COUNT, len(rows) / 2)


def _remove_page_number(rows: list[Row]) -> list[Row]:
    """Numbers such as "B-2" change form between chapters, so they are not found as running text."""
    return rows[:-1] if rows and _PAGE_NUMBER_PATTERN.fullmatch(rows[-1].text) else rows


def _parse_heading(row: Row, *, body_height: float) -> _Heading | None:
    text = " ".join(row.cells).strip("_ ")
    section_number = _SECTION_NUMBER_PATTERN.match(text)
    is_prominent = row.is_bold or row.line_height >= body_height * HEADING_HEIGHT_RATIO
    is_one_cell = len(row.cells) == 1 or (len(row.cells) == 2 and section_number and "." in row.cells[0])
    is_title = (
        len(text) <= MAX_HEADING_LENGTH and re.match(r"[A-Z\d].*[A-Za-z]{2}", text) and text[-1] not in ".,!"
    )
    if not (is_prominent and is_one_cell and is_title) or _CALLOUT_PATTERN.fullmatch(text):
        return None
    depth = section_number.group(1).count(".") if section_number else MAX_HEADING_DEPTH + 1
    return _Heading(text=text, rank=(round(row.line_height), -depth))


def _build_lines(row: Row, *, header: Row | None) -> list[_Line]:
    texts = [part for line in _split_row(row) for part in _LINE_WRAPPER.wrap(line)]
    # A row that was split or rewritten no longer has the header's columns.
    if header and texts == [row.text]:
        return [_Line(row.text, header=header.text)]
    return [_Line(text) for text in texts]


def _split_row(row: Row) -> list[str]:
    if _DOT_LEADER_PATTERN.search(row.text):
        # A contents entry ends in a page number; a specification line ends in a value.
        is_contents_entry = re.search(r"\.\s*(\w+-)?[\divx]+$", row.text)
        return [] if is_contents_entry else [re.sub(r" ?(\. ?){8,}", CELL_SEPARATOR, row.text)]
    return [row.text] if len(row.cells) > 1 else _SENTENCE_BOUNDARY_PATTERN.split(row.text)


def _split_section(page_number: int, headings: list[_Heading], lines: list[_Line]) -> Iterator[PassageText]:
    """Each passage after the first repeats the table's header, or else the previous line."""
    heading_texts = [heading.text for heading in headings[-MAX_HEADING_DEPTH:]]
    if not lines:
        yield _build_passage(page_number, heading_texts[:-1], [_Line(text) for text in heading_texts[-1:]])
        return
    texts = [line.text for line in lines]
    passage_lines: list[_Line] = []
    for index, line in enumerate(lines):
        passage_length = sum(len(passage_line.text) for passage_line in passage_lines)
        if len(passage_lines) > 1 and passage_length + len(line.text) > MAX_PASSAGE_LENGTH:
            yield _build_passage(page_number, heading_texts, passage_lines)
            passage_lines = [_Line(line.header or find_table_header(texts, index) or texts[index - 1])]
        passage_lines.append(line)
    yield _build_passage(page_number, heading_texts, passage_lines)


def _build_passage(page_number: int, headings: list[str], lines: list[_Line]) -> PassageText:
    latest_indexes: dict[str, int] = {}
    header_indexes = []
    for index, line in enumerate(lines):
        header_indexes.append(latest_indexes.get(line.header) if line.header else None)
        latest_indexes[line.text] = index
    return PassageText(page_number, headings, [line.text for line in lines], header_indexes)
