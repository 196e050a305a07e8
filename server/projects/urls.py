from django.urls import path

from projects.views import show_invitation

urlpatterns = [path("<slug:token>", show_invitation, name="accept-invitation")]
