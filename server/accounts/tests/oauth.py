"""The requests that the app makes to sign in."""

import base64
import hashlib
from urllib.parse import parse_qs, urlencode, urlsplit

from django.test import Client

from accounts.tests.factories import PASSWORD

CLIENT_ID = "ringout-app"
REDIRECT_URI = "com.ringout.app://oauth/callback"
CODE_VERIFIER = "v" * 64


def build_authorization_url(**overrides):
    digest = hashlib.sha256(CODE_VERIFIER.encode()).digest()
    parameters = {
        "client_id": CLIENT_ID,
        "redirect_uri": REDIRECT_URI,
        "response_type": "code",
        "scope": "email",
        "code_challenge": base64.urlsafe_b64encode(digest).rstrip(b"=").decode(),
        "code_challenge_method": "S256",
        **overrides,
    }
    return f"/identity/o/authorize?{urlencode({name: value for name, value in parameters.items() if value})}"


def submit_password(client, user, password=PASSWORD):
    return client.post("/accounts/login/", {"login": user.email, "password": password})


def get_redirect_parameters(response):
    return {name: values[0] for name, values in parse_qs(urlsplit(response["Location"]).query).items()}


def request_authorization_code(client, user):
    submit_password(client, user)
    return get_redirect_parameters(client.get(build_authorization_url()))["code"]


def exchange_code(code, code_verifier=CODE_VERIFIER):
    parameters = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "redirect_uri": REDIRECT_URI,
        "code": code,
        "code_verifier": code_verifier,
    }
    return Client().post(
        "/identity/o/api/token", urlencode(parameters), content_type="application/x-www-form-urlencoded"
    )


def post_session(access_token):
    return Client().generic("POST", "/api/session", headers={"Authorization": f"Bearer {access_token}"})
