"""The only way to write project data: under the project's row lock, with versions from its counter."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from projects.models import Project, ProjectMember, ProjectRecord, ProjectStatus, VersionedModel
from projects.notifications import notify_project_changed
from projects.permissions import Action, is_action_allowed

RecordT = TypeVar("RecordT", bound=ProjectRecord)

NOT_A_MEMBER_MESSAGE = "You are not a member of this project."


class ProjectChange:
    """Writes to one locked project. Background jobs and Django admin use it without a user."""

    def __init__(self, project: Project) -> None:
        self.project = project

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        """Return this project's record. An ID from another project is treated as missing."""
        return self.get_records(model, [record_id])[record_id]

    def get_records(self, model: type[RecordT], record_ids: Sequence[UUID]) -> dict[UUID, RecordT]:
        """Return this project's records by ID. Raise ValidationError if any is missing."""
        records = model.objects.filter(project=self.project).in_bulk(record_ids)
        if records.keys() != set(record_ids):
            raise ValidationError(f"This {model._meta.verbose_name} is no longer in the project.")
        return records

    def save(self, record: VersionedModel) -> None:
        self._assign_version(record)
        # force_insert: a new record must not overwrite another project's row that has the same ID.
        record.save(force_insert=record._state.adding)

    def save_many(self, records: Sequence[ProjectRecord]) -> None:
        """Insert or update `records`, which share one model, in at most two statements per 2,000."""
        if not records:
            return
        for record in records:
            self._assign_version(record)
        model = type(records[0])
        new_records = [record for record in records if record._state.adding]
        existing_records = [record for record in records if not record._state.adding]
        model.with_deleted.bulk_create(new_records, batch_size=2000)
        # An upsert is several times faster than bulk_update's CASE expressions.
        model.with_deleted.bulk_create(
            existing_records,
            batch_size=2000,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[field.name for field in model._meta.concrete_fields if not field.primary_key],
        )

    def delete_many(self, records: Sequence[ProjectRecord]) -> None:
        for record in records:
            record.is_deleted = True
        self.save_many(records)

    def _assign_version(self, record: VersionedModel) -> None:
        self.project.latest_version += 1
        self.project.table_versions[record._meta.db_table] = self.project.latest_version
        record.version = self.project.latest_version
        record.updated_at = timezone.now()


class MemberChange(ProjectChange):
    """A change made by a member, whose role was read under the project's lock."""

    def __init__(self, project: Project, *, user: User, role: str) -> None:
        super().__init__(project)
        self.user = user
        self.role = role

    def is_allowed(self, action: Action) -> bool:
        return is_action_allowed(action=action, role=self.role, project_status=self.project.status)

    def require(self, action: Action) -> None:
        if self.is_allowed(action):
            return
        if self.project.status == ProjectStatus.CLOSED:
            raise PermissionDenied("This project is closed, so it can't be changed.")
        raise PermissionDenied(f"Your role in this project ({self.role}) doesn't allow this change.")


def set_newer_fields(record: VersionedModel, fields: Mapping[str, Any], *, changed_at: datetime) -> None:
    """Set each of `fields` on `record`, unless it was written after `changed_at` (last write wins)."""
    timestamp = changed_at.timestamp()
    for name, value in fields.items():
        if timestamp >= record.field_timestamps.get(name, 0):
            setattr(record, name, value)
            record.field_timestamps[name] = timestamp


@contextmanager
def _lock_project(project_id: UUID) -> Iterator[Project]:
    with transaction.atomic():
        project = Project.objects.select_for_update(no_key=True).filter(id=project_id).first()
        if project is None:
            raise PermissionDenied(NOT_A_MEMBER_MESSAGE)
        initial_version = project.latest_version
        yield project
        if project.latest_version != initial_version:
            Project.objects.filter(id=project_id).update(
                latest_version=project.latest_version, table_versions=project.table_versions
            )
            transaction.on_commit(partial(notify_project_changed, project_id))


@contextmanager
def open_system_change(*, project_id: UUID) -> Iterator[ProjectChange]:
    with _lock_project(project_id) as project:
        yield ProjectChange(project)


@contextmanager
def open_member_change(*, project_id: UUID, user: User) -> Iterator[MemberChange]:
    """Raise PermissionDenied if `user` is not a member. Do not nest changes of one project."""
    with _lock_project(project_id) as project:
        member = ProjectMember.objects.filter(project=project, user=user).first()
        if member is None:
            raise PermissionDenied(NOT_A_MEMBER_MESSAGE)
        yield MemberChange(project, user=user, role=member.role)
