import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.services import create_session
from checkout.tests.factories import ControllerFactory
from projects.tests.factories import remove_user
from sync.consumers import UNAUTHORIZED_CLOSE_CODE, LiveConsumer

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(LiveConsumer.as_asgi(), "/api/live")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(socket, user):
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_to(create_session(user=user).access_token)
    assert await socket.receive_from(TIMEOUT_SECONDS) == "pull"


async def test_invalid_token_closes_the_socket(socket):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to("not a token")

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == UNAUTHORIZED_CLOSE_CODE


async def test_socket_without_a_token_is_closed(socket, monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    await socket.connect(TIMEOUT_SECONDS)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == UNAUTHORIZED_CLOSE_CODE


async def test_member_is_told_to_pull_after_a_change(socket, project, technician):
    await authenticate_socket(socket, technician)

    await sync_to_async(ControllerFactory)(project=project)

    assert await socket.receive_from(TIMEOUT_SECONDS) == "pull"


async def test_non_member_is_told_nothing(socket, project, non_member):
    await authenticate_socket(socket, non_member)

    await sync_to_async(ControllerFactory)(project=project)

    assert await socket.receive_nothing(0.3)


async def test_removal_closes_the_socket(socket, project, technician):
    await authenticate_socket(socket, technician)

    await sync_to_async(remove_user)(project, technician)

    message = await socket.receive_output(TIMEOUT_SECONDS)
    while message.get("text") == "pull":
        message = await socket.receive_output(TIMEOUT_SECONDS)
    assert message["type"] == "websocket.close"
