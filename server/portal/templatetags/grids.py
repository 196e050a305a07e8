"""The floor grid and the workload table. A template loop over their many cells is much slower."""

from collections import Counter
from collections.abc import Iterable

from django import template
from django.urls import reverse
from django.utils.html import format_html, format_html_join
from django.utils.http import urlencode
from django.utils.safestring import SafeString

from portal.appearances import APPEARANCES, INSTALL_STATES, POINT_STATES, get_install_state, get_point_state
from portal.forms.fields import NONE_CHOICE
from portal.forms.filters import OVERDUE_CHOICE, UNAPPROVED_CHOICE
from portal.selectors.overview import ControllerGroup, ControllerSummary
from portal.selectors.plan import Workload
from portal.templatetags.portal import render_badge

register = template.Library()


@register.simple_tag(name="grid_cells", takes_context=True)
def render_grid_cells(context: template.Context, controllers: Iterable[ControllerSummary]) -> SafeString:
    list_url = reverse("portal:controllers", args=[context["project"].id])
    is_point_grid = context["is_point_grid"]
    return format_html_join(
        "",
        '<a href="{}{}/" title="{}: {}" tabindex="-1" class="grid-cell {}"><span class="{}"></span></a>',
        (
            (
                list_url,
                controller.id,
                controller.name,
                *APPEARANCES[_get_cell_state(controller, is_point_grid)],
            )
            for controller in controllers
        ),
    )


@register.simple_tag(name="grid_legend", takes_context=True)
def render_grid_legend(
    context: template.Context, floors: Iterable[tuple[str, ControllerGroup]]
) -> SafeString:
    is_point_grid = context["is_point_grid"]
    counts = Counter(
        _get_cell_state(controller, is_point_grid) for _, group in floors for controller in group.controllers
    )
    states = POINT_STATES if is_point_grid else INSTALL_STATES
    return format_html_join(
        "", "{}", ((render_badge(state, counts[state]),) for state in states if counts[state])
    )


def _get_cell_state(controller: ControllerSummary, is_point_grid: bool) -> str:
    if not is_point_grid:
        return get_install_state(install_status=controller.install_status, is_returned=controller.is_returned)
    return get_point_state(
        point_count=controller.point_count,
        completed_count=controller.completed_point_count,
        fail_count=controller.fail_count,
    )


@register.simple_tag(name="workload_cells")
def render_workload_cells(workload: Workload) -> SafeString:
    """Each count links to the controllers that it counts."""
    row_filters = {"assignee": str(workload.user_id or NONE_CHOICE), "week": str(workload.weeks[0].start)}

    def render_cell(count: int, tone: str, *, approved_count: int = 0, **filters: str) -> SafeString:
        if count == 0:
            return SafeString('<span class="text-muted-foreground">–</span>')
        return format_html(
            '<a href="?{}#assign" class="workload-cell {}">{}{}</a>',
            urlencode(row_filters | filters),
            "tone-success" if approved_count == count else tone,
            count,
            format_html(" <small>{} done</small>", approved_count) if approved_count else "",
        )

    cells = [
        render_cell(workload.overdue_count, "tone-destructive", due=OVERDUE_CHOICE),
        *(
            render_cell(
                week.due_count, "tone-accent", approved_count=week.approved_count, due=str(week.start)
            )
            for week in workload.weeks
        ),
        render_cell(workload.undated_count, "tone-neutral", due=NONE_CHOICE, status=UNAPPROVED_CHOICE),
    ]
    return format_html_join("", "<td>{}</td>", ((cell,) for cell in cells))
