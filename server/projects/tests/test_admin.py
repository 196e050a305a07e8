import pytest
from django.urls import reverse

from accounts.tests.factories import UserFactory
from projects.models import ProjectMember
from projects.tests.factories import remove_user
from sync.tests.requests import pull_changes


@pytest.fixture(autouse=True)
def sign_in_superuser(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))


def add_member(client, project, user):
    fields = {"project": project.id, "user": user.id, "role": "technician"}
    return client.post(reverse("admin:projects_projectmember_add"), fields)


def get_member_url(action, user):
    return reverse(f"admin:projects_projectmember_{action}", args=[ProjectMember.objects.get(user=user).id])


def list_pulled_project_ids(user):
    return [row["id"] for row in pull_changes(user)["rows"].get("projects", [])]


def test_added_member_pulls_the_project(client, project, non_member):
    add_member(client, project, non_member)

    assert list_pulled_project_ids(non_member) == [str(project.id)]


def test_removed_member_can_be_added_again(client, project, technician):
    remove_user(project, technician)

    add_member(client, project, technician)

    assert list_pulled_project_ids(technician) == [str(project.id)]


def test_adding_a_current_member_is_refused(client, project, lead):
    response = add_member(client, project, lead)

    assert "already exists" in response.text


def test_only_lead_cannot_be_demoted(client, project, lead):
    response = client.post(get_member_url("change", lead), {"role": "technician"})

    assert "needs at least one lead" in response.text


def test_only_lead_cannot_be_deleted(client, project, lead):
    assert client.post(get_member_url("delete", lead), {"post": "yes"}).status_code == 403


def test_deleted_member_keeps_a_tombstone(client, technician):
    client.post(get_member_url("delete", technician), {"post": "yes"})

    assert ProjectMember.with_deleted.get(user=technician).is_deleted
