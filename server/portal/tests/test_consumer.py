import pytest
from channels.db import database_sync_to_async
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator

from checkout.tests.factories import ControllerFactory
from portal.routing import websocket_urlpatterns
from portal.tests.requests import create_browser, post_form
from projects.models import ProjectMember

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(path, user, origin="http://testserver"):
        """Return None if the handshake is refused."""
        headers = [(b"origin", origin.encode())]
        if user:
            browser = await database_sync_to_async(create_browser)(user)
            headers.append((b"cookie", f"sessionid={browser.cookies['sessionid'].value}".encode()))
        socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), path, headers)
        sockets.append(socket)
        is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
        return socket if is_connected else None

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize("path", ["/live", "/projects/{id}/live"])
async def test_member_receives_the_new_version(open_socket, project, manager, path):
    socket = await open_socket(path.format(id=project.id), manager)
    await socket.receive_json_from(TIMEOUT_SECONDS)

    controller = await database_sync_to_async(ControllerFactory)(project=project)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"version": controller.version}


async def test_anonymous_user_is_refused(open_socket, project):
    assert await open_socket(f"/projects/{project.id}/live", None) is None


async def test_non_member_is_refused(open_socket, project, non_member):
    assert await open_socket(f"/projects/{project.id}/live", non_member) is None


async def test_other_origin_is_refused(open_socket, project, manager):
    assert await open_socket(f"/projects/{project.id}/live", manager, origin="https://other.example") is None


async def test_removed_member_is_disconnected(open_socket, project, lead, manager):
    socket = await open_socket(f"/projects/{project.id}/live", manager)
    await socket.receive_json_from(TIMEOUT_SECONDS)

    member = await ProjectMember.objects.aget(user=manager)
    await database_sync_to_async(post_form)(lead, "remove-member", project, member)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"version": 0}
    assert (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.close"
