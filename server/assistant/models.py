from django.db import models
from django.utils import timezone

from accounts.models import User
from projects.models import ProjectRecord

MAX_QUESTION_LENGTH = 500


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class AnswerKind(models.TextChoices):
    QUOTATION = "quotation"
    WRITTEN = "written"
    NOT_FOUND = "not_found"


class AssistantMessage(ProjectRecord):
    """A question or an answer. Only `user` receives it."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    controller_id = models.UUIDField(null=True)
    role = models.CharField(max_length=10, choices=MessageRole)
    text = models.TextField()
    # Null for a question.
    answer_kind = models.CharField(max_length=10, choices=AnswerKind, null=True)
    # [{"documentId": UUID, "page": 1-based number}], best first.
    citations = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Message of {self.role} in project {self.project_id}"
