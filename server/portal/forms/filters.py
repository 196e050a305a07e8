"""List filters, bound to the query string. A filter with an invalid value matches nothing."""

from datetime import date, timedelta
from uuid import UUID

from django import forms
from django.db.models import Q, QuerySet
from django.http import QueryDict
from django.utils import timezone
from django.utils.dateformat import format as format_date

from checkout.models import Controller, InstallStatus
from portal.forms.fields import NONE_CHOICE, set_choices
from portal.selectors.controllers import SORT_COLUMNS, build_overdue_condition, list_floors
from projects.models import Project, ProjectMember
from punch.models import OPEN_PUNCH_STATUSES, PunchItem, PunchPriority, PunchStatus
from reports.models import Report, ReportKind
from reports.selectors import list_project_reports

OVERDUE_CHOICE = "overdue"
RETURNED_CHOICE = "returned"
UNAPPROVED_CHOICE = "unapproved"
ALL_CHOICE = "all"
PROJECT_CHOICE = "project"
CONTROLLER_CHOICE = "controller"


class SearchForm(forms.Form):
    q = forms.CharField(label="Search", required=False, max_length=200, widget=forms.SearchInput())

    search_placeholder: str

    def __init__(self, query: QueryDict, *, project: Project) -> None:
        super().__init__(query, auto_id="filter_%s")
        self.project = project
        self.fields["q"].widget.attrs["placeholder"] = self.search_placeholder

    @property
    def is_filtering(self) -> bool:
        return any(self.data.get(field.name) for field in self.visible_fields())

    def build_search_condition(self, *column_names: str) -> Q:
        """Match records that have every word of the search in one of `column_names`."""
        condition = Q()
        for word in self.cleaned_data["q"].split():
            condition &= Q(*((f"{name}__icontains", word) for name in column_names), _connector=Q.OR)
        return condition


class AssigneeFilterForm(SearchForm):
    assignee = forms.ChoiceField(required=False)

    def __init__(self, query: QueryDict, *, project: Project) -> None:
        super().__init__(query, project=project)
        # Removed members are listed, because work can still be assigned to them.
        members = ProjectMember.with_deleted.filter(project=project).order_by("user__display_name")
        names = [
            (str(user_id), name) for user_id, name in members.values_list("user_id", "user__display_name")
        ]
        set_choices(self, "assignee", [("", "Anyone"), (NONE_CHOICE, "Unassigned"), *names])

    def build_assignee_condition(self) -> Q:
        assignee = self.cleaned_data["assignee"]
        if not assignee:
            return Q()
        return Q(assignee=None if assignee == NONE_CHOICE else UUID(assignee))


class ControllerFilterForm(AssigneeFilterForm):
    floor = forms.ChoiceField(required=False)
    status = forms.ChoiceField(
        required=False,
        choices=[
            ("", "Any status"),
            *InstallStatus.choices,
            (RETURNED_CHOICE, "Returned"),
            (UNAPPROVED_CHOICE, "Not approved"),
        ],
    )
    due = forms.ChoiceField(required=False)
    sort = forms.ChoiceField(
        required=False,
        widget=forms.HiddenInput,
        choices=[(prefix + name, name) for name in SORT_COLUMNS for prefix in ("", "-")],
    )

    field_order = ["q", "floor", "status"]
    search_placeholder = "Name, location or device"

    def __init__(self, query: QueryDict, *, project: Project) -> None:
        super().__init__(query, project=project)
        floors = [(floor, floor) for floor in list_floors(project=project)]
        set_choices(self, "floor", [("", "All floors"), *floors, (NONE_CHOICE, "No floor")])
        week_starts = Controller.objects.filter(project=project).dates("due_date", "week")
        weeks = [(start.isoformat(), f"Week of {format_date(start, 'M j, Y')}") for start in week_starts]
        set_choices(
            self, "due", [("", "Any date"), (OVERDUE_CHOICE, "Overdue"), (NONE_CHOICE, "No due date"), *weeks]
        )

    def get_sort(self) -> str:
        return self.cleaned_data["sort"] or "name" if self.is_valid() else "name"

    def filter_controllers(self) -> QuerySet[Controller]:
        if not self.is_valid():
            return Controller.objects.none()
        return Controller.objects.filter(
            self.build_search_condition("name", "location", "model", "equipment_type", "device_instance"),
            self.build_assignee_condition(),
            self._build_floor_condition(),
            self._build_status_condition(),
            self._build_due_condition(),
            project=self.project,
        )

    def _build_floor_condition(self) -> Q:
        floor = self.cleaned_data["floor"]
        if floor == NONE_CHOICE:
            return Q(floor=None) | Q(floor="")
        return Q(floor=floor) if floor else Q()

    def _build_status_condition(self) -> Q:
        status = self.cleaned_data["status"]
        if status == RETURNED_CHOICE:
            return Q(is_returned=True)
        if status == UNAPPROVED_CHOICE:
            return ~Q(install_status=InstallStatus.APPROVED)
        return Q(install_status=status) if status else Q()

    def _build_due_condition(self) -> Q:
        due = self.cleaned_data["due"]
        if not due:
            return Q()
        if due == OVERDUE_CHOICE:
            return build_overdue_condition(today=timezone.localdate())
        if due == NONE_CHOICE:
            return Q(due_date=None)
        week_start = date.fromisoformat(due)
        return Q(due_date__range=(week_start, week_start + timedelta(days=6)))


