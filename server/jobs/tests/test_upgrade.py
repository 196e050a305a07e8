"""Rows that version 0.1.0 wrote have none of the job columns."""

import pytest
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from documents.models import Document, IndexState
from documents.tasks import schedule_indexing_task
from documents.tests.factories import create_document
from projects.changes import open_member_change
from projects.invitations import invite_member
from projects.models import Invitation, MailState, Role
from projects.tasks import schedule_invitations_task

RELEASED_MIGRATIONS = [("documents", "0002_passages_and_terms"), ("projects", "0003_table_versions")]


def migrate_from_released_schema():
    """Take the existing rows back to the schema of version 0.1.0, then forward again."""
    # PostgreSQL does not alter a table that has deferred constraint checks.
    connection.check_constraints()
    MigrationExecutor(connection).migrate(RELEASED_MIGRATIONS)
    executor = MigrationExecutor(connection)
    executor.migrate(executor.loader.graph.leaf_nodes())


@pytest.mark.parametrize("index_state", IndexState.values)
def test_only_a_pending_document_is_dispatched_after_the_upgrade(project, lead, send_task, index_state):
    create_document(project, lead)
    Document.objects.update(index_state=index_state)
    migrate_from_released_schema()

    schedule_indexing_task()

    assert send_task.called == (index_state == IndexState.PENDING)


@pytest.mark.parametrize("mail_state", MailState.values)
def test_only_a_queued_invitation_is_dispatched_after_the_upgrade(project, lead, send_task, mail_state):
    with open_member_change(project_id=project.id, user=lead) as change:
        invite_member(change, email="ana@example.com", role=Role.TECHNICIAN)
    Invitation.objects.update(mail_state=mail_state)
    migrate_from_released_schema()

    schedule_invitations_task()

    assert send_task.called == (mail_state == MailState.QUEUED)
