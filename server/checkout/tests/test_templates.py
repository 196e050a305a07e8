from uuid import uuid4

import pytest

from checkout.models import ChecklistItemTemplate, ChecklistTemplate
from checkout.tests.checklist_factories import ChecklistItemFactory, ChecklistTemplateFactory
from checkout.tests.factories import ControllerFactory
from sync.tests.requests import build_operation, pull_changes, push_operations

ITEM_FIELDS = {"order": 0, "label": "Static pressure", "type": "number", "isRequired": True}


@pytest.fixture
def template(project):
    return ChecklistTemplateFactory(project=project)


def build_template_operation(action, template, payload):
    return build_operation(
        f"checklistTemplates.{action}", template.project_id, payload, record_id=template.id
    )


def build_new_item(template, **fields):
    payload = {"templateId": str(template.id), **ITEM_FIELDS, **fields}
    return build_operation("checklistItemTemplates.create", template.project_id, payload)


def test_new_project_has_the_default_templates(project):
    names = set(ChecklistTemplate.objects.filter(project=project).values_list("name", flat=True))

    assert names == {"Generic controller", "VAV box", "Air handler"}


def test_lead_creates_template_with_items(project, lead):
    payload = {"name": "Fan coil", "items": [{"id": str(uuid4()), **ITEM_FIELDS}]}

    push_operations(lead, build_operation("checklistTemplates.create", project.id, payload))

    assert ChecklistItemTemplate.objects.get(template__name="Fan coil").label == "Static pressure"


def test_technician_cannot_add_item(template, technician):
    [result] = push_operations(technician, build_new_item(template))

    assert result["outcome"] == "rejected"


def test_minimum_above_maximum_is_rejected(template, lead):
    [result] = push_operations(lead, build_new_item(template, minValue=5, maxValue=1))

    assert result["error"] == "The minimum can't be above the maximum."


def test_item_ids_set_the_order(template, lead):
    first, second = ChecklistItemFactory.create_batch(2, template=template)

    push_operations(
        lead, build_template_operation("update", template, {"itemIds": [str(second.id), str(first.id)]})
    )

    assert list(template.items.order_by("order")) == [second, first]


def test_template_in_use_cannot_be_deleted(project, template, lead):
    ControllerFactory(project=project, name="VAV-9", checklist_template=template)

    [result] = push_operations(lead, build_template_operation("delete", template, {}))

    assert result["error"] == "VAV-9 uses this template. Give it another template first."


def test_items_of_a_deleted_template_are_pulled_as_removed_rows(template, lead):
    ChecklistItemFactory(template=template)
    cursor = pull_changes(lead)["cursor"]

    push_operations(lead, build_template_operation("delete", template, {}))

    assert [row["isRemoved"] for row in pull_changes(lead, cursor)["rows"]["checklistItemTemplates"]] == [
        True
    ]
