"""Forms for a project's reports, documents, team and settings."""

from django import forms
from django.http import QueryDict

from common.serializers import to_camel_case
from documents.models import MAX_FILE_MEGABYTES, MAX_TITLE_LENGTH
from documents.services import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from projects.models import Project, ProjectStatus, Role
from projects.sync import UpdateProjectSerializer
from reports.models import ReportKind


class ReportForm(forms.Form):
    kind = forms.ChoiceField(choices=ReportKind.choices)
    controller_id = forms.UUIDField(required=False)


class DocumentForm(forms.Form):
    file = forms.FileField(
        label="PDF file",
        help_text=f"Up to {MAX_FILE_MEGABYTES} MB.",
        widget=forms.FileInput(
            {
                "accept": "application/pdf,.pdf",
                "data-max-bytes": MAX_FILE_BYTES,
                "data-too-large-message": FILE_TOO_LARGE_MESSAGE,
            }
        ),
    )
    title = forms.CharField(
        required=False, max_length=MAX_TITLE_LENGTH, help_text="Leave it empty to use the file’s name."
    )


class RoleForm(forms.Form):
    role = forms.ChoiceField(choices=Role.choices)


class InvitationForm(RoleForm):
    email = forms.EmailField(max_length=254)

    field_order = ["email", "role"]


class ProjectStatusForm(forms.Form):
    status = forms.ChoiceField(choices=ProjectStatus.choices)


class ProjectSettingsForm(forms.Form):
    # Hidden initial values tell what this user changed, so that a stale page overwrites nothing else.
    name = forms.CharField(label="Project name", show_hidden_initial=True)
    site_name = forms.CharField(label="Site", required=False, show_hidden_initial=True)
    bacnet_port = forms.IntegerField(
        label="BACnet port", help_text="Most sites use 47808.", show_hidden_initial=True
    )
    bbmd_address = forms.CharField(
        label="BBMD address",
        required=False,
        empty_value=None,
        help_text="Only if tablets and controllers are on different subnets.",
        show_hidden_initial=True,
    )

    def __init__(self, data: QueryDict | None, *, project: Project) -> None:
        super().__init__(data, initial={name: getattr(project, name) for name in self.base_fields})

    def clean(self) -> None:
        """Apply the rules of the projects.update operation."""
        values = dict(self.cleaned_data)
        serializer = UpdateProjectSerializer(data={to_camel_case(name): values[name] for name in values})
        serializer.is_valid()
        for name in values:
            for message in serializer.errors.get(to_camel_case(name), []):
                self.add_error(name, str(message))
