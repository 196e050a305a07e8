"""Punch rules that the app also runs. `contract/` holds the shared cases."""

from collections.abc import Mapping
from typing import Literal
from uuid import UUID, uuid5

from checkout.models import CheckStatus
from projects.permissions import Action
from punch.models import PunchStatus

AutomaticPunchAction = Literal["create", "resolve", "none"]

_TRANSITIONS: dict[str, dict[str, Action]] = {
    PunchStatus.OPEN: {PunchStatus.IN_PROGRESS: Action.EDIT_PUNCH_ITEM},
    PunchStatus.IN_PROGRESS: {PunchStatus.RESOLVED: Action.EDIT_PUNCH_ITEM},
    PunchStatus.RESOLVED: {
        PunchStatus.CLOSED: Action.CLOSE_PUNCH_ITEM,
        PunchStatus.REOPENED: Action.REOPEN_PUNCH_ITEM,
    },
    PunchStatus.CLOSED: {PunchStatus.REOPENED: Action.REOPEN_PUNCH_ITEM},
    PunchStatus.REOPENED: {PunchStatus.IN_PROGRESS: Action.EDIT_PUNCH_ITEM},
}


def get_punch_transitions(*, from_status: str) -> Mapping[str, Action]:
    """Return each status that a member can set after `from_status`, with the permission that it needs."""
    return _TRANSITIONS[from_status]


def get_automatic_punch_action(*, check_status: str, has_open_automatic_item: bool) -> AutomaticPunchAction:
    if check_status == CheckStatus.FAIL and not has_open_automatic_item:
        return "create"
    if check_status == CheckStatus.PASS and has_open_automatic_item:
        return "resolve"
    return "none"


def derive_automatic_punch_id(*, subject_id: UUID, base_operation_id: UUID | None) -> UUID:
    """Two devices that fail the same point or response from the same state derive the same ID."""
    return uuid5(subject_id, f"punch:{base_operation_id or 'initial'}")


def derive_status_change_id(*, punch_item_id: UUID, operation_id: UUID) -> UUID:
    return uuid5(punch_item_id, f"status:{operation_id}")
