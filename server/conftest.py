from unittest.mock import patch

import pytest
from celery import Celery

from accounts.tests.factories import UserFactory
from projects.models import Role
from projects.tests.factories import add_member, create_test_project


@pytest.fixture
def lead(db):
    return UserFactory(can_create_projects=True)


@pytest.fixture
def project(lead):
    return create_test_project(lead)


@pytest.fixture
def technician(project):
    return add_member(project, Role.TECHNICIAN)


@pytest.fixture
def manager(project):
    return add_member(project, Role.MANAGER)


@pytest.fixture
def non_member(db):
    return UserFactory(can_create_projects=True)


@pytest.fixture
def send_task():
    """Replace the broker with a mock that records the dispatched jobs."""
    with patch.object(Celery, "send_task") as mock:
        yield mock
