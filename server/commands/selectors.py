from django.db.models import Exists, OuterRef, QuerySet

from commands.models import CommandEvent, CommandRecord
from projects.models import Project


def list_held_commands(*, project: Project) -> QuerySet[CommandRecord]:
    """Return the commands with no synced release or replacement, oldest first."""
    records = CommandRecord.objects.filter(project=project)
    return (
        records.filter(event=CommandEvent.COMMANDED)
        .exclude(Exists(records.filter(previous_record_id=OuterRef("id"))))
        .select_related("controller", "recorded_by")
        .order_by("recorded_at")
    )
