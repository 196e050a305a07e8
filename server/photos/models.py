from django.db import models

from accounts.models import User
from projects.models import ProjectRecord

# Followed by a photo ID, this is the path of its file.
REMOTE_URL_PREFIX = "/api/photos/"


class PhotoOwnerType(models.TextChoices):
    PUNCH = "punch"
    CHECKLIST = "checklist"
    CONTROLLER = "controller"


class Photo(ProjectRecord):
    """The row syncs with its owner. `file` is empty until the device has uploaded it."""

    owner_type = models.CharField(max_length=10, choices=PhotoOwnerType)
    # A PunchItem, ChecklistResponse or Controller, by owner_type.
    owner_id = models.UUIDField(db_index=True)
    file = models.FileField(blank=True, max_length=200)
    thumbnail = models.FileField(blank=True, max_length=200)
    # The pixel size of `file`.
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    # A list of `photos.marks.Mark`. Marks never alter `file`.
    marks = models.JSONField(default=list)
    taken_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    taken_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Photo of {self.owner_type} {self.owner_id}"
