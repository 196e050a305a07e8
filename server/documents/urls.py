from django.urls import path

from documents.views import DocumentFileView, DocumentPagesView, RestartIndexingView, UploadDocumentView

app_name = "documents"

urlpatterns = [
    path("documents", UploadDocumentView.as_view()),
    path("documents/<uuid:document_id>/file", DocumentFileView.as_view(), name="file"),
    path("documents/<uuid:document_id>/pages", DocumentPagesView.as_view()),
    path("documents/<uuid:document_id>/index", RestartIndexingView.as_view()),
]
