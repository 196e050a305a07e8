from django.urls import path

from accounts.views import CreateSessionView, RefreshSessionView

urlpatterns = [
    path("session", CreateSessionView.as_view()),
    path("session/refresh", RefreshSessionView.as_view()),
]
