import pytest
from django.test import Client
from rest_framework.test import APIClient

from config.tests.access.records import ACTORS, Actor, create_records
from projects.models import Role
from projects.tests.factories import add_member, create_test_project, remove_user


@pytest.fixture
def ids(project, lead, technician):
    return create_records(project, lead, technician)


@pytest.fixture
def other_ids(lead):
    """The records of a second project, which the same lead may also change."""
    other_project = create_test_project(lead, name="Tower B")
    return create_records(other_project, lead, add_member(other_project, Role.TECHNICIAN))


@pytest.fixture
def actors(project, lead, technician, manager, non_member):
    users = {"lead": lead, "technician": technician, "manager": manager, "non_member": non_member}
    actors = {name: Actor(name, users.get(name) or add_member(project, Role.LEAD)) for name in ACTORS}
    actors["anonymous"].api_client, actors["anonymous"].browser = APIClient(), Client()
    actors["anonymous"].access_token = "none"
    for name in ("non_member", "removed_member"):
        actors[name].user.can_create_projects = True
        actors[name].user.save()
        create_test_project(actors[name].user, name="Another project")
    remove_user(project, actors["removed_member"].user)
    actors["deactivated_lead"].user.is_active = False
    actors["deactivated_lead"].user.save()
    return actors
