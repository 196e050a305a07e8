from uuid import UUID

import pytest

from common.tests.contract import load_contract_cases
from punch.rules import derive_automatic_punch_id, get_automatic_punch_action, get_punch_transitions


@pytest.mark.parametrize("case", load_contract_cases("automatic-punch-actions"))
def test_automatic_action_matches_contract(case):
    action = get_automatic_punch_action(
        check_status=case["checkStatus"], has_open_automatic_item=case["hasOpenAutomaticItem"]
    )

    assert action == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("automatic-punch-ids"))
def test_automatic_id_matches_contract(case):
    item_id = derive_automatic_punch_id(
        subject_id=UUID(case["subjectId"]), base_operation_id=case["baseOperationId"]
    )

    assert str(item_id) == case["expected"]


@pytest.mark.parametrize("case", load_contract_cases("punch-transitions"))
def test_transitions_match_contract(case):
    assert get_punch_transitions(from_status=case["fromStatus"]) == case["allowed"]
