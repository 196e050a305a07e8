"""Report stands for every kind of job."""

import socket
from datetime import timedelta

import pytest
from django.utils import timezone

from jobs.dispatch import MAX_DISPATCHES_PER_RUN, REDISPATCH_INTERVAL, dispatch_due_jobs, dispatch_job
from reports.models import Report
from reports.tests.factories import ReportFactory


@pytest.fixture
def unreachable_broker(monkeypatch):
    """A loopback port that is bound and not listening refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        monkeypatch.setenv("CELERY_BROKER_WRITE_URL", f"redis://127.0.0.1:{bound_socket.getsockname()[1]}/0")
        yield


def test_job_stays_undispatched_while_the_broker_is_down(project, unreachable_broker):
    job = ReportFactory(project=project)

    dispatch_job(job)

    job.refresh_from_db()
    assert job.dispatched_at is None


def test_undispatched_job_is_dispatched_once(project, send_task):
    ReportFactory(project=project)

    dispatch_due_jobs(Report.objects.all())
    dispatch_due_jobs(Report.objects.all())

    assert send_task.call_count == 1


def test_backlog_is_dispatched_in_batches(project, send_task):
    ReportFactory.create_batch(MAX_DISPATCHES_PER_RUN + 1, project=project)

    dispatch_due_jobs(Report.objects.all())

    assert send_task.call_count == MAX_DISPATCHES_PER_RUN


def test_unfinished_job_is_dispatched_again_after_the_interval(project, send_task):
    dispatched_at = timezone.now() - REDISPATCH_INTERVAL - timedelta(seconds=1)
    job = ReportFactory(project=project, dispatched_at=dispatched_at)

    dispatch_due_jobs(Report.objects.all())

    assert send_task.call_args.kwargs["args"] == [str(job.id)]
