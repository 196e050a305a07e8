from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from projects.changes import open_system_change
from projects.models import ProjectMember, Role
from projects.services import is_only_lead, remove_member, set_member_role


class ProjectMemberForm(forms.ModelForm[ProjectMember]):
    def clean_role(self) -> str:
        role: str = self.cleaned_data["role"]
        if role != Role.LEAD and is_only_lead(self.instance):
            raise forms.ValidationError("A project needs at least one lead.")
        return role


@admin.register(ProjectMember)
class ProjectMemberAdmin(admin.ModelAdmin[ProjectMember]):
    form = ProjectMemberForm
    fields = ["project", "user", "role"]
    list_display = ["user", "project", "role"]
    list_filter = ["project"]
    actions = None

    def get_readonly_fields(self, request: HttpRequest, obj: ProjectMember | None = None) -> list[str]:
        return ["project", "user"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: ProjectMember | None = None) -> bool:
        return super().has_delete_permission(request, obj) and not (obj and is_only_lead(obj))

    def save_model(self, request: HttpRequest, obj: ProjectMember, form: Any, change: bool) -> None:
        with open_system_change(project_id=obj.project_id) as project_change:
            obj.id = set_member_role(project_change, user=obj.user, role=obj.role).id

    def delete_model(self, request: HttpRequest, obj: ProjectMember) -> None:
        with open_system_change(project_id=obj.project_id) as project_change:
            remove_member(project_change, member=obj)
