from collections.abc import Iterable
from datetime import date, datetime
from zoneinfo import ZoneInfo

from reports.pdf.document import Cell
from reports.pdf.styles import BODY, MUTED

MISSING_VALUE = "—"
MISSING_CELL = Cell(MISSING_VALUE, MUTED)


def build_cell(text: str | None, *, detail: str | None = None) -> Cell:
    return Cell(text, BODY, detail) if text else Cell(MISSING_VALUE, MUTED, detail)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_percent(percent: int | None) -> str:
    return MISSING_VALUE if percent is None else f"{percent}%"


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_time(value: datetime, time_zone: ZoneInfo) -> str:
    local_time = value.astimezone(time_zone)
    return f"{format_date(local_time)} {local_time:%H:%M}"


def join_parts(parts: Iterable[str | None]) -> str:
    return " · ".join(part for part in parts if part)
