from django import forms
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_http_methods

from accounts.models import User
from common.rate_limits import limit_by_address
from projects.forms import NewAccountForm
from projects.invitations import accept_invitation, find_open_invitation


@never_cache
@limit_by_address("invitation_link")
@sensitive_post_parameters("password")
@require_http_methods(["GET", "HEAD", "POST"])
def show_invitation(request: HttpRequest, token: str) -> HttpResponse:
    """Only POST uses the token, because mail scanners open links. It signs nobody in."""
    invitation = find_open_invitation(token=token)
    if invitation is None:
        return _render_invalid_invitation(request)
    has_account = User.objects.filter(email=invitation.email).exists()
    form_class = forms.Form if has_account else NewAccountForm
    form = form_class(request.POST if request.method == "POST" else None)
    context = {"invitation": invitation, "has_account": has_account, "form": form}
    if not form.is_valid():
        return render(request, "projects/invitation.html", context)
    try:
        accept_invitation(invitation=invitation, **form.cleaned_data)
    except ValidationError:
        return _render_invalid_invitation(request)
    return render(request, "projects/invitation_accepted.html", context)


def _render_invalid_invitation(request: HttpRequest) -> HttpResponse:
    return render(request, "projects/invitation_invalid.html", status=404)
