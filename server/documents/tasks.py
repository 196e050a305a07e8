from uuid import UUID

from celery import shared_task

from documents.indexing.store import index_document
from documents.models import Document
from documents.selectors import list_pending_documents
from jobs.dispatch import dispatch_due_jobs

INDEXING_TIMEOUT_SECONDS = 10 * 60


@shared_task(
    name=Document.task_name,
    soft_time_limit=INDEXING_TIMEOUT_SECONDS,
    time_limit=INDEXING_TIMEOUT_SECONDS + 60,
)
def index_document_task(document_id: str) -> None:
    index_document(document_id=UUID(document_id))


@shared_task(name="documents.schedule")
def schedule_indexing_task() -> None:
    dispatch_due_jobs(list_pending_documents())
