from django.http import HttpRequest
from rest_framework.request import Request

from accounts.models import User


def get_request_user(request: Request | HttpRequest) -> User:
    """Return the user of a request to a view that requires authentication."""
    assert isinstance(request.user, User)
    return request.user
