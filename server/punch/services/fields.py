"""Validates the editable fields of a punch item."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.models import Controller, Point
from projects.changes import ProjectChange, RecordT
from projects.models import ProjectMember
from punch.models import MAX_TITLE_LENGTH

PLANNING_FIELDS = {"assignee_id", "due_date"}
LINK_FIELDS = {"controller_id", "point_id"}


def clean_punch_fields(change: ProjectChange, fields: Mapping[str, Any]) -> dict[str, Any]:
    """Return `fields` as they are stored.

    fields: any of title, description, priority, trade, `PLANNING_FIELDS` and `LINK_FIELDS`.

    A member, controller or point that was removed while the device was offline becomes None, because
    rejecting the operation would hold back the defect and its photos.
    """
    cleaned_fields = dict(fields)
    if "title" in fields:
        cleaned_fields["title"] = clean_required_text(
            fields["title"], label="title", max_length=MAX_TITLE_LENGTH
        )
    if fields.get("assignee_id"):
        member = _find_live_record(change, ProjectMember, user_id=fields["assignee_id"])
        cleaned_fields["assignee_id"] = member.user_id if member else None
    if fields.keys() & LINK_FIELDS:
        cleaned_fields |= _clean_links(
            change, controller_id=fields.get("controller_id"), point_id=fields.get("point_id")
        )
    return cleaned_fields


def clean_required_text(text: str, *, label: str, max_length: int) -> str:
    stripped_text = text.strip()
    if not stripped_text:
        raise ValidationError(f"Enter a {label}.")
    if len(stripped_text) > max_length:
        raise ValidationError(f"Keep the {label} to {max_length} characters or fewer.")
    return stripped_text


def _clean_links(
    change: ProjectChange, *, controller_id: UUID | None, point_id: UUID | None
) -> dict[str, UUID | None]:
    """Return both links, so that last-write-wins never pairs a point with another controller."""
    point = _find_live_record(change, Point, id=point_id) if point_id else None
    if point:
        return {"controller_id": point.controller_id, "point_id": point.id}
    controller = _find_live_record(change, Controller, id=controller_id) if controller_id else None
    return {"controller_id": controller.id if controller else None, "point_id": None}


def _find_live_record(change: ProjectChange, model: type[RecordT], **lookup: UUID) -> RecordT | None:
    """Return None for a tombstone, and raise ValidationError if the project never had the record."""
    record = model.with_deleted.filter(project=change.project, **lookup).first()
    if record is None:
        raise ValidationError(f"This {model._meta.verbose_name} is not in the project.")
    return None if record.is_deleted else record
