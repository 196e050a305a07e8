from unittest.mock import patch

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from django.utils import timezone

from checkout.models import Point
from checkout.tests.factories import PointFactory
from jobs.claims import claim_job
from jobs.dispatch import MAX_DISPATCHES_PER_RUN, REDISPATCH_INTERVAL
from jobs.models import MAX_ATTEMPT_COUNT
from jobs.tests.connections import run_on_another_connection
from projects.tests.factories import create_test_project
from reports import generation
from reports.content.points import build_point_sections
from reports.dispatch import dispatch_queued_reports
from reports.generation import generate_report
from reports.models import Report
from reports.tests.factories import ReportFactory
from reports.tests.pdf import generate_text, open_report_pdf, read_pages


def generate_and_reload(report):
    generate_report(report_id=report.id)
    report.refresh_from_db()


def test_backlog_is_dispatched_in_batches(project, send_task):
    ReportFactory.create_batch(MAX_DISPATCHES_PER_RUN + 1, project=project)

    dispatch_queued_reports()

    assert send_task.call_count == MAX_DISPATCHES_PER_RUN


def test_backlog_does_not_delay_another_project(project, lead, send_task):
    ReportFactory.create_batch(MAX_DISPATCHES_PER_RUN, project=project)
    other_report = ReportFactory(project=create_test_project(lead))

    dispatch_queued_reports()

    assert send_task.call_args_list[0].kwargs["args"] == [str(other_report.id)]


def test_many_older_backlogs_do_not_starve_a_small_one(project, lead, send_task):
    for _ in range(MAX_DISPATCHES_PER_RUN):
        ReportFactory.create_batch(2, project=create_test_project(lead))
    report = ReportFactory(project=project)

    dispatch_queued_reports()

    assert send_task.call_args_list[0].kwargs["args"] == [str(report.id)]


def test_report_of_a_killed_worker_is_dispatched_again(project, send_task):
    dispatched_at = timezone.now() - REDISPATCH_INTERVAL
    report = ReportFactory(project=project, dispatched_at=dispatched_at, attempt_count=1)

    dispatch_queued_reports()

    assert send_task.call_args.kwargs["args"] == [str(report.id)]


def test_interrupted_report_is_completed_by_the_next_attempt(project):
    report = ReportFactory(project=project, attempt_count=1)

    generate_and_reload(report)

    assert report.state == "ready"


def test_repeatedly_interrupted_report_fails(project):
    report = ReportFactory(project=project, attempt_count=MAX_ATTEMPT_COUNT)

    generate_and_reload(report)

    assert (report.state, report.failure_reason) == ("failed", generation.INTERRUPTED_REASON)


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [(SoftTimeLimitExceeded(), generation.TIMEOUT_REASON), (OSError("disk full"), generation.ERROR_REASON)],
)
def test_rendering_error_fails_the_report_with_a_reason(project, error, expected_reason):
    report = ReportFactory(project=project)

    with patch("reports.generation.render_document", side_effect=error):
        generate_and_reload(report)

    assert (report.state, report.failure_reason) == ("failed", expected_reason)


def test_ready_report_is_never_rendered_again(project):
    report = ReportFactory(project=project)
    generate_report(report_id=report.id)
    PointFactory(project=project, name="ADDED-LATER")

    generate_report(report_id=report.id)

    assert "ADDED-LATER" not in " ".join(read_pages(open_report_pdf(report)))


@pytest.mark.django_db(transaction=True)
def test_second_worker_skips_a_report_in_progress(project):
    report = ReportFactory(project=project)

    with claim_job(Report.objects.all(), report.id):
        run_on_another_connection(lambda: generate_report(report_id=report.id))

    report.refresh_from_db()
    assert (report.state, report.attempt_count) == ("queued", 1)


@pytest.mark.django_db(transaction=True)
def test_verdict_committed_during_generation_is_not_in_the_report(project, lead, send_task):
    PointFactory(project=project, name="SA-T")

    def pass_point_and_build_sections(snapshot):
        run_on_another_connection(lambda: Point.objects.update(check_status="pass"))
        return build_point_sections(snapshot)

    with patch("reports.content.report.build_point_sections", pass_point_and_build_sections):
        text = generate_text(project, lead)

    assert "SA-T Unchecked" in text
