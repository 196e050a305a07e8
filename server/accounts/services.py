from dataclasses import dataclass
from typing import cast

from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken, TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import User


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    account: User


def create_session(*, user: User) -> Session:
    refresh_token = RefreshToken.for_user(user)
    return Session(
        access_token=str(refresh_token.access_token), refresh_token=str(refresh_token), account=user
    )


def refresh_session(*, refresh_token: str) -> Session:
    """Issue a new pair. `refresh_token` stays valid, so that a lost response signs nobody out."""
    try:
        token = RefreshToken(cast(Token, refresh_token))
    except TokenError as error:
        raise InvalidToken(str(error)) from error
    return create_session(user=cast(User, JWTAuthentication().get_user(token)))
