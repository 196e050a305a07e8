"""The tables that devices pull and the operations that they push, registered by each `sync` module."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Expression, F
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from projects.changes import MemberChange
from projects.models import ProjectRecord, VersionedModel
from projects.statuses import StatusConflict

MAX_ROWS_PER_OPERATION = 500

SerializerField = serializers.Field[Any, Any, Any, Any]


@dataclass(frozen=True)
class SyncedTable:
    model: type[VersionedModel]
    column_names: Sequence[str]
    annotations: Mapping[str, Expression | F]
    field_types: Mapping[str, SerializerField]
    has_tombstone_rows: bool
    owner_field: str | None


@dataclass(frozen=True)
class Operation:
    """A validated operation. `payload` has snake_case keys, and `changed_at` is never in the future."""

    id: UUID
    kind: str
    project_id: UUID
    record_id: UUID
    changed_at: datetime
    prerequisite_ids: list[UUID]
    payload: dict[str, Any]


OperationHandler = Callable[[MemberChange, Operation], StatusConflict | None]
HandlerT = TypeVar("HandlerT", bound=OperationHandler)
BatchHandler = Callable[[MemberChange, Sequence[Operation]], list[StatusConflict | None]]


@dataclass(frozen=True)
class OperationType:
    payload_serializer: type[CamelCaseSerializer]
    apply: BatchHandler
    # If false, `apply` receives one operation at a time.
    is_batched: bool


SYNCED_TABLES: dict[str, SyncedTable] = {}
OPERATION_TYPES: dict[str, OperationType] = {}


def register_table(
    name: str,
    model: type[VersionedModel],
    *,
    fields: Sequence[str],
    annotations: Mapping[str, Expression | F] | None = None,
    field_types: Mapping[str, SerializerField] | None = None,
    has_tombstone_rows: bool = False,
    owner_field: str | None = None,
) -> None:
    """Add `model` to pull replies as table `name`.

    fields: model attributes besides `id` and `project_id`.
    annotations: computed columns.
    field_types: the OpenAPI type of each annotation and JSON field.
    has_tombstone_rows: send deleted records as rows instead of deletions.
    owner_field: a foreign key to the only user who receives the row.
    """
    key_names = ["id", "project_id"] if issubclass(model, ProjectRecord) else ["id"]
    SYNCED_TABLES[name] = SyncedTable(
        model=model,
        column_names=[*key_names, *fields, *(annotations or {})],
        annotations=annotations or {},
        field_types=field_types or {},
        has_tombstone_rows=has_tombstone_rows,
        owner_field=owner_field,
    )


def register_operation(
    kind: str, payload_serializer: type[CamelCaseSerializer]
) -> Callable[[HandlerT], HandlerT]:
    """Register the handler of `kind`, which is "<table>.<action>", such as "points.create".

    A handler rejects its operation by raising ValidationError or PermissionDenied with text for the user.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        OPERATION_TYPES[kind] = OperationType(
            payload_serializer=payload_serializer,
            apply=lambda change, operations: [handler(change, operation) for operation in operations],
            is_batched=False,
        )
        return handler

    return register_handler


def register_batch_operation(
    kind: str, payload_serializer: type[CamelCaseSerializer]
) -> Callable[[BatchHandler], BatchHandler]:
    """Like `register_operation`, for a handler that applies consecutive operations of `kind` together.

    If the handler raises, its writes are rolled back and it is called again for each operation alone.
    """

    def register_handler(handler: BatchHandler) -> BatchHandler:
        OPERATION_TYPES[kind] = OperationType(
            payload_serializer=payload_serializer, apply=handler, is_batched=True
        )
        return handler

    return register_handler
