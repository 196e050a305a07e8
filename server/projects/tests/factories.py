from uuid import uuid4

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from projects.changes import open_system_change
from projects.models import ProjectMember
from projects.services import create_project, remove_member, set_member_role


def create_test_project(lead, name="Tower A"):
    return create_project(
        user=lead, project_id=uuid4(), name=name, site_name="Harbor Point", created_at=timezone.now()
    )


def add_member(project, role):
    user = UserFactory()
    with open_system_change(project_id=project.id) as change:
        set_member_role(change, user=user, role=role)
    return user


def remove_user(project, user):
    with open_system_change(project_id=project.id) as change:
        remove_member(change, member=ProjectMember.objects.get(project=project, user=user))


class ProjectRecordFactory(factory.django.DjangoModelFactory):
    """Saves through the project counter, so that the record is pulled."""

    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, **fields):
        record = model_class(**fields)
        with open_system_change(project_id=record.project_id) as change:
            change.save(record)
        return record
