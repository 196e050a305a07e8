"""The tolerance format that the app parses. `contract/tolerances.json` holds the shared cases."""

import re

from checkout.checklist_rules import parse_number

_TOLERANCE_PATTERN = re.compile(r"\s*±?\s*([0-9.,]+)\s*%?\s*")


def is_valid_tolerance(text: str) -> bool:
    match = _TOLERANCE_PATTERN.fullmatch(text)
    return match is not None and parse_number(match[1]) is not None
