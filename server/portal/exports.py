"""CSV files for spreadsheets."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import Protocol

from django.db.models import QuerySet
from django.utils import timezone

from checkout.models import CheckStatus, Point
from punch.models import PunchItem, PunchPriority, PunchSource, PunchStatus

# Includes the full-width forms, which East Asian editions of Excel also evaluate.
_FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@＝＋－＠]")
_NUMBER_PATTERN = re.compile(r"[+-]?[0-9]+(\.[0-9]+)?")

_POINT_COLUMNS = {
    "controller__name": "Controller",
    "controller__floor": "Floor",
    "name": "Point",
    "description": "Description",
    "object_type": "Object type",
    "object_instance": "Object instance",
    "units": "Units",
    "expected_value": "Expected value",
    "check_status": "Status",
    "observed_value": "Observed value",
    "live_value": "Live value",
    "na_reason": "N/A reason",
    "checked_by__display_name": "Checked by",
    "checked_at": "Checked at",
}
_PUNCH_COLUMNS = {
    "number": "Number",
    "title": "Title",
    "description": "Description",
    "status": "Status",
    "priority": "Priority",
    "trade": "Trade",
    "controller__name": "Controller",
    "point__name": "Point",
    "assignee__display_name": "Assignee",
    "due_date": "Due",
    "source": "Source",
    "created_by__display_name": "Created by",
    "created_at": "Created at",
}
_LABELS_BY_COLUMN = {
    "check_status": dict(CheckStatus.choices),
    "status": dict(PunchStatus.choices),
    "priority": dict(PunchPriority.choices),
    "source": dict(PunchSource.choices),
}


class TextWriter(Protocol):
    def write(self, text: str, /) -> object: ...


def list_point_rows(points: QuerySet[Point]) -> Iterator[Sequence[object]]:
    return _list_rows(points.order_by("controller__name", "object_type", "object_instance"), _POINT_COLUMNS)


def list_punch_rows(items: QuerySet[PunchItem]) -> Iterator[Sequence[object]]:
    return _list_rows(items.order_by("number"), _PUNCH_COLUMNS)


def write_csv(output: TextWriter, rows: Iterable[Sequence[object]]) -> None:
    # The byte order mark makes Excel read UTF-8. Quotes keep ";" from starting a cell in other locales.
    output.write("\ufeff")
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows([format_cell(value) for value in row] for row in rows)


def format_cell(value: object) -> object:
    """Prefix an apostrophe to text that a spreadsheet would evaluate. Signed numbers stay numbers."""
    if isinstance(value, datetime):
        return timezone.localtime(value).isoformat(sep=" ", timespec="minutes")
    if isinstance(value, str) and _FORMULA_PATTERN.match(value) and not _NUMBER_PATTERN.fullmatch(value):
        return f"'{value}"
    return value


def _list_rows(
    records: QuerySet[Point] | QuerySet[PunchItem], columns: dict[str, str]
) -> Iterator[Sequence[object]]:
    yield list(columns.values())
    column_labels = [_LABELS_BY_COLUMN.get(name) for name in columns]
    for row in records.values_list(*columns):
        yield [labels[value] if labels else value for labels, value in zip(column_labels, row, strict=True)]
