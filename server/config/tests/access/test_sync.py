import json
from uuid import uuid4

import pytest

from checkout.tests.factories import PointFactory
from config.tests.access.operations import list_deletion_cases, list_operation_cases
from config.tests.access.records import MEMBERS, get_project_version, roll_back_changes
from projects.tests.factories import create_test_project
from sync.cursor import INITIAL_EPOCH, encode_cursor
from sync.registry import SYNCED_TABLES
from sync.tests.requests import build_operation, pull_changes, push_operations
from sync.validation import CREATE_PROJECT_KIND, get_payload_serializers

SERVER_OWNED_ID_FIELDS = [
    "answeredById",
    "authorId",
    "checkedById",
    "createdById",
    "projectId",
    "recordedById",
    "statusOperationId",
    "submissionId",
    "takenById",
    "userId",
]
SERVER_OWNED_TEXT_FIELDS = [
    "checkStatus",
    "indexState",
    "installStatus",
    "mailState",
    "remoteUrl",
    "source",
    "status",
]
# These are stored as given, and only ever compared with IDs of the same project.
OPAQUE_ID_FIELDS = {"baseOperationId", "previousRecordId"}


def get_outcome(actor, operation):
    initial_version = get_project_version(operation["projectId"])
    with roll_back_changes():
        response = actor.api_client.post("/api/sync", {"operations": [operation]}, format="json")
        is_changed = get_project_version(operation["projectId"]) != initial_version
    result = response.json()["results"][0] if response.status_code == 200 else response.json()
    if is_changed:
        return result["outcome"]
    return "refused" if response.status_code == 401 or result["outcome"] == "rejected" else result


def list_mismatches(actors, cases, project_id):
    return [
        (case.kind, case.payload, actor.name, outcome)
        for case in cases
        for actor in actors.values()
        if (outcome := get_outcome(actor, case.build_operation(project_id)))
        != ("applied" if actor.name in case.allowed_actors else "refused")
    ]


def list_project_rows(rows_by_table, project_id):
    return [
        (table_name, row)
        for table_name, rows in rows_by_table.items()
        for row in sorted(rows, key=lambda row: row["id"])
        if row.get("projectId", row["id"]) == project_id
    ]


def push_and_pull(user, operation, cursor):
    """Return the result of `operation` and the reply of the next pull, then undo it."""
    with roll_back_changes():
        [result] = push_operations(user, operation)
        return result, pull_changes(user, cursor)


def list_mixed_operations(ids, other_ids):
    """Yield each case's operation once for each of its IDs, with that ID taken from the other project."""
    for case in list_operation_cases(ids):
        operation = case.build_operation(ids.project)
        text = json.dumps(operation)
        for name, own_id in vars(ids).items():
            if own_id in text:
                mixed_operation = json.loads(text.replace(own_id, getattr(other_ids, name)))
                yield {**mixed_operation, "projectId": ids.project}


def test_every_kind_is_listed(ids):
    cases = list_operation_cases(ids) + list_deletion_cases(ids.controller, ids.point)

    assert {CREATE_PROJECT_KIND, *(case.kind for case in cases)} == set(get_payload_serializers())


def test_each_operation_is_applied_only_for_its_actors(actors, ids):
    assert list_mismatches(actors, list_operation_cases(ids), ids.project) == []


def test_deletion_is_applied_only_for_its_actors(actors, project):
    point = PointFactory(project=project)
    cases = list_deletion_cases(str(point.controller_id), str(point.id))

    assert list_mismatches(actors, cases, project.id) == []


def test_deletion_ignores_the_ids_of_another_project(project, lead):
    point = PointFactory(project=create_test_project(lead))
    cases = list_deletion_cases(str(point.controller_id), str(point.id))

    push_operations(lead, *(case.build_operation(project.id) for case in cases))

    assert get_project_version(point.project_id) == point.version


@pytest.mark.parametrize(("role", "expected_outcome"), [("lead", "applied"), ("technician", "rejected")])
def test_only_an_entitled_account_creates_projects(request, role, expected_outcome):
    operation = build_operation(CREATE_PROJECT_KIND, uuid4(), {"name": "New", "siteName": ""})

    assert push_operations(request.getfixturevalue(role), operation)[0]["outcome"] == expected_outcome


def test_creating_an_existing_project_grants_no_access(project, non_member):
    operation = build_operation(CREATE_PROJECT_KIND, project.id, {"name": "New", "siteName": ""})

    push_operations(non_member, operation)

    assert pull_changes(non_member)["projectIds"] == []


def test_operations_neither_change_nor_link_to_another_project(lead, ids, other_ids):
    cursor = pull_changes(lead)["cursor"]
    foreign_ids = set(vars(other_ids).values())
    leaks = []
    for operation in list_mixed_operations(ids, other_ids):
        _, reply = push_and_pull(lead, operation, cursor)
        values = [
            value
            for rows in (reply["deletions"], *reply["rows"].values())
            for row in rows
            for name, value in row.items()
            if name not in OPAQUE_ID_FIELDS
        ]
        if any(str(value) in foreign_ids for value in values):
            leaks.append(operation)

    assert leaks == []


def test_create_cannot_take_over_a_row_of_another_project(lead, ids, other_ids):
    initial_rows = list_project_rows(pull_changes(lead)["rows"], other_ids.project)
    row_ids = {table_name: row["id"] for table_name, row in initial_rows}

    for case in list_operation_cases(ids):
        if case.kind.endswith(".create"):
            row_id = row_ids[case.kind.removesuffix(".create")]
            push_operations(lead, {**case.build_operation(ids.project), "id": row_id, "recordId": row_id})

    assert list_project_rows(pull_changes(lead)["rows"], other_ids.project) == initial_rows


def test_operations_ignore_server_owned_fields(lead, non_member, ids):
    cursor = pull_changes(lead)["cursor"]
    forged_fields = {
        **dict.fromkeys(SERVER_OWNED_ID_FIELDS, str(non_member.id)),
        **dict.fromkeys(SERVER_OWNED_TEXT_FIELDS, "forged"),
        **dict.fromkeys(["number", "version"], 1987654321),
    }
    failures = []
    for case in list_operation_cases(ids):
        case.payload = forged_fields | case.payload
        for list_name in case.payload.keys() & {"rows", "items"}:
            case.payload[list_name] = [forged_fields | row for row in case.payload[list_name]]
        result, reply = push_and_pull(lead, forged_fields | case.build_operation(ids.project), cursor)
        if result["outcome"] != "applied" or any(
            str(value) in str(reply) for value in forged_fields.values()
        ):
            failures.append((case.kind, result))

    assert failures == []


def test_each_table_is_pulled_only_by_members(actors, ids):
    # A cursor that names the project must not grant access to it.
    cursor = encode_cursor({ids.project: 0}, server_epoch=INITIAL_EPOCH)
    expected_tables = {name: set() for name in actors} | dict.fromkeys(
        MEMBERS, SYNCED_TABLES.keys() - {"assistantMessages"}
    )
    expected_tables["lead"] = set(SYNCED_TABLES)  # Only the lead has asked the assistant.

    pulled_tables = {}
    for name, actor in actors.items():
        rows = actor.api_client.get("/api/sync", {"since": cursor}).json().get("rows", {})
        pulled_tables[name] = {table_name for table_name, _ in list_project_rows(rows, ids.project)}

    assert pulled_tables == expected_tables