class PunchFilterForm(AssigneeFilterForm):
    status = forms.ChoiceField(
        required=False,
        choices=[
            ("", "Open"),
            (OVERDUE_CHOICE, "Overdue"),
            (PunchStatus.IN_PROGRESS, PunchStatus.IN_PROGRESS.label),
            (PunchStatus.RESOLVED, PunchStatus.RESOLVED.label),
            (PunchStatus.CLOSED, PunchStatus.CLOSED.label),
            (ALL_CHOICE, "All"),
        ],
    )
    priority = forms.ChoiceField(required=False, choices=[("", "Any priority"), *PunchPriority.choices[::-1]])
    trade = forms.ChoiceField(required=False)

    field_order = ["q", "status", "priority"]
    search_placeholder = "Title, number or controller"

    def __init__(self, query: QueryDict, *, project: Project) -> None:
        super().__init__(query, project=project)
        trades = PunchItem.objects.filter(project=project).order_by("trade").values_list("trade", flat=True)
        set_choices(self, "trade", [("", "Any trade"), *((name, name) for name in trades.distinct() if name)])

    def filter_items(self) -> QuerySet[PunchItem]:
        if not self.is_valid():
            return PunchItem.objects.none()
        exact_values = {name: self.cleaned_data[name] for name in ("priority", "trade")}
        return PunchItem.objects.filter(
            self._build_text_condition(),
            self.build_assignee_condition(),
            self._build_status_condition(),
            project=self.project,
            **{name: value for name, value in exact_values.items() if value},
        )

    def _build_text_condition(self) -> Q:
        condition = self.build_search_condition("title", "description", "controller__name")
        number = self.cleaned_data["q"].removeprefix("#")
        return condition | Q(number=int(number)) if number.isdecimal() else condition

    def _build_status_condition(self) -> Q:
        status = self.cleaned_data["status"]
        if not status:
            return Q(status__in=OPEN_PUNCH_STATUSES)
        if status == OVERDUE_CHOICE:
            return Q(status__in=OPEN_PUNCH_STATUSES, due_date__lt=timezone.localdate())
        return Q() if status == ALL_CHOICE else Q(status=status)


class ReportFilterForm(SearchForm):
    kind = forms.ChoiceField(required=False, choices=[("", "Any kind"), *ReportKind.choices])
    scope = forms.ChoiceField(
        required=False,
        choices=[("", "Any scope"), (PROJECT_CHOICE, "Whole project"), (CONTROLLER_CHOICE, "One controller")],
    )

    search_placeholder = "Controller or person"

    def filter_reports(self) -> QuerySet[Report]:
        reports = list_project_reports(project_id=self.project.id)
        if not self.is_valid():
            return reports.none()
        if kind := self.cleaned_data["kind"]:
            reports = reports.filter(kind=kind)
        if scope := self.cleaned_data["scope"]:
            reports = reports.filter(controller__isnull=scope == PROJECT_CHOICE)
        return reports.filter(self.build_search_condition("controller__name", "requested_by__display_name"))
