"""Edits checklist templates. Submitted checklists keep their own copy of the items, and answers stay."""

import json
from collections.abc import Mapping, Sequence
from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError

from checkout.checklist_rules import derive_default_item_id, derive_default_template_id
from checkout.models import ChecklistItemTemplate, ChecklistTemplate, Controller
from documents.models import Document
from projects.changes import MemberChange, ProjectChange, set_newer_fields
from projects.permissions import Action

MAX_ITEMS_PER_TEMPLATE = 100

# `npm run generate` copies this file into the app, which needs it for projects created offline.
_DEFAULT_TEMPLATES = json.loads(
    (Path(__file__).parents[1] / "default_templates.json").read_text(encoding="utf-8")
)


def create_default_templates(change: ProjectChange) -> None:
    templates, items = [], []
    for definition in _DEFAULT_TEMPLATES:
        template_id = derive_default_template_id(project_id=change.project.id, key=definition["key"])
        templates.append(ChecklistTemplate(id=template_id, project=change.project, name=definition["name"]))
        items += [
            ChecklistItemTemplate(
                id=derive_default_item_id(template_id=template_id, key=item["key"]),
                project=change.project,
                template_id=template_id,
                order=index,
                label=item["label"],
                type=item["type"],
                unit=item["unit"],
                is_required=item["isRequired"],
                min_value=item["minValue"],
                max_value=item["maxValue"],
                instructions=item["instructions"],
            )
            for index, item in enumerate(definition["items"])
        ]
    change.save_many(templates)
    change.save_many(items)


def create_template(
    change: MemberChange, *, template_id: UUID, name: str, items: Sequence[Mapping[str, Any]] = ()
) -> None:
    change.require(Action.EDIT_TEMPLATES)
    template = ChecklistTemplate(id=template_id, project=change.project, name=name)
    change.save(template)
    for fields in items:
        _save_item(change, ChecklistItemTemplate(project=change.project, template=template, **fields))


def update_template(
    change: MemberChange,
    *,
    template_id: UUID,
    changed_at: datetime,
    name: str | None = None,
    item_ids: Sequence[UUID] | None = None,
) -> None:
    """`item_ids` is the new order. An item that it omits, added by another device, keeps its `order`."""
    change.require(Action.EDIT_TEMPLATES)
    template = change.get_record(ChecklistTemplate, template_id)
    if name is not None:
        set_newer_fields(template, {"name": name}, changed_at=changed_at)
        change.save(template)
    if item_ids is not None:
        items = list(ChecklistItemTemplate.objects.filter(template=template, id__in=item_ids))
        for item in items:
            set_newer_fields(item, {"order": item_ids.index(item.id)}, changed_at=changed_at)
        change.save_many(items)


def delete_template(change: MemberChange, *, template_id: UUID) -> None:
    change.require(Action.EDIT_TEMPLATES)
    template = ChecklistTemplate.objects.filter(project=change.project, id=template_id).first()
    if template is None:
        return
    if controller := Controller.objects.filter(checklist_template=template).first():
        raise ValidationError(f"{controller.name} uses this template. Give it another template first.")
    change.delete_many(list(ChecklistItemTemplate.objects.filter(template=template)))
    change.delete_many([template])


def create_item(change: MemberChange, *, item_id: UUID, template_id: UUID, **fields: Any) -> None:
    change.require(Action.EDIT_TEMPLATES)
    template = change.get_record(ChecklistTemplate, template_id)
    if ChecklistItemTemplate.objects.filter(template=template).count() >= MAX_ITEMS_PER_TEMPLATE:
        raise ValidationError(f"A template can have at most {MAX_ITEMS_PER_TEMPLATE} items.")
    _save_item(change, ChecklistItemTemplate(id=item_id, project=change.project, template=template, **fields))


def update_item(
    change: MemberChange, *, item_id: UUID, fields: Mapping[str, Any], changed_at: datetime
) -> None:
    change.require(Action.EDIT_TEMPLATES)
    item = change.get_record(ChecklistItemTemplate, item_id)
    changes_meaning = any(
        fields.get(name, getattr(item, name)) != getattr(item, name) for name in ("type", "unit")
    )
    if changes_meaning and item.responses.exists():
        raise ValidationError(
            "This item has answers, so its type and unit can't change. Add a new item instead."
        )
    set_newer_fields(item, fields, changed_at=changed_at)
    _save_item(change, item)


def delete_item(change: MemberChange, *, item_id: UUID) -> None:
    change.require(Action.EDIT_TEMPLATES)
    change.delete_many(list(ChecklistItemTemplate.objects.filter(project=change.project, id=item_id)))


def _save_item(change: MemberChange, item: ChecklistItemTemplate) -> None:
    if item.min_value is not None and item.max_value is not None and item.min_value > item.max_value:
        raise ValidationError("The minimum can't be above the maximum.")
    # The link is dropped instead of rejected, so that an item is not held back by a lost document.
    documents = Document.with_deleted.filter(project=change.project)
    if item.document_id and not documents.filter(id=item.document_id).exists():
        item.document_id = item.document_page = None
    change.save(item)
