from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection
from django.db.models import F, QuerySet

from jobs.models import JobT


@contextmanager
def claim_job(queued_jobs: QuerySet[JobT], job_id: UUID) -> Iterator[JobT | None]:
    """Count an attempt and yield the job. Yield None if it is not queued, or another worker has it."""
    with _try_advisory_lock(job_id) as is_locked:
        jobs = queued_jobs.filter(pk=job_id)
        is_claimed = is_locked and jobs.update(attempt_count=F("attempt_count") + 1)
        yield jobs.first() if is_claimed else None


@contextmanager
def _try_advisory_lock(job_id: UUID) -> Iterator[bool]:
    """The lock belongs to the database session, so PostgreSQL releases it if the worker is killed."""
    lock_key = int.from_bytes(job_id.bytes[:8], signed=True)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [lock_key])
        (is_locked,) = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [lock_key])
