import factory
from rest_framework.test import APIClient

from accounts.models import User
from accounts.services import create_session

PASSWORD = "correct horse battery"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    password = factory.django.Password(PASSWORD)


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user=user).access_token}")
    return client
