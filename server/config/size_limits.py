"""Size limits of request bodies and socket messages.

They are ASGI middleware, because Django stores a whole body before its own middleware runs.
"""

import re
from dataclasses import dataclass
from typing import Any

import orjson
from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope, WebSocketScope

from documents.services import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
MULTIPART_OVERHEAD_BYTES = 16 * KIBIBYTE
MAX_SOCKET_MESSAGE_BYTES = 4 * KIBIBYTE
MESSAGE_TOO_BIG_CLOSE_CODE = 1009


@dataclass(frozen=True)
class BodyLimit:
    path_pattern: str
    max_bytes: int
    message: str


# The first match applies.
BODY_LIMITS = [
    BodyLimit("/api/sync", 2 * MEBIBYTE, "This change is larger than 2 MB."),
    BodyLimit("/api/photos", 15 * MEBIBYTE, "This photo is larger than 15 MB."),
    BodyLimit(
        "/api/documents|/projects/[^/]+/documents/",
        MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        FILE_TOO_LARGE_MESSAGE,
    ),
    BodyLimit(".*", 256 * KIBIBYTE, "This request is larger than 256 KB."),
]


class BodySizeLimitMiddleware:
    """Answers 413 to a Content-Length past the limit, or as soon as a chunked body passes it."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        limit = next(
            limit for limit in BODY_LIMITS if re.fullmatch(limit.path_pattern, scope["path"], re.DOTALL)
        )
        content_length = dict(scope["headers"]).get(b"content-length")
        if content_length and int(content_length) > limit.max_bytes:
            await _send_refusal(scope, send, message=limit.message)
            return
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            event = await receive()
            if event["type"] != "http.request":
                return event
            byte_count += len(event.get("body", b""))
            if byte_count > limit.max_bytes:
                await _send_refusal(scope, send, message=limit.message)
                return {"type": "http.disconnect"}
            if content_length is None and not event.get("more_body"):
                # DRF treats a body without Content-Length as empty. Django reads headers after the body.
                scope["headers"] = [*scope["headers"], (b"content-length", str(byte_count).encode())]
            return event

        await self.application(scope, receive_within_limit, send)


class MessageSizeLimitMiddleware:
    """Closes a socket whose client sends a message of more than MAX_SOCKET_MESSAGE_BYTES."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(
        self, scope: WebSocketScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        async def receive_within_limit() -> ASGIReceiveEvent:
            event = await receive()
            if event["type"] != "websocket.receive":
                return event
            if len(event.get("bytes") or (event.get("text") or "").encode()) <= MAX_SOCKET_MESSAGE_BYTES:
                return event
            await send({"type": "websocket.close", "code": MESSAGE_TOO_BIG_CLOSE_CODE, "reason": None})
            return {"type": "websocket.disconnect", "code": MESSAGE_TOO_BIG_CLOSE_CODE, "reason": None}

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(scope: HTTPScope, send: ASGISendCallable, *, message: str) -> None:
    if scope["path"].startswith("/api/"):
        content_type, body = b"application/json", orjson.dumps({"detail": message})
    else:
        content_type, body = b"text/plain; charset=utf-8", message.encode()
    headers = [(b"content-type", content_type), (b"content-length", str(len(body)).encode())]
    await send({"type": "http.response.start", "status": 413, "headers": headers, "trailers": False})
    await send({"type": "http.response.body", "body": body, "more_body": False})
