import factory
from django.utils import timezone

from checkout.tests.factories import ControllerFactory
from commands.models import CommandEvent, CommandRecord
from projects.tests.factories import ProjectRecordFactory


class CommandRecordFactory(ProjectRecordFactory):
    """A held command. Pass `project` and `recorded_by`."""

    class Meta:
        model = CommandRecord

    event = CommandEvent.COMMANDED
    controller = factory.SubFactory(ControllerFactory, project=factory.SelfAttribute("..project"))
    object_type = "AO"
    object_instance = 1
    point_name = "CHW-V"
    value = 100
    value_text = "100 %"
    priority = 8
    recorded_at = factory.LazyFunction(timezone.now)
