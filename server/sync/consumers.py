import asyncio
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.models import User
from projects.notifications import get_project_group_name, get_user_group_name
from projects.selectors import list_member_projects

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
PULL_MESSAGE = "pull"


class LiveConsumer(AsyncWebsocketConsumer):
    """Sends "pull" when one of the user's projects changes. It never sends data.

    The first message is the access token, which a URL would leak into logs. The socket closes when the
    token expires or the user's memberships change; the device then connects again.
    """

    user: User | None = None
    close_task: asyncio.Task[None]

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        self.close_task = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        try:
            await super().__call__(scope, receive, send)
        finally:
            # Not in disconnect(), which Channels skips when Redis fails.
            self.close_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.user:
            return
        try:
            self.user, expires_at = await _authenticate_token(text_data or "")
        except AuthenticationFailed:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.close_task.cancel()
        self.close_task = asyncio.create_task(self._close_after(expires_at - time.time()))

        # The user's group comes first, so that a removal during the next query is not missed.
        await self._join_group(get_user_group_name(self.user.id))
        for project_id in await _list_project_ids(self.user):
            await self._join_group(get_project_group_name(project_id))
        # Covers changes made while the device was not connected.
        await self.send(PULL_MESSAGE)

    async def project_changed(self, event: dict[str, Any]) -> None:
        await self.send(PULL_MESSAGE)

    async def access_changed(self, event: dict[str, Any]) -> None:
        await self.send(PULL_MESSAGE)
        await self.close()

    async def _join_group(self, group_name: str) -> None:
        # The base class leaves `groups` on disconnect.
        self.groups = [*(self.groups or []), group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)

    async def _close_after(self, seconds: float) -> None:
        await asyncio.sleep(seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


@database_sync_to_async
def _authenticate_token(raw_token: str) -> tuple[User, float]:
    """Return the token's user and its expiry in POSIX seconds."""
    authentication = JWTAuthentication()
    token = authentication.get_validated_token(raw_token.encode())
    user = authentication.get_user(token)
    assert isinstance(user, User)
    return user, token["exp"]


@database_sync_to_async
def _list_project_ids(user: User) -> list[UUID]:
    return list(list_member_projects(user=user).values_list("id", flat=True))
