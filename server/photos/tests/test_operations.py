from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from checkout.models import ChecklistItemTemplate, ChecklistResponse, ChecklistTemplate
from checkout.tests.factories import ControllerFactory
from photos.models import Photo
from photos.tests.factories import RED_ARROW
from sync.tests.requests import build_operation, pull_changes, push_operations


def build_create(owner, owner_type="controller"):
    return build_operation(
        "photos.create", owner.project_id, {"ownerType": owner_type, "ownerId": str(owner.id)}
    )


def create_response(controller, user):
    project = controller.project
    template = ChecklistTemplate.objects.create(project=project, name="Install")
    item = ChecklistItemTemplate.objects.create(
        project=project, template=template, order=0, label="Wiring", type="photo"
    )
    return ChecklistResponse.objects.create(
        project=project,
        controller=controller,
        item_template=item,
        answered_by=user,
        answered_at=timezone.now(),
    )


def test_row_is_pulled_before_its_file_is_uploaded(controller, technician, lead):
    push_operations(technician, build_create(controller))

    [row] = pull_changes(lead)["rows"]["photos"]
    assert (row["ownerId"], row["remoteUrl"]) == (str(controller.id), None)


def test_merge_keeps_more_than_ten_photos(controller, technician):
    push_operations(technician, *[build_create(controller) for _ in range(11)])

    assert Photo.objects.count() == 11


def test_manager_cannot_add_a_photo(controller, manager):
    [result] = push_operations(manager, build_create(controller))

    assert "role" in result["error"]


def test_owner_must_exist(project, technician):
    operation = build_operation("photos.create", project.id, {"ownerType": "punch", "ownerId": str(uuid4())})

    [result] = push_operations(technician, operation)

    assert "no longer in the project" in result["error"]


@pytest.mark.parametrize(
    ("install_status", "outcome"),
    [("in_progress", "applied"), ("submitted", "rejected"), ("approved", "rejected")],
)
def test_checklist_photos_are_locked_with_their_answers(project, technician, install_status, outcome):
    response = create_response(ControllerFactory(project=project, install_status=install_status), technician)

    [result] = push_operations(technician, build_create(response, "checklist"))

    assert result["outcome"] == outcome


def test_marks_reach_other_devices(photo, technician, lead):
    push_operations(
        technician,
        build_operation("photos.update", photo.project_id, {"marks": [RED_ARROW]}, record_id=photo.id),
    )

    assert pull_changes(lead)["rows"]["photos"][0]["marks"] == [RED_ARROW]


def test_mark_outside_the_image_is_rejected(photo, technician):
    payload = {"marks": [{**RED_ARROW, "x2": 1.5}]}

    [result] = push_operations(
        technician, build_operation("photos.update", photo.project_id, payload, record_id=photo.id)
    )

    assert result["outcome"] == "rejected"


def test_delete_removes_the_stored_file(uploaded_photo, technician, django_capture_on_commit_callbacks):
    operation = build_operation("photos.delete", uploaded_photo.project_id, {}, record_id=uploaded_photo.id)

    with django_capture_on_commit_callbacks(execute=True):
        push_operations(technician, operation)

    assert not default_storage.exists(uploaded_photo.file.name)
