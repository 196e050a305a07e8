from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.rate_limits import RateLimitError


def describe_validation_error(error: ValidationError | DjangoValidationError) -> str:
    """Return one line of text. Serializer errors are prefixed with their field path."""
    if isinstance(error, DjangoValidationError):
        return " ".join(error.messages)
    return " ".join(_flatten_errors(error.detail, path=[])[:5])


def _flatten_errors(detail: object, *, path: list[str]) -> list[str]:
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        return [f"{'.'.join(path)}: {message}" if path else message for message in detail]
    if isinstance(detail, str):
        return _flatten_errors([detail], path=path)
    assert isinstance(detail, dict | list)
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    return [line for key, child in children for line in _flatten_errors(child, path=[*path, str(key)])]


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Give every error response the body {"detail": message}."""
    if isinstance(error, RateLimitError):
        headers = {"Retry-After": str(error.retry_after_seconds)}
        return Response({"detail": error.message}, status=429, headers=headers)
    if isinstance(error, RecursionError):
        return Response({"detail": "The request body is nested too deeply."}, status=400)
    if isinstance(error, ValidationError | DjangoValidationError):
        return Response({"detail": describe_validation_error(error)}, status=400)
    return exception_handler(error, context)
