from accounts.tests.oauth import (
    REDIRECT_URI,
    build_authorization_url,
    exchange_code,
    get_redirect_parameters,
    post_session,
    request_authorization_code,
    submit_password,
)


def test_code_with_its_verifier_yields_a_session(client, user):
    tokens = exchange_code(request_authorization_code(client, user)).json()

    session = post_session(tokens["access_token"]).json()

    assert session["account"]["email"] == user.email
    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    assert client.get("/api/sync", headers=headers).status_code == 200


def test_code_is_sent_to_the_app_scheme(client, user):
    submit_password(client, user)

    assert client.get(build_authorization_url())["Location"].startswith(f"{REDIRECT_URI}?code=")


def test_wrong_verifier_is_refused(client, user):
    response = exchange_code(request_authorization_code(client, user), code_verifier="w" * 64)

    assert response.json()["error"] == "invalid_grant"


def test_reused_code_is_refused(client, user):
    code = request_authorization_code(client, user)
    exchange_code(code)

    assert exchange_code(code).json()["error"] == "invalid_grant"


def test_request_without_a_challenge_gets_no_code(client, user):
    submit_password(client, user)

    response = client.get(build_authorization_url(code_challenge=None, code_challenge_method=None))

    parameters = get_redirect_parameters(response)
    assert parameters["error"] == "invalid_request"
    assert "code" not in parameters


def test_unlisted_redirect_uri_gets_an_error_page(client, user):
    submit_password(client, user)

    response = client.get(build_authorization_url(redirect_uri="com.example.other://callback"))

    assert "Location" not in response
    assert "Sign-in didn’t work" in response.text


def test_browser_session_ends_when_the_code_is_issued(client, user):
    request_authorization_code(client, user)

    assert client.get(build_authorization_url())["Location"].startswith("/accounts/login/")


def test_next_sign_in_page_does_not_name_the_previous_user(client, user):
    request_authorization_code(client, user)

    assert user.email not in client.get("/accounts/login/").text


def test_unknown_access_token_yields_no_session(db):
    assert post_session("unknown").status_code == 403


def test_user_deactivated_after_authorization_gets_no_session(client, user):
    tokens = exchange_code(request_authorization_code(client, user)).json()
    user.is_active = False
    user.save()

    assert post_session(tokens["access_token"]).status_code == 403
