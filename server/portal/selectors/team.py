from django.db.models import QuerySet

from projects.models import Project, ProjectMember


def list_members(*, project: Project) -> QuerySet[ProjectMember]:
    members = ProjectMember.objects.filter(project=project).select_related("user__last_sync")
    return members.order_by("user__display_name", "id")
