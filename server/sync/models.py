import uuid

from django.db import models

from accounts.models import User
from projects.models import Project


class OperationReceipt(models.Model):
    """The outcome of an applied or conflicting operation, which a resend returns unchanged."""

    id = models.UUIDField(primary_key=True)
    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="+")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    # Both are null if the operation was applied.
    conflict_server_status = models.CharField(max_length=16, null=True)
    conflict_changed_by_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Receipt {self.id}"


class ServerEpoch(models.Model):
    """One row for each restore from a backup. Cursors carry the newest row's value."""

    # Random, because a counter would repeat if one backup were restored twice.
    value = models.UUIDField(default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Epoch {self.value}"
