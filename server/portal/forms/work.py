"""Forms that review and assign work. The services hold the rules."""

from typing import Any
from uuid import UUID

from django import forms
from django.http import QueryDict

from checkout.models import Controller, InstallAction
from portal.forms.fields import NONE_CHOICE, CommentField, DatePickerField, list_member_choices, set_choices
from projects.models import Project, Role
from punch.models import MAX_COMMENT_LENGTH, PunchItem, PunchStatus


class StatusForm(forms.Form):
    # The status_operation_id of the record as the page showed it.
    base_operation_id = forms.UUIDField(required=False)


class ReviewForm(StatusForm):
    action = forms.ChoiceField(
        choices=[(action, action) for action in InstallAction if action != InstallAction.SUBMIT]
    )
    comment = CommentField(
        required=False, max_length=MAX_COMMENT_LENGTH, help_text="Needed to send it back: say what to fix."
    )


class PunchStatusForm(StatusForm):
    to_status = forms.ChoiceField(choices=PunchStatus.choices)


class PunchCommentForm(forms.Form):
    text = CommentField(label="Add a comment", max_length=MAX_COMMENT_LENGTH)


class PunchAssignmentForm(forms.Form):
    # Hidden initial values tell what this user changed, so that a stale page overwrites nothing else.
    assignee_id = forms.TypedChoiceField(
        label="Assignee", required=False, coerce=UUID, empty_value=None, show_hidden_initial=True
    )
    due_date = DatePickerField(required=False, show_hidden_initial=True)

    def __init__(self, data: QueryDict | None, *, project: Project, item: PunchItem) -> None:
        super().__init__(data, initial={"assignee_id": item.assignee_id, "due_date": item.due_date})
        set_choices(self, "assignee_id", [("", "Unassigned"), *list_member_choices(project)])


class BulkAssignmentForm(forms.Form):
    scope = forms.ChoiceField(choices=[("selected", "selected"), ("filtered", "filtered")])
    assignee = forms.ChoiceField(label="Assign to", required=False)
    due_date = DatePickerField(label="Due date", required=False)
    is_due_date_cleared = forms.BooleanField(label="Clear due date", required=False)

    def __init__(self, data: QueryDict | None, *, project: Project) -> None:
        super().__init__(data)
        self.fields["controllers"] = forms.ModelMultipleChoiceField(
            Controller.objects.filter(project=project),
            required=False,
            error_messages={"invalid_choice": "A selected controller is no longer in the project."},
        )
        installers = list_member_choices(project, roles=[Role.TECHNICIAN, Role.LEAD])
        choices = [("", "Keep assignee"), (NONE_CHOICE, "Nobody"), *installers]
        set_choices(self, "assignee", choices)

    def clean(self) -> None:
        if self.errors:
            return
        if self.cleaned_data["due_date"] and self.cleaned_data["is_due_date_cleared"]:
            raise forms.ValidationError("Either choose a due date or clear it, not both.")
        if not self.get_controller_fields():
            raise forms.ValidationError("Choose an assignee, a due date or both.")

    def get_controller_fields(self) -> dict[str, Any]:
        fields: dict[str, Any] = {}
        if assignee := self.cleaned_data["assignee"]:
            fields["assignee_id"] = None if assignee == NONE_CHOICE else UUID(assignee)
        if self.cleaned_data["due_date"] or self.cleaned_data["is_due_date_cleared"]:
            fields["due_date"] = self.cleaned_data["due_date"]
        return fields


class WeekForm(forms.Form):
    week = DatePickerField()
