"""Builds and removes a document's index."""

from collections import Counter
from dataclasses import asdict
from uuid import UUID

from django.db import transaction

from documents.indexing.extraction import UnindexablePdfError, extract_pages
from documents.indexing.layout import Row, build_rows
from documents.indexing.passages import build_passages, get_cover_lines
from documents.indexing.running_text import remove_running_text
from documents.indexing.terms import extract_index_terms
from documents.models import Document, DocumentPage, DocumentTerm, IndexFailure, IndexState, Passage
from documents.selectors import list_pending_documents
from jobs.claims import claim_job
from projects.changes import open_system_change

BATCH_SIZE = 2000


def index_document(*, document_id: UUID) -> None:
    """Index a pending document, or record why it cannot be indexed. Do nothing if another worker has it."""
    with claim_job(list_pending_documents(), document_id) as document:
        if document is None:
            return
        if document.has_exceeded_attempts:
            _save_result(document, failure=IndexFailure.INTERRUPTED)
            return
        try:
            page_count = _write_index(document)
        except UnindexablePdfError as error:
            _save_result(document, failure=error.failure, page_count=error.page_count)
        except Exception:
            _save_result(document, failure=IndexFailure.INTERRUPTED)
            raise
        else:
            _save_result(document, failure=None, page_count=page_count)


def delete_index(document: Document) -> None:
    for model in (DocumentPage, Passage, DocumentTerm):
        model.objects.filter(document=document).delete()


def _write_index(document: Document) -> int:
    """Return the page count. Runs without the project's lock, since readers ignore pending documents."""
    with document.file.open("rb") as file:
        page_contents = extract_pages(file.read())
    running_text = remove_running_text(page_contents)
    pages = [build_rows(page_content) for page_content in page_contents]
    with transaction.atomic():
        delete_index(document)
        DocumentPage.objects.bulk_create(
            DocumentPage(document=document, number=number, text="\n".join(row.text for row in rows))
            for number, rows in enumerate(pages, start=1)
        )
        _write_passages(document, pages, cover_text=[*running_text, *get_cover_lines(pages[0])])
    return len(pages)


def _write_passages(document: Document, pages: list[list[Row]], *, cover_text: list[str]) -> None:
    passages = []
    passage_counts: Counter[str] = Counter()
    for passage in build_passages(pages):
        terms = extract_index_terms(*passage.headings, *passage.lines)
        passage_counts.update(terms)
        # Terms hold no spaces, quotes or colons, so this is a valid tsvector literal.
        passages.append(Passage(document=document, search_vector=" ".join(terms), **asdict(passage)))
    Passage.objects.bulk_create(passages, batch_size=BATCH_SIZE)
    cover_terms = extract_index_terms(*cover_text)
    DocumentTerm.objects.bulk_create(
        (
            DocumentTerm(
                project_id=document.project_id,
                document=document,
                term=term,
                passage_count=passage_counts[term],
                is_on_cover=term in cover_terms,
            )
            for term in cover_terms.union(passage_counts)
        ),
        batch_size=BATCH_SIZE,
    )


def _save_result(document: Document, *, failure: IndexFailure | None, page_count: int = 0) -> None:
    with open_system_change(project_id=document.project_id) as change:
        # The document may have been renamed or deleted while it was indexed.
        current_document = Document.objects.filter(id=document.id).first()
        if current_document is None:
            delete_index(document)
            return
        current_document.index_state = IndexState.FAILED if failure else IndexState.INDEXED
        current_document.index_failure = failure
        current_document.page_count = page_count
        change.save(current_document)
