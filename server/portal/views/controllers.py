from typing import Any
from uuid import UUID, uuid4

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.http import require_POST, require_safe

from checkout.models import Controller, InstallAction, Point
from checkout.selectors.checklists import get_controller_checklist
from checkout.services.install_reviews import record_install_review
from commands.selectors import list_held_commands
from photos.selectors import group_photos_by_owner
from portal.exports import list_point_rows, write_csv
from portal.forms.filters import ControllerFilterForm
from portal.forms.work import ReviewForm
from portal.selectors.activity import list_controller_events
from portal.selectors.controllers import (
    list_controller_points,
    list_review_queue,
    load_controllers,
    sort_controller_ids,
)
from portal.views.base import (
    PAGE_SIZE,
    create_csv_response,
    get_record_or_404,
    open_form_change,
    redirect_to_page,
    render_project_page,
    require_membership,
    require_no_conflict,
)
from projects.models import ProjectMember

HISTORY_PAGE_SIZE = 10
QUEUE_PAGE_SIZE = 10


def build_controller_list_context(request: HttpRequest, filter_form: ControllerFilterForm) -> dict[str, Any]:
    controller_ids = sort_controller_ids(filter_form.filter_controllers(), sort=filter_form.get_sort())
    page = Paginator(controller_ids, PAGE_SIZE).get_page(request.GET.get("page"))
    return {"filter_form": filter_form, "page": page, "controllers": load_controllers(list(page))}


@require_safe
@require_membership
def show_controllers(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    filter_form = ControllerFilterForm(request.GET, project=member.project)
    context = build_controller_list_context(request, filter_form)
    return render_project_page(request, member, "controllers", **context)


@require_safe
@require_membership
def export_points(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    controllers = ControllerFilterForm(request.GET, project=member.project).filter_controllers()
    response = create_csv_response(member.project, subject="points")
    write_csv(response, list_point_rows(Point.objects.filter(controller__in=controllers)))
    return response


@require_safe
@require_membership
def show_controller(request: HttpRequest, member: ProjectMember, controller_id: UUID) -> HttpResponse:
    return _render_controller(request, member, controller_id, review_form=ReviewForm())


@require_safe
@require_membership
def show_review_queue(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    page = Paginator(list_review_queue(project=member.project), QUEUE_PAGE_SIZE).get_page(
        request.GET.get("page")
    )
    selected_id = request.GET.get("controller")
    controller = next((item for item in page if str(item.id) == selected_id), page[0] if page else None)
    context = _build_checklist_context(controller) if controller else {}
    return render_project_page(request, member, "review", page=page, review_form=ReviewForm(), **context)


@require_POST
@require_membership
def review_controller(request: HttpRequest, member: ProjectMember, controller_id: UUID) -> HttpResponse:
    controller = get_record_or_404(member, Controller, controller_id)
    form = ReviewForm(request.POST)
    if form.is_valid():
        with open_form_change(member, form) as change:
            conflict = record_install_review(
                change,
                operation_id=uuid4(),
                created_at=timezone.now(),
                controller_id=controller_id,
                **form.cleaned_data,
            )
            require_no_conflict(conflict, subject=controller)
    if form.errors:
        return _render_controller(request, member, controller_id, review_form=form)
    messages.success(request, f"{InstallAction(form.cleaned_data['action']).label} {controller.name}.")
    if request.POST.get("is_from_queue"):
        return redirect_to_page(member, "review")
    return redirect_to_page(member, "controller", controller_id)


def _render_controller(
    request: HttpRequest, member: ProjectMember, controller_id: UUID, *, review_form: ReviewForm
) -> HttpResponse:
    controller = get_record_or_404(member, Controller, controller_id)
    history = Paginator(list_controller_events(controller=controller), HISTORY_PAGE_SIZE)
    return render_project_page(
        request,
        member,
        "controller",
        review_form=review_form,
        points=list_controller_points(controller=controller),
        page=history.get_page(request.GET.get("page")),
        punch_items=controller.punch_items.order_by("-number"),
        held_commands=list_held_commands(project=member.project).filter(controller=controller),
        **_build_checklist_context(controller),
    )


def _build_checklist_context(controller: Controller) -> dict[str, Any]:
    entries = get_controller_checklist(controller)
    photos = group_photos_by_owner(
        project_id=controller.project_id, owner_ids=[controller.id, *(entry.response_id for entry in entries)]
    )
    return {
        "controller": controller,
        "checklist": [(entry, photos.get(entry.response_id, [])) for entry in entries],
        "answered_count": sum(entry.is_answered for entry in entries),
        "controller_photos": photos.get(controller.id, []),
    }
