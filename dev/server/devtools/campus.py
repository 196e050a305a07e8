"""The seeded, half-finished campus of the benchmarks and the load test.

Every count is proportional to `controller_count`.
"""

from datetime import timedelta
from random import Random

from django.utils import timezone

from accounts.models import User
from checkout.models import ChecklistTemplate, Controller, InstallReview, Point, PointCheck
from projects.changes import open_system_change
from projects.models import Project, Role
from projects.tests.factories import add_member, create_test_project
from punch.models import PunchItem
from reports.models import AutomaticReportCursor

POINTS_PER_CONTROLLER = 50
PUNCH_ITEMS_PER_CONTROLLER = 2
CONTROLLERS_PER_FLOOR = 25
CONTROLLERS_PER_TECHNICIAN = 20
SCHEDULE_DAYS = 90
INSTALL_STATUSES = ["approved"] * 4 + ["submitted", "in_progress"] + ["not_started"] * 4


def create_campus(lead: User, *, controller_count: int) -> Project:
    random = Random(1)
    project = create_test_project(lead, name=f"Campus of {controller_count}")
    technician_count = controller_count // CONTROLLERS_PER_TECHNICIAN
    technicians = [add_member(project, Role.TECHNICIAN) for _ in range(technician_count)]
    template = ChecklistTemplate.objects.filter(project=project).earliest("version")
    controllers, reviews, points, checks, items = [], [], [], [], []
    for index in range(controller_count):
        technician = technicians[index % technician_count]
        due_at = timezone.now() + timedelta(days=(index / controller_count - 0.55) * SCHEDULE_DAYS)
        controller = Controller(
            project=project,
            external_id=f"VAV-{index}",
            name=f"VAV-{index}",
            checklist_template=template,
            device_instance=index,
            floor=f"L{index // CONTROLLERS_PER_FLOOR + 1}",
            location=f"Room {100 + index}",
            assignee=technician,
            due_date=due_at.date(),
            install_status=INSTALL_STATUSES[index * len(INSTALL_STATUSES) // controller_count],
        )
        controllers.append(controller)
        worked_at = min(due_at + timedelta(days=random.uniform(0, 12)), timezone.now())
        is_finished = controller.install_status in ("approved", "submitted")
        if is_finished:
            action = "approve" if controller.install_status == "approved" else "submit"
            review = InstallReview(
                project=project, controller=controller, action=action, author=technician, created_at=worked_at
            )
            controller.status_operation_id = review.id
            reviews.append(review)
        for instance in range(POINTS_PER_CONTROLLER):
            point = Point(
                project=project,
                controller=controller,
                external_id=f"VAV-{index}.ZN-T-{instance}",
                name=f"ZN-T-{instance}",
                description="Zone temperature",
                object_type="AI",
                object_instance=instance,
                units="°F",
            )
            points.append(point)
            if is_finished:
                point.check_status = random.choices(["pass", "na", "fail"], [95, 4, 1])[0]
                point.checked_by, point.checked_at = technician, worked_at
                checks.append(build_check(point))
        for _ in range(PUNCH_ITEMS_PER_CONTROLLER):
            item = PunchItem(
                project=project,
                number=len(items) + 1,
                controller=controller,
                title="Damper actuator is loose",
                status=random.choice(["open", "in_progress", "resolved", "closed"]),
                assignee=technician,
                created_by=technician,
                created_at=worked_at,
            )
            items.append(item)
    with open_system_change(project_id=project.id) as change:
        for records in (controllers, reviews, points, checks, items):
            change.save_many(records)
        # Otherwise the worker would make a report for each finished controller during the measurement.
        AutomaticReportCursor.objects.update_or_create(
            project=project, defaults={"version": change.project.latest_version}
        )
    return project


def build_check(point: Point) -> PointCheck:
    check = PointCheck(
        project_id=point.project_id,
        point=point,
        check_status=point.check_status,
        checked_by=point.checked_by,
        checked_at=point.checked_at,
    )
    point.status_operation_id = check.id
    return check
