"""Who may use each HTTP route. A route that is missing here fails test_every_route_is_listed."""

from dataclasses import dataclass, field

from django.core.files.uploadedfile import SimpleUploadedFile

from config.tests.access.records import ACCOUNTS, MEMBERS, SUPERVISORS
from photos.tests.factories import build_image_bytes

PROJECT_PREFIX = "projects/<uuid:project_id>/"

# These serve no project data. Each checks its own password, code or token.
PUBLIC_ROUTES = {
    ".well-known/jwks.json",
    ".well-known/oauth-authorization-server",
    ".well-known/oauth-authorization-server/<path:issuer_path>",
    ".well-known/oauth-protected-resource",
    ".well-known/oauth-protected-resource/<path:resource_path>",
    ".well-known/openid-configuration",
    r"accounts/^confirm-email/(?P<key>[-:\w]+)/$",
    "accounts/^password/reset/key/(?P<uidb36>[0-9A-Za-z]+)-(?P<key>.+)/$",
    "accounts/confirm-email/",
    "accounts/email/",
    "accounts/inactive/",
    "accounts/login/",
    "accounts/login/code/",
    "accounts/login/code/confirm/",
    "accounts/logout/",
    "accounts/password/change/",
    "accounts/password/reset/",
    "accounts/password/reset/done/",
    "accounts/password/reset/key/done/",
    "accounts/password/set/",
    "accounts/reauthenticate/",
    "accounts/reauthenticate/code/",
    "accounts/reauthenticate/code/confirm/",
    "accounts/signup/",
    "api/health",
    "api/session",
    "api/session/refresh",
    "identity/o/api/device/code",
    "identity/o/api/par",
    "identity/o/api/revoke",
    "identity/o/api/token",
    "identity/o/api/userinfo",
    "identity/o/authorize",
    "identity/o/device",
    "identity/o/logout",
    "invitations/<slug:token>",
}


@dataclass
class RouteCase:
    method: str
    route: str
    allowed_actors: set[str]
    data: dict = field(default_factory=dict)
    # Path parameter to record name, where it is not the parameter's own name.
    record_names: dict = field(default_factory=dict)
    has_session_cookie: bool = False


def list_route_cases(ids):
    return [*_list_api_cases(ids), *_list_portal_cases(ids)]


def _build_document_fields():
    return {"title": "Manual", "file": SimpleUploadedFile("manual.pdf", b"%PDF-1.7")}


def _list_api_cases(ids):
    document, photo, report = (f"api/{name}s/<uuid:{name}_id>" for name in ("document", "photo", "report"))
    linked_files = [
        f"{document}/file",
        f"{photo}/annotated",
        f"{photo}/annotated/thumbnail",
        f"{report}/file",
    ]
    other_reads = [f"{document}/pages", photo, f"{photo}/thumbnail", report]
    photo_file = SimpleUploadedFile("photo.jpg", build_image_bytes())
    return [
        *(RouteCase("GET", route, MEMBERS) for route in linked_files + other_reads),
        *(RouteCase("GET", route, MEMBERS, has_session_cookie=True) for route in linked_files),
        *(RouteCase("GET", route, set(), has_session_cookie=True) for route in [*other_reads, "api/sync"]),
        RouteCase("GET", "api/sync", ACCOUNTS),
        RouteCase("POST", "api/sync", ACCOUNTS, {"operations": []}),
        RouteCase("POST", "api/assistant", MEMBERS, {"projectId": ids.project, "question": "Voltage?"}),
        RouteCase(
            "POST", "api/documents", SUPERVISORS, {"projectId": ids.project, **_build_document_fields()}
        ),
        RouteCase("POST", f"{document}/index", SUPERVISORS),
        RouteCase("POST", "api/photos", {"technician"}, {"id": ids.photo, "file": photo_file}),
        RouteCase(
            "POST",
            "api/reports",
            MEMBERS,
            {"projectId": ids.project, "kind": "point", "controllerId": ids.controller},
        ),
        RouteCase("POST", f"{report}/retry", MEMBERS, record_names={"report_id": "failed_report"}),
    ]


def _list_portal_cases(ids):
    controller, item = "controllers/<uuid:controller_id>/", "punch/<uuid:item_id>/"
    pages = ["", "controllers/", controller, "review/", "points.csv", "plan/", "punch/", item, "punch.csv"]
    pages += ["reports/", "documents/", "team/", "settings/"]
    forms = [
        (
            f"{controller}review",
            SUPERVISORS,
            {"action": "approve", "base_operation_id": ids.submission},
            {"controller_id": "submitted_controller"},
        ),
        ("plan/", SUPERVISORS, {"scope": "selected", "controllers": ids.controller, "assignee": ids.user}),
        (f"{item}comment", MEMBERS, {"text": "Checked again"}),
        (f"{item}assign", MEMBERS, {"assignee_id": ids.user}),
        (f"{item}status", SUPERVISORS, {"to_status": "closed", "base_operation_id": ids.item_status}),
        ("reports/", MEMBERS, {"kind": "point"}),
        ("reports/<uuid:report_id>/retry", MEMBERS, {}, {"report_id": "failed_report"}),
        ("documents/", SUPERVISORS, _build_document_fields()),
        ("documents/<uuid:document_id>/retry", SUPERVISORS),
        ("documents/<uuid:document_id>/delete", SUPERVISORS),
        ("team/", SUPERVISORS, {"email": "new@example.com", "role": "lead"}),
        ("team/<uuid:member_id>/role", SUPERVISORS, {"role": "lead"}),
        ("team/<uuid:member_id>/remove", SUPERVISORS),
        ("invitations/<uuid:invitation_id>/cancel", SUPERVISORS),
        ("settings/", SUPERVISORS, {"name": "Renamed", "bacnet_port": 47808}),
        ("settings/status", SUPERVISORS, {"status": "closed"}),
    ]
    return [
        RouteCase("GET", "", ACCOUNTS, has_session_cookie=True),
        *(RouteCase("GET", PROJECT_PREFIX + page, MEMBERS, has_session_cookie=True) for page in pages),
        *(
            RouteCase("POST", PROJECT_PREFIX + route, *fields, has_session_cookie=True)
            for route, *fields in forms
        ),
    ]
