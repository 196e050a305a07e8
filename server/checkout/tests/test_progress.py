import pytest

from checkout.progress import calculate_percent
from common.tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("progress"))
def test_percent_matches_contract(case):
    assert (
        calculate_percent(completed_count=case["completedCount"], total_count=case["totalCount"])
        == case["expected"]
    )
