from urllib.parse import parse_qs, urlsplit

from allauth.idp.oidc.contrib.rest_framework.authentication import TokenAuthentication
from allauth.idp.oidc.views import authorization
from django.contrib.auth import logout
from django.contrib.messages import get_messages
from django.http import HttpRequest, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import RefreshSessionSerializer, SessionSerializer
from accounts.services import create_session, refresh_session
from common.rate_limits import consume_address_rate_limit
from common.serializers import ErrorSerializer


def authorize_and_end_session(request: HttpRequest) -> HttpResponse:
    """End the browser session once the code is issued, so that a shared tablet asks who signs in next."""
    response: HttpResponse = authorization(request)
    if "code" in parse_qs(urlsplit(response.get("Location", "")).query):
        list(get_messages(request))  # Consumes "Signed in as ...", which the next user would see.
        logout(request)
    return response


class CreateSessionView(APIView):
    """Exchanges the sign-in service's access token for a session."""

    authentication_classes = (TokenAuthentication,)

    @extend_schema(
        operation_id="createSession",
        auth=[],
        request=None,
        responses={200: SessionSerializer, 403: ErrorSerializer, 429: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        consume_address_rate_limit("session", request._request)
        return Response(SessionSerializer(create_session(user=get_request_user(request))).data)


class RefreshSessionView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    def get_authenticate_header(self, request: Request) -> str:
        """Make DRF answer a refused token with 401 instead of 403."""
        return "Bearer"

    @extend_schema(
        operation_id="refreshSession",
        request=RefreshSessionSerializer,
        responses={200: SessionSerializer, **dict.fromkeys([400, 401, 429], ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        consume_address_rate_limit("session", request._request)
        serializer = RefreshSessionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(SessionSerializer(refresh_session(**serializer.validated_data)).data)
