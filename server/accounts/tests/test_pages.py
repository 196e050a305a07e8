import re

from django.contrib.auth import get_user

from accounts.models import User
from accounts.tests.factories import PASSWORD
from accounts.tests.oauth import build_authorization_url, submit_password


def get_emailed_code(mailoutbox):
    return mailoutbox[-1].body.splitlines()[2]


def test_sign_in_page_has_no_sign_up_link(client, db):
    assert "/accounts/signup/" not in client.get("/accounts/login/").text


def test_sign_in_form_may_redirect_to_the_app(client, db):
    policy = client.get("/accounts/login/")["Content-Security-Policy"]

    assert "com.ringout.app:" in re.search(r"form-action [^;]+", policy)[0].split()


def test_sign_up_is_closed(client, db):
    response = client.post("/accounts/signup/", {"email": "new@example.com", "password1": PASSWORD})

    assert "By invitation only" in response.text
    assert not User.objects.exists()


def test_wrong_password_shows_an_error(client, user):
    assert "not correct" in submit_password(client, user, password="wrong").text


def test_deactivated_user_cannot_sign_in(client, user):
    user.is_active = False
    user.save()

    submit_password(client, user)

    assert get_user(client).is_anonymous


def test_emailed_code_signs_in(client, user, mailoutbox):
    client.post("/accounts/login/code/", {"email": user.email})

    client.post("/accounts/login/code/confirm/", {"code": get_emailed_code(mailoutbox)})

    assert get_user(client) == user


def test_emailed_code_continues_the_authorization_request(client, user, mailoutbox):
    request = client.post("/accounts/login/code/", {"email": user.email, "next": build_authorization_url()})

    response = client.post(request["Location"], {"code": get_emailed_code(mailoutbox)})

    assert response["Location"] == build_authorization_url()


def test_wrong_emailed_code_shows_an_error(client, user, mailoutbox):
    client.post("/accounts/login/code/", {"email": user.email})

    response = client.post("/accounts/login/code/confirm/", {"code": "0000-0000"})

    assert "Incorrect code" in response.text


def test_unknown_address_is_told_to_ask_for_an_invitation(client, db, mailoutbox):
    client.post("/accounts/login/code/", {"email": "unknown@example.com"})

    assert "ask your project lead for an invitation" in mailoutbox[0].body


def test_reset_link_sets_a_new_password(client, user, mailoutbox):
    client.post("/accounts/password/reset/", {"email": user.email})
    form_url = client.get(re.search(r"http\S+", mailoutbox[0].body)[0])["Location"]

    client.post(form_url, {"password1": "a new long password", "password2": "a new long password"})

    user.refresh_from_db()
    assert user.check_password("a new long password")


def test_user_cannot_claim_another_email_address(client, user):
    submit_password(client, user)

    response = client.post("/accounts/email/", {"action_add": "", "email": "invited@example.com"})

    assert response.status_code == 404


def test_sign_out_ends_the_browser_session(client, user):
    submit_password(client, user)

    client.post("/accounts/logout/")

    assert get_user(client).is_anonymous
