import { v4 as uuidV4 } from 'uuid';

import {
  commitOperations,
  createRecord,
  deleteRecord,
  type OperationDraft,
  updateRecord,
} from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { ChecklistItemTemplate } from '@/shared/database/schema/checklists';
import { pickChangedFields } from '@/shared/domain/changedFields';
import { formatCount } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { MAX_ITEMS_PER_TEMPLATE, type ItemFields } from '../domain/itemForm';
import type { TemplateOverview } from '../infrastructure/listTemplateOverviews';

interface NewTemplate {
  projectId: string;
  name: string;
  copiedItems: readonly ChecklistItemTemplate[];
}

/** Returns the new template's ID. */
export async function createTemplate(database: Database, template: NewTemplate): Promise<string> {
  const templateId = uuidV4();
  await commitOperations(database, [buildTemplateDraft(templateId, template)]);
  return templateId;
}

export function buildTemplateDraft(
  templateId: string,
  { projectId, name, copiedItems }: NewTemplate,
): OperationDraft {
  const items = copiedItems.map((item, order) => ({
    ...pickItemFields(item),
    id: uuidV4(),
    order,
  }));
  return {
    kind: 'checklistTemplates.create',
    projectId,
    recordId: templateId,
    summary: `Add template ${name}`,
    payload: { name, items },
    changes: [
      createRecord('checklistTemplates', { id: templateId, projectId, name }),
      ...items.map(item =>
        createRecord('checklistItemTemplates', { ...item, projectId, templateId }),
      ),
    ],
  };
}

export function renameTemplate(
  database: Database,
  { id, projectId }: TemplateOverview,
  name: string,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'checklistTemplates.update',
      projectId,
      recordId: id,
      summary: `Rename template to ${name}`,
      payload: { name },
      changes: [updateRecord('checklistTemplates', id, { name })],
    },
  ]);
}

export function reorderItems(
  database: Database,
  { id, projectId, name }: TemplateOverview,
  itemIds: string[],
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'checklistTemplates.update',
      projectId,
      recordId: id,
      summary: `Reorder ${name}`,
      payload: { itemIds },
      changes: itemIds.map((itemId, order) =>
        updateRecord('checklistItemTemplates', itemId, { order }),
      ),
    },
  ]);
}

/** Says why a template that controllers use cannot be deleted. */
export function describeTemplateUse({ controllerCount }: TemplateOverview): string {
  return `This template is used by ${formatCount(controllerCount, 'controller')}. Choose another template for them first.`;
}

export async function deleteTemplate(
  database: Database,
  template: TemplateOverview,
): Promise<void> {
  if (template.controllerCount > 0) {
    throw new UserFacingError(describeTemplateUse(template));
  }
  await commitOperations(database, [
    {
      kind: 'checklistTemplates.delete',
      projectId: template.projectId,
      recordId: template.id,
      summary: `Delete template ${template.name}`,
      payload: {},
      changes: [
        deleteRecord('checklistTemplates', template.id),
        ...template.items.map(item =>
          updateRecord('checklistItemTemplates', item.id, { isRemoved: true }),
        ),
      ],
    },
  ]);
}

export async function addItem(
  database: Database,
  template: TemplateOverview,
  fields: ItemFields,
): Promise<void> {
  if (template.items.length >= MAX_ITEMS_PER_TEMPLATE) {
    throw new UserFacingError(`A template can have at most ${MAX_ITEMS_PER_TEMPLATE} items.`);
  }
  const id = uuidV4();
  const payload = {
    ...fields,
    templateId: template.id,
    order: Math.max(-1, ...template.items.map(item => item.order)) + 1,
  };
  await commitOperations(database, [
    {
      kind: 'checklistItemTemplates.create',
      projectId: template.projectId,
      recordId: id,
      summary: `Add “${fields.label}” to ${template.name}`,
      payload,
      changes: [
        createRecord('checklistItemTemplates', { ...payload, id, projectId: template.projectId }),
      ],
    },
  ]);
}

export async function updateItem(
  database: Database,
  item: ChecklistItemTemplate,
  fields: ItemFields,
): Promise<void> {
  const payload = pickChangedFields(item, fields);
  if (Object.keys(payload).length === 0) {
    return;
  }
  await commitOperations(database, [
    {
      kind: 'checklistItemTemplates.update',
      projectId: item.projectId,
      recordId: item.id,
      summary: `Edit checklist item “${fields.label}”`,
      payload,
      changes: [updateRecord('checklistItemTemplates', item.id, payload)],
    },
  ]);
}

export function deleteItem(database: Database, item: ChecklistItemTemplate): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'checklistItemTemplates.delete',
      projectId: item.projectId,
      recordId: item.id,
      summary: `Delete checklist item “${item.label}”`,
      payload: {},
      changes: [updateRecord('checklistItemTemplates', item.id, { isRemoved: true })],
    },
  ]);
}

function pickItemFields(item: ChecklistItemTemplate): ItemFields {
  return {
    label: item.label,
    type: item.type,
    unit: item.unit,
    isRequired: item.isRequired,
    instructions: item.instructions,
    minValue: item.minValue,
    maxValue: item.maxValue,
    documentId: item.documentId,
    documentPage: item.documentPage,
  };
}
