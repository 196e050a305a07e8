from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from common.api import describe_validation_error
from common.serializers import CamelCaseSerializer, TimestampField
from projects.sync import CreateProjectSerializer
from sync.registry import OPERATION_TYPES, Operation
from sync.results import OperationResult, Outcome

# The one operation that has no project to lock, and so no registered handler.
CREATE_PROJECT_KIND = "projects.create"


def get_payload_serializers() -> dict[str, type[CamelCaseSerializer]]:
    registered = {kind: operation_type.payload_serializer for kind, operation_type in OPERATION_TYPES.items()}
    return {CREATE_PROJECT_KIND: CreateProjectSerializer, **registered}


class OperationEnvelopeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.CharField()
    project_id = serializers.UUIDField()
    record_id = serializers.UUIDField()
    changed_at = TimestampField()
    prerequisite_ids = serializers.ListField(child=serializers.UUIDField())
    payload = serializers.DictField()


def validate_operations(raw_operations: list[Any]) -> list[Operation | OperationResult]:
    """Return each raw operation as an Operation, or as its rejection if it is malformed."""
    # One instance per serializer: building its fields costs more than validating an operation.
    envelope_serializer = OperationEnvelopeSerializer()
    payload_serializers = {kind: serializer() for kind, serializer in get_payload_serializers().items()}
    now = timezone.now()

    def validate_operation(raw_operation: Any) -> Operation | OperationResult:
        try:
            fields = envelope_serializer.run_validation(raw_operation)
            if fields["kind"] not in payload_serializers:
                raise serializers.ValidationError({"kind": "This kind of operation is not supported."})
            fields["payload"] = payload_serializers[fields["kind"]].run_validation(fields["payload"])
        except serializers.ValidationError as error:
            return OperationResult(
                id=_find_operation_id(raw_operation),
                outcome=Outcome.REJECTED,
                error=describe_validation_error(error),
            )
        fields["changed_at"] = min(fields["changed_at"], now)
        return Operation(**fields)

    return [validate_operation(raw_operation) for raw_operation in raw_operations]


def _find_operation_id(raw_operation: Any) -> UUID | None:
    try:
        return UUID(str(raw_operation["id"]))
    except (KeyError, TypeError, ValueError):
        return None
