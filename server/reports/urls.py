from django.urls import path

from reports.views import ReportDetailView, ReportFileView, ReportListView, ReportRetryView

app_name = "reports"

urlpatterns = [
    path("reports", ReportListView.as_view()),
    path("reports/<uuid:report_id>", ReportDetailView.as_view()),
    path("reports/<uuid:report_id>/retry", ReportRetryView.as_view()),
    path("reports/<uuid:report_id>/file", ReportFileView.as_view(), name="file"),
]
