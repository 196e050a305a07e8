"""Photos for the open punch items. `panel.png` is our own drawing of a control panel."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from django.utils import timezone

from accounts.models import User
from devtools.demo.team import Team
from photos.marks import Mark
from photos.services import create_photo, store_photo_file
from projects.changes import open_member_change
from projects.models import Project
from punch.models import OPEN_PUNCH_STATUSES, PunchItem

PANEL_IMAGE_PATH = Path(__file__).with_name("panel.png")
LOOSE_WIRE_MARKS = [
    Mark(shape="circle", color="red", x1=0.45, y1=0.5, x2=0.57, y2=0.7),
    Mark(shape="arrow", color="red", x1=0.76, y1=0.88, x2=0.58, y2=0.69),
]


def add_demo_photo(
    project: Project, *, owner_type: str, owner_id: UUID, user: User, marks: Sequence[Mark] = ()
) -> None:
    photo_id = uuid4()
    with open_member_change(project_id=project.id, user=user) as change:
        create_photo(
            change,
            photo_id=photo_id,
            owner_type=owner_type,
            owner_id=owner_id,
            taken_at=timezone.now(),
            marks=list(marks),
        )
    with PANEL_IMAGE_PATH.open("rb") as file:
        store_photo_file(user=user, photo_id=photo_id, file=file)


def add_punch_photos(project: Project, team: Team) -> None:
    items = PunchItem.objects.filter(project=project, status__in=OPEN_PUNCH_STATUSES)
    for item in items.filter(controller__name__startswith="AHU"):
        add_demo_photo(
            project, owner_type="punch", owner_id=item.id, user=team["technician"], marks=LOOSE_WIRE_MARKS
        )
