from typing import Any

_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}}


def add_body_error_responses(result: dict[str, Any], **context: Any) -> dict[str, Any]:
    """A drf-spectacular hook: any request body can be too large (413) or of the wrong type (415)."""
    for operations in result["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                for status in ("413", "415"):
                    operation["responses"][status] = {"content": _ERROR_CONTENT, "description": ""}
    return result
