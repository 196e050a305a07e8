"""Request and response shapes of the sync API, built from the registry for the OpenAPI file."""

from typing import Any

from django.db import models
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from accounts.serializers import AccountSerializer
from common.serializers import CamelCaseSerializer
from sync.registry import SYNCED_TABLES, SerializerField, SyncedTable
from sync.results import Outcome
from sync.validation import OperationEnvelopeSerializer, get_payload_serializers


def _define_serializer(
    name: str, fields: dict[str, SerializerField], base: type[CamelCaseSerializer] = CamelCaseSerializer
) -> type[CamelCaseSerializer]:
    return type(f"{name}Serializer", (base,), fields)


def _build_column_field(table: SyncedTable, column_name: str) -> SerializerField:
    if column_name in table.field_types:
        return table.field_types[column_name]
    model_field = table.model._meta.get_field(column_name)
    assert isinstance(model_field, models.Field)
    if isinstance(model_field, models.ForeignKey):
        return serializers.UUIDField(allow_null=model_field.null)
    if model_field.choices:
        return serializers.ChoiceField(list(model_field.choices), allow_null=model_field.null)
    field_class, _ = serializers.ModelSerializer[Any]().build_standard_field(column_name, model_field)
    return field_class(allow_null=model_field.null)


def _build_rows_field(table: SyncedTable) -> SerializerField:
    fields = {name: _build_column_field(table, name) for name in table.column_names}
    return _define_serializer(f"{table.model.__name__}Row", fields)(many=True, required=False)


def _build_operation_serializer(
    kind: str, payload_serializer: type[CamelCaseSerializer]
) -> type[CamelCaseSerializer]:
    table_name, action = kind.split(".")
    return _define_serializer(
        f"{action.capitalize()}{table_name[0].upper()}{table_name[1:]}Operation",
        {"kind": serializers.ChoiceField([kind]), "payload": payload_serializer()},
        base=OperationEnvelopeSerializer,
    )


class PushSerializer(CamelCaseSerializer):
    operations = PolymorphicProxySerializer(
        component_name="Operation",
        serializers={
            kind: _build_operation_serializer(kind, payload_serializer)
            for kind, payload_serializer in sorted(get_payload_serializers().items())
        },
        resource_type_field_name="kind",
        many=True,
    )


class StatusConflictSerializer(CamelCaseSerializer):
    server_status = serializers.CharField()
    changed_by_id = serializers.UUIDField(allow_null=True)


class OperationResultSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(allow_null=True)
    outcome = serializers.ChoiceField(Outcome.choices)
    error = serializers.CharField(allow_null=True)
    conflict = StatusConflictSerializer(allow_null=True)


class PushResponseSerializer(CamelCaseSerializer):
    results = OperationResultSerializer(many=True)
    initial_cursor = serializers.CharField(help_text="The cursor for a device that has none yet.")


class DeletionSerializer(CamelCaseSerializer):
    table = serializers.ChoiceField(sorted(SYNCED_TABLES))
    id = serializers.UUIDField()


class PullResponseSerializer(CamelCaseSerializer):
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    server_time = serializers.DateTimeField()
    account = AccountSerializer()
    project_ids = serializers.ListField(child=serializers.UUIDField())
    revoked_project_ids = serializers.ListField(child=serializers.UUIDField())
    rows = _define_serializer(
        "PulledRows", {name: _build_rows_field(SYNCED_TABLES[name]) for name in sorted(SYNCED_TABLES)}
    )()
    deletions = DeletionSerializer(many=True)
