import logging
from collections.abc import Callable, Sequence
from functools import partial
from itertools import groupby
from typing import Any, NoReturn
from uuid import UUID

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import IntegrityError, InterfaceError, OperationalError, transaction

from accounts.models import User
from common.api import describe_validation_error
from projects.changes import MemberChange, open_member_change
from projects.services import create_project
from projects.statuses import StatusConflict
from sync.models import OperationReceipt
from sync.registry import OPERATION_TYPES, Operation
from sync.results import OperationResult, Outcome, get_receipt_result
from sync.validation import CREATE_PROJECT_KIND, validate_operations

logger = logging.getLogger(__name__)

ApplyOperations = Callable[[Sequence[Operation]], list[StatusConflict | None]]


def push_operations(*, user: User, raw_operations: list[Any]) -> list[OperationResult]:
    """Apply operations in order and return one result for each. Each succeeds or fails alone."""
    validated = validate_operations(raw_operations)
    batch = _PushBatch(user, rejections=[item for item in validated if isinstance(item, OperationResult)])
    operations = [item for item in validated if isinstance(item, Operation)]
    for (project_id, is_creation), group in groupby(
        operations, key=lambda operation: (operation.project_id, operation.kind == CREATE_PROJECT_KIND)
    ):
        if is_creation:
            batch.apply_operations(list(group), partial(_apply_create_projects, user))
        else:
            batch.apply_in_project(project_id, list(group))
    return [batch.results[item.id] if isinstance(item, Operation) else item for item in validated]


class _PushBatch:
    def __init__(self, user: User, *, rejections: Sequence[OperationResult]) -> None:
        self.user = user
        self.results = {result.id: result for result in rejections}

    def apply_in_project(self, project_id: UUID, operations: Sequence[Operation]) -> None:
        try:
            with open_member_change(project_id=project_id, user=self.user) as change:
                self.apply_operations(operations, partial(_call_handler, change))
        except PermissionDenied as error:
            # A removed member still receives the receipts of operations applied before the removal.
            self.apply_operations(operations, partial(_raise_error, error))

    def apply_operations(self, operations: Sequence[Operation], apply: ApplyOperations) -> None:
        receipts = OperationReceipt.objects.filter(
            user=self.user, id__in=[operation.id for operation in operations]
        )
        self.results.update({receipt.id: get_receipt_result(receipt) for receipt in receipts})
        for kind, group in groupby(operations, key=lambda operation: operation.kind):
            if kind in OPERATION_TYPES and OPERATION_TYPES[kind].is_batched:
                self._apply_together(list(group), apply)
            else:
                for operation in group:
                    self._apply_together([operation], apply)

    def _apply_together(self, operations: Sequence[Operation], apply: ApplyOperations) -> None:
        """Apply `operations` in one savepoint. If that fails, apply each alone to isolate the cause."""
        operations = self._select_applicable(operations)
        if not operations:
            return
        try:
            with transaction.atomic():
                receipts = OperationReceipt.objects.bulk_create(
                    map(self._build_receipt, operations, apply(operations))
                )
        except (OperationalError, InterfaceError):
            raise  # The database is unavailable, which is no fault of an operation.
        except Exception as error:
            if len(operations) == 1:
                self.results[operations[0].id] = _build_rejection(operations[0], error)
            else:
                for operation in operations:
                    self._apply_together([operation], apply)
        else:
            self.results.update({receipt.id: get_receipt_result(receipt) for receipt in receipts})

    def _select_applicable(self, operations: Sequence[Operation]) -> list[Operation]:
        """Defer each operation whose prerequisite was not applied, and return those without a result."""
        for operation in operations:
            if operation.id not in self.results and self._has_unapplied_prerequisite(operation):
                self.results[operation.id] = OperationResult(id=operation.id, outcome=Outcome.DEFERRED)
        return [operation for operation in operations if operation.id not in self.results]

    def _has_unapplied_prerequisite(self, operation: Operation) -> bool:
        return any(
            self.results[operation_id].outcome in (Outcome.REJECTED, Outcome.DEFERRED)
            for operation_id in operation.prerequisite_ids
            if operation_id in self.results
        )

    def _build_receipt(self, operation: Operation, conflict: StatusConflict | None) -> OperationReceipt:
        return OperationReceipt(
            id=operation.id,
            project_id=operation.project_id,
            user_id=self.user.id,
            conflict_server_status=conflict.server_status if conflict else None,
            conflict_changed_by_id=conflict.changed_by_id if conflict else None,
        )


def _build_rejection(operation: Operation, error: Exception) -> OperationResult:
    if isinstance(error, ValidationError):
        message = describe_validation_error(error)
    elif isinstance(error, PermissionDenied):
        message = str(error)
    elif isinstance(error, IntegrityError):
        message = "This change duplicates a record that already exists."
    else:
        logger.error("Operation %s of kind %s failed", operation.id, operation.kind, exc_info=error)
        message = "The server could not save this change. Try again later."
    return OperationResult(id=operation.id, outcome=Outcome.REJECTED, error=message)


def _call_handler(change: MemberChange, operations: Sequence[Operation]) -> list[StatusConflict | None]:
    return OPERATION_TYPES[operations[0].kind].apply(change, operations)


def _apply_create_projects(user: User, operations: Sequence[Operation]) -> list[StatusConflict | None]:
    for operation in operations:
        create_project(
            user=user, project_id=operation.project_id, created_at=operation.changed_at, **operation.payload
        )
    return [None] * len(operations)


def _raise_error(error: Exception, operations: Sequence[Operation]) -> NoReturn:
    raise error
