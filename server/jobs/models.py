from typing import ClassVar, TypeVar

from django.db import models

MAX_ATTEMPT_COUNT = 3


class Job(models.Model):
    """A row that a worker processes. Devices do not pull these columns, so writing them takes no version."""

    # The Celery task that takes the row's ID as its only argument.
    task_name: ClassVar[str]

    dispatched_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        abstract = True

    @property
    def has_exceeded_attempts(self) -> bool:
        return self.attempt_count > MAX_ATTEMPT_COUNT

    def reset_attempts(self) -> None:
        self.dispatched_at = None
        self.attempt_count = 0


JobT = TypeVar("JobT", bound=Job)
