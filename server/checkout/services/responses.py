from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout import checklist_rules as rules
from checkout.models import (
    ChecklistItemTemplate,
    ChecklistItemType,
    ChecklistResponse,
    Controller,
    InstallStatus,
)
from checkout.selectors.checklists import ChecklistEntry, build_checklist_item
from projects.changes import MemberChange, set_newer_fields
from projects.permissions import Action
from punch.models import MAX_TITLE_LENGTH
from punch.services.automatic import Defect
from punch.services.checklist_problems import report_checklist_problem, resolve_checklist_problem


def require_unlocked_checklist(controller: Controller) -> None:
    if controller.install_status in rules.LOCKED_STATUSES:
        raise ValidationError(f"{controller.name} is {controller.install_status}, so its answers are locked.")


def record_response(
    change: MemberChange,
    *,
    operation_id: UUID,
    answered_at: datetime,
    controller_id: UUID,
    item_template_id: UUID,
    defect: Defect | None = None,
    **fields: Any,
) -> ChecklistResponse:
    """Create or update a response. `fields` holds any of value, has_problem and note."""
    change.require(Action.RECORD_CHECKOUT)
    controller = change.get_record(Controller, controller_id)
    require_unlocked_checklist(controller)
    # Includes deleted items: an answer given offline is kept even if a lead has since removed its item.
    item = ChecklistItemTemplate.with_deleted.filter(project=change.project, id=item_template_id).first()
    if item is None:
        raise ValidationError("This checklist item is not in the project.")
    _validate_answer(item, value=fields.get("value"), has_problem=fields.get("has_problem", False))

    response_id = rules.derive_response_id(controller_id=controller.id, item_id=item.id)
    response = ChecklistResponse.objects.filter(id=response_id).first()
    is_new = response is None
    response = response or ChecklistResponse(
        id=response_id, project=change.project, controller=controller, item_template=item
    )
    is_answer_changed = "value" in fields or "has_problem" in fields
    if is_new or is_answer_changed:
        fields |= {"answered_by_id": change.user.id, "answered_at": answered_at}
    set_newer_fields(response, fields, changed_at=answered_at)
    change.save(response)
    _start_install(change, controller=controller, item=item)
    if is_answer_changed:
        _track_problem(
            change, response=response, defect=defect, operation_id=operation_id, changed_at=answered_at
        )
    return response


def _validate_answer(item: ChecklistItemTemplate, *, value: str | None, has_problem: bool) -> None:
    if has_problem and item.type != ChecklistItemType.CHECK:
        raise ValidationError("Only a checkbox item can be marked as a problem.")
    if value is None:
        return
    if item.type == ChecklistItemType.NUMBER and rules.parse_number(value) is None:
        raise ValidationError(f"Enter a number for “{item.label}”.")
    if item.type == ChecklistItemType.CHECK and value != rules.CHECKED_VALUE:
        raise ValidationError(f"“{item.label}” can only be checked or unchecked.")
    if item.type == ChecklistItemType.PHOTO:
        raise ValidationError(f"“{item.label}” is answered with a photo.")


def _start_install(change: MemberChange, *, controller: Controller, item: ChecklistItemTemplate) -> None:
    if controller.install_status != InstallStatus.NOT_STARTED:
        return
    controller.install_status = InstallStatus.IN_PROGRESS
    # Stored, so that a later change of name or equipment type does not select another template.
    if controller.checklist_template_id is None and not item.template.is_deleted:
        controller.checklist_template_id = item.template_id
    change.save(controller)


def _track_problem(
    change: MemberChange,
    *,
    response: ChecklistResponse,
    defect: Defect | None,
    operation_id: UUID,
    changed_at: datetime,
) -> None:
    entry = ChecklistEntry(build_checklist_item(response.item_template), response, response.id, photo_count=0)
    # The device sends no defect if it judged the answer by limits that have since changed.
    if defect is None and entry.is_failing:
        defect = Defect(
            title=f"{response.controller.name}: {entry.item.label}"[:MAX_TITLE_LENGTH],
            description=f"Checklist answer: {entry.display_value}.",
            is_created_on_device=False,
        )
    if defect:
        report_checklist_problem(
            change, response=response, defect=defect, operation_id=operation_id, changed_at=changed_at
        )
    elif entry.is_answered:
        resolve_checklist_problem(change, response=response, operation_id=operation_id, changed_at=changed_at)
