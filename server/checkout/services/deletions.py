"""Deletes one controller or point that was added by mistake. No checkout record may refer to it."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import Q, QuerySet

from checkout.models import ChecklistResponse, Controller, InstallReview, Point, PointCheck
from commands.selectors import list_held_commands
from photos.models import Photo
from projects.changes import MemberChange
from projects.permissions import Action
from punch.models import PunchItem


def delete_unused_controller(change: MemberChange, *, controller_id: UUID) -> None:
    """Delete the controller and its points. Do nothing if it is not in the project."""
    change.require(Action.EDIT_CONFIGURATION)
    controller = Controller.objects.filter(project=change.project, id=controller_id).first()
    if controller is None:
        return
    _require_no_references(
        controller.name,
        {
            "checklist answers": ChecklistResponse.objects.filter(controller=controller),
            "install reviews": InstallReview.objects.filter(controller=controller),
            "point verdicts": PointCheck.objects.filter(point__controller=controller),
            "punch items": PunchItem.objects.filter(
                Q(controller=controller) | Q(point__controller=controller)
            ),
            "photos": Photo.objects.filter(project=change.project, owner_id=controller.id),
            "values still commanded": list_held_commands(project=change.project).filter(
                controller=controller
            ),
        },
    )
    change.delete_many(list(Point.objects.filter(controller=controller)))
    change.delete_many([controller])


def delete_unused_point(change: MemberChange, *, point_id: UUID) -> None:
    """Do nothing if the point is not in the project."""
    change.require(Action.EDIT_CONFIGURATION)
    point = Point.objects.filter(project=change.project, id=point_id).first()
    if point is None:
        return
    _require_no_references(
        point.name,
        {
            "point verdicts": PointCheck.objects.filter(point=point),
            "punch items": PunchItem.objects.filter(point=point),
        },
    )
    change.delete_many([point])


def _require_no_references(name: str, references_by_label: Mapping[str, QuerySet[Any]]) -> None:
    for label, references in references_by_label.items():
        if references.exists():
            raise ValidationError(
                f"{name} can't be deleted, because it has {label}. Discard this change to keep it."
            )
