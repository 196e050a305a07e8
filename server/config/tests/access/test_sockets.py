"""Who may open each socket, and who hears that a project changed."""

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.tests.factories import UserFactory
from checkout.tests.factories import ControllerFactory
from config.routing import create_router, websocket_urlpatterns
from config.size_limits import MAX_SOCKET_MESSAGE_BYTES, MESSAGE_TOO_BIG_CLOSE_CODE
from config.tests.access.records import ACCOUNTS, MEMBERS
from portal.tests.requests import create_browser

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
DEVICE_ROUTE = "api/live"
PROJECT_ROUTE = "projects/<uuid:project_id>/live"
ALLOWED_ACTORS = {DEVICE_ROUTE: ACCOUNTS, "live": ACCOUNTS, PROJECT_ROUTE: MEMBERS}


@pytest.fixture
async def open_socket(project):
    sockets = []

    async def connect_socket(route, actor):
        """Return the socket after its first message, or None if it is refused."""
        cookies = actor.browser.cookies.output(attrs=[], header="", sep=";")
        headers = [(b"origin", b"http://testserver"), (b"cookie", cookies.encode())]
        path = "/" + route.replace("<uuid:project_id>", str(project.id))
        socket = WebsocketCommunicator(create_router(http_application=None), path, headers)
        sockets.append(socket)
        is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
        if not is_connected:
            return None
        if route == DEVICE_ROUTE:
            await socket.send_to(actor.access_token)
        return socket if await receive_event_type(socket) == "websocket.send" else None

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def receive_event_type(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["type"]


@database_sync_to_async
def deactivate_in_admin(user):
    browser = create_browser(UserFactory(is_staff=True, is_superuser=True))
    browser.post(f"/admin/accounts/user/{user.id}/change/", {"email": user.email, "display_name": "Left"})


def test_every_socket_is_listed():
    assert {str(pattern.pattern) for pattern in websocket_urlpatterns} == set(ALLOWED_ACTORS)


@pytest.mark.parametrize("route", ALLOWED_ACTORS)
async def test_only_members_hear_of_a_change(open_socket, actors, project, route):
    sockets = {name: socket for name, actor in actors.items() if (socket := await open_socket(route, actor))}
    assert set(sockets) == ALLOWED_ACTORS[route]

    await database_sync_to_async(ControllerFactory)(project=project)

    for name in MEMBERS:
        assert await receive_event_type(sockets[name]) == "websocket.send"
    for name in sockets.keys() - MEMBERS:
        assert await sockets[name].receive_nothing()


@pytest.mark.parametrize("route", [DEVICE_ROUTE, PROJECT_ROUTE])
async def test_deactivation_closes_an_open_socket(open_socket, actors, route):
    socket = await open_socket(route, actors["technician"])

    await deactivate_in_admin(actors["technician"].user)

    # At most two messages, which carry no data, come first: for the membership's row and for the user.
    for _ in range(3):
        if (event_type := await receive_event_type(socket)) == "websocket.close":
            break
    assert event_type == "websocket.close"


async def test_oversized_message_closes_the_socket(open_socket, actors):
    socket = await open_socket(DEVICE_ROUTE, actors["lead"])

    await socket.send_to("x" * (MAX_SOCKET_MESSAGE_BYTES + 1))

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == MESSAGE_TOO_BIG_CLOSE_CODE
