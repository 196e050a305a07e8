from django.db import models

from accounts.models import User
from checkout.models import Controller, ObjectType
from projects.models import ProjectRecord

# Priorities 1 to 6 override life-safety logic and minimum on/off timers.
MIN_COMMAND_PRIORITY = 7
MAX_COMMAND_PRIORITY = 16


class CommandEvent(models.TextChoices):
    COMMANDED = "commanded"
    RELEASED = "released"
    # Another writer replaced the value, so the app left it.
    OVERWRITTEN = "overwritten"
    # A user stopped tracking the command without a read-back.
    DISMISSED = "dismissed"


class CommandRecord(ProjectRecord):
    """One event in the append-only history of test values written to controllers.

    A command is held until another record names it in `previous_record_id`, so no clock orders them.
    """

    event = models.CharField(max_length=12, choices=CommandEvent)
    previous_record_id = models.UUIDField(null=True, db_index=True)
    controller = models.ForeignKey(Controller, on_delete=models.CASCADE, related_name="command_records")
    # The object need not be a Point of the project, so it is described here.
    object_type = models.CharField(max_length=3, choices=ObjectType)
    object_instance = models.PositiveIntegerField()
    point_name = models.CharField(max_length=255)
    value = models.FloatField()
    # `value` as shown to the technician, such as "100 %" or "On".
    value_text = models.CharField(max_length=120)
    # None for an object with no priority array, whose release writes `original_value` back.
    priority = models.PositiveSmallIntegerField(null=True)
    original_value = models.FloatField(null=True)
    recorded_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    recorded_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.point_name} {self.event}"
