from django.db import models

from accounts.models import User
from checkout.models.controllers import Controller
from projects.models import ProjectRecord


class ChecklistTemplate(ProjectRecord):
    name = models.CharField(max_length=120)

    def __str__(self) -> str:
        return self.name


class ChecklistItemType(models.TextChoices):
    CHECK = "check"
    TEXT = "text"
    NUMBER = "number"
    PHOTO = "photo"


class ChecklistItemTemplate(ProjectRecord):
    """A deleted item's tombstone is pulled as a row, so that its answers keep their label."""

    template = models.ForeignKey(ChecklistTemplate, on_delete=models.CASCADE, related_name="items")
    order = models.IntegerField()
    label = models.CharField(max_length=200)
    type = models.CharField(max_length=10, choices=ChecklistItemType)
    unit = models.CharField(max_length=32, null=True)
    is_required = models.BooleanField(default=True)
    instructions = models.TextField(null=True)
    min_value = models.FloatField(null=True)
    max_value = models.FloatField(null=True)
    document_id = models.UUIDField(null=True)
    document_page = models.PositiveIntegerField(null=True)

    def __str__(self) -> str:
        return self.label


class ChecklistResponse(ProjectRecord):
    controller = models.ForeignKey(Controller, on_delete=models.CASCADE, related_name="responses")
    item_template = models.ForeignKey(
        ChecklistItemTemplate, on_delete=models.CASCADE, related_name="responses"
    )
    value = models.TextField(null=True)
    note = models.TextField(null=True)
    has_problem = models.BooleanField(default=False)
    answered_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    answered_at = models.DateTimeField()

    class Meta(ProjectRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["controller", "item_template"], name="unique_checklist_response")
        ]

    def __str__(self) -> str:
        return f"Response to item {self.item_template_id} on controller {self.controller_id}"


class InstallAction(models.TextChoices):
    SUBMIT = "submit", "Submitted"
    APPROVE = "approve", "Approved"
    REJECT = "reject", "Returned"
    REOPEN = "reopen", "Reopened"


class InstallReview(ProjectRecord):
    """One entry in a controller's append-only install history. Its ID is its operation's ID."""

    controller = models.ForeignKey(Controller, on_delete=models.CASCADE, related_name="reviews")
    action = models.CharField(max_length=10, choices=InstallAction)
    comment = models.TextField(null=True)
    # For a submission, the checklist's items at that time, in the shape of SubmittedItemSerializer.
    items = models.JSONField(null=True)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.action} on controller {self.controller_id}"
