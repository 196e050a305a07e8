from uuid import uuid4

import factory
from django.utils import timezone

from checkout.checklist_rules import blocks_submission
from checkout.models import ChecklistItemTemplate, ChecklistTemplate
from checkout.selectors.checklists import get_controller_checklist
from checkout.services.install_reviews import record_install_review
from checkout.services.responses import record_response
from photos.models import Photo
from projects.changes import open_member_change
from projects.tests.factories import ProjectRecordFactory
from sync.tests.requests import build_operation


class ChecklistTemplateFactory(ProjectRecordFactory):
    class Meta:
        model = ChecklistTemplate

    name = factory.Sequence(lambda index: f"Template {index}")


class ChecklistItemFactory(ProjectRecordFactory):
    class Meta:
        model = ChecklistItemTemplate

    project = factory.SelfAttribute("template.project")
    order = factory.Sequence(int)
    label = factory.Sequence(lambda index: f"Item {index}")
    type = "check"


def build_answer(controller, item, *, changed_at=None, **payload):
    return build_operation(
        "checklistResponses.create",
        controller.project_id,
        {"controllerId": str(controller.id), "itemTemplateId": str(item.id), **payload},
        changed_at=changed_at,
    )


def build_review(controller, action, *, base=None, **payload):
    """`base` is the operation whose status the user saw. It defaults to the status of `controller`."""
    base_operation_id = base["id"] if base else controller.status_operation_id
    return build_operation(
        "installReviews.create",
        controller.project_id,
        {
            "controllerId": str(controller.id),
            "baseOperationId": base_operation_id and str(base_operation_id),
            "action": action,
            **payload,
        },
    )


def answer_required_items(controller, user):
    """Give each unanswered required item a good answer. A photo item gets a row without a file."""
    controller.refresh_from_db()
    with open_member_change(project_id=controller.project_id, user=user) as change:
        for entry in get_controller_checklist(controller):
            if blocks_submission(entry.item, entry.answer):
                _answer_item(change, controller, entry.item)
    controller.refresh_from_db()


def _answer_item(change, controller, item):
    number = item.min_value if item.min_value is not None else item.max_value or 0
    response = record_response(
        change,
        operation_id=uuid4(),
        answered_at=timezone.now(),
        controller_id=controller.id,
        item_template_id=item.id,
        value={"check": "true", "text": "4.2.1", "number": str(number), "photo": None}[item.type],
    )
    if item.type == "photo":
        change.save(
            Photo(
                project=change.project,
                owner_type="checklist",
                owner_id=response.id,
                taken_by=change.user,
                taken_at=timezone.now(),
            )
        )


def review_controller(controller, user, action, comment=None):
    controller.refresh_from_db()
    with open_member_change(project_id=controller.project_id, user=user) as change:
        record_install_review(
            change,
            operation_id=uuid4(),
            created_at=timezone.now(),
            controller_id=controller.id,
            base_operation_id=controller.status_operation_id,
            action=action,
            comment=comment,
        )
    controller.refresh_from_db()


def submit_controller(controller, user):
    answer_required_items(controller, user)
    review_controller(controller, user, "submit")
