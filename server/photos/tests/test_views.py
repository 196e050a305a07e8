import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse

from accounts.tests.factories import create_api_client
from common.tests.responses import read_streamed_body
from photos.tests.factories import build_image_bytes
from projects.models import Project
from sync.tests.requests import pull_changes

PATH_SUFFIXES = ["", "/thumbnail", "/annotated", "/annotated/thumbnail"]


def upload_file(user, photo, content=None):
    file = SimpleUploadedFile("photo.jpg", content or build_image_bytes())
    return create_api_client(user).post("/api/photos", {"id": str(photo.id), "file": file})


def test_upload_returns_a_url_that_serves_the_file(photo, technician, manager):
    remote_url = upload_file(technician, photo).json()["remoteUrl"]

    assert read_streamed_body(create_api_client(manager).get(remote_url)).startswith(b"\xff\xd8")


def test_upload_publishes_the_url_to_other_devices(photo, technician, lead):
    cursor = pull_changes(lead)["cursor"]

    remote_url = upload_file(technician, photo).json()["remoteUrl"]

    assert pull_changes(lead, cursor)["rows"]["photos"][0]["remoteUrl"] == remote_url


def test_second_upload_keeps_the_first_file(uploaded_photo, technician):
    response = upload_file(technician, uploaded_photo, build_image_bytes((10, 10)))

    uploaded_photo.refresh_from_db()
    assert (response.status_code, uploaded_photo.width) == (200, 800)


def test_upload_completes_after_the_project_is_closed(photo, technician):
    Project.objects.update(status="closed")

    assert upload_file(technician, photo).status_code == 200


def test_corrupt_upload_gets_a_message(photo, technician):
    response = upload_file(technician, photo, b"not an image")

    assert (response.status_code, "damaged" in response.json()["detail"]) == (400, True)


def test_only_the_photographer_uploads(photo, lead):
    assert upload_file(lead, photo).status_code == 403


@pytest.mark.parametrize("suffix", PATH_SUFFIXES)
def test_non_member_cannot_read_a_photo(uploaded_photo, non_member, suffix):
    assert create_api_client(non_member).get(f"/api/photos/{uploaded_photo.id}{suffix}").status_code == 404


@pytest.mark.parametrize("suffix", PATH_SUFFIXES)
def test_reading_a_photo_needs_a_session(uploaded_photo, client, suffix):
    assert client.get(f"/api/photos/{uploaded_photo.id}{suffix}").status_code == 401


@pytest.mark.parametrize("suffix", PATH_SUFFIXES)
def test_photo_without_a_file_is_not_found(photo, lead, suffix):
    assert create_api_client(lead).get(f"/api/photos/{photo.id}{suffix}").status_code == 404


def test_portal_session_reads_the_annotated_image(uploaded_photo, manager, client):
    client.force_login(manager)

    response = client.get(reverse("photos:annotated-thumbnail", args=[uploaded_photo.id]))

    assert response["Content-Type"] == "image/jpeg"


def test_unchanged_annotated_image_is_not_sent_again(uploaded_photo, manager):
    client = create_api_client(manager)
    url = reverse("photos:annotated", args=[uploaded_photo.id])

    assert client.get(url, headers={"If-None-Match": client.get(url)["ETag"]}).status_code == 304
