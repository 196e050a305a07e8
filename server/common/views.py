from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.defaults import page_not_found
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        return Response(status=204)


def show_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    """Answer an unknown API path, such as one with a malformed ID, like any other API error."""
    if request.path_info.startswith("/api/"):
        return JsonResponse({"detail": "Not found."}, status=404)
    return page_not_found(request, exception)
