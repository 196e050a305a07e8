from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.authentication import SessionAuthentication
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.authentication import get_request_user
from common.files import stream_stored_file
from common.serializers import ErrorSerializer
from projects.changes import open_member_change
from reports.selectors import get_member_report
from reports.serializers import ReportRequestSerializer, ReportSerializer
from reports.services import request_report, retry_report

LOOKUP_ERRORS = {401: ErrorSerializer, 404: ErrorSerializer}


class ReportListView(APIView):
    @extend_schema(
        operation_id="requestReport",
        request=ReportRequestSerializer,
        responses={202: ReportSerializer, **dict.fromkeys([400, 401, 403, 429], ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        serializer = ReportRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        options = dict(serializer.validated_data)
        with open_member_change(
            project_id=options.pop("project_id"), user=get_request_user(request)
        ) as change:
            report = request_report(change, **options)
        return Response(ReportSerializer(report).data, status=202)


class ReportDetailView(APIView):
    @extend_schema(operation_id="getReport", responses={200: ReportSerializer, **LOOKUP_ERRORS})
    def get(self, request: Request, report_id: UUID) -> Response:
        report = get_member_report(user=get_request_user(request), report_id=report_id)
        return Response(ReportSerializer(report).data)


class ReportRetryView(APIView):
    @extend_schema(
        operation_id="retryReport",
        request=None,
        responses={202: ReportSerializer, 429: ErrorSerializer, **LOOKUP_ERRORS},
    )
    def post(self, request: Request, report_id: UUID) -> Response:
        user = get_request_user(request)
        project_id = get_member_report(user=user, report_id=report_id).project_id
        with open_member_change(project_id=project_id, user=user) as change:
            report = retry_report(change, report_id=report_id)
        return Response(ReportSerializer(report).data, status=202)


class ReportFileView(APIView):
    # The portal links here with its session.
    authentication_classes = (JWTAuthentication, SessionAuthentication)

    @extend_schema(
        operation_id="getReportFile",
        responses={(200, "application/pdf"): OpenApiTypes.BINARY, **LOOKUP_ERRORS},
    )
    def get(self, request: Request, report_id: UUID) -> StreamingHttpResponse:
        report = get_member_report(user=get_request_user(request), report_id=report_id)
        return stream_stored_file(report.file, content_type="application/pdf", filename=report.filename)
