"""Fixed-window rate limits, counted in Redis so that all servers share them."""

import logging
import math
import time
from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from allauth.account.adapter import get_adapter
from django.conf import settings
from django.core.cache import cache
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import render
from redis import RedisError

logger = logging.getLogger(__name__)

View = Callable[..., HttpResponseBase]


class RateLimitError(ValidationError):
    """The API answers it with 429. Forms and operations show its message like any ValidationError."""

    def __init__(self, *, retry_after_seconds: int) -> None:
        minute_count = math.ceil(retry_after_seconds / 60)
        delay = "a minute" if minute_count == 1 else f"{minute_count} minutes"
        super().__init__(f"That’s too many in a short time. Try again in {delay}.")
        self.retry_after_seconds = retry_after_seconds


def consume_rate_limit(scope: str, *, key: UUID | str) -> None:
    """Count one use of settings.RATE_LIMITS[scope] by `key`, and raise RateLimitError past the limit.

    While Redis is unreachable, every use is allowed, so that devices keep working.
    """
    max_count, window_seconds = settings.RATE_LIMITS[scope]
    window_index, elapsed_seconds = divmod(int(time.time()), window_seconds)
    cache_key = f"rate-limit:{scope}:{key}:{window_index}"
    try:
        cache.add(cache_key, 0, timeout=2 * window_seconds)
        use_count = cache.incr(cache_key)
    except RedisError as error:
        logger.warning("Could not count rate limit %s: %s", scope, error)
        return
    if use_count > max_count:
        raise RateLimitError(retry_after_seconds=window_seconds - elapsed_seconds)


def consume_address_rate_limit(scope: str, request: HttpRequest) -> None:
    consume_rate_limit(scope, key=get_adapter().get_client_ip(request))


def limit_by_address(scope: str) -> Callable[[View], View]:
    """Make a Django view answer 429 when the client's IP address is past the limit of `scope`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(request: HttpRequest, **path_parameters: Any) -> HttpResponseBase:
            try:
                consume_address_rate_limit(scope, request)
            except RateLimitError as error:
                response = render(request, "429.html", status=429)
                response["Retry-After"] = error.retry_after_seconds
                return response
            return view(request, **path_parameters)

        return call_view

    return decorate_view
