from django.urls import path

from photos.images import THUMBNAIL_EDGE
from photos.views import AnnotatedPhotoView, PhotoFileView, PhotoThumbnailView, UploadPhotoView

app_name = "photos"

urlpatterns = [
    path("photos", UploadPhotoView.as_view()),
    path("photos/<uuid:photo_id>", PhotoFileView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", PhotoThumbnailView.as_view()),
    path("photos/<uuid:photo_id>/annotated", AnnotatedPhotoView.as_view(), name="annotated"),
    path(
        "photos/<uuid:photo_id>/annotated/thumbnail",
        AnnotatedPhotoView.as_view(max_edge=THUMBNAIL_EDGE),
        name="annotated-thumbnail",
    ),
]
