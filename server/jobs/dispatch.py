import logging
from datetime import timedelta

from celery import current_app
from django.db.models import Q, QuerySet
from django.utils import timezone
from kombu.exceptions import OperationalError

from jobs.models import Job, JobT

logger = logging.getLogger(__name__)

REDISPATCH_INTERVAL = timedelta(seconds=60)
# A backlog must not put hundreds of messages ahead of a job that a user is waiting for.
MAX_DISPATCHES_PER_RUN = 10


def dispatch_job(job: Job) -> None:
    """Send `job` to the broker. If the broker is down, the job stays due."""
    try:
        with current_app.connection_for_write(transport_options={"max_retries": 0}) as connection:
            current_app.send_task(job.task_name, args=[str(job.pk)], connection=connection, retry=False)
    except OperationalError as error:
        logger.warning("Could not dispatch %s for %s: %s", job.task_name, job.pk, error)
    else:
        type(job)._default_manager.filter(pk=job.pk).update(dispatched_at=timezone.now())


def filter_due_jobs(queued_jobs: QuerySet[JobT]) -> QuerySet[JobT]:
    """Return the jobs that were never sent, or whose message or worker may have been lost."""
    is_due = Q(dispatched_at=None) | Q(dispatched_at__lt=timezone.now() - REDISPATCH_INTERVAL)
    return queued_jobs.filter(is_due)


def dispatch_due_jobs(queued_jobs: QuerySet[JobT]) -> None:
    for job in filter_due_jobs(queued_jobs)[:MAX_DISPATCHES_PER_RUN]:
        dispatch_job(job)
