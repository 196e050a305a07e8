import pytest
from django.core.files.base import ContentFile
from django.http import Http404

from common.files import CHUNK_BYTES, stream_stored_file
from common.tests.responses import read_streamed_body
from photos.models import Photo


def store_file(content):
    stored_file = Photo().file
    stored_file.save("photo.jpg", ContentFile(content), save=False)
    return stored_file


def stream_photo(stored_file):
    return stream_stored_file(stored_file, content_type="image/jpeg", filename="photo.jpg")


def test_streams_a_file_longer_than_one_chunk():
    content = b"x" * (CHUNK_BYTES + 1)

    assert read_streamed_body(stream_photo(store_file(content))) == content


def test_response_is_asynchronous_so_that_asgi_does_not_buffer_it():
    assert stream_photo(store_file(b"content")).is_async


def test_file_missing_from_storage_is_not_found():
    stored_file = store_file(b"content")
    stored_file.storage.delete(stored_file.name)

    with pytest.raises(Http404):
        stream_photo(stored_file)
