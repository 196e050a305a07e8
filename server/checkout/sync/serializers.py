from typing import ClassVar

from common.serializers import CamelCaseSerializer
from sync.registry import SerializerField


class PartialSerializer(CamelCaseSerializer):
    """Makes the fields of a create payload optional, for the matching update. Names are in camelCase."""

    omitted_names: ClassVar[tuple[str, ...]] = ()
    required_names: ClassVar[tuple[str, ...]] = ()

    def get_fields(self) -> dict[str, SerializerField]:
        fields = {
            name: field for name, field in super().get_fields().items() if name not in self.omitted_names
        }
        for name, field in fields.items():
            field.required = name in self.required_names
        return fields
