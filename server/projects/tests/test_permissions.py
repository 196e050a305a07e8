import pytest

from common.tests.contract import load_contract_cases
from projects.models import Role
from projects.permissions import Action, is_action_allowed

CASES = load_contract_cases("permissions")


def list_allowed_roles(action, project_status):
    return [
        role
        for role in Role.values
        if is_action_allowed(action=Action(action), role=role, project_status=project_status)
    ]


@pytest.mark.parametrize("case", CASES)
def test_roles_in_active_project_match_contract(case):
    assert list_allowed_roles(case["action"], "active") == case["roles"]


@pytest.mark.parametrize("case", CASES)
def test_roles_in_closed_project_match_contract(case):
    assert list_allowed_roles(case["action"], "closed") == (
        case["roles"] if case["isAllowedWhenClosed"] else []
    )
