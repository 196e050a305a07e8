from unittest.mock import patch

import pytest
from celery import Celery


@pytest.fixture
def send_task():
    with patch.object(Celery, "send_task") as mock:
        yield mock
