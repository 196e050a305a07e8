from datetime import timedelta

import pytest
from django.utils import timezone

from checkout.models import ChecklistResponse
from checkout.selectors.checklists import get_controller_checklist
from checkout.tests.checklist_factories import (
    ChecklistItemFactory,
    ChecklistTemplateFactory,
    answer_required_items,
    build_answer,
    build_review,
    review_controller,
    submit_controller,
)
from checkout.tests.factories import ControllerFactory
from punch.models import PunchItem
from sync.tests.requests import build_operation, push_operations


@pytest.fixture
def template(project):
    return ChecklistTemplateFactory(project=project)


@pytest.fixture
def voltage(template):
    return ChecklistItemFactory(
        template=template, label="Supply voltage", type="number", unit="VAC", min_value=20, max_value=28
    )


@pytest.fixture
def controller(project, template, voltage):
    return ControllerFactory(project=project, name="VAV-1", checklist_template=template)


@pytest.fixture
def submitted_controller(controller, technician):
    submit_controller(controller, technician)
    return controller


def list_shown_answers(controller):
    controller.refresh_from_db()
    return [(entry.item.label, entry.display_value) for entry in get_controller_checklist(controller)]


def list_punch_states():
    return list(PunchItem.objects.values_list("source", "status"))


def build_item_operation(action, item, payload):
    return build_operation(f"checklistItemTemplates.{action}", item.project_id, payload, record_id=item.id)


class TestAnswers:
    def test_first_answer_starts_the_install(self, controller, voltage, technician):
        push_operations(technician, build_answer(controller, voltage, value="24"))

        controller.refresh_from_db()
        assert controller.install_status == "in_progress"

    def test_first_answer_stores_the_matching_default_template(self, project, technician):
        controller = ControllerFactory(project=project, name="AHU-3")

        answer_required_items(controller, technician)

        assert controller.checklist_template.name == "Air handler"

    def test_number_item_rejects_other_text(self, controller, voltage, technician):
        [result] = push_operations(technician, build_answer(controller, voltage, value="about 24"))

        assert result["error"] == "Enter a number for “Supply voltage”."

    def test_manager_cannot_answer(self, controller, voltage, manager):
        [result] = push_operations(manager, build_answer(controller, voltage, value="24"))

        assert result["outcome"] == "rejected"

    def test_older_answer_loses_with_its_author(self, controller, voltage, technician, lead):
        push_operations(lead, build_answer(controller, voltage, value="24"))
        earlier = timezone.now() - timedelta(hours=1)

        push_operations(technician, build_answer(controller, voltage, value="25", changed_at=earlier))

        assert list(ChecklistResponse.objects.values_list("value", "answered_by")) == [("24", lead.id)]

    def test_answers_are_locked_while_submitted(self, submitted_controller, voltage, technician):
        [result] = push_operations(technician, build_answer(submitted_controller, voltage, value="25"))

        assert result["error"] == "VAV-1 is submitted, so its answers are locked."

    def test_number_outside_limits_creates_punch_item(self, controller, voltage, technician):
        push_operations(technician, build_answer(controller, voltage, value="19,5"))

        assert list_punch_states() == [("checklist_fail", "open")]

    def test_checkbox_problem_creates_punch_item(self, controller, template, technician):
        item = ChecklistItemFactory(template=template)

        push_operations(technician, build_answer(controller, item, value=None, hasProblem=True))

        assert list_punch_states() == [("checklist_fail", "open")]

    @pytest.mark.parametrize(("value", "expected_status"), [("24", "resolved"), (None, "open")])
    def test_only_a_good_answer_resolves_punch_item(
        self, controller, voltage, technician, value, expected_status
    ):
        push_operations(technician, build_answer(controller, voltage, value="19"))

        push_operations(technician, build_answer(controller, voltage, value=value))

        assert list_punch_states() == [("checklist_fail", expected_status)]


