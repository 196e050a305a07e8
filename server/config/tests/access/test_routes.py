import re
from types import SimpleNamespace

import pytest
from django.test import Client
from django.urls import URLResolver, get_resolver
from django.utils.regex_helper import normalize

from config.tests.access.records import get_project_version, roll_back_changes
from config.tests.access.routes import PROJECT_PREFIX, PUBLIC_ROUTES, list_route_cases
from portal.tests.requests import create_browser

PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")


def list_routes(resolver, prefix=""):
    for pattern in resolver.url_patterns:
        route = prefix + str(pattern.pattern)
        yield from list_routes(pattern, route) if isinstance(pattern, URLResolver) else [route]


def build_sample_path(route):
    """Return a path that matches `route`, with "1" for each parameter."""
    if "(?P" not in route:
        return "/" + PARAMETER_PATTERN.sub("1", route)
    template, names = normalize(route)[0]
    return "/" + template % dict.fromkeys(names, "auth" if "app_label" in names else "1")


def send_request(actor, case, ids):
    path = "/" + PARAMETER_PATTERN.sub(
        lambda match: getattr(ids, case.record_names.get(match[1], match[1].removesuffix("_id"))), case.route
    )
    if case.method == "GET":
        return (actor.browser if case.has_session_cookie else actor.api_client).get(path)
    if file := case.data.get("file"):
        file.seek(0)
    if case.has_session_cookie:
        return actor.browser.post(path, case.data)
    return actor.api_client.post(path, case.data, format="multipart" if file else "json")


def is_refusal(response):
    is_sent_to_sign_in = re.match("/(accounts|admin)/login/", response.get("Location", ""))
    return response.status_code in (401, 403, 404) or bool(is_sent_to_sign_in)


def get_outcome(actor, case, ids):
    initial_version = get_project_version(ids.project)
    with roll_back_changes():
        response = send_request(actor, case, ids)
        is_changed = get_project_version(ids.project) != initial_version
    if is_refusal(response) and not is_changed:
        return "refused"
    # A portal form also redirects after a failure, so its success shows in the project's version.
    is_success = (
        is_changed if case.has_session_cookie and case.method == "POST" else response.status_code < 300
    )
    return "allowed" if is_success else f"status {response.status_code}"


def test_every_route_is_listed(ids):
    routes = {route for route in list_routes(get_resolver()) if not route.startswith("admin/")}

    assert routes == PUBLIC_ROUTES | {case.route for case in list_route_cases(ids)}


def test_each_route_serves_only_its_actors(actors, ids):
    mismatches = [
        (case.method, case.route, actor.name, outcome)
        for case in list_route_cases(ids)
        for actor in actors.values()
        if (outcome := get_outcome(actor, case, ids))
        != ("allowed" if actor.name in case.allowed_actors else "refused")
    ]

    assert mismatches == []


def test_portal_routes_ignore_the_ids_of_another_project(actors, ids, other_ids):
    mixed_ids = SimpleNamespace(**{**vars(other_ids), "project": ids.project})
    cases = [
        case
        for case in list_route_cases(mixed_ids)
        if "<uuid:" in case.route.removeprefix(PROJECT_PREFIX) or "controllers" in case.data
        if case.route.startswith(PROJECT_PREFIX)
    ]
    versions = [get_project_version(ids.project), get_project_version(other_ids.project)]

    responses = [send_request(actors["lead"], case, mixed_ids) for case in cases]

    assert {
        response.status_code for response in responses if response.request["REQUEST_METHOD"] == "GET"
    } == {404}
    assert [get_project_version(ids.project), get_project_version(other_ids.project)] == versions


def test_report_cannot_cover_a_controller_of_another_project(actors, ids, other_ids):
    fields = {"projectId": ids.project, "kind": "point", "controllerId": other_ids.controller}

    assert actors["lead"].api_client.post("/api/reports", fields, format="json").status_code == 400


def test_admin_routes_refuse_everyone_but_staff(actors):
    routes = [route for route in list_routes(get_resolver()) if route.startswith("admin/")]

    served_routes = [
        (route, actor.name)
        for route in routes
        for actor in actors.values()
        if not is_refusal(response := actor.browser.get(build_sample_path(route)))
        and response.get("Location") != "/admin/"
    ]

    assert served_routes == []


@pytest.mark.parametrize("is_signed_in", [False, True])
def test_public_routes_answer_empty_requests_without_an_error(settings, lead, is_signed_in):
    settings.ACCOUNT_RATE_LIMITS = False
    failed_requests = []
    for route in PUBLIC_ROUTES:
        for method in ("GET", "POST"):
            browser = create_browser(lead) if is_signed_in else Client()
            browser.raise_request_exception = False
            with roll_back_changes():
                if browser.generic(method, build_sample_path(route)).status_code >= 500:
                    failed_requests.append((method, route))

    assert failed_requests == []


def test_portal_forms_need_a_csrf_token(actors, ids):
    actors["lead"].browser.handler.enforce_csrf_checks = True
    cases = [case for case in list_route_cases(ids) if case.has_session_cookie and case.method == "POST"]

    assert {send_request(actors["lead"], case, ids).status_code for case in cases} == {403}
