from io import BytesIO

import factory
from django.utils import timezone
from PIL import Image

from photos.models import Photo
from photos.services import store_photo_file
from projects.tests.factories import ProjectRecordFactory

RED_ARROW = {"shape": "arrow", "color": "red", "x1": 0.1, "y1": 0.5, "x2": 0.9, "y2": 0.5}


class PhotoFactory(ProjectRecordFactory):
    class Meta:
        model = Photo

    taken_at = factory.LazyFunction(timezone.now)


def build_image_bytes(size=(800, 600), image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, "gray").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_uploaded_photo(**fields):
    photo = PhotoFactory(**fields)
    store_photo_file(user=photo.taken_by, photo_id=photo.id, file=BytesIO(build_image_bytes()))
    photo.refresh_from_db()
    return photo
