from pathlib import PurePath
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_POST

from documents.models import MAX_TITLE_LENGTH
from documents.selectors import list_documents
from documents.services import delete_document, restart_indexing, upload_document
from portal.forms.project import DocumentForm
from portal.views.base import (
    PAGE_SIZE,
    get_submitted_data,
    open_button_change,
    redirect_to_page,
    render_project_page,
    require_membership,
)
from projects.models import ProjectMember


@require_membership
def manage_documents(request: HttpRequest, member: ProjectMember) -> HttpResponse:
    form = DocumentForm(get_submitted_data(request), request.FILES or None)
    if form.is_valid():
        file = form.cleaned_data["file"]
        title = form.cleaned_data["title"] or PurePath(file.name).stem[:MAX_TITLE_LENGTH]
        try:
            document = upload_document(project_id=member.project_id, user=member.user, title=title, file=file)
        except ValidationError as error:
            form.add_error("file", error)
        else:
            messages.success(request, f"Uploaded {document.title}.")
            return redirect_to_page(member, "documents")
    documents = Paginator(list_documents(project=member.project).select_related("uploaded_by"), PAGE_SIZE)
    return render_project_page(
        request, member, "documents", form=form, page=documents.get_page(request.GET.get("page"))
    )


@require_POST
@require_membership
def retry_indexing(request: HttpRequest, member: ProjectMember, document_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        restart_indexing(change, document_id=document_id)
    return redirect_to_page(member, "documents")


@require_POST
@require_membership
def remove_document(request: HttpRequest, member: ProjectMember, document_id: UUID) -> HttpResponse:
    with open_button_change(request, member) as change:
        delete_document(change, document_id=document_id)
        messages.success(request, "Deleted the document.")
    return redirect_to_page(member, "documents")
