"""History records of several tables as one list of events."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.urls import reverse

from checkout.models import CheckStatus, Controller, InstallReview, PointCheck
from projects.models import Project
from punch.models import PunchComment, PunchItem, PunchStatus, PunchStatusChange

RECENT_EVENT_COUNT = 6

_CHECK_VERBS: dict[str, str] = {
    CheckStatus.PASS: "passed",
    CheckStatus.FAIL: "failed",
    CheckStatus.NA: "set N/A on",
}
_PUNCH_VERBS: dict[str, str] = {
    PunchStatus.OPEN: "opened",
    PunchStatus.IN_PROGRESS: "started",
    PunchStatus.RESOLVED: "resolved",
    PunchStatus.CLOSED: "closed",
    PunchStatus.REOPENED: "reopened",
}


@dataclass(frozen=True)
class Event:
    """Reads as "`author_name` `verb` `subject`". `kind` selects the icon."""

    occurred_at: datetime
    kind: str
    author_name: str
    verb: str
    subject: str
    url: str
    detail: str | None = None


def list_recent_events(*, project: Project) -> list[Event]:
    """Return the newest of the records that reached the server last, which the version index finds."""
    count = RECENT_EVENT_COUNT
    checks = PointCheck.objects.filter(project=project, is_applied=True).order_by("-version")
    events = [
        *_describe_checks(checks[:count], names_controller=True),
        *_describe_reviews(InstallReview.objects.filter(project=project).order_by("-version")[:count]),
        *_describe_punch_items(PunchItem.objects.filter(project=project).order_by("-number")[:count]),
        *_describe_comments(PunchComment.objects.filter(project=project).order_by("-version")[:count]),
        *_describe_transitions(
            PunchStatusChange.objects.filter(project=project).order_by("-version")[:count]
        ),
    ]
    return _sort_events(events)[::-1][:count]


def list_controller_events(*, controller: Controller) -> list[Event]:
    """Return every install review and verdict, newest first."""
    checks = PointCheck.objects.filter(point__controller=controller)
    return _sort_events(
        [*_describe_checks(checks, names_controller=False), *_describe_reviews(controller.reviews.all())]
    )[::-1]


def list_punch_events(*, item: PunchItem) -> list[Event]:
    """Return the item's creation, comments and status changes, oldest first."""
    return _sort_events(
        [
            *_describe_punch_items(PunchItem.objects.filter(id=item.id)),
            *_describe_comments(item.comments.all()),
            *_describe_transitions(item.status_changes.all()),
        ]
    )


def _sort_events(events: Iterable[Event]) -> list[Event]:
    return sorted(events, key=lambda event: event.occurred_at)


def _get_controller_url(project_id: UUID, controller_id: UUID) -> str:
    return reverse("portal:controller", args=[project_id, controller_id])


def _describe_checks(checks: QuerySet[PointCheck], *, names_controller: bool) -> list[Event]:
    return [
        Event(
            occurred_at=check.checked_at,
            kind=CheckStatus.UNCHECKED if check.is_undo else check.check_status,
            author_name=check.checked_by.display_name,
            verb="undid a verdict on" if check.is_undo else _CHECK_VERBS[check.check_status],
            subject=check.point.name + (f" on {check.point.controller.name}" if names_controller else ""),
            url=_get_controller_url(check.project_id, check.point.controller_id),
            detail=_get_check_detail(check),
        )
        for check in checks.select_related("checked_by", "point__controller")
    ]


def _get_check_detail(check: PointCheck) -> str | None:
    if not check.is_applied:
        return "Not applied: someone else’s verdict reached the server first."
    if check.is_undo:
        return f"Back to {check.get_check_status_display()}."
    return check.note or check.na_reason


def _describe_reviews(reviews: QuerySet[InstallReview]) -> list[Event]:
    return [
        Event(
            occurred_at=review.created_at,
            kind=review.action,
            author_name=review.author.display_name,
            verb=review.get_action_display().lower(),
            subject=review.controller.name,
            url=_get_controller_url(review.project_id, review.controller_id),
            detail=review.comment,
        )
        for review in reviews.select_related("author", "controller")
    ]


def _describe_punch_items(items: QuerySet[PunchItem]) -> list[Event]:
    return [
        _build_punch_event(item, item.created_at, "open", item.created_by.display_name, "raised")
        for item in items.select_related("created_by")
    ]


def _describe_comments(comments: QuerySet[PunchComment]) -> list[Event]:
    return [
        _build_punch_event(
            comment.punch_item,
            comment.created_at,
            "comment",
            comment.author.display_name,
            "commented on",
            detail=comment.text,
        )
        for comment in comments.select_related("author", "punch_item")
    ]


def _describe_transitions(changes: QuerySet[PunchStatusChange]) -> list[Event]:
    return [
        _build_punch_event(
            change.punch_item,
            change.created_at,
            change.to_status,
            change.author.display_name,
            _PUNCH_VERBS[change.to_status],
        )
        for change in changes.select_related("author", "punch_item")
    ]


def _build_punch_event(
    item: PunchItem, occurred_at: datetime, kind: str, author_name: str, verb: str, detail: str | None = None
) -> Event:
    url = reverse("portal:punch-item", args=[item.project_id, item.id])
    return Event(occurred_at, kind, author_name, verb, str(item), url, detail)
