from datetime import datetime
from functools import partial
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction

from accounts.models import User
from common.rate_limits import consume_rate_limit
from documents.indexing.store import delete_index
from documents.models import MAX_FILE_MEGABYTES, MAX_TITLE_LENGTH, Document, IndexState
from jobs.dispatch import dispatch_job
from projects.changes import MemberChange, open_member_change, set_newer_fields
from projects.permissions import Action

MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = f"This file is larger than {MAX_FILE_MEGABYTES} MB. Split or compress it."
# PDF readers accept the signature anywhere in the first 1,024 bytes.
SIGNATURE_SEARCH_BYTES = 1024


def upload_document(*, project_id: UUID, user: User, title: str, file: File[bytes]) -> Document:
    """Store `file` and queue its indexing. Opens its own changes, so the copy runs without the lock."""
    with open_member_change(project_id=project_id, user=user) as change:
        change.require(Action.MANAGE_DOCUMENTS)
    consume_rate_limit("document_indexing", key=user.id)
    _validate_pdf_file(file)
    document = Document(
        project_id=project_id, title=_clean_title(title), byte_count=file.size, uploaded_by=user
    )
    document.file.save(f"documents/{project_id}/{document.id}.pdf", file, save=False)
    try:
        with open_member_change(project_id=project_id, user=user) as change:
            change.require(Action.MANAGE_DOCUMENTS)
            change.save(document)
    except Exception:
        document.file.delete(save=False)
        raise
    transaction.on_commit(partial(dispatch_job, document))
    return document


def rename_document(change: MemberChange, *, document_id: UUID, title: str, changed_at: datetime) -> None:
    change.require(Action.MANAGE_DOCUMENTS)
    document = change.get_record(Document, document_id)
    set_newer_fields(document, {"title": _clean_title(title)}, changed_at=changed_at)
    change.save(document)


def restart_indexing(change: MemberChange, *, document_id: UUID) -> None:
    change.require(Action.MANAGE_DOCUMENTS)
    document = change.get_record(Document, document_id)
    consume_rate_limit("document_indexing", key=change.user.id)
    document.index_state = IndexState.PENDING
    document.index_failure = None
    document.reset_attempts()
    change.save(document)
    transaction.on_commit(partial(dispatch_job, document))


def delete_document(change: MemberChange, *, document_id: UUID) -> None:
    """Delete the document, its file and its index. Deleting it again does nothing."""
    change.require(Action.MANAGE_DOCUMENTS)
    document = Document.objects.filter(project=change.project, id=document_id).first()
    if document is None:
        return
    change.delete_many([document])
    delete_index(document)
    transaction.on_commit(partial(document.file.delete, save=False))


def _clean_title(title: str) -> str:
    cleaned_title = " ".join(title.split())
    if not 1 <= len(cleaned_title) <= MAX_TITLE_LENGTH:
        raise ValidationError(f"Enter a title of 1 to {MAX_TITLE_LENGTH} characters.")
    return cleaned_title


def _validate_pdf_file(file: File[bytes]) -> None:
    if file.size > MAX_FILE_BYTES:
        raise ValidationError(FILE_TOO_LARGE_MESSAGE)
    if b"%PDF-" not in file.read(SIGNATURE_SEARCH_BYTES):
        raise ValidationError("This file isn't a PDF. Choose a PDF file.")
    file.seek(0)
