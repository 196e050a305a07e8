"""Projects in a database that exists only while a check or a benchmark runs. Needs config.tests.settings."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4

from celery import Celery, current_app
from django.test.utils import setup_databases, teardown_databases
from django.utils import timezone

from accounts.models import User
from projects.models import Project
from projects.services import create_project


@contextmanager
def open_temporary_database() -> Iterator[User]:
    """Yield a lead. Tasks run in this process, so a document is indexed when its upload returns."""
    current_app.loader.import_default_modules()
    database_config = setup_databases(verbosity=0, interactive=False, serialized_aliases=[])
    try:
        # Jobs are dispatched with send_task, which ignores task_always_eager.
        with patch.object(Celery, "send_task", _run_task):
            yield User.objects.create(email="lead@example.com", can_create_projects=True)
    finally:
        teardown_databases(database_config, verbosity=0)


def create_empty_project(*, lead: User) -> Project:
    return create_project(
        user=lead, project_id=uuid4(), name="Check", site_name="", created_at=timezone.now()
    )


def _run_task(app: Celery, name: str, *, args: list[str], **_options: object) -> None:
    app.tasks[name](*args)
