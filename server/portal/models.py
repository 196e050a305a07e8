from django.db import models

from accounts.models import User


class LastSync(models.Model):
    """When a user's device last pulled. Devices do not receive it, so it has no version."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="last_sync")
    synced_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"User {self.user_id} synced at {self.synced_at}"
