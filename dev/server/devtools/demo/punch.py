"""Punch items raised by hand, in every status."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from checkout.models import Controller
from devtools.demo.team import Team
from projects.changes import open_member_change
from projects.models import Project
from punch.models import PunchItem
from punch.services.items import add_punch_comment, change_punch_status, create_punch_item

LIFECYCLE = ["in_progress", "resolved", "closed", "reopened"]
# controller, title, priority, trade, assignee, days until due, steps taken through LIFECYCLE
ITEMS = [
    ("VAV-1-3", "Controller label is missing", "low", "Controls", "technician2", None, 3),
    ("VAV-1-8", "Reheat valve is piped backwards", "high", "Mechanical", "lead", 2, 4),
    (
        "AHU-2",
        "Shield is grounded at both ends of the MS/TP trunk",
        "medium",
        "Controls",
        "technician",
        None,
        2,
    ),
    ("VAV-2-6", "Thermostat is mounted in direct sun", "medium", "General contractor", None, 9, 0),
    ("VAV-3-4", "Damper shaft slips in the actuator clamp", "high", "Mechanical", "technician2", 3, 2),
    ("AHU-3", "Freezestat does not stop the supply fan", "critical", "Electrical", "technician", -2, 1),
    ("VAV-4-2", "No 24 VAC at the box transformer", "high", "Electrical", None, -1, 0),
]
DESCRIPTIONS = {
    "AHU-3": (
        "Tripped the freezestat with the fan running. The controller alarms, but the drive keeps running. "
        "The interlock is not landed on the safety terminals."
    ),
    "VAV-4-2": "The primary side is dead. Panel LP-4, circuit 17 is locked out.",
}
COMMENTS = {
    "AHU-3": [
        ("manager", "The electrician is back on Thursday. Keep the unit off overnight until then."),
        ("technician", "Tagged out at the drive. The wire is pulled and ready to land."),
    ],
}


def add_punch_items(project: Project, team: Team) -> None:
    for index, (controller_name, title, priority, trade, assignee, due_day_count, step_count) in enumerate(
        ITEMS
    ):
        fields = {
            "title": title,
            "description": DESCRIPTIONS.get(controller_name, ""),
            "priority": priority,
            "trade": trade,
            "assignee_id": assignee and team[assignee].id,
            "due_date": due_day_count and timezone.localdate() + timedelta(days=due_day_count),
            "controller_id": Controller.objects.get(project=project, name=controller_name).id,
        }
        created_at = timezone.now() - timedelta(days=2 * (len(ITEMS) - index), hours=3)
        with open_member_change(project_id=project.id, user=team["technician2"]) as change:
            item = create_punch_item(change, punch_item_id=uuid4(), fields=fields, created_at=created_at)
        _add_status_changes(item, team, statuses=LIFECYCLE[:step_count])
        _add_comments(item, team, comments=COMMENTS.get(controller_name, []))


def _add_status_changes(item: PunchItem, team: Team, *, statuses: list[str]) -> None:
    for index, status in enumerate(statuses):
        author = team["technician" if status in ("in_progress", "resolved") else "lead"]
        with open_member_change(project_id=item.project_id, user=author) as change:
            change_punch_status(
                change,
                operation_id=uuid4(),
                punch_item_id=item.id,
                base_operation_id=item.status_operation_id,
                to_status=status,
                changed_at=item.created_at + timedelta(hours=21 * (index + 1)),
            )
        item.refresh_from_db()


def _add_comments(item: PunchItem, team: Team, *, comments: list[tuple[str, str]]) -> None:
    for index, (login, text) in enumerate(comments):
        created_at = item.created_at + timedelta(hours=2 + 20 * index)
        with open_member_change(project_id=item.project_id, user=team[login]) as change:
            add_punch_comment(
                change, comment_id=uuid4(), punch_item_id=item.id, text=text, created_at=created_at
            )
