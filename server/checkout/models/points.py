from django.db import models

from accounts.models import User
from checkout.models.controllers import Controller
from projects.models import ProjectRecord


class ObjectType(models.TextChoices):
    AI = "AI", "Analog input"
    AO = "AO", "Analog output"
    AV = "AV", "Analog value"
    BI = "BI", "Binary input"
    BO = "BO", "Binary output"
    BV = "BV", "Binary value"
    MSI = "MSI", "Multi-state input"
    MSO = "MSO", "Multi-state output"
    MSV = "MSV", "Multi-state value"


class CheckStatus(models.TextChoices):
    UNCHECKED = "unchecked"
    PASS = "pass"
    FAIL = "fail"
    NA = "na", "N/A"


COMPLETED_CHECK_STATUSES = [CheckStatus.PASS, CheckStatus.NA]


class Point(ProjectRecord):
    controller = models.ForeignKey(Controller, on_delete=models.CASCADE, related_name="points")
    external_id = models.CharField(max_length=255)
    name = models.CharField(max_length=255)
    object_type = models.CharField(max_length=3, choices=ObjectType)
    object_instance = models.PositiveIntegerField()
    description = models.CharField(max_length=500, null=True)
    units = models.CharField(max_length=64, null=True)
    expected_value = models.CharField(max_length=120, null=True)
    terminal = models.CharField(max_length=64, null=True)
    signal_type = models.CharField(max_length=120, null=True)
    state_texts = models.JSONField(null=True)
    tolerance = models.CharField(max_length=32, null=True)
    is_protected = models.BooleanField(default=False)
    check_status = models.CharField(max_length=10, choices=CheckStatus, default=CheckStatus.UNCHECKED)
    observed_value = models.CharField(max_length=120, null=True)
    live_value = models.CharField(max_length=120, null=True)
    na_reason = models.CharField(max_length=500, null=True)
    checked_by = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    checked_at = models.DateTimeField(null=True)
    # The PointCheck that set check_status.
    status_operation_id = models.UUIDField(null=True)

    class Meta(ProjectRecord.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["controller", "object_type", "object_instance"],
                condition=models.Q(is_deleted=False),
                name="unique_point_object",
            )
        ]

    def __str__(self) -> str:
        return self.name


class PointCheck(ProjectRecord):
    """One verdict in a point's append-only history. Its ID is the ID of the operation that recorded it."""

    point = models.ForeignKey(Point, on_delete=models.CASCADE, related_name="checks")
    base_operation_id = models.UUIDField(null=True)
    check_status = models.CharField(max_length=10, choices=CheckStatus)
    observed_value = models.CharField(max_length=120, null=True)
    live_value = models.CharField(max_length=120, null=True)
    na_reason = models.CharField(max_length=500, null=True)
    note = models.TextField(null=True)
    # The tolerance as shown to the technician, such as "±1 °F".
    tolerance = models.CharField(max_length=100, null=True)
    # Stroke test steps: [{"label", "liveValue", "isConfirmed"}].
    steps = models.JSONField(null=True)
    # False if the verdict lost a conflict and so never set the point's status.
    is_applied = models.BooleanField(default=True)
    # True if this entry undoes its base. Its values are then those of the verdict that it restores.
    is_undo = models.BooleanField(default=False)
    checked_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    checked_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.check_status} on point {self.point_id}"
