from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.models import User
from projects.notifications import get_project_group_name, get_user_group_name
from projects.selectors import list_member_projects


class PortalConsumer(AsyncJsonWebsocketConsumer):
    """Sends the version of one project, or the sum of all the user's, on connect and after each change.

    A page refreshes when that differs from the version it was rendered at. Nothing else is sent.
    """

    user: User
    project_id: UUID | None
    project_ids: set[UUID]

    async def connect(self) -> None:
        user = self.scope["user"]
        if not isinstance(user, User):
            await self.close()
            return
        self.user = user
        self.project_id = self.scope["url_route"]["kwargs"].get("project_id")
        self.project_ids = set(await self.get_project_versions())
        if self.project_id and not self.project_ids:
            await self.close()
            return
        # The base class leaves `groups` on disconnect.
        self.groups = [get_user_group_name(user.id), *map(get_project_group_name, self.project_ids)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.accept()
        await self.send_version()

    async def project_changed(self, event: dict[str, Any]) -> None:
        await self.send_version()

    async def access_changed(self, event: dict[str, Any]) -> None:
        await self.send_version()

    async def send_version(self) -> None:
        """Close if the readable projects changed. The page then connects again, if it still may."""
        versions = await self.get_project_versions()
        await self.send_json({"version": sum(versions.values())})
        if set(versions) != self.project_ids:
            await self.close()

    @database_sync_to_async
    def get_project_versions(self) -> dict[UUID, int]:
        if not User.objects.filter(id=self.user.id, is_active=True).exists():
            return {}
        projects = list_member_projects(user=self.user)
        if self.project_id:
            projects = projects.filter(id=self.project_id)
        return dict(projects.values_list("id", "latest_version"))
