"""What a report says, independent of the database and of page geometry. All text is plain text."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from reports.pdf.styles import BODY, TextStyle


class Cell(NamedTuple):
    text: str
    style: TextStyle = BODY
    # Secondary text below `text`.
    detail: str | None = None


class Picture(NamedTuple):
    caption: str
    # Returns JPEG bytes, or None if the image is unavailable. It is called when the page is drawn.
    load_jpeg: Callable[[], bytes | None]


class Row(NamedTuple):
    cells: Sequence[Cell]
    # Paragraphs that span the table, below the cells.
    notes: Sequence[str] = ()
    pictures: Sequence[Picture] = ()
    linked_section_index: int | None = None


class Column(NamedTuple):
    title: str
    # Relative to the table's other columns.
    width: float


@dataclass(frozen=True)
class Table:
    columns: Sequence[Column]
    rows: Sequence[Row]
    # Shown instead of the table when `rows` is empty.
    empty_text: str = ""


class Fact(NamedTuple):
    label: str
    value: str


@dataclass(frozen=True)
class Facts:
    items: Sequence[Fact]


@dataclass(frozen=True)
class Signatures:
    statement: str
    signer_roles: Sequence[str]


Element = Table | Facts | Signatures


@dataclass(frozen=True)
class Section:
    title: str
    # Shown under the title and in the table of contents.
    summary: str
    elements: Sequence[Element]


class Figure(NamedTuple):
    label: str
    value: str
    detail: str
    # Drawn as a progress bar.
    percent: int | None = None


@dataclass(frozen=True)
class Document:
    title: str
    subtitle: str
    footer: str
    facts: Sequence[Fact]
    figures: Sequence[Figure]
    sections: Sequence[Section]
