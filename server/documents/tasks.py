from uuid import UUID

from celery import shared_task

from documents.indexing.store import index_document

SOFT_TIME_LIMIT_SECONDS = 600


# acks_late: the broker redelivers the task if the worker shuts down while it runs.
@shared_task(acks_late=True, soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=SOFT_TIME_LIMIT_SECONDS + 60)
def index_document_task(document_id: str) -> None:
    index_document(document_id=UUID(document_id))
