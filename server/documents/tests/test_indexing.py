from unittest.mock import patch

import pytest
from django.utils import timezone

from documents.indexing.store import index_document
from documents.models import Document
from documents.services import restart_indexing
from documents.tasks import schedule_indexing_task
from documents.tests.factories import build_pdf, create_document, create_indexed_document
from jobs.dispatch import REDISPATCH_INTERVAL
from jobs.models import MAX_ATTEMPT_COUNT
from projects.changes import open_member_change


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


def test_document_of_a_killed_worker_is_dispatched_again(project, lead, send_task):
    document = create_document(project, lead)
    Document.objects.update(dispatched_at=timezone.now() - REDISPATCH_INTERVAL, attempt_count=1)

    schedule_indexing_task()

    assert send_task.call_args.kwargs["args"] == [str(document.id)]


def test_indexed_document_is_not_dispatched(project, lead, send_task):
    create_indexed_document(project, lead)

    schedule_indexing_task()

    send_task.assert_not_called()


def test_repeatedly_interrupted_document_fails(project, lead):
    document = create_document(project, lead)
    Document.objects.update(attempt_count=MAX_ATTEMPT_COUNT)

    index_document(document_id=document.id)

    assert Document.objects.get().index_failure == "interrupted"


def test_restart_gives_an_interrupted_document_new_attempts(project, lead):
    document = create_document(project, lead)
    Document.objects.update(index_state="failed", attempt_count=MAX_ATTEMPT_COUNT + 1)

    with open_member_change(project_id=project.id, user=lead) as change:
        restart_indexing(change, document_id=document.id)
    index_document(document_id=document.id)

    assert Document.objects.get().index_state == "indexed"
