"""Builds and removes a document's index."""

from uuid import UUID

from django.db import transaction

from documents.indexing.extraction import UnindexablePdfError, extract_pages
from documents.indexing.layout import build_rows, remove_running_text
from documents.models import Document, DocumentPage, IndexFailure, IndexState
from projects.changes import open_system_change


def index_document(*, document_id: UUID) -> None:
    """Index a pending document, or record why it cannot be indexed."""
    document = Document.objects.filter(id=document_id, index_state=IndexState.PENDING).first()
    if document is None:
        return
    try:
        page_count = _write_index(document)
    except UnindexablePdfError as error:
        record_index_failure(document, error.failure, page_count=error.page_count)
    except Exception:
        record_index_failure(document, IndexFailure.INTERRUPTED)
        raise
    else:
        _record_index_state(document, IndexState.INDEXED, failure=None, page_count=page_count)


def record_index_failure(document: Document, failure: IndexFailure, *, page_count: int = 0) -> None:
    _record_index_state(document, IndexState.FAILED, failure=failure, page_count=page_count)


def delete_index(document: Document) -> None:
    DocumentPage.objects.filter(document=document).delete()


def _write_index(document: Document) -> int:
    """Return the page count. Runs without the project's lock, since readers ignore pending documents."""
    with document.file.open("rb") as file:
        pages = [build_rows(page) for page in remove_running_text(extract_pages(file.read()))]
    with transaction.atomic():
        delete_index(document)
        DocumentPage.objects.bulk_create(
            DocumentPage(document=document, number=number, text="\n".join(row.text for row in rows))
            for number, rows in enumerate(pages, start=1)
        )
    return len(pages)


def _record_index_state(
    document: Document, state: IndexState, *, failure: IndexFailure | None, page_count: int
) -> None:
    with open_system_change(project_id=document.project_id) as change:
        # The document may have been renamed or deleted while it was indexed.
        current_document = Document.objects.filter(id=document.id).first()
        if current_document is None:
            delete_index(document)
            return
        current_document.index_state = state
        current_document.index_failure = failure
        current_document.page_count = page_count
        change.save(current_document)
