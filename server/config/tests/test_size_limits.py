import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.core.asgi import get_asgi_application

from accounts.tests.factories import create_api_client
from config.routing import create_router
from config.size_limits import KIBIBYTE, MEBIBYTE

TIMEOUT_SECONDS = 20


async def post_chunks(path, chunks, *, content_length=None, is_complete=True):
    """Return the response's status and body."""
    headers = [(b"host", b"testserver"), (b"content-type", b"application/json")]
    if content_length is not None:
        headers.append((b"content-length", str(content_length).encode()))
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b"", "headers": headers}
    request = ApplicationCommunicator(
        create_router(get_asgi_application()), {**scope, "client": ("127.0.0.1", 0)}
    )
    for chunk in chunks:
        await request.send_input({"type": "http.request", "body": chunk, "more_body": True})
    if is_complete:
        await request.send_input({"type": "http.request"})
    start = await request.receive_output(TIMEOUT_SECONDS)
    body = await request.receive_output(TIMEOUT_SECONDS)
    await request.wait(TIMEOUT_SECONDS)
    return start["status"], body["body"]


@pytest.mark.parametrize(
    ("path", "content_length", "expected_text"),
    [
        ("/api/sync", 2 * MEBIBYTE + 1, b"2 MB"),
        ("/api/photos", 15 * MEBIBYTE + 1, b"15 MB"),
        ("/api/documents", 101 * MEBIBYTE, b"100 MB"),
        ("/projects/5f0c1c9e-3a52-4c0b-9a41-0d6f2f6f7a01/documents/", 101 * MEBIBYTE, b"100 MB"),
        ("/api/assistant", 256 * KIBIBYTE + 1, b"256 KB"),
        ("/accounts/login/", 256 * KIBIBYTE + 1, b"256 KB"),
    ],
)
async def test_declared_length_is_refused_before_the_body_arrives(path, content_length, expected_text):
    status, body = await post_chunks(path, [], content_length=content_length, is_complete=False)

    assert (status, expected_text in body) == (413, True)


async def test_chunked_body_is_refused_as_it_passes_the_limit():
    status, _ = await post_chunks("/api/sync", [b"x" * MEBIBYTE] * 2 + [b"x"], is_complete=False)

    assert status == 413


@pytest.mark.django_db(transaction=True)
async def test_chunked_body_within_the_limit_is_parsed():
    _, body = await post_chunks("/api/session/refresh", [b'{"refreshToken":', b'""}'])

    assert json.loads(body) == {"detail": "refreshToken: This field may not be blank."}


@pytest.mark.parametrize(
    "kind", ["[" * 1000 + "]" * 1000, "[" * 100_000, '"\\ud83d"'], ids=["nested", "unclosed", "surrogate"]
)
def test_unusable_json_gets_400(lead, kind):
    response = create_api_client(lead).post(
        "/api/reports", f'{{"kind":{kind}}}', content_type="application/json"
    )

    assert response.status_code == 400
