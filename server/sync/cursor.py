"""The pull cursor: the server epoch and each project's last pulled version, opaque to devices."""

from uuid import UUID

import orjson
from django.core.exceptions import ValidationError
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers
from rest_framework.exceptions import APIException

from sync.models import ServerEpoch

# The epoch of a database that has never been restored.
INITIAL_EPOCH = UUID(int=0)

_VERSIONS_FIELD = serializers.DictField(child=serializers.IntegerField(min_value=0, max_value=2**63 - 1))


class EpochMismatchError(APIException):
    status_code = 409
    default_detail = "The server was restored from a backup. Resend recent operations, then pull from 0."


def get_server_epoch() -> UUID:
    return ServerEpoch.objects.values_list("value", flat=True).last() or INITIAL_EPOCH


def encode_cursor(versions: dict[UUID, int], *, server_epoch: UUID) -> str:
    fields = {"serverEpoch": server_epoch, "versions": versions}
    return urlsafe_base64_encode(orjson.dumps(fields, option=orjson.OPT_NON_STR_KEYS))


def decode_cursor(cursor: str, *, server_epoch: UUID) -> dict[UUID, int]:
    """Return the versions in `cursor`. Raise EpochMismatchError if it is not from `server_epoch`."""
    try:
        fields = orjson.loads(urlsafe_base64_decode(cursor))
        if fields["serverEpoch"] != str(server_epoch):
            raise EpochMismatchError
        versions = _VERSIONS_FIELD.run_validation(fields["versions"])
        return {UUID(project_id): version for project_id, version in versions.items()}
    except (KeyError, TypeError, ValueError, serializers.ValidationError):
        raise ValidationError("since is not a cursor returned by this server.") from None
