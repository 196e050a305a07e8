from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Declares snake_case fields and uses camelCase names in JSON. Keys inside values are unchanged."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields


class OptionalTextField(serializers.CharField):
    """Text that may be omitted or null."""

    def __init__(self, *, max_length: int) -> None:
        super().__init__(max_length=max_length, required=False, allow_null=True)


class TimestampField(serializers.DateTimeField):
    """A time from a device. One in year 1 would overflow when a page or report converts its time zone."""

    def run_validators(self, value: datetime) -> None:
        if value < MIN_TIMESTAMP:
            raise serializers.ValidationError(f"The year must be {MIN_TIMESTAMP.year} or later.")
        super().run_validators(value)


class ErrorSerializer(CamelCaseSerializer):
    detail = serializers.CharField()


# Without the override, drf-spectacular omits a field whose serializer has no fields.
@extend_schema_field({"type": "object", "additionalProperties": False})
class EmptyPayloadSerializer(CamelCaseSerializer):
    """The payload of an operation that needs only its record ID."""
