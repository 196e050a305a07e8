from checkout.services.deletions import delete_unused_controller, delete_unused_point
from common.serializers import EmptyPayloadSerializer
from projects.changes import MemberChange
from sync.registry import Operation, register_operation


@register_operation("controllers.deleteUnused", EmptyPayloadSerializer)
def apply_delete_unused_controller(change: MemberChange, operation: Operation) -> None:
    delete_unused_controller(change, controller_id=operation.record_id)


@register_operation("points.deleteUnused", EmptyPayloadSerializer)
def apply_delete_unused_point(change: MemberChange, operation: Operation) -> None:
    delete_unused_point(change, point_id=operation.record_id)
