from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.authentication import SessionAuthentication
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.authentication import get_request_user
from common.files import stream_stored_file
from common.serializers import ErrorSerializer
from documents.selectors import get_member_document
from documents.serializers import (
    DocumentPageSerializer,
    UploadDocumentSerializer,
    UploadedDocumentSerializer,
)
from documents.services import restart_indexing, upload_document
from projects.changes import open_member_change


class UploadDocumentView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadDocument",
        request=UploadDocumentSerializer,
        responses={
            201: UploadedDocumentSerializer,
            **dict.fromkeys([400, 401, 403, 429], ErrorSerializer),
        },
    )
    def post(self, request: Request) -> Response:
        serializer = UploadDocumentSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        document = upload_document(user=get_request_user(request), **serializer.validated_data)
        return Response(UploadedDocumentSerializer(document).data, status=201)


class DocumentFileView(APIView):
    # The portal links to this view with a browser session.
    authentication_classes = (JWTAuthentication, SessionAuthentication)

    @extend_schema(
        operation_id="downloadDocument",
        responses={
            (200, "application/pdf"): OpenApiTypes.BINARY,
            **dict.fromkeys([401, 404], ErrorSerializer),
        },
    )
    def get(self, request: Request, document_id: UUID) -> StreamingHttpResponse:
        document = get_member_document(user=get_request_user(request), document_id=document_id)
        return stream_stored_file(
            document.file, content_type="application/pdf", filename=f"{document.title}.pdf"
        )


@method_decorator(gzip_page, name="dispatch")
class DocumentPagesView(APIView):
    @extend_schema(
        operation_id="listDocumentPages",
        responses={200: DocumentPageSerializer(many=True), **dict.fromkeys([401, 404], ErrorSerializer)},
    )
    def get(self, request: Request, document_id: UUID) -> Response:
        document = get_member_document(user=get_request_user(request), document_id=document_id)
        return Response(DocumentPageSerializer(document.pages.order_by("number"), many=True).data)


class RestartIndexingView(APIView):
    @extend_schema(
        operation_id="restartIndexing",
        request=None,
        responses={204: None, **dict.fromkeys([401, 403, 404, 429], ErrorSerializer)},
    )
    def post(self, request: Request, document_id: UUID) -> Response:
        user = get_request_user(request)
        document = get_member_document(user=user, document_id=document_id)
        with open_member_change(project_id=document.project_id, user=user) as change:
            restart_indexing(change, document_id=document_id)
        return Response(status=204)
