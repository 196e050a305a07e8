"""Projects in a database that exists only while a check or a benchmark runs. Needs config.tests.settings."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from django.test.utils import setup_databases, teardown_databases
from django.utils import timezone

from accounts.models import User
from config.celery import app as celery_app
from projects.models import Project
from projects.services import create_project


@contextmanager
def open_temporary_database() -> Iterator[User]:
    """Yield a lead. Tasks run in this process, so a document is indexed when its upload returns."""
    celery_app.conf.task_always_eager = True
    database_config = setup_databases(verbosity=0, interactive=False, serialized_aliases=[])
    try:
        yield User.objects.create(email="lead@example.com", can_create_projects=True)
    finally:
        teardown_databases(database_config, verbosity=0)


def create_empty_project(*, lead: User) -> Project:
    return create_project(
        user=lead, project_id=uuid4(), name="Check", site_name="", created_at=timezone.now()
    )
