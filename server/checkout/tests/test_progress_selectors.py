from checkout.selectors.progress import (
    Progress,
    get_progress_by_controller,
    get_progress_by_project,
    get_project_progress,
)
from checkout.tests.factories import ControllerFactory, PointFactory
from projects.tests.factories import create_test_project
from sync.tests.requests import build_verdict, push_operations


def test_empty_project_has_no_percentages(project):
    progress = get_project_progress(project_id=project.id)

    assert (progress.install_percent, progress.point_percent) == (None, None)


def test_install_percent_counts_only_approved_controllers(project):
    for install_status in ["approved", "submitted", "in_progress"]:
        ControllerFactory(project=project, install_status=install_status)

    assert get_project_progress(project_id=project.id).install_percent == 33


def test_point_percent_counts_pass_and_na(project):
    for check_status in ["pass", "na", "fail", "unchecked"]:
        PointFactory(project=project, check_status=check_status)

    assert get_project_progress(project_id=project.id).point_percent == 50


def test_deleted_points_are_not_counted(project):
    PointFactory(project=project, is_deleted=True)

    assert get_project_progress(project_id=project.id).point_count == 0


def test_controller_progress_counts_only_its_own_records(project, technician):
    point = PointFactory(project=project)
    PointFactory(project=project, check_status="pass")
    push_operations(technician, build_verdict(point, "fail"))

    assert get_progress_by_controller(project_id=project.id)[point.controller_id] == Progress(
        controller_count=1, not_started_count=1, point_count=1, fail_count=1, open_punch_count=1
    )


def test_progress_of_several_projects_takes_three_queries(project, lead, django_assert_num_queries):
    projects = [project, create_test_project(lead, name="Tower B")]
    for current_project in projects:
        PointFactory.create_batch(2, project=current_project)

    with django_assert_num_queries(3):
        get_progress_by_project(project_ids=[current_project.id for current_project in projects])
