"""Checklist rules that the app also runs. `contract/` holds the shared cases."""

import re
from dataclasses import dataclass
from uuid import UUID, uuid5

from checkout.models import ChecklistItemType, InstallAction, InstallStatus

CHECKED_VALUE = "true"
GENERIC_TEMPLATE_KEY = "generic"
LOCKED_STATUSES = {InstallStatus.SUBMITTED, InstallStatus.APPROVED}

_NUMBER_PATTERN = re.compile(r"[+-]?([0-9]{1,15}([.,][0-9]{0,15})?|[.,][0-9]{1,15})")
_EQUIPMENT_PATTERNS = {
    "vav": re.compile(r"(^|[^a-z])vav([^a-z]|$)|variable air volume", re.IGNORECASE),
    "air-handler": re.compile(r"(^|[^a-z])(ahu|rtu|mau|doas)([^a-z]|$)|air.?handl", re.IGNORECASE),
}
_TRANSITIONS: dict[tuple[str, str], InstallStatus] = {
    (InstallStatus.NOT_STARTED, InstallAction.SUBMIT): InstallStatus.SUBMITTED,
    (InstallStatus.IN_PROGRESS, InstallAction.SUBMIT): InstallStatus.SUBMITTED,
    (InstallStatus.SUBMITTED, InstallAction.APPROVE): InstallStatus.APPROVED,
    (InstallStatus.SUBMITTED, InstallAction.REJECT): InstallStatus.IN_PROGRESS,
    (InstallStatus.SUBMITTED, InstallAction.REOPEN): InstallStatus.IN_PROGRESS,
    (InstallStatus.APPROVED, InstallAction.REOPEN): InstallStatus.IN_PROGRESS,
}


@dataclass(frozen=True)
class ChecklistItem:
    """An item as a controller's checklist shows it: from its template, or frozen at submission."""

    id: UUID
    label: str
    type: str
    unit: str | None
    is_required: bool
    min_value: float | None
    max_value: float | None
    # True if the item has an answer but is no longer in the controller's template.
    is_retired: bool


@dataclass(frozen=True)
class Answer:
    value: str | None = None
    has_problem: bool = False
    photo_count: int = 0


def parse_number(text: str | None) -> float | None:
    """Return None unless `text` is a plain decimal number, with a decimal point or comma."""
    match = _NUMBER_PATTERN.fullmatch((text or "").strip())
    return float(match[0].replace(",", ".")) if match else None


def is_answered(item: ChecklistItem, answer: Answer) -> bool:
    match item.type:
        case ChecklistItemType.CHECK:
            return answer.value == CHECKED_VALUE or answer.has_problem
        case ChecklistItemType.NUMBER:
            return parse_number(answer.value) is not None
        case ChecklistItemType.PHOTO:
            return answer.photo_count > 0
        case _:
            return bool((answer.value or "").strip())


def is_failing(item: ChecklistItem, answer: Answer) -> bool:
    if item.type == ChecklistItemType.CHECK:
        return answer.has_problem
    number = parse_number(answer.value) if item.type == ChecklistItemType.NUMBER else None
    if number is None:
        return False
    is_too_low = item.min_value is not None and number < item.min_value
    is_too_high = item.max_value is not None and number > item.max_value
    return is_too_low or is_too_high


def blocks_submission(item: ChecklistItem, answer: Answer) -> bool:
    return item.is_required and not item.is_retired and not is_answered(item, answer)


def get_next_install_status(*, status: str, action: str) -> InstallStatus | None:
    """Return None if `action` is not possible from `status`."""
    return _TRANSITIONS.get((status, action))


def is_returning_action(action: str) -> bool:
    """A returning action sends the work back to the technician, and needs a comment."""
    return action in (InstallAction.REJECT, InstallAction.REOPEN)


def get_default_template_key(*, name: str, equipment_type: str | None) -> str:
    """Choose the template of a controller that has none. The name counts only without an equipment type."""
    text = equipment_type or name
    keys = (key for key, pattern in _EQUIPMENT_PATTERNS.items() if pattern.search(text))
    return next(keys, GENERIC_TEMPLATE_KEY)


def derive_default_template_id(*, project_id: UUID, key: str) -> UUID:
    return uuid5(project_id, f"template:{key}")


def derive_default_item_id(*, template_id: UUID, key: str) -> UUID:
    return uuid5(template_id, f"item:{key}")


def derive_response_id(*, controller_id: UUID, item_id: UUID) -> UUID:
    return uuid5(controller_id, f"response:{item_id}")
