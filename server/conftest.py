import pytest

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
