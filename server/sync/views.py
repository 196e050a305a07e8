from uuid import UUID

from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import AccountSerializer
from common.database import retry_after_connection_loss
from common.serializers import ErrorSerializer
from portal.services import record_last_sync
from sync.cursor import decode_cursor, encode_cursor, get_server_epoch
from sync.selectors import get_pull_page
from sync.serializers import (
    PullResponseSerializer,
    PushResponseSerializer,
    PushSerializer,
)
from sync.services import push_operations

MAX_PUSH_OPERATION_COUNT = 500
CURSOR_PARAMETER = OpenApiParameter("since", str, description="The cursor of the previous pull.")


@method_decorator([never_cache, gzip_page], name="dispatch")
# Receipts make a push idempotent. `initial` authenticates, which reads the user.
@method_decorator(retry_after_connection_loss, name="initial")
@method_decorator(retry_after_connection_loss, name="get")
@method_decorator(retry_after_connection_loss, name="post")
class SyncView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[CURSOR_PARAMETER],
        responses={200: PullResponseSerializer, **dict.fromkeys([400, 401, 409], ErrorSerializer)},
    )
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        server_epoch = get_server_epoch()
        page = get_pull_page(user=user, known_versions=_read_cursor(request, server_epoch=server_epoch))
        record_last_sync(user=user, synced_at=timezone.now())
        # Rows are already in their JSON shape; PullResponseSerializer would only copy them, slowly.
        return Response(
            {
                "cursor": encode_cursor(page.versions, server_epoch=server_epoch),
                "hasMore": page.has_more,
                "serverTime": timezone.now(),
                "account": AccountSerializer(user).data,
                "projectIds": list(page.versions),
                "revokedProjectIds": page.revoked_project_ids,
                "rows": page.rows,
                "deletions": page.deletions,
            }
        )

    @extend_schema(
        operation_id="pushOperations",
        request=PushSerializer,
        parameters=[CURSOR_PARAMETER],
        responses={200: PushResponseSerializer, **dict.fromkeys([400, 401, 409], ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        server_epoch = get_server_epoch()
        # After a restore, new operations must wait for the lost ones that they build on.
        _read_cursor(request, server_epoch=server_epoch)
        raw_operations = request.data.get("operations") if isinstance(request.data, dict) else None
        if not isinstance(raw_operations, list):
            raise ValidationError("operations must be a list.")
        if len(raw_operations) > MAX_PUSH_OPERATION_COUNT:
            return Response({"detail": f"operations exceeds {MAX_PUSH_OPERATION_COUNT} items."}, status=413)
        results = push_operations(user=get_request_user(request), raw_operations=raw_operations)
        initial_cursor = encode_cursor({}, server_epoch=server_epoch)
        return Response(PushResponseSerializer({"results": results, "initial_cursor": initial_cursor}).data)


def _read_cursor(request: Request, *, server_epoch: UUID) -> dict[UUID, int]:
    cursor = request.query_params.get("since")
    return decode_cursor(cursor, server_epoch=server_epoch) if cursor else {}
