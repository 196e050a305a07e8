import socket

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client

from accounts.services import create_session
from accounts.tests.factories import create_api_client
from accounts.tests.oauth import submit_password
from portal.tests.requests import post_form
from sync.tests.requests import build_operation, pull_changes, push_operations

# Long enough that no test crosses into the next window.
WINDOW_SECONDS = 10**9

# Scope, path, and a function from the project's ID to the request's fields.
LIMITED_REQUESTS = [
    ("session", "/api/session/refresh", lambda project_id: {}),
    ("session", "/identity/o/api/token", lambda project_id: {}),
    ("invitation_link", "/invitations/unknown", lambda project_id: {}),
    ("question", "/api/assistant", lambda project_id: {"projectId": project_id, "question": "Voltage?"}),
    ("report", "/api/reports", lambda project_id: {"projectId": project_id, "kind": "point"}),
    ("photo_upload", "/api/photos", lambda project_id: {"file": SimpleUploadedFile("a.jpg", b"x")}),
    (
        "document_indexing",
        "/api/documents",
        lambda project_id: {"projectId": project_id, "title": "A", "file": SimpleUploadedFile("a.pdf", b"x")},
    ),
]


@pytest.fixture
def set_limit(settings, request):
    backend = "django.core.cache.backends.locmem.LocMemCache"
    settings.CACHES = {"default": {"BACKEND": backend, "LOCATION": request.node.nodeid}}

    def set_scope_limit(scope, max_count):
        assert scope in settings.RATE_LIMITS
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: (max_count, WINDOW_SECONDS)}

    return set_scope_limit


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for this test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def ask_question(user, project):
    fields = {"projectId": project.id, "question": "Voltage?"}
    return create_api_client(user).post("/api/assistant", fields, format="json")


@pytest.mark.parametrize(("scope", "path", "build_fields"), LIMITED_REQUESTS)
def test_request_past_the_limit_gets_429(set_limit, project, lead, scope, path, build_fields):
    set_limit(scope, 0)
    fields = build_fields(project.id)

    response = create_api_client(lead).post(path, fields, format="multipart" if "file" in fields else "json")

    assert (response.status_code, int(response["Retry-After"]) > 0) == (429, True)


def test_each_user_has_their_own_count(set_limit, project, lead, technician):
    set_limit("question", 2)

    responses = [ask_question(user, project) for user in (lead, lead, lead, technician)]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]


def test_forwarded_header_does_not_reset_an_address_limit(set_limit, client, db):
    set_limit("invitation_link", 1)
    client.get("/invitations/unknown")

    assert client.get("/invitations/unknown", headers={"X-Forwarded-For": "127.0.0.9"}).status_code == 429


def test_portal_and_devices_share_the_invitation_limit(set_limit, project, lead):
    set_limit("invitation", 1)
    post_form(lead, "team", project, email="first@example.com", role="lead")
    operation = build_operation("invitations.create", project.id, {"email": "b@example.com", "role": "lead"})

    [result] = push_operations(lead, operation)

    assert result["error"].startswith("That’s too many in a short time.")


@pytest.mark.usefixtures("set_limit")
def test_wrong_passwords_lock_sign_in(client, lead):
    for _ in range(5):
        submit_password(client, lead, password="wrong")

    assert "Too many failed login attempts" in submit_password(client, lead).text


@pytest.mark.usefixtures("set_limit")
def test_emailed_codes_are_limited(lead, mailoutbox):
    for _ in range(5):
        Client().post("/accounts/login/code/", {"email": lead.email})

    assert len(mailoutbox) == 3


def test_refresh_and_pull_work_while_redis_is_down(settings, closed_port, client, project, lead):
    settings.CACHES = {
        "default": {**settings.CACHES["default"], "LOCATION": f"redis://127.0.0.1:{closed_port}/0"}
    }
    fields = {"refreshToken": create_session(user=lead).refresh_token}

    assert client.post("/api/session/refresh", fields, content_type="application/json").status_code == 200
    assert pull_changes(lead)["projectIds"] == [str(project.id)]
