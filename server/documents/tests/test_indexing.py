from unittest.mock import patch

import pytest

from documents.indexing.store import index_document
from documents.tests.factories import build_pdf, create_document, create_indexed_document


def test_indexing_records_page_count(project, lead):
    document = create_indexed_document(project, lead, content=build_pdf(["Wiring"], ["Mounting"]))

    assert (document.index_state, document.page_count) == ("indexed", 2)


@pytest.mark.parametrize(
    ("content", "expected_failure"),
    [
        (build_pdf(["Wiring"], password="secret"), "encrypted"),
        (b"%PDF-1.7 truncated", "corrupt"),
        (build_pdf([]), "no_text"),
        (build_pdf(*[[]] * 2001), "too_many_pages"),
    ],
    ids=["encrypted", "corrupt", "no_text", "too_many_pages"],
)
def test_unindexable_pdf_fails_with_its_reason(project, lead, content, expected_failure):
    document = create_indexed_document(project, lead, content=content)

    assert (document.index_state, document.index_failure) == ("failed", expected_failure)


def test_unexpected_error_does_not_leave_document_pending(project, lead):
    document = create_document(project, lead)

    with patch("documents.indexing.store.extract_pages", side_effect=MemoryError), pytest.raises(MemoryError):
        index_document(document_id=document.id)

    document.refresh_from_db()
    assert document.index_failure == "interrupted"
