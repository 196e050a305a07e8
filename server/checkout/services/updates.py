"""Edits existing controllers and points. The last write of each field wins."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import ChecklistTemplate, Controller, Point
from checkout.tolerances import omit_invalid_tolerance
from projects.changes import MemberChange, set_newer_fields
from projects.models import ProjectMember
from projects.permissions import Action

# Every other field needs EDIT_CONFIGURATION.
_CONTROLLER_FIELD_PERMISSIONS = {
    "assignee_id": Action.ASSIGN_WORK,
    "due_date": Action.ASSIGN_WORK,
    "checklist_template_id": Action.EDIT_TEMPLATES,
    "notes": Action.RECORD_CHECKOUT,
}


def update_controllers(
    change: MemberChange, *, controller_ids: Collection[UUID], fields: Mapping[str, Any], changed_at: datetime
) -> None:
    """Set `fields` on each controller. IDs that are no longer in the project are skipped, unless all are."""
    if not fields:
        raise ValidationError("Choose something to change.")
    for name in fields:
        change.require(_CONTROLLER_FIELD_PERMISSIONS.get(name, Action.EDIT_CONFIGURATION))
    controllers = list(Controller.objects.filter(project=change.project, id__in=controller_ids))
    if not controllers:
        raise ValidationError("This controller is no longer in the project.")
    _validate_controller_fields(change, controllers=controllers, fields=fields)
    for controller in controllers:
        set_newer_fields(controller, fields, changed_at=changed_at)
    change.save_many(controllers)


def update_point(
    change: MemberChange, *, point_id: UUID, fields: Mapping[str, Any], changed_at: datetime
) -> None:
    change.require(Action.EDIT_CONFIGURATION)
    valid_fields = omit_invalid_tolerance(fields)
    if fields and not valid_fields:
        raise ValidationError("Enter the tolerance as an amount such as 0.5, or a share such as 10%.")
    point = change.get_record(Point, point_id)
    set_newer_fields(point, valid_fields, changed_at=changed_at)
    same_object_points = Point.objects.filter(
        controller=point.controller_id, object_type=point.object_type, object_instance=point.object_instance
    )
    if duplicate := same_object_points.exclude(id=point.id).first():
        raise ValidationError(
            f"{point.object_type}:{point.object_instance} is already used by {duplicate.name}."
        )
    change.save(point)


def _validate_controller_fields(
    change: MemberChange, *, controllers: list[Controller], fields: Mapping[str, Any]
) -> None:
    if template_id := fields.get("checklist_template_id"):
        change.get_record(ChecklistTemplate, template_id)
    assignee_id = fields.get("assignee_id")
    if assignee_id and not ProjectMember.objects.filter(project=change.project, user=assignee_id).exists():
        raise ValidationError("The assignee is not a member of this project.")
    if "device_instance" not in fields:
        return
    if len(controllers) > 1:
        raise ValidationError("Two controllers can't share a device instance.")
    same_instance = Controller.objects.filter(
        project=change.project, device_instance=fields["device_instance"]
    )
    if duplicate := same_instance.exclude(id=controllers[0].id).first():
        raise ValidationError(
            f"Device instance {duplicate.device_instance} is already used by {duplicate.name}."
        )
