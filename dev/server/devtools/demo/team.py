from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from accounts.models import User
from projects.changes import open_system_change
from projects.models import Project, Role
from projects.services import create_project, set_member_role

PASSWORD = "ringout-demo"
TEAM_MEMBERS = {
    "lead": ("Dana Whitfield", Role.LEAD),
    "technician": ("Marcus Okafor", Role.TECHNICIAN),
    "technician2": ("Elena Ruiz", Role.TECHNICIAN),
    "manager": ("Priya Raman", Role.MANAGER),
}

Team = dict[str, User]


def create_team(email_domain: str) -> Team:
    return {
        login: User.objects.create_user(
            f"{login}@{email_domain}",
            PASSWORD,
            display_name=display_name,
            can_create_projects=role == Role.LEAD,
        )
        for login, (display_name, role) in TEAM_MEMBERS.items()
    }


def create_team_project(team: Team) -> Project:
    project = create_project(
        user=team["lead"],
        project_id=uuid4(),
        name="Meridian Tower",
        site_name="Harbor Point Campus",
        created_at=timezone.now() - timedelta(days=35),
    )
    with open_system_change(project_id=project.id) as change:
        for login, user in team.items():
            set_member_role(change, user=user, role=TEAM_MEMBERS[login][1])
    return project
