"""Creates controllers and points. A row with an existing ID updates only its configuration fields."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, TypeVar

from django.core.exceptions import ValidationError

from checkout.models import Controller, Point
from projects.changes import MemberChange, set_newer_fields
from projects.permissions import Action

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
    change.save_many(_merge_rows(change, Point, rows=rows, changed_at=changed_at))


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
            set_newer_fields(record, fields, changed_at=changed_at)
            record.is_deleted = False
    return list(records_by_id.values())
