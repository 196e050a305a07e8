from collections.abc import Sequence
from datetime import date
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from portal.selectors.team import list_members
from projects.models import Project, Role

# The choice for a column that is empty. The empty string means "any" in a filter and "keep" in an edit.
NONE_CHOICE = "none"
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)

Choices = list[tuple[str, str]]


class DatePickerField(forms.DateField):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            widget=forms.DateInput({"type": "date", "min": MIN_DATE, "max": MAX_DATE}, format="%Y-%m-%d"),
            validators=[MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)],
            **options,
        )


class CommentField(forms.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(widget=forms.Textarea({"rows": 3}), **options)

    def to_python(self, value: Any) -> str | None:
        """Browsers count a line break as one character against `maxlength`, but submit two."""
        return super().to_python(value and value.replace("\r\n", "\n"))


def list_member_choices(project: Project, *, roles: Sequence[Role] = tuple(Role)) -> Choices:
    members = list_members(project=project)
    return [(str(member.user_id), member.user.display_name) for member in members if member.role in roles]


def set_choices(form: forms.BaseForm, field_name: str, choices: Choices) -> None:
    field = form.fields[field_name]
    assert isinstance(field, forms.ChoiceField)
    field.choices = choices
