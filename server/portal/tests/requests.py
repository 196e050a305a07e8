from django.contrib.messages import get_messages
from django.test import Client
from django.urls import reverse

from sync.tests.requests import pull_changes


def create_browser(user):
    client = Client()
    client.force_login(user)
    return client


def get_page_url(name, project, *records):
    return reverse(f"portal:{name}", args=[project.id, *(record.id for record in records)])


def get_page(user, name, project, *records, **query):
    response = create_browser(user).get(get_page_url(name, project, *records), query)
    assert response.status_code == 200
    return response


def post_form(user, name, project, /, *records, query=None, **fields):
    return create_browser(user).post(get_page_url(name, project, *records), fields, query_params=query)


def get_message_text(response):
    return " ".join(str(message) for message in get_messages(response.wsgi_request))


def pull_row(user, table_name, record):
    """Return `record` as a device receives it."""
    return next(row for row in pull_changes(user)["rows"][table_name] if row["id"] == str(record.id))
