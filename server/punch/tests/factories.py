import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectRecordFactory
from punch.models import PunchItem


class PunchItemFactory(ProjectRecordFactory):
    class Meta:
        model = PunchItem

    number = factory.Sequence(lambda index: index + 1)
    title = "Damper actuator is loose"
    created_by = factory.SubFactory(UserFactory)
    created_at = factory.LazyFunction(timezone.now)
