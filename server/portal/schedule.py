"""Compares progress with the plan and forecasts the finish. `today` is always a parameter."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta

RATE_WINDOW_DAYS = 14
MIN_ACTIVE_DAY_COUNT = 3
# A later forecast means that work has stalled, so its date would mean nothing.
MAX_FORECAST_DAYS = 3650

DailyCounts = Mapping[date, int]


@dataclass(frozen=True)
class PlanStatus:
    # Controllers with a due date, and those of them that were due before today.
    planned_count: int = 0
    past_due_count: int = 0
    approved_count: int = 0

    @property
    def behind_count(self) -> int:
        """Approvals count in any order, so finishing a later controller early offsets a late one."""
        return max(self.past_due_count - self.approved_count, 0)


@dataclass(frozen=True)
class Forecast:
    finish_date: date
    # None if nothing remains; `finish_date` is then the last completion.
    daily_rate: float | None = None


def forecast_finish(*, completions: DailyCounts, remaining_count: int, today: date) -> Forecast | None:
    """Extrapolate the recent rate per calendar day. Return None if there is not enough data."""
    if not completions:
        return None
    if remaining_count == 0:
        return Forecast(max(completions))
    window_start = max(today - timedelta(days=RATE_WINDOW_DAYS - 1), min(completions))
    recent_counts = [count for day, count in completions.items() if window_start <= day <= today]
    if len(recent_counts) < MIN_ACTIVE_DAY_COUNT:
        return None
    window_day_count = (today - window_start).days + 1
    remaining_days = math.ceil(remaining_count * window_day_count / sum(recent_counts))
    if remaining_days > MAX_FORECAST_DAYS:
        return None
    return Forecast(today + timedelta(days=remaining_days), sum(recent_counts) / window_day_count)


def get_project_finish_date(*forecasts: Forecast | None) -> date | None:
    """Return the latest of `forecasts`, or None if any is missing."""
    finish_dates = [forecast.finish_date for forecast in forecasts if forecast]
    return max(finish_dates) if len(finish_dates) == len(forecasts) else None


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())
