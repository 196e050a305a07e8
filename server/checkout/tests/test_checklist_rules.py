from uuid import UUID, uuid4

import pytest

from checkout import checklist_rules as rules
from common.tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("checklist-numbers"))
def test_parse_number_matches_contract(case):
    assert rules.parse_number(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("checklist-answers"), ids=lambda case: case["name"])
def test_answer_state_matches_contract(case):
    item = rules.ChecklistItem(
        id=uuid4(),
        label="Item",
        unit=None,
        type=case["item"]["type"],
        is_required=case["item"]["isRequired"],
        is_retired=case["item"]["isRetired"],
        min_value=case["item"]["minValue"],
        max_value=case["item"]["maxValue"],
    )
    answer = rules.Answer(case["answer"]["value"], case["answer"]["hasProblem"], case["answer"]["photoCount"])

    assert {
        "isAnswered": rules.is_answered(item, answer),
        "isFailing": rules.is_failing(item, answer),
        "blocksSubmission": rules.blocks_submission(item, answer),
    } == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("install-transitions"))
def test_install_transition_matches_contract(case):
    assert rules.get_next_install_status(status=case["status"], action=case["action"]) == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("default-template-keys"))
def test_default_template_key_matches_contract(case):
    key = rules.get_default_template_key(name=case["name"], equipment_type=case["equipmentType"])

    assert key == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("checklist-ids"))
def test_derived_ids_match_contract(case):
    template_id = rules.derive_default_template_id(
        project_id=UUID(case["projectId"]), key=case["templateKey"]
    )
    item_id = rules.derive_default_item_id(template_id=template_id, key=case["itemKey"])
    response_id = rules.derive_response_id(controller_id=UUID(case["controllerId"]), item_id=item_id)

    assert {"templateId": str(template_id), "itemId": str(item_id), "responseId": str(response_id)} == case[
        "expected"
    ]
