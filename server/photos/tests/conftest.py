import pytest

from checkout.tests.factories import ControllerFactory
from photos.tests.factories import PhotoFactory, create_uploaded_photo


@pytest.fixture
def controller(project):
    return ControllerFactory(project=project)


@pytest.fixture
def photo_fields(controller, technician):
    return {
        "project": controller.project,
        "owner_type": "controller",
        "owner_id": controller.id,
        "taken_by": technician,
    }


@pytest.fixture
def photo(photo_fields):
    return PhotoFactory(**photo_fields)


@pytest.fixture
def uploaded_photo(photo_fields):
    return create_uploaded_photo(**photo_fields)
