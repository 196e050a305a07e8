from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.db.models.fields.files import FieldFile
from django.http import Http404, StreamingHttpResponse
from django.utils.http import content_disposition_header

CHUNK_BYTES = 256 * 1024


def stream_stored_file(
    stored_file: FieldFile, *, content_type: str, filename: str, as_attachment: bool = False
) -> StreamingHttpResponse:
    """Return a response that reads `stored_file` in chunks. The caller checks membership.

    Under ASGI, FileResponse reads the whole file into memory, because its iterator is synchronous.
    """
    if not stored_file.name:
        raise Http404("This file has not been uploaded.")
    try:
        opened_file = stored_file.storage.open(stored_file.name)
    except FileNotFoundError:
        raise Http404("This file is missing from storage.") from None
    return StreamingHttpResponse(
        _read_chunks(opened_file),
        content_type=content_type,
        headers={
            "Cache-Control": "private",
            "Content-Disposition": content_disposition_header(as_attachment, filename),
            "Content-Length": opened_file.size,
        },
    )


async def _read_chunks(opened_file: File[bytes]) -> AsyncIterator[bytes]:
    read_chunk = sync_to_async(opened_file.read, thread_sensitive=False)
    with opened_file:
        while chunk := await read_chunk(CHUNK_BYTES):
            yield chunk
