"""Geometry of the planned-against-actual chart, in a 100 by 100 SVG view box."""

import math
from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta

from portal.schedule import DailyCounts

DATE_LABEL_COUNT = 5
# A mistyped due date or a wrong device clock is drawn at this distance from today.
MAX_DISTANCE = timedelta(days=3 * 365)


@dataclass(frozen=True)
class Series:
    daily_counts: DailyCounts
    total_count: int


@dataclass(frozen=True)
class ProgressChart:
    """Each line is the `points` attribute of a polyline."""

    planned_line: str
    install_line: str
    point_line: str
    today_x: str
    date_labels: list[date]


def build_progress_chart(
    *, planned: Series, installs: Series, points: Series, today: date
) -> ProgressChart | None:
    """Return None if nothing is planned or completed."""
    planned, installs, points = (_clamp_days(series, today=today) for series in (planned, installs, points))
    days = [*planned.daily_counts, *installs.daily_counts, *points.daily_counts]
    if not days:
        return None
    first_day = min(*days, today) - timedelta(days=1)
    # The span is a whole number of label intervals, so that labels are evenly spaced.
    label_interval = math.ceil((max(*days, today) - first_day).days / (DATE_LABEL_COUNT - 1))
    day_count = label_interval * (DATE_LABEL_COUNT - 1)

    def format_x(day: date) -> str:
        return f"{(day - first_day).days * 100 / day_count:.2f}"

    def build_line(series: Series, *, last_day: date) -> str:
        if not series.daily_counts:
            return ""
        vertices = [f"{format_x(min(series.daily_counts) - timedelta(days=1))},100"]
        cumulative_count = 0
        for day, count in sorted({last_day: 0, **series.daily_counts}.items()):
            cumulative_count += count
            vertices.append(f"{format_x(day)},{100 - cumulative_count * 100 / series.total_count:.2f}")
        return " ".join(vertices)

    date_labels = [first_day + timedelta(days=index * label_interval) for index in range(DATE_LABEL_COUNT)]
    return ProgressChart(
        planned_line=build_line(planned, last_day=date_labels[-1]),
        install_line=build_line(installs, last_day=today),
        point_line=build_line(points, last_day=today),
        today_x=format_x(today),
        date_labels=date_labels,
    )


def _clamp_days(series: Series, *, today: date) -> Series:
    daily_counts: Counter[date] = Counter()
    for day, count in series.daily_counts.items():
        daily_counts[min(max(day, today - MAX_DISTANCE), today + MAX_DISTANCE)] += count
    return Series(daily_counts, series.total_count)
