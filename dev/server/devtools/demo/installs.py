"""Install checkout so far. Finished installs are written in bulk, since the services would take seconds."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.models import User
from checkout.checklist_rules import is_returning_action
from checkout.models import ChecklistResponse, Controller, InstallReview, InstallStatus
from checkout.selectors.checklists import ChecklistEntry, get_controller_checklists, serialize_submitted_item
from checkout.services.install_reviews import apply_review
from devtools.demo.photos import PANEL_IMAGE_PATH
from devtools.demo.team import Team
from photos.images import NormalizedImage, normalize_image
from photos.models import Photo
from projects.changes import open_system_change
from projects.models import Project

VALUES_BY_LABEL = {"Supply voltage": "24.6", "Inlet size": "8", "Firmware version": "4.2.1"}
RETURN_COMMENT = "Photo of label is blurred"


@dataclass(frozen=True)
class Stage:
    # None answers every item.
    answered_count: int | None
    actions: tuple[str, ...] = ()


NOT_STARTED = Stage(0)
STARTED = Stage(4)
ALL_BUT_PHOTO = Stage(-1)
SUBMITTED = Stage(None, ("submit",))
APPROVED = Stage(None, ("submit", "approve"))
RETURNED = Stage(None, ("submit", "reject"))

# In order of device instance, which is floor by floor.
DEMO_STAGES = [
    *[APPROVED] * 27,
    SUBMITTED,
    *[APPROVED] * 8,
    *[SUBMITTED, APPROVED, SUBMITTED, SUBMITTED, STARTED, RETURNED],
    *[APPROVED] * 3,
    *[SUBMITTED, APPROVED, SUBMITTED, SUBMITTED, STARTED, STARTED],
    *[NOT_STARTED] * 5,
    *[SUBMITTED, SUBMITTED, STARTED, STARTED],
]


def add_installs(project: Project, team: Team) -> None:
    _add_stages(project, team, stages=DEMO_STAGES)


def add_small_installs(project: Project, team: Team) -> None:
    """AHU-1 and VAV-1-2 are submitted, and VAV-1-1 lacks only its photo."""
    _add_stages(project, team, stages=[SUBMITTED, ALL_BUT_PHOTO, SUBMITTED])


def _add_stages(project: Project, team: Team, *, stages: list[Stage]) -> None:
    controllers = list(Controller.objects.filter(project=project).order_by("device_instance")[: len(stages)])
    checklists = get_controller_checklists(controllers)
    with PANEL_IMAGE_PATH.open("rb") as file:
        image = normalize_image(file)
    responses, photos, reviews = [], [], []
    for index, (controller, stage) in enumerate(zip(controllers, stages, strict=True)):
        technician = team["technician2" if controller.floor in ("L2", "L5") else "technician"]
        answered_at = timezone.now() - timedelta(hours=13) * (len(stages) - index)
        controller.assignee = technician
        controller.due_date = timezone.localdate() + timedelta(days=(index - len(stages) * 3 // 4) // 2)
        entries = checklists[controller.id]
        for entry in entries[: stage.answered_count]:
            controller.install_status = InstallStatus.IN_PROGRESS
            responses.append(
                _build_response(controller, entry, technician=technician, answered_at=answered_at)
            )
            if entry.item.type == "photo":
                photos.append(_build_photo(responses[-1], image=image))
        authors = (technician, team["manager"])
        reviews += _apply_actions(controller, entries, stage=stage, authors=authors, started_at=answered_at)
    with open_system_change(project_id=project.id) as change:
        for records in (controllers, responses, photos, reviews):
            change.save_many(records)


def _build_response(
    controller: Controller, entry: ChecklistEntry, *, technician: User, answered_at: datetime
) -> ChecklistResponse:
    return ChecklistResponse(
        id=entry.response_id,
        project_id=controller.project_id,
        controller=controller,
        item_template_id=entry.item.id,
        value="true" if entry.item.type == "check" else VALUES_BY_LABEL.get(entry.item.label),
        answered_by=technician,
        answered_at=answered_at,
    )


def _build_photo(response: ChecklistResponse, *, image: NormalizedImage) -> Photo:
    photo = Photo(
        project_id=response.project_id,
        owner_type="checklist",
        owner_id=response.id,
        width=image.width,
        height=image.height,
        taken_by=response.answered_by,
        taken_at=response.answered_at,
    )
    base_name = f"photos/{photo.project_id}/{photo.id}"
    photo.file.save(f"{base_name}.jpg", ContentFile(image.content), save=False)
    photo.thumbnail.save(f"{base_name}-thumbnail.jpg", ContentFile(image.thumbnail_content), save=False)
    return photo


def _apply_actions(
    controller: Controller,
    entries: list[ChecklistEntry],
    *,
    stage: Stage,
    authors: tuple[User, User],
    started_at: datetime,
) -> Iterator[InstallReview]:
    for index, action in enumerate(stage.actions):
        review = InstallReview(
            id=uuid4(),
            project_id=controller.project_id,
            controller=controller,
            action=action,
            comment=RETURN_COMMENT if is_returning_action(action) else None,
            items=[serialize_submitted_item(entry.item) for entry in entries] if action == "submit" else None,
            author=authors[index],
            created_at=started_at + timedelta(hours=1 + 3 * index),
        )
        apply_review(controller, review)
        yield review
