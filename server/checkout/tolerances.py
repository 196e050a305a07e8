"""The tolerance format that the app parses. `contract/tolerances.json` holds the shared cases."""

import re
from collections.abc import Mapping
from typing import Any

from checkout.checklist_rules import parse_number

_TOLERANCE_PATTERN = re.compile(r"\s*±?\s*([0-9.,]+)\s*%?\s*")


def is_valid_tolerance(text: str) -> bool:
    match = _TOLERANCE_PATTERN.fullmatch(text)
    return match is not None and parse_number(match[1]) is not None


def omit_invalid_tolerance(fields: Mapping[str, Any]) -> Mapping[str, Any]:
    """Version 0.1.0 queues invalid tolerances, and a rejection would lose the operation's other fields."""
    if fields.get("tolerance") and not is_valid_tolerance(fields["tolerance"]):
        return {name: value for name, value in fields.items() if name != "tolerance"}
    return fields
