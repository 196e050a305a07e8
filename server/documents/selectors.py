from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from django.shortcuts import get_object_or_404

from accounts.models import User
from documents.models import Document, IndexState
from projects.models import Project
from projects.selectors import list_member_projects


def list_documents(*, project: Project) -> QuerySet[Document]:
    return Document.objects.filter(project=project).order_by(Lower("title"), "created_at")


def list_pending_documents() -> QuerySet[Document]:
    return Document.objects.filter(index_state=IndexState.PENDING).order_by("created_at")


def get_member_document(*, user: User, document_id: UUID) -> Document:
    """Raise Http404 unless the document is in one of `user`'s projects."""
    return get_object_or_404(Document.objects, id=document_id, project__in=list_member_projects(user=user))
