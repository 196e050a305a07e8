"""How each status looks. Class names are written whole, so that Tailwind finds them."""

from typing import NamedTuple

from checkout.models import InstallStatus


class Appearance(NamedTuple):
    label: str
    tone: str
    icon: str


# Install, verdict, punch, priority and history values. A value that two of them share looks the same.
APPEARANCES = {
    "not_started": Appearance("Not started", "tone-neutral", "icon-[circle-dashed]"),
    "in_progress": Appearance("In progress", "tone-accent", "icon-[wrench]"),
    "submitted": Appearance("Submitted", "tone-warning", "icon-[clock]"),
    "approved": Appearance("Approved", "tone-success", "icon-[check]"),
    "returned": Appearance("Returned", "tone-destructive", "icon-[undo-2]"),
    "unchecked": Appearance("Unchecked", "tone-neutral", "icon-[circle-dashed]"),
    "pass": Appearance("Pass", "tone-success", "icon-[check]"),
    "fail": Appearance("Fail", "tone-destructive", "icon-[x]"),
    "na": Appearance("N/A", "tone-neutral", "icon-[minus]"),
    "complete": Appearance("Complete", "tone-success", "icon-[check]"),
    "failing": Appearance("Has failures", "tone-destructive", "icon-[x]"),
    "open": Appearance("Open", "tone-accent", "icon-[circle-dot]"),
    "resolved": Appearance("Resolved", "tone-success", "icon-[check]"),
    "closed": Appearance("Closed", "tone-neutral", "icon-[lock]"),
    "reopened": Appearance("Reopened", "tone-warning", "icon-[rotate-ccw]"),
    "low": Appearance("Low", "tone-neutral", "icon-[chevron-down]"),
    "medium": Appearance("Medium", "tone-neutral", "icon-[equal]"),
    "high": Appearance("High", "tone-warning", "icon-[chevrons-up]"),
    "critical": Appearance("Critical", "tone-destructive", "icon-[triangle-alert]"),
    "comment": Appearance("Comment", "tone-accent", "icon-[message-square]"),
}
APPEARANCES |= {
    "submit": APPEARANCES["submitted"],
    "approve": APPEARANCES["approved"],
    "reject": APPEARANCES["returned"],
    "reopen": APPEARANCES["reopened"],
}

INSTALL_STATES = ["approved", "submitted", "returned", "in_progress", "not_started"]
POINT_STATES = ["complete", "failing", "in_progress", "not_started"]


def get_install_state(*, install_status: str, is_returned: bool) -> str:
    return "returned" if is_returned else install_status


def get_point_state(*, point_count: int, completed_count: int, fail_count: int) -> str:
    if fail_count:
        return "failing"
    if completed_count == 0:
        return InstallStatus.NOT_STARTED
    return "complete" if completed_count == point_count else InstallStatus.IN_PROGRESS
