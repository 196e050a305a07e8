from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from checkout import checklist_rules as rules
from checkout.checklist_rules import Answer, ChecklistItem
from checkout.models import (
    ChecklistItemTemplate,
    ChecklistItemType,
    ChecklistResponse,
    ChecklistTemplate,
    Controller,
    InstallReview,
)
from common.serializers import to_camel_case
from photos.models import Photo, PhotoOwnerType

_JSON_NAMES = {field.name: to_camel_case(field.name) for field in fields(ChecklistItem)}


@dataclass(frozen=True)
class ChecklistEntry:
    item: ChecklistItem
    response: ChecklistResponse | None
    # Defined even without a response. It is the owner_id of the entry's photos.
    response_id: UUID
    photo_count: int

    @property
    def answer(self) -> Answer:
        if self.response is None:
            return Answer(photo_count=self.photo_count)
        return Answer(self.response.value, self.response.has_problem, self.photo_count)

    @property
    def is_answered(self) -> bool:
        return rules.is_answered(self.item, self.answer)

    @property
    def is_failing(self) -> bool:
        return rules.is_failing(self.item, self.answer)

    @property
    def display_value(self) -> str:
        if not self.is_answered:
            return ""
        match self.item.type:
            case ChecklistItemType.CHECK:
                return "Problem" if self.is_failing else "Done"
            case ChecklistItemType.PHOTO:
                return "1 photo" if self.photo_count == 1 else f"{self.photo_count} photos"
            case _:
                return " ".join(part for part in (self.answer.value, self.item.unit) if part)


def get_controller_checklist(controller: Controller) -> list[ChecklistEntry]:
    return get_controller_checklists([controller])[controller.id]


def get_controller_checklists(controllers: Iterable[Controller]) -> dict[UUID, list[ChecklistEntry]]:
    """Return each controller's checklist as it must be shown, in five queries.

    A submitted or approved controller has the items that were submitted. Any other has its template's
    items, followed by the answered items that are no longer in that template.
    """
    controllers = list(controllers)
    project_ids = {controller.project_id for controller in controllers}
    template_ids = set(ChecklistTemplate.objects.filter(project__in=project_ids).values_list("id", flat=True))
    item_templates = list(
        ChecklistItemTemplate.with_deleted.filter(project__in=project_ids).order_by("order", "id")
    )
    submissions = InstallReview.objects.in_bulk(
        [controller.submission_id for controller in controllers if controller.submission_id]
    )
    responses = ChecklistResponse.objects.filter(controller__in=controllers)
    photo_counts = Counter(
        Photo.objects.filter(
            project__in=project_ids, owner_type=PhotoOwnerType.CHECKLIST, owner_id__in=responses.values("id")
        ).values_list("owner_id", flat=True)
    )
    responses_by_controller: dict[UUID, dict[UUID, ChecklistResponse]] = defaultdict(dict)
    for response in responses.select_related("answered_by"):
        responses_by_controller[response.controller_id][response.item_template_id] = response

    def build_entry(controller: Controller, item: ChecklistItem) -> ChecklistEntry:
        response = responses_by_controller[controller.id].get(item.id)
        response_id = (
            response.id
            if response
            else rules.derive_response_id(controller_id=controller.id, item_id=item.id)
        )
        return ChecklistEntry(item, response, response_id, photo_counts[response_id])

    def build_checklist(controller: Controller) -> list[ChecklistEntry]:
        if controller.submission_id:
            submitted_items = submissions[controller.submission_id].items or []
            return [build_entry(controller, _parse_submitted_item(item)) for item in submitted_items]
        items = _list_current_items(
            item_templates,
            template_id=choose_template_id(controller, template_ids=template_ids),
            responded_item_ids=responses_by_controller[controller.id].keys(),
        )
        entries = [build_entry(controller, item) for item in items]
        return [entry for entry in entries if not entry.item.is_retired or _has_content(entry)]

    return {controller.id: build_checklist(controller) for controller in controllers}


def choose_template_id(controller: Controller, *, template_ids: Collection[UUID]) -> UUID | None:
    """Return the first of the controller's own, matching and generic templates that is in `template_ids`."""
    matching_key = rules.get_default_template_key(
        name=controller.name, equipment_type=controller.equipment_type
    )
    candidate_ids = [
        controller.checklist_template_id,
        rules.derive_default_template_id(project_id=controller.project_id, key=matching_key),
        rules.derive_default_template_id(project_id=controller.project_id, key=rules.GENERIC_TEMPLATE_KEY),
    ]
    return next((candidate_id for candidate_id in candidate_ids if candidate_id in template_ids), None)


def build_checklist_item(item_template: ChecklistItemTemplate, *, is_retired: bool = False) -> ChecklistItem:
    return ChecklistItem(
        id=item_template.id,
        label=item_template.label,
        type=item_template.type,
        unit=item_template.unit,
        is_required=item_template.is_required,
        min_value=item_template.min_value,
        max_value=item_template.max_value,
        is_retired=is_retired,
    )


def serialize_submitted_item(item: ChecklistItem) -> dict[str, Any]:
    return {json_name: getattr(item, name) for name, json_name in _JSON_NAMES.items()} | {"id": str(item.id)}


def _parse_submitted_item(item: Mapping[str, Any]) -> ChecklistItem:
    values = {name: item[json_name] for name, json_name in _JSON_NAMES.items()}
    values["id"] = UUID(item["id"])
    return ChecklistItem(**values)


def _list_current_items(
    item_templates: Iterable[ChecklistItemTemplate],
    *,
    template_id: UUID | None,
    responded_item_ids: Collection[UUID],
) -> list[ChecklistItem]:
    active_items, retired_items = [], []
    for item_template in item_templates:
        if item_template.template_id == template_id and not item_template.is_deleted:
            active_items.append(build_checklist_item(item_template))
        elif item_template.id in responded_item_ids:
            retired_items.append(build_checklist_item(item_template, is_retired=True))
    return active_items + retired_items


def _has_content(entry: ChecklistEntry) -> bool:
    return entry.is_answered or entry.photo_count > 0 or bool(entry.response and entry.response.note)
