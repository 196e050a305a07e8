"""Schemathesis sends generated requests for each operation in openapi.yaml, in process."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services import create_session
from config.tests.access.records import roll_back_changes

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture
def schema(ids):
    """As in Django's test client, requests must leave the test's database connection open.

    It depends on `ids`, whose test client would connect the signals again.
    """
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    # Otherwise generated tokens replace the valid one, and most requests end at 401.
    schema.config.generation.update(with_security_parameters=False)
    application = get_wsgi_application()
    schema.app = lambda environ, start_response: application(
        {**environ, "REMOTE_ADDR": "127.0.0.1"}, start_response
    )
    yield schema
    for signal in request_signals:
        signal.connect(close_old_connections)


def insert_known_ids(value, ids):
    """Replace generated IDs with those of real records, so that requests get past the membership check."""
    if isinstance(value, list):
        return [insert_known_ids(item, ids) for item in value]
    if not isinstance(value, dict):
        return value
    known_ids = {
        f"{name}{suffix}": record_id for name, record_id in vars(ids).items() for suffix in ("Id", "_id")
    }
    return {name: known_ids.get(name) or insert_known_ids(item, ids) for name, item in value.items()}


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@pytest.mark.parametrize("mode", GenerationMode)
def test_responses_conform_to_the_openapi_file(schema, lead, ids, mode, subtests):
    headers = {
        "Authorization": f"Bearer {create_session(user=lead).access_token}",
        "Host": "testserver",
        "Accept-Encoding": "identity",
    }

    for operation in (result.ok() for result in schema.get_all_operations()):
        if mode is GenerationMode.NEGATIVE and not (operation.body or operation.path_parameters):
            continue

        @seed(1)
        @hypothesis_settings(
            max_examples=EXAMPLE_COUNT,
            database=None,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(case=operation.as_strategy(generation_mode=mode), has_known_ids=st.booleans())
        def check_case(case, has_known_ids):
            if has_known_ids:
                case.path_parameters = insert_known_ids(case.path_parameters, ids)
                case.body = insert_known_ids(case.body, ids)
            with roll_back_changes():
                case.call_and_validate(headers=headers, checks=CHECKS)

        with subtests.test(operation.label):
            check_case()
