from datetime import datetime
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import Controller
from commands.models import CommandEvent, CommandRecord
from projects.changes import MemberChange
from projects.permissions import Action


def record_command_event(
    change: MemberChange,
    *,
    record_id: UUID,
    recorded_at: datetime,
    event: str,
    previous_record_id: UUID | None,
    controller_id: UUID,
    object_type: str,
    object_instance: int,
    point_name: str,
    value: float,
    value_text: str,
    priority: int | None,
    original_value: float | None,
) -> None:
    """Append an event. It has already happened on site, so a point protected since then is accepted."""
    if (priority is None) == (original_value is None):
        raise ValidationError("Exactly one of priority and originalValue is required.")
    if event != CommandEvent.COMMANDED and previous_record_id is None:
        raise ValidationError("previousRecordId is required unless event is commanded.")

    records = CommandRecord.objects.filter(project=change.project)
    if records.filter(id=record_id, recorded_by=change.user).exists():
        return  # The device queued the record again after a crash.
    previous_record = records.filter(id=previous_record_id).first() if previous_record_id else None
    # The author of a command may report its release even after a role change or the project's closure.
    if event == CommandEvent.COMMANDED or previous_record is None:
        change.require(Action.COMMAND_POINT)
    if previous_record and previous_record.recorded_by_id != change.user.id:
        change.require(Action.RELEASE_ANY_COMMAND)

    # A controller deleted from the design can still hold the value.
    controller = Controller.with_deleted.filter(project=change.project, id=controller_id).first()
    if controller is None:
        raise ValidationError("This controller is not in the project.")
    change.save(
        CommandRecord(
            id=record_id,
            project=change.project,
            event=event,
            previous_record_id=previous_record_id,
            controller=controller,
            object_type=object_type,
            object_instance=object_instance,
            point_name=point_name,
            value=value,
            value_text=value_text,
            priority=priority,
            original_value=original_value,
            recorded_by=change.user,
            recorded_at=recorded_at,
        )
    )
