from collections.abc import Callable
from functools import cache
from zoneinfo import available_timezones

from django.http import HttpRequest, HttpResponse
from django.utils import timezone

TIME_ZONE_COOKIE = "time_zone"

get_time_zone_names = cache(available_timezones)


class BrowserTimeZoneMiddleware:
    """Shows times, and decides what "today" is, in the zone that static/js/time-zone.js reports."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        name = request.COOKIES.get(TIME_ZONE_COOKIE)
        with timezone.override(name if name in get_time_zone_names() else None):
            return self.get_response(request)
