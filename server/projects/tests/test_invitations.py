import re
from unittest.mock import Mock, patch

import pytest
from celery import Celery
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.models import User
from accounts.tests.factories import PASSWORD
from jobs.models import MAX_ATTEMPT_COUNT
from projects.models import Invitation, Project, ProjectMember
from projects.tasks import deliver_invitation_task, schedule_invitations_task
from sync.tests.requests import build_operation, pull_changes, push_operations

EMAIL = "ana@example.com"
NEW_ACCOUNT = {"display_name": "Ana Ruiz", "password": PASSWORD}


@pytest.fixture
def invite(project, lead, send_task, django_capture_on_commit_callbacks):
    """Push an invitation and run its task in this process."""
    send_task.side_effect = lambda name, args, **options: deliver_invitation_task(*args)

    def push_invitation(email=EMAIL, role="technician", user=lead):
        with django_capture_on_commit_callbacks(execute=True):
            operation = build_operation("invitations.create", project.id, {"email": email, "role": role})
            return push_operations(user, operation)[0]

    return push_invitation


def get_link(message):
    return re.search(r"/invitations/\S+", message.body).group()


def test_new_user_joins_with_the_invited_role(invite, mailoutbox, client):
    invite(role="manager")

    client.post(get_link(mailoutbox[0]), NEW_ACCOUNT)

    assert ProjectMember.objects.get(user__email=EMAIL).role == "manager"


def test_invited_lead_can_create_projects(invite, mailoutbox, client):
    invite(role="lead")

    client.post(get_link(mailoutbox[0]), NEW_ACCOUNT)

    assert User.objects.get(email=EMAIL).can_create_projects


def test_existing_account_joins_and_keeps_its_password(invite, mailoutbox, client, non_member):
    invite(non_member.email.upper())

    client.post(get_link(mailoutbox[0]), {"password": "another long password"})

    assert ProjectMember.objects.get(user=non_member).user.check_password(PASSWORD)


def test_opening_the_link_does_not_use_it(invite, mailoutbox, client):
    invite()

    client.get(get_link(mailoutbox[0]))

    assert client.get(get_link(mailoutbox[0])).status_code == 200


def test_weak_password_is_refused(invite, mailoutbox, client):
    invite()

    response = client.post(get_link(mailoutbox[0]), {**NEW_ACCOUNT, "password": "short"})

    assert "too short" in response.text


def test_link_works_once(invite, mailoutbox, client):
    invite()
    client.post(get_link(mailoutbox[0]), NEW_ACCOUNT)

    assert client.post(get_link(mailoutbox[0]), NEW_ACCOUNT).status_code == 404


def test_link_expires(invite, mailoutbox, client):
    invite()
    Invitation.objects.update(expires_at=timezone.now())

    assert client.get(get_link(mailoutbox[0])).status_code == 404


def test_second_invitation_replaces_the_first_link(invite, mailoutbox, client):
    invite()
    invite()

    assert [client.get(get_link(message)).status_code for message in mailoutbox] == [404, 200]


def test_revoked_link_stops_working(invite, project, lead, mailoutbox, client):
    record_id = invite()["id"]

    push_operations(lead, build_operation("invitations.delete", project.id, {}, record_id=record_id))

    assert client.get(get_link(mailoutbox[0])).status_code == 404


def test_technician_cannot_invite(invite, technician):
    assert "role" in invite(user=technician)["error"]


def test_member_cannot_be_invited(invite, technician):
    assert "already on this team" in invite(technician.email)["error"]


def test_project_name_stays_text_in_the_subject(invite, mailoutbox):
    Project.objects.update(name="Tower\nA & B")

    invite()

    assert mailoutbox[0].subject == "Ringout: Join Tower A & B"


def test_mail_failure_reaches_the_device(invite, lead, monkeypatch):
    monkeypatch.setattr("projects.tasks.send_mail", Mock(side_effect=ConnectionRefusedError))
    invitation_id = invite()["id"]

    for _ in range(MAX_ATTEMPT_COUNT):
        deliver_invitation_task(invitation_id)

    assert pull_changes(lead)["rows"]["invitations"][0]["mailState"] == "failed"


def test_invitation_that_expired_in_the_queue_is_not_mailed(invite, mailoutbox):
    with patch.object(Celery, "send_task", side_effect=OperationalError):
        invite()
    Invitation.objects.update(expires_at=timezone.now())

    schedule_invitations_task()

    assert (mailoutbox, Invitation.objects.get().mail_state) == ([], "failed")


def test_invitation_is_mailed_when_the_broker_returns(invite, send_task, mailoutbox):
    with patch.object(Celery, "send_task", side_effect=OperationalError):
        invite()

    schedule_invitations_task()

    assert [message.to for message in mailoutbox] == [[EMAIL]]
