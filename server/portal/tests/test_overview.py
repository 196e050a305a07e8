from datetime import UTC, date, datetime, timedelta

from django.utils import timezone

from checkout.tests.checklist_factories import review_controller
from checkout.tests.factories import ControllerFactory, PointFactory
from commands.tests.factories import CommandRecordFactory
from portal.models import LastSync
from portal.services import record_last_sync
from portal.tests.factories import create_approved_controller, get_relative_date
from portal.tests.requests import create_browser, get_page, get_page_url
from projects.tests.factories import create_test_project
from sync.tests.requests import build_verdict, pull_changes, push_operations


def get_overview(user, project):
    return get_page(user, "overview", project).context["overview"]


def test_portfolio_lists_only_the_users_projects(project, manager, non_member):
    create_test_project(non_member, name="Other")

    assert [row[0] for row in create_browser(manager).get("/").context["rows"]] == [project]


def test_portfolio_says_how_far_a_project_is_behind(project, lead):
    ControllerFactory.create_batch(2, project=project, due_date=get_relative_date(-1))
    create_approved_controller(project, lead)

    assert "Behind plan by 1 install<" in create_browser(lead).get("/").text


def test_controller_due_today_is_on_plan(project, lead):
    ControllerFactory(project=project, due_date=get_relative_date(0))

    assert "On plan" in create_browser(lead).get("/").text


def test_floors_are_listed_from_the_top(project, lead):
    for floor in ["L2", None, "L10", "L1"]:
        ControllerFactory(project=project, floor=floor)

    assert [floor for floor, _ in get_overview(lead, project).floors] == ["L10", "L2", "L1", ""]


def test_floor_grid_is_paged_by_floor(project, lead):
    for index in range(1, 13):
        ControllerFactory(project=project, floor=f"L{index}")

    assert [floor for floor, _ in get_page(lead, "overview", project, page=2).context["page"]] == ["L2", "L1"]


def test_technician_progress_covers_their_controllers(project, lead, technician):
    controller = create_approved_controller(project, lead, assignee=technician)
    PointFactory(project=project, controller=controller, check_status="na")
    PointFactory(project=project, controller=controller, check_status="fail")
    PointFactory(project=project, check_status="pass")

    group = next(group for member, group in get_overview(lead, project).members if member.user == technician)

    assert (group.approved_count, group.completed_point_count, group.point_count) == (1, 1, 2)


def test_point_grid_marks_a_controller_with_a_failure(project, lead):
    point = PointFactory(project=project, check_status="fail")

    assert f"{point.controller.name}: Has failures" in get_page(lead, "overview", project, grid="points").text


def test_reopened_install_leaves_the_actual_line(project, lead):
    controller = create_approved_controller(project, lead, due_date=get_relative_date(3))

    review_controller(controller, lead, "reopen", "Loose wire")

    assert get_overview(lead, project).chart.install_line == ""


def test_point_forecast_comes_from_recent_verdicts(project, lead):
    for day_count in range(3):
        PointFactory(project=project, check_status="pass", checked_at=timezone.now() - timedelta(day_count))
    PointFactory.create_batch(2, project=project)

    assert get_overview(lead, project).point_forecast.finish_date == get_relative_date(2)


def test_forecast_says_when_the_plan_is_partial(project, lead):
    ControllerFactory(project=project, due_date=get_relative_date(3))
    ControllerFactory(project=project)

    assert "Controllers without a date" in get_page(lead, "overview", project).text


def test_new_project_has_not_enough_data(project, lead):
    assert "Not enough data" in get_page(lead, "overview", project).text


def test_days_follow_the_browser_time_zone(project, lead):
    PointFactory(project=project, check_status="pass", checked_at=datetime(2026, 5, 2, 1, tzinfo=UTC))
    browser = create_browser(lead)
    browser.cookies["time_zone"] = "America/Chicago"

    overview = browser.get(get_page_url("overview", project)).context["overview"]

    assert overview.point_forecast.finish_date == date(2026, 5, 1)


def test_unknown_time_zone_is_ignored(lead):
    browser = create_browser(lead)
    browser.cookies["time_zone"] = "Mars/Olympus"

    assert browser.get("/").status_code == 200


def test_activity_starts_with_the_newest_event(project, lead, technician):
    create_approved_controller(project, lead)
    push_operations(technician, build_verdict(PointFactory(project=project), "pass"))

    events = get_page(lead, "overview", project).context["events"]

    assert [event.verb for event in events] == ["passed", "approved", "submitted"]


def test_held_command_is_shown(project, lead):
    CommandRecordFactory(project=project, recorded_by=lead)

    assert "1 value still commanded" in get_page(lead, "overview", project).text


def test_pull_shows_as_last_synced(project, lead):
    ControllerFactory(project=project)
    pull_changes(lead)

    assert "Synced <time" in get_page(lead, "overview", project).text


def test_last_sync_is_written_at_most_once_a_minute(lead):
    start = timezone.now()

    for seconds in (0, 59, 60, 119):
        record_last_sync(user=lead, synced_at=start + timedelta(seconds=seconds))

    assert LastSync.objects.get().synced_at == start + timedelta(seconds=60)
