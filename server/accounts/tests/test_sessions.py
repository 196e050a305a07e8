import pytest

from accounts.services import create_session


@pytest.fixture
def session(user):
    return create_session(user=user)


def post_refresh(client, refresh_token):
    return client.post(
        "/api/session/refresh", {"refreshToken": refresh_token}, content_type="application/json"
    )


def test_refresh_token_can_be_reused_after_a_lost_response(client, session):
    post_refresh(client, session.refresh_token)

    assert post_refresh(client, session.refresh_token).status_code == 200


def test_access_token_is_not_a_refresh_token(client, session):
    assert post_refresh(client, session.access_token).status_code == 401


def test_deactivated_user_cannot_refresh(client, user, session):
    user.is_active = False
    user.save()

    assert post_refresh(client, session.refresh_token).status_code == 401


def test_deactivation_ends_an_unexpired_access_token(client, user, session):
    user.is_active = False
    user.save()

    response = client.get("/api/sync", headers={"Authorization": f"Bearer {session.access_token}"})

    assert response.status_code == 401


def test_password_change_ends_the_session(client, user, session):
    user.set_password("another long password")
    user.save()

    assert post_refresh(client, session.refresh_token).status_code == 401
