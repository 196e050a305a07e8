from datetime import datetime, timedelta
from typing import Any

from django import template
from django.template.defaultfilters import date as format_date
from django.utils import timezone
from django.utils.html import format_html
from django.utils.safestring import SafeString
from django.utils.timesince import timesince

from checkout.models import Controller, InstallStatus
from checkout.progress import calculate_percent
from portal.appearances import (
    APPEARANCES,
    Appearance,
    get_install_state,
)
from punch.models import OPEN_PUNCH_STATUSES, PunchItem

register = template.Library()


@register.filter(name="appearance")
def get_appearance(state: str) -> Appearance:
    return APPEARANCES[state]


@register.filter(name="install_state")
def get_controller_install_state(controller: Controller) -> str:
    return get_install_state(install_status=controller.install_status, is_returned=controller.is_returned)


@register.filter(name="percent_of")
def get_percent(completed_count: int, total_count: int) -> int | None:
    return calculate_percent(completed_count=completed_count, total_count=total_count)


@register.filter(name="percent")
def format_percent(percent: int | None) -> str:
    return "—" if percent is None else f"{percent}%"


@register.filter(name="initials")
def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


@register.filter(name="relative_time")
def render_relative_time(time: datetime) -> SafeString:
    age = timezone.now() - time
    local_time = timezone.localtime(time)
    if age < timedelta(minutes=1):
        text = "just now"
    elif age < timedelta(weeks=1):
        text = f"{timesince(time, depth=1)} ago"
    else:
        text = format_date(local_time, "M j, Y")
    title = format_date(local_time, "M j, Y, g:i A T")
    return format_html('<time datetime="{}" title="{}">{}</time>', time.isoformat(), title, text)


@register.simple_tag(name="badge")
def render_badge(state: str, count: int | None = None) -> SafeString:
    label, tone, icon = APPEARANCES[state]
    text = label if count is None else f"{count:,} {label}"
    return format_html('<span class="badge {}"><span class="{}"></span>{}</span>', tone, icon, text)


@register.simple_tag(name="progress_bar")
def render_progress_bar(completed_count: int, total_count: int, kind: str) -> SafeString:
    """`kind` is "install" or "points"."""
    percent = get_percent(completed_count, total_count)
    return format_html(
        '<span class="flex items-center gap-2.5" title="{} of {}">'
        '<progress class="progress-bar {}" max="100" value="{}" aria-hidden="true"></progress>'
        '<span class="w-11 shrink-0 whitespace-nowrap text-right text-sm font-semibold">{}</span></span>',
        f"{completed_count:,}",
        f"{total_count:,}",
        "text-primary" if kind == "install" else "text-success",
        percent or 0,
        format_percent(percent),
    )


@register.inclusion_tag("portal/components/due_date.html", name="due_date", takes_context=True)
def build_due_date(context: template.Context, record: Controller | PunchItem) -> dict[str, Any]:
    if isinstance(record, Controller):
        is_open = record.install_status != InstallStatus.APPROVED
    else:
        is_open = record.status in OPEN_PUNCH_STATUSES
    return {"due_date": record.due_date, "is_open": is_open, "today": context["today"]}


@register.inclusion_tag("portal/components/sort_header.html", name="sort_header", takes_context=True)
def build_sort_header(
    context: template.RequestContext, column: str, label: str, classes: str = ""
) -> dict[str, Any]:
    sort = context["filter_form"].get_sort()
    query = context.request.GET.copy()
    query.pop("page", None)
    query["sort"] = f"-{column}" if sort == column else column
    direction = {column: "ascending", f"-{column}": "descending"}.get(sort)
    return {"label": label, "classes": classes, "direction": direction, "query": query.urlencode()}
