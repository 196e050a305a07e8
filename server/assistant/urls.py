from django.urls import path

from assistant.views import AssistantView

urlpatterns = [path("assistant", AssistantView.as_view())]
