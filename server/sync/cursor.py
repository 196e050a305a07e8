"""The pull cursor: each project's last pulled version, opaque to devices."""

from uuid import UUID

import orjson
from django.core.exceptions import ValidationError
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers

_VERSIONS_FIELD = serializers.DictField(child=serializers.IntegerField(min_value=0, max_value=2**63 - 1))


def encode_cursor(versions: dict[UUID, int]) -> str:
    return urlsafe_base64_encode(orjson.dumps({"versions": versions}, option=orjson.OPT_NON_STR_KEYS))


def decode_cursor(cursor: str) -> dict[UUID, int]:
    try:
        versions = _VERSIONS_FIELD.run_validation(orjson.loads(urlsafe_base64_decode(cursor))["versions"])
        return {UUID(project_id): version for project_id, version in versions.items()}
    except (KeyError, TypeError, ValueError, serializers.ValidationError):
        raise ValidationError("since is not a cursor returned by this server.") from None
