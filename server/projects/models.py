import hashlib
import uuid
from typing import ClassVar, Self, TypeVar

from django.db import models
from django.utils import timezone

from accounts.models import User
from jobs.models import Job

RecordT = TypeVar("RecordT", bound="VersionedModel")


class LiveManager(models.Manager[RecordT]):
    def get_queryset(self) -> models.QuerySet[RecordT]:
        return super().get_queryset().filter(is_deleted=False)


class VersionedModel(models.Model):
    """A row that devices pull. Write it through `ProjectChange`, which assigns `version`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    version = models.BigIntegerField(default=0, editable=False)
    is_deleted = models.BooleanField(default=False, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)
    # Field name to the POSIX time of its last write, for last-write-wins.
    field_timestamps = models.JSONField(default=dict, editable=False)

    objects: ClassVar[models.Manager[Self]] = LiveManager()
    with_deleted: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True


class ProjectStatus(models.TextChoices):
    ACTIVE = "active"
    CLOSED = "closed"


class Project(VersionedModel):
    name = models.CharField(max_length=120)
    site_name = models.CharField(max_length=120, blank=True)
    status = models.CharField(max_length=10, choices=ProjectStatus, default=ProjectStatus.ACTIVE)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    bacnet_port = models.PositiveIntegerField(default=47808)
    bbmd_address = models.CharField(max_length=64, null=True, blank=True)
    # Unit symbol to tolerance text, overriding the app's defaults.
    tolerances = models.JSONField(default=dict, blank=True)
    # The highest version assigned to any row of this project.
    latest_version = models.BigIntegerField(default=0, editable=False)
    # Database table name to the highest version assigned in it, so that a pull skips unchanged tables.
    table_versions = models.JSONField(default=dict, editable=False)

    def __str__(self) -> str:
        return self.name


class ProjectRecord(VersionedModel):
    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="+", db_index=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["project", "version"], name="%(class)s_version")]


class Role(models.TextChoices):
    TECHNICIAN = "technician"
    LEAD = "lead"
    MANAGER = "manager"


class ProjectMember(ProjectRecord):
    """A membership. A removed member's tombstone is pulled as a row, so that history keeps their name."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role)

    class Meta(ProjectRecord.Meta):
        constraints = [models.UniqueConstraint(fields=["project", "user"], name="unique_project_member")]

    def __str__(self) -> str:
        return f"{self.user} in {self.project}"


class MailState(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Invitation(ProjectRecord, Job):
    """A pending invitation. Accepting, revoking or replacing it leaves a tombstone."""

    task_name = "invitations.deliver"

    email = models.EmailField()
    role = models.CharField(max_length=10, choices=Role)
    invited_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    mail_state = models.CharField(max_length=10, choices=MailState, default=MailState.QUEUED)
    # The SHA-256 of the token in the mail; null until the mail is composed.
    token_hash = models.CharField(max_length=64, null=True, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Invitation of {self.email} to {self.project}"

    @staticmethod
    def hash_token(token: str) -> str:
        return hashlib.sha256(token.encode()).hexdigest()
