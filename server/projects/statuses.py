"""Statuses use no clock: a change applies only if its author saw the current status."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class StatusConflict:
    """The status that the server kept, and who set it."""

    server_status: str
    changed_by_id: UUID | None
