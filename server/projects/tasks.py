import secrets
from urllib.parse import urljoin
from uuid import UUID

from celery import Task, shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse

from projects.changes import open_system_change
from projects.models import Invitation, MailState

MAX_MAIL_RETRY_COUNT = 3
MAIL_RETRY_DELAY_SECONDS = 30


@shared_task(bind=True, max_retries=MAX_MAIL_RETRY_COUNT, default_retry_delay=MAIL_RETRY_DELAY_SECONDS)
def deliver_invitation(task: "Task[[UUID], None]", invitation_id: UUID) -> None:
    try:
        _send_invitation_mail(invitation_id=invitation_id)
    except OSError as error:
        if task.request.retries < MAX_MAIL_RETRY_COUNT:
            raise task.retry(exc=error) from error
        _set_mail_state(invitation_id=invitation_id, mail_state=MailState.FAILED)
        raise


def _send_invitation_mail(*, invitation_id: UUID) -> None:
    """Mail a new token, unless the invitation is revoked or already sent. Raise OSError if SMTP fails."""
    invitation = Invitation.objects.filter(id=invitation_id, mail_state=MailState.QUEUED).first()
    if invitation is None:
        return
    token = secrets.token_urlsafe(32)
    Invitation.objects.filter(id=invitation_id).update(token_hash=Invitation.hash_token(token))
    url = urljoin(settings.PUBLIC_URL, reverse("accept-invitation", args=[token]))
    subject = f"{settings.ACCOUNT_EMAIL_SUBJECT_PREFIX}Join {invitation.project.name}"
    send_mail(
        subject=" ".join(subject.split()),  # A header cannot contain line breaks.
        message=render_to_string("projects/invitation_mail.txt", {"invitation": invitation, "url": url}),
        from_email=None,
        recipient_list=[invitation.email],
    )
    _set_mail_state(invitation_id=invitation_id, mail_state=MailState.SENT)


def _set_mail_state(*, invitation_id: UUID, mail_state: MailState) -> None:
    project_id = Invitation.with_deleted.get(id=invitation_id).project_id
    with open_system_change(project_id=project_id) as change:
        invitation = Invitation.with_deleted.get(id=invitation_id)
        invitation.mail_state = mail_state
        change.save(invitation)
