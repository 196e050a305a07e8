from django.urls import include, path

from portal.views import controllers, documents, overview, plan, punch, reports, settings, team

app_name = "portal"

project_urlpatterns = [
    path("", overview.show_overview, name="overview"),
    path("controllers/", controllers.show_controllers, name="controllers"),
    path("controllers/<uuid:controller_id>/", controllers.show_controller, name="controller"),
    path("controllers/<uuid:controller_id>/review", controllers.review_controller, name="review-controller"),
    path("review/", controllers.show_review_queue, name="review"),
    path("points.csv", controllers.export_points, name="export-points"),
    path("plan/", plan.edit_plan, name="plan"),
    path("punch/", punch.show_punch_list, name="punch-list"),
    path("punch/<uuid:item_id>/", punch.show_punch_item, name="punch-item"),
    path("punch/<uuid:item_id>/comment", punch.add_comment, name="comment-on-punch-item"),
    path("punch/<uuid:item_id>/assign", punch.assign_item, name="assign-punch-item"),
    path("punch/<uuid:item_id>/status", punch.change_status, name="change-punch-status"),
    path("punch.csv", punch.export_items, name="export-punch-items"),
    path("reports/", reports.manage_reports, name="reports"),
    path("reports/<uuid:report_id>/retry", reports.retry_generation, name="retry-report"),
    path("documents/", documents.manage_documents, name="documents"),
    path("documents/<uuid:document_id>/retry", documents.retry_indexing, name="retry-indexing"),
    path("documents/<uuid:document_id>/delete", documents.remove_document, name="delete-document"),
    path("team/", team.manage_team, name="team"),
    path("team/<uuid:member_id>/role", team.change_role, name="change-role"),
    path("team/<uuid:member_id>/remove", team.remove_member, name="remove-member"),
    path("invitations/<uuid:invitation_id>/cancel", team.cancel_invitation, name="cancel-invitation"),
    path("settings/", settings.edit_settings, name="settings"),
    path("settings/status", settings.change_project_status, name="change-project-status"),
]

urlpatterns = [
    path("", overview.show_portfolio, name="portfolio"),
    path("projects/<uuid:project_id>/", include(project_urlpatterns)),
]
