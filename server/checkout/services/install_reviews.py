from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout import checklist_rules as rules
from checkout.models import Controller, InstallAction, InstallReview
from checkout.selectors.checklists import get_controller_checklist, serialize_submitted_item
from projects.changes import MemberChange
from projects.permissions import Action
from projects.statuses import StatusConflict

_PERMISSIONS: dict[str, Action] = {
    InstallAction.SUBMIT: Action.RECORD_CHECKOUT,
    InstallAction.APPROVE: Action.REVIEW_INSTALL,
    InstallAction.REJECT: Action.REVIEW_INSTALL,
    InstallAction.REOPEN: Action.REOPEN_INSTALL,
}


def record_install_review(
    change: MemberChange,
    *,
    operation_id: UUID,
    created_at: datetime,
    controller_id: UUID,
    base_operation_id: UUID | None,
    action: str,
    comment: str | None = None,
) -> StatusConflict | None:
    """Submit, approve, reject or reopen an install. Nothing changes unless `base_operation_id` is current."""
    change.require(_PERMISSIONS[action])
    comment = (comment or "").strip() or None
    if rules.is_returning_action(action) and comment is None:
        raise ValidationError("Add a comment that tells the technician what to fix.")

    controller = change.get_record(Controller, controller_id)
    if base_operation_id != controller.status_operation_id:
        return _describe_conflict(controller)
    review = InstallReview(
        id=operation_id,
        project=change.project,
        controller=controller,
        action=action,
        comment=comment,
        items=_freeze_complete_checklist(controller) if action == InstallAction.SUBMIT else None,
        author=change.user,
        created_at=created_at,
    )
    apply_review(controller, review)
    change.save(review)
    change.save(controller)
    return None


def apply_review(controller: Controller, review: InstallReview) -> None:
    """Set the status fields of `controller`, without saving it."""
    status = rules.get_next_install_status(status=controller.install_status, action=review.action)
    if status is None:
        status_label = controller.get_install_status_display().lower()
        raise ValidationError(
            f"{controller.name} is {status_label}, so it can't be {review.get_action_display().lower()}."
        )
    controller.install_status = status
    controller.status_operation_id = review.id
    controller.is_returned = rules.is_returning_action(review.action)
    if review.action != InstallAction.APPROVE:
        controller.submission_id = review.id if review.action == InstallAction.SUBMIT else None


def _freeze_complete_checklist(controller: Controller) -> list[dict[str, Any]]:
    entries = get_controller_checklist(controller)
    if all(entry.item.is_retired for entry in entries):
        raise ValidationError(f"{controller.name} has no checklist. Ask your lead to choose a template.")
    missing_labels = [
        entry.item.label for entry in entries if rules.blocks_submission(entry.item, entry.answer)
    ]
    if missing_labels:
        raise ValidationError(
            f"Answer every required item before submitting {controller.name}: {', '.join(missing_labels)}."
        )
    return [serialize_submitted_item(entry.item) for entry in entries]


def _describe_conflict(controller: Controller) -> StatusConflict:
    review_id = controller.status_operation_id
    review = controller.reviews.filter(id=review_id).first() if review_id else None
    return StatusConflict(
        server_status=controller.install_status, changed_by_id=review.author_id if review else None
    )
