from dataclasses import dataclass
from uuid import UUID

from django.db import models

from projects.statuses import StatusConflict
from sync.models import OperationReceipt


class Outcome(models.TextChoices):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REJECTED = "rejected"
    # Not attempted, because a prerequisite in the same batch was rejected or deferred.
    DEFERRED = "deferred"


@dataclass(frozen=True)
class OperationResult:
    # None if the operation had no valid ID.
    id: UUID | None
    outcome: Outcome
    error: str | None = None
    conflict: StatusConflict | None = None


def get_receipt_result(receipt: OperationReceipt) -> OperationResult:
    if receipt.conflict_server_status is None:
        return OperationResult(id=receipt.id, outcome=Outcome.APPLIED)
    conflict = StatusConflict(
        server_status=receipt.conflict_server_status, changed_by_id=receipt.conflict_changed_by_id
    )
    return OperationResult(id=receipt.id, outcome=Outcome.CONFLICT, conflict=conflict)
