from django.db.models import QuerySet

from accounts.models import User
from projects.models import Project, ProjectMember


def list_member_projects(*, user: User) -> QuerySet[Project]:
    """Return the projects that `user` may read. Every read of project data starts here."""
    return Project.objects.filter(id__in=ProjectMember.objects.filter(user=user).values("project_id"))
