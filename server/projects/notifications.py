"""Tells open sockets to pull. Messages carry no data, so a lost one only delays an update."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from redis import RedisError

logger = logging.getLogger(__name__)

# The request that made the change waits for the send, so an unresponsive Redis must not hold it long.
SEND_TIMEOUT_SECONDS = 1


def get_project_group_name(project_id: UUID) -> str:
    return f"project.{project_id}"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_project_changed(project_id: UUID) -> None:
    async_to_sync(_send_to_group)(get_project_group_name(project_id), message_type="project.changed")


def notify_access_changed(user_id: UUID) -> None:
    async_to_sync(_send_to_group)(get_user_group_name(user_id), message_type="access.changed")


async def _send_to_group(group_name: str, *, message_type: str) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, {"type": message_type})
    except (RedisError, TimeoutError) as error:
        logger.warning("Could not send %s to group %s: %r", message_type, group_name, error)
