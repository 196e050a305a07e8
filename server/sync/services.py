import logging
from collections.abc import Callable, Sequence
from functools import partial
from itertools import groupby
from typing import Any
from uuid import UUID

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import IntegrityError, InterfaceError, OperationalError, transaction

from accounts.models import User
from common.api import describe_validation_error
from projects.changes import open_member_change
from projects.services import create_project
from projects.statuses import StatusConflict
from sync.models import OperationReceipt
from sync.registry import OPERATION_TYPES, Operation
from sync.results import OperationResult, Outcome, get_receipt_result
from sync.validation import CREATE_PROJECT_KIND, validate_operations

logger = logging.getLogger(__name__)

ApplyOperation = Callable[[Operation], StatusConflict | None]


def push_operations(*, user: User, raw_operations: list[Any]) -> list[OperationResult]:
    """Apply operations in order and return one result for each. Each succeeds or fails alone."""
    validated = validate_operations(raw_operations)
    batch = _PushBatch(user, rejections=[item for item in validated if isinstance(item, OperationResult)])
    operations = [item for item in validated if isinstance(item, Operation)]
    for (project_id, is_creation), group in groupby(
        operations, key=lambda operation: (operation.project_id, operation.kind == CREATE_PROJECT_KIND)
    ):
        if is_creation:
            batch.apply_operations(list(group), partial(_apply_create_project, user))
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
                self.apply_operations(
                    operations, lambda operation: OPERATION_TYPES[operation.kind].apply(change, operation)
                )
        except PermissionDenied as error:
            # A removed member still receives the receipts of operations applied before the removal.
            self.apply_operations(operations, partial(_raise_error, error))

    def apply_operations(self, operations: Sequence[Operation], apply: ApplyOperation) -> None:
        receipts = OperationReceipt.objects.filter(
            user=self.user, id__in=[operation.id for operation in operations]
        )
        self.results.update({receipt.id: get_receipt_result(receipt) for receipt in receipts})
        for operation in operations:
            if operation.id in self.results:
                continue
            if self._has_unapplied_prerequisite(operation):
                self.results[operation.id] = OperationResult(id=operation.id, outcome=Outcome.DEFERRED)
            else:
                self.results[operation.id] = self._apply_operation(operation, apply)

    def _has_unapplied_prerequisite(self, operation: Operation) -> bool:
        return any(
            self.results[operation_id].outcome in (Outcome.REJECTED, Outcome.DEFERRED)
            for operation_id in operation.prerequisite_ids
            if operation_id in self.results
        )

    def _apply_operation(self, operation: Operation, apply: ApplyOperation) -> OperationResult:
        try:
            with transaction.atomic():
                conflict = apply(operation)
                receipt = OperationReceipt.objects.create(
                    id=operation.id,
                    project_id=operation.project_id,
                    user=self.user,
                    conflict_server_status=conflict.server_status if conflict else None,
                    conflict_changed_by_id=conflict.changed_by_id if conflict else None,
                )
            return get_receipt_result(receipt)
        except ValidationError as error:
            message = describe_validation_error(error)
        except PermissionDenied as error:
            message = str(error)
        except IntegrityError:
            message = "This change duplicates a record that already exists."
        except (OperationalError, InterfaceError):
            raise  # The database is unavailable: the request fails, and the device retries the batch.
        except Exception:
            logger.exception("Operation %s of kind %s failed", operation.id, operation.kind)
            message = "The server could not save this change. Try again later."
        return OperationResult(id=operation.id, outcome=Outcome.REJECTED, error=message)


def _apply_create_project(user: User, operation: Operation) -> None:
    create_project(
        user=user, project_id=operation.project_id, created_at=operation.changed_at, **operation.payload
    )


def _raise_error(error: Exception, operation: Operation) -> None:
    raise error
