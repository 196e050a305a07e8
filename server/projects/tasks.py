import logging
import secrets
from urllib.parse import urljoin
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from jobs.claims import claim_job
from jobs.dispatch import dispatch_due_jobs
from projects.changes import open_system_change
from projects.models import Invitation, MailState

logger = logging.getLogger(__name__)


@shared_task(name=Invitation.task_name)
def deliver_invitation_task(invitation_id: str) -> None:
    """If SMTP fails, the invitation stays queued and is dispatched again."""
    with claim_job(_list_queued_invitations(), UUID(invitation_id)) as invitation:
        if invitation is None:
            return
        if invitation.has_exceeded_attempts or invitation.expires_at <= timezone.now():
            _save_mail_state(invitation, MailState.FAILED)
            return
        try:
            _send_invitation_mail(invitation)
        except OSError:
            logger.exception("Could not mail invitation %s", invitation.id)
        else:
            _save_mail_state(invitation, MailState.SENT)


@shared_task(name="invitations.schedule")
def schedule_invitations_task() -> None:
    dispatch_due_jobs(_list_queued_invitations())


def _list_queued_invitations() -> QuerySet[Invitation]:
    return Invitation.objects.filter(mail_state=MailState.QUEUED).order_by("expires_at")


def _send_invitation_mail(invitation: Invitation) -> None:
    """Mail a new token. Raise OSError if SMTP fails."""
    token = secrets.token_urlsafe(32)
    Invitation.objects.filter(id=invitation.id).update(token_hash=Invitation.hash_token(token))
    url = urljoin(settings.PUBLIC_URL, reverse("accept-invitation", args=[token]))
    subject = f"{settings.ACCOUNT_EMAIL_SUBJECT_PREFIX}Join {invitation.project.name}"
    send_mail(
        subject=" ".join(subject.split()),  # A header cannot contain line breaks.
        message=render_to_string("projects/invitation_mail.txt", {"invitation": invitation, "url": url}),
        from_email=None,
        recipient_list=[invitation.email],
    )


def _save_mail_state(invitation: Invitation, mail_state: MailState) -> None:
    with open_system_change(project_id=invitation.project_id) as change:
        # The invitation may have been revoked or accepted while its mail was sent.
        current_invitation = Invitation.with_deleted.get(id=invitation.id)
        current_invitation.mail_state = mail_state
        change.save(current_invitation)
