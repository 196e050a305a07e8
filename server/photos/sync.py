from django.db.models import Case, TextField, Value, When
from django.db.models.functions import Cast, Concat
from rest_framework import serializers

from common.serializers import EmptyPayloadSerializer
from photos.models import REMOTE_URL_PREFIX, Photo
from photos.serializers import CreatePhotoSerializer, PhotoMarkSerializer, UpdatePhotoSerializer
from photos.services import create_photo, delete_photo, set_photo_marks
from projects.changes import MemberChange
from sync.registry import Operation, register_operation, register_table

register_table(
    "photos",
    Photo,
    fields=["owner_type", "owner_id", "marks", "taken_by_id", "taken_at"],
    annotations={
        "remote_url": Case(
            When(file="", then=None),
            default=Concat(Value(REMOTE_URL_PREFIX), Cast("id", TextField()), output_field=TextField()),
        )
    },
    field_types={
        "marks": PhotoMarkSerializer(many=True),
        "remote_url": serializers.CharField(allow_null=True),
    },
)


@register_operation("photos.create", CreatePhotoSerializer)
def apply_create_photo(change: MemberChange, operation: Operation) -> None:
    payload = operation.payload
    create_photo(
        change,
        photo_id=operation.record_id,
        owner_type=payload["owner_type"],
        owner_id=payload["owner_id"],
        taken_at=min(payload.get("taken_at", operation.changed_at), operation.changed_at),
        marks=payload.get("marks", []),
    )


@register_operation("photos.update", UpdatePhotoSerializer)
def apply_update_photo(change: MemberChange, operation: Operation) -> None:
    set_photo_marks(
        change, photo_id=operation.record_id, changed_at=operation.changed_at, **operation.payload
    )


@register_operation("photos.delete", EmptyPayloadSerializer)
def apply_delete_photo(change: MemberChange, operation: Operation) -> None:
    delete_photo(change, photo_id=operation.record_id)
