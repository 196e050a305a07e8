from django.db import models

from accounts.models import User
from checkout.models import ChecklistResponse, Controller, Point
from projects.models import ProjectRecord

MAX_TITLE_LENGTH = 140
MAX_DESCRIPTION_LENGTH = 4000
MAX_TRADE_LENGTH = 64
MAX_COMMENT_LENGTH = 2000


class PunchPriority(models.TextChoices):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class PunchStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress", "In progress"
    RESOLVED = "resolved"
    CLOSED = "closed"
    REOPENED = "reopened"


OPEN_PUNCH_STATUSES = [PunchStatus.OPEN, PunchStatus.IN_PROGRESS, PunchStatus.REOPENED]


class PunchSource(models.TextChoices):
    MANUAL = "manual"
    POINT_FAIL = "point_fail", "Failed point"
    CHECKLIST_FAIL = "checklist_fail", "Checklist problem"


class PunchItem(ProjectRecord):
    number = models.PositiveIntegerField()
    controller = models.ForeignKey(
        Controller, on_delete=models.CASCADE, null=True, related_name="punch_items"
    )
    point = models.ForeignKey(Point, on_delete=models.CASCADE, null=True, related_name="punch_items")
    checklist_response = models.ForeignKey(
        ChecklistResponse, on_delete=models.CASCADE, null=True, related_name="punch_items"
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField(blank=True)
    priority = models.CharField(max_length=10, choices=PunchPriority, default=PunchPriority.MEDIUM)
    trade = models.CharField(max_length=MAX_TRADE_LENGTH, null=True)
    assignee = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    due_date = models.DateField(null=True)
    source = models.CharField(max_length=16, choices=PunchSource, default=PunchSource.MANUAL)
    status = models.CharField(max_length=12, choices=PunchStatus, default=PunchStatus.OPEN)
    # The operation that set status; null while the item has its initial status.
    status_operation_id = models.UUIDField(null=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField()

    class Meta(ProjectRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["project", "number"], name="unique_punch_number"),
            models.UniqueConstraint(
                fields=["point"],
                condition=models.Q(
                    source=PunchSource.POINT_FAIL, status__in=OPEN_PUNCH_STATUSES, is_deleted=False
                ),
                name="unique_open_automatic_point_item",
            ),
        ]

    def __str__(self) -> str:
        return f"#{self.number} {self.title}"


class PunchComment(ProjectRecord):
    punch_item = models.ForeignKey(PunchItem, on_delete=models.CASCADE, related_name="comments")
    text = models.TextField()
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Comment on punch item {self.punch_item_id}"


class PunchStatusChange(ProjectRecord):
    """One entry in a punch item's append-only status history."""

    punch_item = models.ForeignKey(PunchItem, on_delete=models.CASCADE, related_name="status_changes")
    from_status = models.CharField(max_length=12, choices=PunchStatus)
    to_status = models.CharField(max_length=12, choices=PunchStatus)
    # True if a verdict or checklist answer caused the change.
    is_automatic = models.BooleanField(default=False)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.from_status} to {self.to_status} on punch item {self.punch_item_id}"
