from uuid import uuid4

from django.utils import timezone

from accounts.tests.factories import create_api_client


def build_operation(kind, project_id, payload, *, record_id=None, changed_at=None, prerequisite_ids=()):
    operation_id = str(uuid4())
    return {
        "id": operation_id,
        "kind": kind,
        "projectId": str(project_id),
        "recordId": str(record_id or operation_id),
        "changedAt": (changed_at or timezone.now()).isoformat(),
        "prerequisiteIds": list(prerequisite_ids),
        "payload": payload,
    }


def build_verdict(point, check_status, *, base=None, **payload):
    """`base` is the operation whose status the user saw."""
    if check_status == "fail":
        payload.setdefault(
            "defect", {"title": f"{point.name} failed", "description": "", "isCreatedOnDevice": True}
        )
    return build_operation(
        "pointChecks.create",
        point.project_id,
        {
            "pointId": str(point.id),
            "baseOperationId": base and base["id"],
            "checkStatus": check_status,
            **payload,
        },
    )


def build_undo(verdict):
    return build_operation("pointChecks.undo", verdict["projectId"], {"undoneCheckId": verdict["id"]})


def push_operations(user, *operations):
    response = create_api_client(user).post("/api/sync", {"operations": operations}, format="json")
    assert response.status_code == 200, response.content
    return response.json()["results"]


def pull_changes(user, cursor=None):
    response = create_api_client(user).get("/api/sync", {"since": cursor} if cursor else {})
    assert response.status_code == 200, response.content
    return response.json()
