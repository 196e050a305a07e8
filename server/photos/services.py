from datetime import datetime
from typing import IO
from uuid import UUID, uuid4

from django.core.exceptions import PermissionDenied
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from accounts.models import User
from checkout.models import ChecklistResponse, Controller
from checkout.services.responses import require_unlocked_checklist
from photos.images import normalize_image
from photos.marks import Mark
from photos.models import Photo, PhotoOwnerType
from photos.selectors import get_member_photo
from projects.changes import MemberChange, open_member_change, set_newer_fields
from projects.permissions import Action
from punch.models import PunchItem


def create_photo(
    change: MemberChange,
    *,
    photo_id: UUID,
    owner_type: str,
    owner_id: UUID,
    taken_at: datetime,
    marks: list[Mark],
) -> None:
    """Create the row. The limit of 10 per owner applies at capture, so that a merge loses no photo."""
    _require_editable_owner(change, owner_type=owner_type, owner_id=owner_id)
    change.save(
        Photo(
            id=photo_id,
            project=change.project,
            owner_type=owner_type,
            owner_id=owner_id,
            marks=marks,
            taken_by=change.user,
            taken_at=taken_at,
        )
    )


def set_photo_marks(change: MemberChange, *, photo_id: UUID, marks: list[Mark], changed_at: datetime) -> None:
    photo = change.get_record(Photo, photo_id)
    _require_editable_owner(change, owner_type=photo.owner_type, owner_id=photo.owner_id)
    set_newer_fields(photo, {"marks": marks}, changed_at=changed_at)
    change.save(photo)


def delete_photo(change: MemberChange, *, photo_id: UUID) -> None:
    """Delete the row and its files. Do nothing if the photo is already deleted."""
    photo = Photo.objects.filter(project=change.project, id=photo_id).first()
    if photo is None:
        return
    _require_editable_owner(change, owner_type=photo.owner_type, owner_id=photo.owner_id)
    change.delete_many([photo])
    file_names = [file.name for file in (photo.file, photo.thumbnail) if file.name]
    transaction.on_commit(lambda: _delete_files(file_names), robust=True)


def store_photo_file(*, user: User, photo_id: UUID, file: IO[bytes]) -> None:
    """Store the file of an existing row. The first upload wins, so a resend changes nothing.

    The row's operation passed the role and status checks, so its file is accepted even if the install has
    since been submitted or the project closed.
    """
    photo = get_member_photo(user=user, photo_id=photo_id)
    if photo.taken_by_id != user.id:
        raise PermissionDenied("Only the person who took this photo can upload it.")
    if photo.file:
        return
    # Decoding and storage are slow, so they happen before the project is locked.
    image = normalize_image(file)
    base_name = f"photos/{photo.project_id}/{uuid4()}"
    file_names = [f"{base_name}.jpg", f"{base_name}-thumbnail.jpg"]
    is_attached = False
    try:
        file_name = default_storage.save(file_names[0], ContentFile(image.content))
        thumbnail_name = default_storage.save(file_names[1], ContentFile(image.thumbnail_content))
        with open_member_change(project_id=photo.project_id, user=user) as change:
            photo = change.get_record(Photo, photo_id)
            if photo.file:
                return
            photo.file.name, photo.thumbnail.name = file_name, thumbnail_name
            photo.width, photo.height = image.width, image.height
            change.save(photo)
        is_attached = True
    finally:
        if not is_attached:
            _delete_files(file_names)


def _delete_files(file_names: list[str]) -> None:
    for file_name in file_names:
        default_storage.delete(file_name)


def _require_editable_owner(change: MemberChange, *, owner_type: str, owner_id: UUID) -> None:
    if owner_type == PhotoOwnerType.PUNCH:
        change.require(Action.EDIT_PUNCH_ITEM)
        change.get_record(PunchItem, owner_id)
        return
    change.require(Action.RECORD_CHECKOUT)
    if owner_type == PhotoOwnerType.CONTROLLER:
        change.get_record(Controller, owner_id)
        return
    require_unlocked_checklist(change.get_record(ChecklistResponse, owner_id).controller)
