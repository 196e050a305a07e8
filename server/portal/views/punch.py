from uuid import UUID, uuid4

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.http import require_POST, require_safe

from photos.selectors import group_photos_by_owner
from portal.exports import list_punch_rows, write_csv
from portal.forms.filters import PunchFilterForm
from portal.forms.work import PunchAssignmentForm, PunchCommentForm, PunchStatusForm
from portal.selectors.activity import list_punch_events
from portal.views.base import (
    PAGE_SIZE,
    create_csv_response,
    get_changed_values,
    get_record_or_404,
    is_member_allowed,
    open_button_change,
    open_form_change,
    redirect_to_page,
    render_project_page,
    require_membership,
    require_no_conflict,
    require_valid_data,
)
from projects.models import ProjectMember
from punch.models import PunchItem, PunchStatus
from punch.rules import get_punch_transitions
from punch.services.items import add_punch_comment, change_punch_status, update_punch_item

_TRANSITION_LABELS: dict[str, str] = {
    PunchStatus.IN_PROGRESS: "Start work",
    PunchStatus.RESOLVED: "Mark resolved",
    PunchStatus.CLOSED: "Close item",
    PunchStatus.REOPENED: "Reopen",
}


@require_safe
@require_membership
def show_punch_list(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    filter_form = PunchFilterForm(request.GET, project=member.project)
    items = filter_form.filter_items().prefetch_related("controller", "assignee").order_by("-number")
    return render_project_page(
        request,
        member,
        "punch_list",
        filter_form=filter_form,
        page=Paginator(items, PAGE_SIZE).get_page(request.GET.get("page")),
    )


@require_safe
@require_membership
def export_items(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    response = create_csv_response(member.project, subject="punch items")
    write_csv(response, list_punch_rows(PunchFilterForm(request.GET, project=member.project).filter_items()))
    return response


@require_safe
@require_membership
def show_punch_item(request: HttpRequest, member: ProjectMember, item_id: UUID) -> HttpResponse:
    return _render_item(request, member, get_record_or_404(member, PunchItem, item_id))


@require_POST
@require_membership
def add_comment(request: HttpRequest, member: ProjectMember, item_id: UUID) -> HttpResponse:
    item = get_record_or_404(member, PunchItem, item_id)
    form = PunchCommentForm(request.POST)
    if form.is_valid():
        with open_form_change(member, form) as change:
            add_punch_comment(
                change,
                comment_id=uuid4(),
                punch_item_id=item_id,
                created_at=timezone.now(),
                **form.cleaned_data,
            )
            return redirect_to_page(member, "punch-item", item_id)
    return _render_item(request, member, item, comment_form=form)


@require_POST
@require_membership
def assign_item(request: HttpRequest, member: ProjectMember, item_id: UUID) -> HttpResponse:
    item = get_record_or_404(member, PunchItem, item_id)
    form = PunchAssignmentForm(request.POST, project=member.project, item=item)
    if form.is_valid():
        with open_form_change(member, form) as change:
            fields = get_changed_values(form)
            update_punch_item(change, punch_item_id=item_id, fields=fields, changed_at=timezone.now())
            messages.success(request, "Saved the assignment.")
            return redirect_to_page(member, "punch-item", item_id)
    return _render_item(request, member, item, assignment_form=form)


@require_POST
@require_membership
def change_status(request: HttpRequest, member: ProjectMember, item_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        conflict = change_punch_status(
            change,
            operation_id=uuid4(),
            punch_item_id=item_id,
            changed_at=timezone.now(),
            **require_valid_data(PunchStatusForm(request.POST)),
        )
        require_no_conflict(conflict, subject="this item")
    return redirect_to_page(member, "punch-item", item_id)


def _render_item(
    request: HttpRequest,
    member: ProjectMember,
    item: PunchItem,
    *,
    comment_form: PunchCommentForm | None = None,
    assignment_form: PunchAssignmentForm | None = None,
) -> HttpResponse:
    transitions = get_punch_transitions(from_status=item.status)
    return render_project_page(
        request,
        member,
        "punch_item",
        item=item,
        events=list_punch_events(item=item),
        photos=group_photos_by_owner(project_id=member.project_id, owner_ids=[item.id]).get(item.id, []),
        transitions=[
            (status, _TRANSITION_LABELS[status])
            for status, action in transitions.items()
            if is_member_allowed(member, action)
        ],
        comment_form=comment_form or PunchCommentForm(),
        assignment_form=assignment_form or PunchAssignmentForm(None, project=member.project, item=item),
    )
