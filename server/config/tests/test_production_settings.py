import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings as test_settings

from config import settings as production_settings


def run_deploy_check(**overrides):
    variables = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": None,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "ringout.example.com",
        **overrides,
    }
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=test_settings.BASE_DIR,
        env={name: value for name, value in variables.items() if value is not None},
        capture_output=True,
        text=True,
        check=False,
    )


@pytest.fixture
def https_only(settings, db):
    settings.SECURE_SSL_REDIRECT = production_settings.SECURE_SSL_REDIRECT


def test_default_settings_pass_the_deploy_check():
    result = run_deploy_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("value", [None, ""])
@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS"])
def test_start_is_refused_without_a_required_variable(name, value):
    result = run_deploy_check(**{name: value})

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]


def test_forwarded_header_alone_does_not_count_as_https(https_only, client):
    response = client.get("/accounts/login/", headers={"X-Forwarded-Proto": "https"})

    assert response["Location"] == "https://testserver/accounts/login/"


def test_https_response_sets_hsts(https_only, client):
    assert "max-age=31536000" in client.get("/accounts/login/", secure=True)["Strict-Transport-Security"]


def test_health_check_needs_no_https(https_only, client):
    assert client.get("/api/health").status_code == 204


def test_migrations_create_no_account(django_user_model):
    assert not django_user_model.objects.exists()
