"""Creates and deletes controllers and points.

A created row with an existing ID updates only its configuration fields. Deletes are the second half of an
import's Replace.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import QuerySet

from checkout.models import ChecklistResponse, Controller, InstallReview, Point, PointCheck
from checkout.tolerances import omit_invalid_tolerance
from photos.models import Photo
from projects.changes import MemberChange, set_newer_fields
from projects.permissions import Action
from punch.models import PunchItem

ConfigurationT = TypeVar("ConfigurationT", Controller, Point)

# An import by a member without EDIT_CONFIGURATION leaves these unchanged.
LEAD_ONLY_FIELDS = {"tolerance", "is_protected"}


def import_controllers(
    change: MemberChange, *, rows: Sequence[Mapping[str, Any]], changed_at: datetime
) -> None:
    change.require(Action.IMPORT_CONFIGURATION)
    controllers = _merge_rows(change, Controller, rows=rows, changed_at=changed_at)
    duplicate = (
        Controller.objects.filter(
            project=change.project,
            device_instance__in=[controller.device_instance for controller in controllers],
        )
        .exclude(id__in=[controller.id for controller in controllers])
        .first()
    )
    if duplicate:
        raise ValidationError(
            f"Device instance {duplicate.device_instance} is already used by {duplicate.name}."
        )
    change.save_many(controllers)


def import_points(change: MemberChange, *, rows: Sequence[Mapping[str, Any]], changed_at: datetime) -> None:
    change.require(Action.IMPORT_CONFIGURATION)
    controller_ids = {row["controller_id"] for row in rows}
    if Controller.objects.filter(project=change.project, id__in=controller_ids).count() != len(
        controller_ids
    ):
        raise ValidationError("A controller of these points is no longer in the project.")
    valid_rows = [omit_invalid_tolerance(row) for row in rows]
    change.save_many(_merge_rows(change, Point, rows=valid_rows, changed_at=changed_at))


def delete_controllers(change: MemberChange, *, controller_ids: Sequence[UUID]) -> None:
    """Delete the controllers and their points. IDs that are not in the project are ignored."""
    change.require(Action.IMPORT_CONFIGURATION)
    controllers = Controller.objects.filter(project=change.project, id__in=controller_ids)
    _require_no_checkout(change)
    if Photo.objects.filter(project=change.project, owner_id__in=controller_ids).exists():
        raise ValidationError("Replace was refused, because a controller that it removes has photos.")
    _require_no_punch_item(PunchItem.objects.filter(controller__in=controllers))
    _delete_points(change, Point.objects.filter(controller__in=controllers))
    change.delete_many(list(controllers))


def delete_points(change: MemberChange, *, point_ids: Sequence[UUID]) -> None:
    change.require(Action.IMPORT_CONFIGURATION)
    _require_no_checkout(change)
    _delete_points(change, Point.objects.filter(project=change.project, id__in=point_ids))


def _delete_points(change: MemberChange, points: QuerySet[Point]) -> None:
    _require_no_punch_item(PunchItem.objects.filter(point__in=points))
    change.delete_many(list(points))


def _require_no_checkout(change: MemberChange) -> None:
    """Check the whole project: the device that chose Replace may not have received others' work yet."""
    history_models = (PointCheck, ChecklistResponse, InstallReview)
    if any(model.objects.filter(project=change.project).exists() for model in history_models):
        raise ValidationError(
            "Replace was refused, because checkout has been recorded in this project. "
            "Discard this change to keep the controllers and points that it would remove."
        )


def _require_no_punch_item(punch_items: QuerySet[PunchItem]) -> None:
    punch_item = punch_items.first()
    if punch_item:
        raise ValidationError(
            f"Replace was refused, because punch item #{punch_item.number} is linked to something "
            "that it removes."
        )


def _merge_rows(
    change: MemberChange,
    model: type[ConfigurationT],
    *,
    rows: Sequence[Mapping[str, Any]],
    changed_at: datetime,
) -> list[ConfigurationT]:
    ignored_fields = {"id"} if change.is_allowed(Action.EDIT_CONFIGURATION) else {"id", *LEAD_ONLY_FIELDS}
    records_by_id = model.with_deleted.filter(project=change.project).in_bulk([row["id"] for row in rows])
    for row in rows:
        fields = {name: value for name, value in row.items() if name not in ignored_fields}
        record = records_by_id.get(row["id"])
        if record is None:
            records_by_id[row["id"]] = model(id=row["id"], project=change.project, **fields)
        else:
            # A point never moves to another controller, because its history belongs to this one.
            fields.pop("controller_id", None)
            if record.is_deleted:
                _restore_with_defaults(record)
            set_newer_fields(record, fields, changed_at=changed_at)
    return list(records_by_id.values())


def _restore_with_defaults(record: Controller | Point) -> None:
    """Clear the tombstone and the optional fields, so that values from before the delete do not return."""
    for field in record._meta.concrete_fields:
        if (field.null or field.has_default()) and not field.primary_key:
            setattr(record, field.attname, field.get_default())
