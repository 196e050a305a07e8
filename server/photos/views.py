from uuid import UUID

from django.http import Http404, HttpResponse, StreamingHttpResponse
from django.utils.cache import get_conditional_response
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
from common.rate_limits import consume_rate_limit
from common.serializers import ErrorSerializer
from photos.images import MAX_EDGE, render_annotated_image
from photos.models import REMOTE_URL_PREFIX
from photos.selectors import get_member_photo
from photos.serializers import UploadedPhotoSerializer, UploadPhotoSerializer
from photos.services import store_photo_file

IMAGE_RESPONSES = {(200, "image/jpeg"): OpenApiTypes.BINARY, 401: ErrorSerializer, 404: ErrorSerializer}


class UploadPhotoView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadPhoto",
        request=UploadPhotoSerializer,
        responses={
            200: UploadedPhotoSerializer,
            **dict.fromkeys([400, 401, 403, 404, 429], ErrorSerializer),
        },
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        consume_rate_limit("photo_upload", key=user.id)
        serializer = UploadPhotoSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        photo_id = serializer.validated_data["id"]
        store_photo_file(user=user, photo_id=photo_id, file=serializer.validated_data["file"])
        return Response(UploadedPhotoSerializer({"remote_url": f"{REMOTE_URL_PREFIX}{photo_id}"}).data)


class PhotoFileView(APIView):
    @extend_schema(operation_id="getPhotoFile", responses=IMAGE_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> StreamingHttpResponse:
        photo = get_member_photo(user=get_request_user(request), photo_id=photo_id)
        return stream_stored_file(photo.file, content_type="image/jpeg", filename=f"{photo.id}.jpg")


class PhotoThumbnailView(APIView):
    @extend_schema(operation_id="getPhotoThumbnail", responses=IMAGE_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> StreamingHttpResponse:
        photo = get_member_photo(user=get_request_user(request), photo_id=photo_id)
        return stream_stored_file(photo.thumbnail, content_type="image/jpeg", filename=f"{photo.id}.jpg")


class AnnotatedPhotoView(APIView):
    """Serves the portal's image elements, which send the session cookie."""

    authentication_classes = (JWTAuthentication, SessionAuthentication)
    max_edge = MAX_EDGE

    @extend_schema(exclude=True)
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        photo = get_member_photo(user=get_request_user(request), photo_id=photo_id)
        if not photo.file:
            raise Http404("This photo has not been uploaded.")
        etag = f'"{photo.version}"'
        return get_conditional_response(request._request, etag=etag) or HttpResponse(
            render_annotated_image(photo, max_edge=self.max_edge),
            content_type="image/jpeg",
            headers={"Cache-Control": "private, no-cache", "ETag": etag},
        )
