"""The server's routes plus a seeding route. Only test instances use this module."""

from uuid import uuid4

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from accounts.serializers import SessionSerializer
from accounts.services import create_session
from config.urls import urlpatterns as server_urlpatterns
from devtools.demo import create_scenario


@csrf_exempt
@require_POST
def seed_scenario(request: HttpRequest, scenario: str) -> JsonResponse:
    team, project = create_scenario(scenario, email_domain=f"{uuid4().hex[:8]}.test")
    sessions = {login: SessionSerializer(create_session(user=user)).data for login, user in team.items()}
    return JsonResponse({"projectId": project and project.id, **sessions})


urlpatterns = [path("dev/seed/<scenario>", seed_scenario), *server_urlpatterns]
