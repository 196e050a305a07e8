from datetime import date, timedelta

from portal.chart import Series, build_progress_chart
from portal.schedule import Forecast, PlanStatus, forecast_finish, get_project_finish_date

TODAY = date(2027, 3, 15)


def get_date(day_count):
    return TODAY + timedelta(days=day_count)


def run_forecast(counts_by_offset, remaining_count):
    completions = {get_date(offset): count for offset, count in counts_by_offset.items()}
    return forecast_finish(completions=completions, remaining_count=remaining_count, today=TODAY)


def test_forecast_uses_only_the_last_14_days():
    assert run_forecast({-14: 500, -13: 10, -5: 10, 0: 8}, 20) == Forecast(get_date(10), daily_rate=2)


def test_forecast_of_a_new_project_starts_at_its_first_completion():
    assert run_forecast({-2: 3, -1: 3, 0: 3}, 10) == Forecast(get_date(4), daily_rate=3)


def test_two_active_days_are_not_enough_data():
    assert run_forecast({-1: 50, 0: 50}, 10) is None


def test_stalled_project_has_no_forecast():
    assert run_forecast({-40: 5, -39: 5, -38: 5}, 10) is None


def test_forecast_beyond_ten_years_is_withheld():
    assert run_forecast({-13: 1, -5: 1, 0: 1}, 50_000) is None


def test_finished_work_reports_its_last_completion():
    assert run_forecast({-40: 5, -30: 5}, 0) == Forecast(get_date(-30))


def test_project_finishes_with_its_latest_forecast():
    assert get_project_finish_date(Forecast(get_date(9)), Forecast(get_date(3))) == get_date(9)


def test_project_has_no_finish_date_while_one_forecast_is_missing():
    assert get_project_finish_date(Forecast(TODAY), None) is None


def test_early_approvals_are_not_behind_plan():
    assert PlanStatus(planned_count=9, past_due_count=3, approved_count=5).behind_count == 0


def test_chart_lines_are_cumulative_and_actuals_end_today():
    chart = build_progress_chart(
        planned=Series({get_date(-1): 2, get_date(2): 2}, 4),
        installs=Series({get_date(-1): 1}, 4),
        points=Series({}, 0),
        today=TODAY,
    )

    assert chart.planned_line == "0.00,100 25.00,50.00 100.00,0.00"
    assert chart.install_line == "0.00,100 25.00,75.00 50.00,75.00"


def test_chart_spans_at_most_three_years_each_way():
    series = Series({date.min: 1, date.max: 1}, 2)

    chart = build_progress_chart(planned=series, installs=series, points=series, today=TODAY)

    assert (chart.date_labels[0].year, chart.date_labels[-1].year) == (2024, 2030)


def test_no_chart_without_a_plan_or_progress():
    series = Series({}, 4)

    assert build_progress_chart(planned=series, installs=series, points=series, today=TODAY) is None
