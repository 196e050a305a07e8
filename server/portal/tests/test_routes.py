"""Rules that hold for every route of the portal."""

import re

import pytest
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.views.defaults import server_error

from portal.tests.factories import add_records
from portal.tests.requests import create_browser, get_page_url, post_form
from portal.urls import project_urlpatterns
from projects.models import Project
from projects.tests.factories import create_test_project

PAGE_NAMES = [
    "overview",
    "controllers",
    "controller",
    "review",
    "plan",
    "punch-list",
    "punch-item",
    "reports",
    "documents",
    "team",
    "settings",
]
EXPORT_NAMES = ["export-points", "export-punch-items"]
# Valid submissions that only a lead or a manager may make.
SUPERVISOR_FORMS = {
    "review-controller": {"action": "approve"},
    "plan": {"scope": "filtered", "assignee": "none"},
    "retry-indexing": {},
    "delete-document": {},
    "team": {"email": "new@example.com", "role": "lead"},
    "change-role": {"role": "lead"},
    "remove-member": {},
    "cancel-invitation": {},
    "settings": {"name": "Renamed", "bacnet_port": 47808},
    "change-project-status": {"status": "closed"},
}
PATTERNS_BY_NAME = {pattern.name: pattern for pattern in project_urlpatterns}


@pytest.fixture
def records(project, lead):
    return add_records(project, lead)


def build_url(name, project, records):
    parameter_names = PATTERNS_BY_NAME[name].pattern.converters
    path_records = [getattr(records, parameter.removesuffix("_id")) for parameter in parameter_names]
    return get_page_url(name, project, *path_records)


def request_route(browser, name, project, records):
    url = build_url(name, project, records)
    return browser.get(url) if name in PAGE_NAMES + EXPORT_NAMES else browser.post(url, {"role": "lead"})


def get_version(project):
    return Project.objects.get(id=project.id).latest_version


def test_anonymous_user_is_sent_to_sign_in(project, records):
    for name in PATTERNS_BY_NAME:
        assert request_route(Client(), name, project, records)["Location"].startswith("/accounts/login/"), (
            name
        )


def test_non_member_gets_the_not_found_page(project, records, non_member):
    browser = create_browser(non_member)

    for name in PATTERNS_BY_NAME:
        response = request_route(browser, name, project, records)
        assert (response.status_code, "We can’t find that page" in response.text) == (404, True), name


def test_removed_member_loses_access(project, lead, records):
    browser = create_browser(records.member.user)

    post_form(lead, "remove-member", project, records.member)

    assert browser.get(get_page_url("overview", project)).status_code == 404


def test_records_cannot_be_reached_through_another_project(project, records, non_member):
    other_project = create_test_project(non_member, name="Other")
    browser = create_browser(non_member)
    version = get_version(project)

    for name, pattern in PATTERNS_BY_NAME.items():
        if pattern.pattern.converters:
            assert request_route(browser, name, other_project, records).status_code in (302, 404), name

    assert get_version(project) == version


def test_technician_gets_the_not_allowed_page_for_supervisor_forms(project, records, technician):
    browser = create_browser(technician)

    for name, fields in SUPERVISOR_FORMS.items():
        response = browser.post(build_url(name, project, records), fields)
        assert (response.status_code, "Your role in this project" in response.text) == (403, True), name


def test_closed_project_refuses_changes(project, lead, records):
    post_form(lead, "change-project-status", project, status="closed")
    browser = create_browser(lead)

    for name in SUPERVISOR_FORMS.keys() - {"change-project-status"}:
        assert browser.post(build_url(name, project, records), SUPERVISOR_FORMS[name]).status_code == 403, (
            name
        )


@pytest.mark.parametrize("role", ["lead", "manager", "technician"])
def test_every_role_can_read_every_page(project, records, role, request):
    browser = create_browser(request.getfixturevalue(role))

    for name in PAGE_NAMES:
        assert request_route(browser, name, project, records).status_code == 200, name


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("overview", "No controllers yet"),
        ("controllers", "No controllers yet"),
        ("review", "Nothing to review"),
        ("plan", "No controllers yet"),
        ("punch-list", "No open punch items"),
        ("reports", "No reports yet"),
        ("documents", "No documents yet"),
    ],
)
def test_empty_page_says_so(project, lead, name, expected_text):
    assert expected_text in create_browser(lead).get(get_page_url(name, project)).text


def test_query_count_does_not_grow_with_the_project(project, lead, records):
    browser = create_browser(lead)
    urls = ["/", *(build_url(name, project, records) for name in PAGE_NAMES + EXPORT_NAMES)]

    def count_queries(url):
        with CaptureQueriesContext(connection) as queries:
            browser.get(url)
        return len(queries)

    initial_counts = {url: count_queries(url) for url in urls}
    for index in range(3):
        add_records(project, lead, text=f"More {index}", controller=records.controller, item=records.item)
        create_test_project(lead)

    assert {url: count_queries(url) for url in urls} == initial_counts


def test_user_text_is_escaped_on_every_page(project, lead):
    records = add_records(project, lead, text='"><b id=injected>')
    browser = create_browser(lead)

    for name in PAGE_NAMES:
        assert "<b id=injected>" not in request_route(browser, name, project, records).text, name


def test_pages_need_no_inline_script_or_style(project, lead, records):
    browser = create_browser(lead)

    for name in PAGE_NAMES:
        html = request_route(browser, name, project, records).text
        assert not re.search(r"<script(?![^>]*\ssrc=)|<style|\s(style|on[a-z]+|hx-on\S*)=", html), name


def test_content_security_policy_allows_only_our_own_files(lead):
    policy = create_browser(lead).get("/")["Content-Security-Policy"]

    assert "default-src 'self'" in policy.split("; ")
    assert "unsafe" not in policy


def test_server_error_page_needs_no_database(rf):
    assert "Something went wrong on our side" in server_error(rf.get("/")).text
