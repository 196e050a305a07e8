import definitions from '@/shared/api/generated/defaultTemplates.json';
import type { ChecklistItemTemplate, ChecklistTemplate } from '@/shared/database/schema/checklists';

import { deriveDefaultItemId, deriveDefaultTemplateId } from './recordIds';

interface DefaultTemplateRows {
  templates: ChecklistTemplate[];
  items: ChecklistItemTemplate[];
}

/** Returns the rows that the server creates with a project, so that one created offline has them too. */
export function buildDefaultTemplateRows(projectId: string): DefaultTemplateRows {
  const rows: DefaultTemplateRows = { templates: [], items: [] };
  for (const definition of definitions) {
    const templateId = deriveDefaultTemplateId(projectId, definition.key);
    rows.templates.push({ id: templateId, projectId, name: definition.name });
    rows.items.push(
      ...definition.items.map(({ key, type, ...fields }, order) => ({
        ...fields,
        id: deriveDefaultItemId(templateId, key),
        projectId,
        templateId,
        order,
        type: type as ChecklistItemTemplate['type'],
        documentId: null,
        documentPage: null,
        isRemoved: false,
      })),
    );
  }
  return rows;
}
