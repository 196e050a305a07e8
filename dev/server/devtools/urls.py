"""The server's routes plus routes that stage test data. Only test instances use this module."""

from uuid import UUID, uuid4

from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_POST

from accounts.models import User
from accounts.serializers import SessionSerializer
from accounts.services import create_session
from accounts.tests.factories import UserFactory
from config.urls import urlpatterns as server_urlpatterns
from devtools import baseline
from devtools.campus import create_campus
from devtools.demo import create_scenario
from projects.changes import open_system_change
from projects.models import ProjectMember, Role
from projects.services import remove_member, set_member_role


@csrf_exempt
@require_POST
def seed_scenario(request: HttpRequest, scenario: str) -> JsonResponse:
    team, project = create_scenario(scenario, email_domain=f"{uuid4().hex[:8]}.test")
    sessions = {login: SessionSerializer(create_session(user=user)).data for login, user in team.items()}
    return JsonResponse({"projectId": project and project.id, **sessions})


@csrf_exempt
@require_POST
def seed_campus(request: HttpRequest, controller_count: int) -> JsonResponse:
    lead = UserFactory(can_create_projects=True)
    project = create_campus(lead, controller_count=controller_count)
    with connection.cursor() as cursor:
        cursor.execute("VACUUM ANALYZE")
    technicians = User.objects.filter(memberships__project=project, memberships__role=Role.TECHNICIAN)
    return JsonResponse(
        {
            "projectId": project.id,
            "lead": SessionSerializer(create_session(user=lead)).data,
            "technicians": [SessionSerializer(create_session(user=user)).data for user in technicians],
        }
    )


@csrf_exempt
@require_http_methods(["PUT", "DELETE"])
def change_membership(request: HttpRequest, project_id: UUID, user_id: UUID) -> HttpResponse:
    with open_system_change(project_id=project_id) as change:
        if request.method == "PUT":
            set_member_role(change, user=User.objects.get(id=user_id), role=Role.TECHNICIAN)
        else:
            remove_member(change, member=ProjectMember.objects.get(project=project_id, user=user_id))
    return HttpResponse(status=204)


urlpatterns = [
    path("dev/seed/<scenario>", seed_scenario),
    path("dev/campus/<int:controller_count>", seed_campus),
    path("dev/baseline/rows/<table_name>", baseline.RowListView.as_view()),
    path("dev/baseline/point-checks", baseline.PointCheckCreateView.as_view()),
    path("dev/members/<uuid:project_id>/<uuid:user_id>", change_membership),
    *server_urlpatterns,
]
