from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from django.utils import timezone

from checkout.tests.checklist_factories import review_controller, submit_controller
from checkout.tests.factories import ControllerFactory, PointFactory
from photos.models import Photo
from photos.services import store_photo_file
from photos.tests.factories import build_image_bytes
from projects.changes import open_system_change
from reports.dispatch import PHOTO_UPLOAD_TIMEOUT
from reports.generation import generate_report
from reports.models import AutomaticReportCursor, Report
from reports.pdf.drawing import RenderedPdf
from reports.tasks import schedule_reports_task
from reports.tests.factories import ReportFactory
from sync.tests.requests import build_undo, build_verdict, push_operations

pytestmark = pytest.mark.usefixtures("send_task")


def schedule_and_list_reports():
    schedule_reports_task()
    reports = Report.objects.filter(requested_by=None).order_by("version")
    return list(reports.values_list("kind", "controller_id"))


@pytest.fixture
def point(project):
    """The only point of its controller. Another controller keeps the project incomplete."""
    PointFactory(project=project)
    return PointFactory(project=project)


@pytest.fixture
def approved_controller(point, technician, manager):
    submit_controller(point.controller, technician)
    review_controller(point.controller, manager, "approve")
    return point.controller


@pytest.mark.parametrize(("check_status", "payload"), [("pass", {}), ("na", {"naReason": "Not installed"})])
def test_last_point_queues_the_controller_report(point, technician, check_status, payload):
    push_operations(technician, build_verdict(point, check_status, **payload))

    assert schedule_and_list_reports() == [("point", point.controller_id)]


def test_controller_with_an_unchecked_point_has_no_report(project, point, technician):
    PointFactory(project=project, controller=point.controller)
    push_operations(technician, build_verdict(point, "pass"))

    assert schedule_and_list_reports() == []


def test_failed_point_queues_no_report(point, technician):
    push_operations(technician, build_verdict(point, "fail"))

    assert schedule_and_list_reports() == []


def test_resent_verdict_queues_no_second_report(point, technician):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    schedule_reports_task()

    push_operations(technician, verdict)

    assert len(schedule_and_list_reports()) == 1


def test_event_examined_twice_has_one_report(point, technician):
    push_operations(technician, build_verdict(point, "pass"))
    schedule_reports_task()

    AutomaticReportCursor.objects.all().delete()

    assert len(schedule_and_list_reports()) == 1


def test_passing_a_passed_point_queues_no_second_report(point, technician):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    schedule_reports_task()

    push_operations(technician, build_verdict(point, "pass", base=verdict))

    assert len(schedule_and_list_reports()) == 1


def test_passing_after_a_later_failure_queues_a_new_report(point, technician):
    first_pass = build_verdict(point, "pass")
    push_operations(technician, first_pass)
    schedule_reports_task()

    failure = build_verdict(point, "fail", base=first_pass)
    push_operations(technician, failure, build_verdict(point, "pass", base=failure))

    assert len(schedule_and_list_reports()) == 2


def test_undoing_the_last_pass_deletes_the_controller_and_project_reports(project, technician):
    verdict = build_verdict(PointFactory(project=project), "pass")
    push_operations(technician, verdict)
    assert len(schedule_and_list_reports()) == 2

    push_operations(technician, build_undo(verdict))

    assert schedule_and_list_reports() == []


def test_passing_again_after_an_undo_leaves_one_report(point, technician):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    schedule_reports_task()
    undo = build_undo(verdict)
    push_operations(technician, undo, build_verdict(point, "pass", base=undo))
    schedule_reports_task()

    AutomaticReportCursor.objects.all().delete()

    assert schedule_and_list_reports() == [("point", point.controller_id)]


def test_undoing_a_later_failure_keeps_the_first_report(point, technician):
    first_pass = build_verdict(point, "pass")
    push_operations(technician, first_pass)
    schedule_reports_task()
    first_report = Report.objects.get()

    failure = build_verdict(point, "fail", base=first_pass)
    push_operations(technician, failure, build_undo(failure))
    schedule_reports_task()

    assert list(Report.objects.all()) == [first_report]


def test_report_deleted_while_rendering_stays_deleted(point, technician):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    schedule_reports_task()

    def undo_while_rendering(document):
        push_operations(technician, build_undo(verdict))
        schedule_reports_task()
        return RenderedPdf(content=b"%PDF-", page_count=1)

    with patch("reports.generation.render_document", undo_while_rendering):
        generate_report(report_id=Report.objects.get().id)

    assert not Report.objects.exists()


def test_last_point_of_the_project_queues_the_project_report(project, technician):
    ControllerFactory(project=project)
    push_operations(technician, build_verdict(PointFactory(project=project), "pass"))

    assert ("point", None) in schedule_and_list_reports()


def test_deleting_the_last_unchecked_point_completes_the_controller(project, point, technician):
    unchecked_point = PointFactory(project=project, controller=point.controller)
    push_operations(technician, build_verdict(point, "pass"))
    schedule_reports_task()

    with open_system_change(project_id=project.id) as change:
        change.delete_many([unchecked_point])

    assert schedule_and_list_reports() == [("point", point.controller_id)]


def test_approval_queues_the_install_report(approved_controller):
    assert schedule_and_list_reports() == [("install", approved_controller.id)]


def test_submission_queues_no_report(point, technician):
    submit_controller(point.controller, technician)

    assert schedule_and_list_reports() == []


def test_last_approval_queues_the_project_report(project, technician, manager):
    controller = ControllerFactory(project=project)
    submit_controller(controller, technician)
    review_controller(controller, manager, "approve")

    assert ("install", None) in schedule_and_list_reports()


def test_install_report_waits_for_pending_photos(approved_controller, send_task):
    schedule_reports_task()

    assert (Report.objects.get().is_waiting_for_photos, send_task.call_count) == (True, 0)


def test_install_report_is_dispatched_when_its_photos_arrive(approved_controller, technician, send_task):
    schedule_reports_task()
    for photo in Photo.objects.all():
        store_photo_file(user=technician, photo_id=photo.id, file=BytesIO(build_image_bytes()))

    schedule_reports_task()

    assert (Report.objects.get().is_waiting_for_photos, send_task.call_count) == (False, 1)


def test_install_report_stops_waiting_after_the_upload_timeout(approved_controller, send_task):
    schedule_reports_task()
    Report.objects.update(created_at=timezone.now() - PHOTO_UPLOAD_TIMEOUT - timedelta(seconds=1))

    schedule_reports_task()

    assert send_task.call_count == 1


def test_automatic_report_uses_the_latest_requested_time_zone(project, point, technician):
    ReportFactory(project=project, requested_by=technician, time_zone="America/Chicago")
    push_operations(technician, build_verdict(point, "pass"))

    schedule_reports_task()

    assert Report.objects.get(requested_by=None).time_zone == "America/Chicago"