class TestReviews:
    def test_submit_names_the_unanswered_required_items(self, controller, technician):
        [result] = push_operations(technician, build_review(controller, "submit"))

        assert result["error"] == "Answer every required item before submitting VAV-1: Supply voltage."

    def test_submit_requires_a_checklist(self, project, technician):
        empty_template = ChecklistTemplateFactory(project=project)
        controller = ControllerFactory(project=project, checklist_template=empty_template)

        [result] = push_operations(technician, build_review(controller, "submit"))

        assert "has no checklist" in result["error"]

    def test_photo_without_uploaded_file_counts_as_answer(self, controller, template, technician):
        ChecklistItemFactory(template=template, type="photo")
        answer_required_items(controller, technician)

        [result] = push_operations(technician, build_review(controller, "submit"))

        assert result["outcome"] == "applied"

    def test_technician_cannot_approve(self, submitted_controller, technician):
        [result] = push_operations(technician, build_review(submitted_controller, "approve"))

        assert result["outcome"] == "rejected"

    def test_approve_requires_a_submission(self, controller, manager):
        [result] = push_operations(manager, build_review(controller, "approve"))

        assert result["error"] == "VAV-1 is not started, so it can't be approved."

    def test_reject_requires_comment(self, submitted_controller, manager):
        [result] = push_operations(manager, build_review(submitted_controller, "reject"))

        assert result["error"] == "Add a comment that tells the technician what to fix."

    def test_reject_returns_the_controller(self, submitted_controller, manager):
        review_controller(submitted_controller, manager, "reject", "Label is blurred")

        assert (submitted_controller.install_status, submitted_controller.is_returned) == (
            "in_progress",
            True,
        )

    def test_manager_cannot_reopen(self, submitted_controller, manager):
        review_controller(submitted_controller, manager, "approve")

        [result] = push_operations(manager, build_review(submitted_controller, "reopen", comment="Moved"))

        assert result["outcome"] == "rejected"

    def test_approval_of_an_earlier_submission_conflicts(
        self, submitted_controller, technician, lead, manager
    ):
        stale_approval = build_review(submitted_controller, "approve")
        review_controller(submitted_controller, lead, "reject", "Measure again")
        submit_controller(submitted_controller, technician)

        [result] = push_operations(manager, stale_approval)

        assert result["conflict"] == {"serverStatus": "submitted", "changedById": str(technician.id)}


class TestTemplateEdits:
    def test_approved_checklist_ignores_template_edits(self, submitted_controller, template, voltage, lead):
        review_controller(submitted_controller, lead, "approve")

        ChecklistItemFactory(template=template)
        push_operations(lead, build_item_operation("update", voltage, {"label": "Renamed"}))

        assert list_shown_answers(submitted_controller) == [("Supply voltage", "20.0 VAC")]

    def test_reopened_checklist_shows_the_current_template(self, submitted_controller, voltage, lead):
        push_operations(lead, build_item_operation("update", voltage, {"label": "Renamed"}))

        review_controller(submitted_controller, lead, "reopen", "Measure again")

        assert list_shown_answers(submitted_controller) == [("Renamed", "20.0 VAC")]

    def test_deleted_item_keeps_its_answer(self, controller, voltage, technician, lead):
        push_operations(lead, build_item_operation("delete", voltage, {}))

        push_operations(technician, build_answer(controller, voltage, value="24"))

        assert list_shown_answers(controller) == [("Supply voltage", "24 VAC")]

    def test_deleted_item_without_answer_is_hidden(self, controller, voltage, lead):
        push_operations(lead, build_item_operation("delete", voltage, {}))

        assert list_shown_answers(controller) == []

    def test_answered_item_keeps_its_type(self, controller, voltage, technician, lead):
        answer_required_items(controller, technician)

        [result] = push_operations(lead, build_item_operation("update", voltage, {"type": "check"}))

        assert "its type and unit can't change" in result["error"]
