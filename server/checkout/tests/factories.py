import factory

from checkout.models import Controller, Point
from projects.tests.factories import ProjectRecordFactory


class ControllerFactory(ProjectRecordFactory):
    class Meta:
        model = Controller

    name = factory.Sequence(lambda index: f"VAV-{index}")
    external_id = factory.SelfAttribute("name")
    device_instance = factory.Sequence(lambda index: 1000 + index)


class PointFactory(ProjectRecordFactory):
    class Meta:
        model = Point

    controller = factory.SubFactory(ControllerFactory, project=factory.SelfAttribute("..project"))
    name = factory.Sequence(lambda index: f"ZN-T-{index}")
    external_id = factory.SelfAttribute("name")
    object_type = "AI"
    object_instance = factory.Sequence(int)
