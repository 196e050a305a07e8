from collections.abc import Callable
from urllib.parse import urlsplit

from allauth.idp.oidc.models import Client
from csp.decorators import csp_update
from django.http import HttpRequest, HttpResponseBase


class SignInRedirectPolicyMiddleware:
    """Adds the registered redirect URIs to form-action on the sign-in pages.

    Chromium checks form-action against each redirect that follows a submission, and a sign-in ends with
    a redirect to the app.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if not request.path_info.startswith("/accounts/"):
            return self.get_response(request)
        sources = [
            _get_policy_source(uri) for client in Client.objects.all() for uri in client.get_redirect_uris()
        ]
        return csp_update({"form-action": sources})(self.get_response)(request)


def _get_policy_source(redirect_uri: str) -> str:
    """Any port is allowed, because a loopback redirect URI may use any (RFC 8252, section 7.3)."""
    url = urlsplit(redirect_uri)
    return f"{url.scheme}://{url.hostname}:*" if url.scheme in ("http", "https") else f"{url.scheme}:"
