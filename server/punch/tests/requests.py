from sync.tests.requests import build_operation


def build_status_change(item, to_status, *, base=None):
    payload = {"punchItemId": str(item.id), "baseOperationId": base and base["id"], "toStatus": to_status}
    return build_operation("punchStatusChanges.create", item.project_id, payload)
