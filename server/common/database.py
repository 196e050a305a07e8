import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import ParamSpec, TypeVar

from django.db import InterfaceError, OperationalError, connection, transaction

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

RECONNECT_DELAYS_SECONDS = [0.2, 1]


@contextmanager
def open_consistent_read() -> Iterator[None]:
    """Run the enclosed queries on one snapshot. Inside another transaction, its isolation level applies."""
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


def retry_after_connection_loss(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Call `function`, which must be idempotent, again on a new connection if PostgreSQL drops its own."""

    @wraps(function)
    def call_with_retries(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        for delay_seconds in RECONNECT_DELAYS_SECONDS:
            try:
                return function(*args, **kwargs)
            except (OperationalError, InterfaceError):
                connection.close()
                time.sleep(delay_seconds)
        return function(*args, **kwargs)

    return call_with_retries
