from allauth.account.decorators import secure_admin_login
from allauth.idp.oidc.views import token
from django.contrib import admin
from django.http import Http404
from django.urls import include, path
from django.views.defaults import page_not_found

from accounts.views import authorize_and_end_session
from common.rate_limits import limit_by_address
from common.views import HealthView

admin.site.site_header = "Ringout administration"
admin.site.login = secure_admin_login(admin.site.login)  # type: ignore[method-assign]

handler404 = "common.views.show_not_found"

urlpatterns = [
    path("admin/", admin.site.urls),
    # Invitations trust User.email, so only an administrator changes it.
    path("accounts/email/", page_not_found, {"exception": Http404()}),
    path("accounts/", include("allauth.urls")),
    path("identity/o/authorize", authorize_and_end_session),
    path("identity/o/api/token", limit_by_address("session")(token)),
    path("", include("allauth.idp.urls")),
    path("api/health", HealthView.as_view()),
    path("api/", include("accounts.urls")),
    path("api/", include("documents.urls")),
    path("api/", include("assistant.urls")),
    path("api/", include("reports.urls")),
    path("api/", include("sync.urls")),
    path("api/", include("photos.urls")),
    path("", include("portal.urls")),
    path("invitations/", include("projects.urls")),
]
