from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db.models import DateTimeField, ForeignKey, Func, TextField, UUIDField
from django.db.models.functions import Cast

from accounts.models import User
from common.database import open_consistent_read
from common.serializers import to_camel_case
from projects.models import Project
from projects.selectors import list_member_projects
from sync.registry import SYNCED_TABLES, SyncedTable

# A page is filled in windows of this many versions, so it holds fewer than twice this many rows.
PAGE_ROW_COUNT = 2000


class IsoTimestamp(Func):
    template = """to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')"""
    output_field = TextField()


@dataclass
class PullPage:
    versions: dict[UUID, int]
    revoked_project_ids: list[UUID]
    has_more: bool = False
    row_count: int = 0
    rows: dict[str, list[dict[str, Any]]] = field(default_factory=dict)
    deletions: list[dict[str, Any]] = field(default_factory=list)


def get_pull_page(*, user: User, known_versions: dict[UUID, int]) -> PullPage:
    """Return the next rows after `known_versions`. The last page completes one consistent snapshot."""
    with open_consistent_read():
        projects = {
            project.id: project
            for project in list_member_projects(user=user)
            .order_by("id")
            .only("latest_version", "table_versions")
        }
        page = PullPage(
            versions={project_id: known_versions.get(project_id, 0) for project_id in projects},
            revoked_project_ids=[project_id for project_id in known_versions if project_id not in projects],
        )
        for project in projects.values():
            while page.versions[project.id] < project.latest_version:
                if page.row_count >= PAGE_ROW_COUNT:
                    page.has_more = True
                    return page
                _add_version_window(page, user=user, project=project)
        return page


def _add_version_window(page: PullPage, *, user: User, project: Project) -> None:
    known_version = page.versions[project.id]
    last_version = min(known_version + PAGE_ROW_COUNT, project.latest_version)
    for table_name, table in SYNCED_TABLES.items():
        if project.table_versions.get(table.model._meta.db_table, 0) <= known_version:
            continue
        filters: dict[str, Any] = {
            "id" if table.model is Project else "project_id": project.id,
            "version__gt": known_version,
            "version__lte": last_version,
        }
        if table.owner_field:
            filters[table.owner_field] = user
        records = table.model.with_deleted.filter(**filters).annotate(**table.annotations)
        json_names = [to_camel_case(name) for name in table.column_names]
        columns = [_select_json_value(table, name) for name in table.column_names]
        for is_deleted, *values in records.values_list("is_deleted", *columns):
            page.row_count += 1
            if is_deleted and not table.has_tombstone_rows:
                page.deletions.append({"table": table_name, "id": values[0]})
            else:
                page.rows.setdefault(table_name, []).append(dict(zip(json_names, values, strict=True)))
    page.versions[project.id] = last_version


def _select_json_value(table: SyncedTable, column_name: str) -> str | Func:
    """Have PostgreSQL format IDs and times, which Python would parse only to format again."""
    if column_name in table.annotations:
        return column_name
    model_field = table.model._meta.get_field(column_name)
    if isinstance(model_field, UUIDField | ForeignKey):
        return Cast(column_name, TextField())
    return IsoTimestamp(column_name) if isinstance(model_field, DateTimeField) else column_name
