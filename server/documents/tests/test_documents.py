from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.tests.factories import create_api_client
from common.tests.responses import read_streamed_body
from documents.models import Document, DocumentPage
from documents.tests.factories import build_pdf, create_document, create_indexed_document
from sync.tests.requests import build_operation, pull_changes, push_operations

PDF_CONTENT = build_pdf(["Supply voltage is 24 VAC."])


def post_document(user, project, *, content=PDF_CONTENT, **extra):
    fields = {"projectId": project.id, "title": "FC-200 manual", "file": SimpleUploadedFile("a.pdf", content)}
    return create_api_client(user).post("/api/documents", fields, format="multipart", **extra)


def push_delete(user, document):
    operation = build_operation("documents.delete", document.project_id, {}, record_id=document.id)
    return push_operations(user, operation)[0]


def test_uploaded_document_is_pulled_as_pending(project, lead, technician):
    post_document(lead, project)

    [row] = pull_changes(technician)["rows"]["documents"]
    assert (row["title"], row["indexState"]) == ("FC-200 manual", "pending")


def test_upload_queues_indexing_after_commit(project, lead, send_task, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        response = post_document(lead, project)

    assert send_task.call_args.kwargs["args"] == [response.json()["id"]]


def test_technician_cannot_upload(project, technician):
    assert post_document(technician, project).status_code == 403


def test_upload_rejects_file_without_pdf_signature(project, lead):
    response = post_document(lead, project, content=b"name,value")

    assert response.json() == {"detail": "This file isn't a PDF. Choose a PDF file."}


def test_member_downloads_file(project, lead, technician):
    document = create_document(project, lead, content=PDF_CONTENT)

    response = create_api_client(technician).get(f"/api/documents/{document.id}/file")

    assert read_streamed_body(response) == PDF_CONTENT


def test_member_downloads_page_text(project, lead, technician):
    document = create_indexed_document(project, lead, content=PDF_CONTENT)

    response = create_api_client(technician).get(f"/api/documents/{document.id}/pages")

    assert response.json() == [{"number": 1, "text": "Supply voltage is 24 VAC."}]


@pytest.mark.parametrize("resource", ["file", "pages"])
def test_non_member_cannot_read_document(project, lead, non_member, resource):
    document = create_indexed_document(project, lead)

    assert create_api_client(non_member).get(f"/api/documents/{document.id}/{resource}").status_code == 404


def test_restart_returns_failed_document_to_pending(project, lead):
    document = create_indexed_document(project, lead, content=build_pdf([]))

    create_api_client(lead).post(f"/api/documents/{document.id}/index")

    document.refresh_from_db()
    assert (document.index_state, document.index_failure) == ("pending", None)


def test_rename_changes_title(project, lead):
    document = create_document(project, lead)

    push_operations(
        lead, build_operation("documents.update", project.id, {"title": "Datasheet"}, record_id=document.id)
    )

    assert Document.objects.get().title == "Datasheet"


def test_delete_removes_file_and_index(project, lead, django_capture_on_commit_callbacks):
    document = create_indexed_document(project, lead)

    with django_capture_on_commit_callbacks(execute=True):
        push_delete(lead, document)

    assert not document.file.storage.exists(document.file.name)
    assert not DocumentPage.objects.exists()


def test_delete_of_missing_document_is_applied(project, lead):
    assert push_delete(lead, Document(id=uuid4(), project=project))["outcome"] == "applied"


def test_technician_cannot_delete(project, lead, technician):
    assert push_delete(technician, create_document(project, lead))["outcome"] == "rejected"
