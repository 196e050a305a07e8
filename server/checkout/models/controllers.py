from django.db import models

from accounts.models import User
from projects.models import ProjectRecord

MAX_DEVICE_INSTANCE = 4194302


class InstallStatus(models.TextChoices):
    NOT_STARTED = "not_started", "Not started"
    IN_PROGRESS = "in_progress", "In progress"
    SUBMITTED = "submitted"
    APPROVED = "approved"


class Controller(ProjectRecord):
    external_id = models.CharField(max_length=255)
    name = models.CharField(max_length=255)
    model = models.CharField(max_length=120, null=True)
    device_instance = models.PositiveIntegerField()
    network_number = models.PositiveIntegerField(null=True)
    ip_address = models.CharField(max_length=64, null=True)
    mac_address = models.CharField(max_length=64, null=True)
    floor = models.CharField(max_length=64, null=True)
    location = models.CharField(max_length=255, null=True)
    label_code = models.CharField(max_length=120, null=True)
    equipment_type = models.CharField(max_length=120, null=True)
    notes = models.TextField(null=True)
    checklist_template = models.ForeignKey(
        "ChecklistTemplate", on_delete=models.RESTRICT, null=True, related_name="controllers"
    )
    assignee = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    due_date = models.DateField(null=True)
    install_status = models.CharField(max_length=12, choices=InstallStatus, default=InstallStatus.NOT_STARTED)
    # True from a rejection until the next submission. The status is then in_progress.
    is_returned = models.BooleanField(default=False)
    status_operation_id = models.UUIDField(null=True)
    # The InstallReview whose items are shown. Set only while the status is submitted or approved.
    submission_id = models.UUIDField(null=True)

    class Meta(ProjectRecord.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["project", "device_instance"],
                condition=models.Q(is_deleted=False),
                name="unique_device_instance",
            ),
            models.CheckConstraint(
                condition=models.Q(device_instance__lte=MAX_DEVICE_INSTANCE), name="device_instance_range"
            ),
        ]

    def __str__(self) -> str:
        return self.name
