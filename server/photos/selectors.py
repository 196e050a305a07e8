from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.http import Http404

from accounts.models import User
from photos.models import Photo
from projects.selectors import list_member_projects


def get_member_photo(*, user: User, photo_id: UUID) -> Photo:
    photo = Photo.objects.filter(project__in=list_member_projects(user=user), id=photo_id).first()
    if photo is None:
        raise Http404("This photo isn't in any of your projects.")
    return photo


def group_photos_by_owner(
    *, project_id: UUID, owner_ids: Iterable[UUID] | None = None
) -> dict[UUID, list[Photo]]:
    """Return photos by owner ID, oldest first, including those whose file is not uploaded yet."""
    photos = Photo.objects.filter(project_id=project_id).order_by("taken_at", "id")
    if owner_ids is not None:
        photos = photos.filter(owner_id__in=owner_ids)
    photos_by_owner = defaultdict(list)
    for photo in photos:
        photos_by_owner[photo.owner_id].append(photo)
    return dict(photos_by_owner)
