"""Who may push each kind of operation. A kind that is missing here fails test_every_kind_is_listed."""

from dataclasses import dataclass
from uuid import uuid4

from config.tests.access.records import FIELD_ROLES, MEMBERS, SUPERVISORS
from sync.tests.requests import build_operation

LEAD = {"lead"}
ITEM_FIELDS = {"order": 9, "label": "Wiring", "type": "check", "isRequired": False}
COMMAND_FIELDS = {
    "objectType": "AO",
    "objectInstance": 1,
    "pointName": "CHW-V",
    "value": 50,
    "valueText": "50 %",
    "priority": 8,
    "originalValue": None,
    "recordedAt": "2026-01-01T00:00:00Z",
}


@dataclass
class OperationCase:
    kind: str
    allowed_actors: set[str]
    payload: dict
    record_id: str | None = None

    def build_operation(self, project_id):
        return build_operation(self.kind, project_id, self.payload, record_id=self.record_id)


def list_operation_cases(ids):
    rows = [*_list_project_rows(ids), *_list_configuration_rows(ids), *_list_checkout_rows(ids)]
    return [OperationCase(*row) for row in rows]


def list_deletion_cases(controller_id, point_id):
    """The deletes of Replace and of single records, which only a point without checkout allows."""
    return [
        OperationCase("controllers.delete", FIELD_ROLES, {"ids": [controller_id]}),
        OperationCase("points.delete", FIELD_ROLES, {"ids": [point_id]}),
        OperationCase("controllers.deleteUnused", LEAD, {}, controller_id),
        OperationCase("points.deleteUnused", LEAD, {}, point_id),
    ]


def _list_project_rows(ids):
    return [
        ("projects.update", SUPERVISORS, {"name": "Renamed", "status": "active"}, ids.project),
        ("projectMembers.update", SUPERVISORS, {"role": "lead"}, ids.member),
        ("projectMembers.delete", SUPERVISORS, {}, ids.member),
        ("invitations.create", SUPERVISORS, {"email": "new@example.com", "role": "lead"}),
        ("invitations.delete", SUPERVISORS, {}, ids.invitation),
        ("documents.update", SUPERVISORS, {"title": "Renamed"}, ids.document),
        ("documents.delete", SUPERVISORS, {}, ids.document),
    ]


def _list_configuration_rows(ids):
    controller_row = {"id": ids.controller, "externalId": "A", "name": "A", "deviceInstance": 7}
    point_row = {"externalId": "T", "name": "T", "objectType": "AO", "objectInstance": 7}
    item_fields = {**ITEM_FIELDS, "documentId": ids.document, "documentPage": 1}
    controllers = {"ids": [ids.controller]}
    return [
        ("controllers.create", FIELD_ROLES, {"rows": [controller_row]}),
        ("controllers.update", LEAD, {**controllers, "name": "Renamed"}),
        ("controllers.update", LEAD, {**controllers, "checklistTemplateId": ids.unused_template}),
        ("controllers.update", SUPERVISORS, {**controllers, "assigneeId": ids.user}),
        ("controllers.update", FIELD_ROLES, {**controllers, "notes": "Above the door"}),
        *(
            (
                "points.create",
                FIELD_ROLES,
                {"rows": [{**point_row, "id": point_id, "controllerId": ids.controller}]},
            )
            for point_id in (ids.point, str(uuid4()))
        ),
        ("points.update", LEAD, {"isProtected": True}, ids.point),
        ("checklistTemplates.create", LEAD, {"name": "Pump", "items": [{**item_fields, "id": str(uuid4())}]}),
        (
            "checklistTemplates.update",
            LEAD,
            {"name": "Renamed", "itemIds": [ids.item_template]},
            ids.template,
        ),
        ("checklistTemplates.delete", LEAD, {}, ids.unused_template),
        ("checklistItemTemplates.create", LEAD, {**item_fields, "templateId": ids.template}),
        ("checklistItemTemplates.update", LEAD, item_fields, ids.item_template),
        ("checklistItemTemplates.delete", LEAD, {}, ids.item_template),
    ]


def _list_checkout_rows(ids):
    answer = {"controllerId": ids.controller, "itemTemplateId": ids.item_template, "value": "true"}
    review = {"controllerId": ids.submitted_controller, "baseOperationId": ids.submission}
    verdict = {"pointId": ids.point, "baseOperationId": None, "checkStatus": "pass"}
    command = {**COMMAND_FIELDS, "controllerId": ids.controller}
    transition = {"punchItemId": ids.item, "baseOperationId": ids.item_status}
    return [
        ("checklistResponses.create", FIELD_ROLES, answer),
        ("installReviews.create", SUPERVISORS, {**review, "action": "approve"}),
        ("installReviews.create", SUPERVISORS, {**review, "action": "reject", "comment": "Loose wire"}),
        ("pointChecks.create", FIELD_ROLES, verdict),
        ("pointChecks.undo", FIELD_ROLES, {"undoneCheckId": ids.check}),
        ("commandRecords.create", FIELD_ROLES, {**command, "event": "commanded", "previousRecordId": None}),
        (
            "commandRecords.create",
            FIELD_ROLES,
            {**command, "event": "released", "previousRecordId": ids.command},
        ),
        ("photos.create", FIELD_ROLES, {"ownerType": "controller", "ownerId": ids.controller}),
        ("photos.create", FIELD_ROLES, {"ownerType": "punch", "ownerId": ids.item}),
        ("photos.update", FIELD_ROLES, {"marks": []}, ids.photo),
        ("photos.delete", FIELD_ROLES, {}, ids.photo),
        ("punchItems.create", FIELD_ROLES, {"title": "Leak", "pointId": ids.point, "assigneeId": ids.user}),
        ("punchItems.update", FIELD_ROLES, {"controllerId": ids.controller}, ids.item),
        ("punchItems.update", MEMBERS, {"assigneeId": ids.user}, ids.item),
        ("punchComments.create", MEMBERS, {"punchItemId": ids.item, "text": "Checked again"}),
        ("punchStatusChanges.create", SUPERVISORS, {**transition, "toStatus": "closed"}),
        ("punchStatusChanges.create", MEMBERS, {**transition, "toStatus": "reopened"}),
    ]
