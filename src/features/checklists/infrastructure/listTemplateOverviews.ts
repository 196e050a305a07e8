import type { Queryable } from '@/shared/database/Database';
import type { ChecklistItemTemplate, ChecklistTemplate } from '@/shared/database/schema/checklists';
import { groupBy } from '@/shared/domain/collections';

import { chooseTemplate } from '../domain/templateChoice';
import {
  listItemTemplates,
  listProjectControllers,
  listRespondedItemIds,
  listTemplates,
} from './checklistRepository';

export interface TemplateItem extends ChecklistItemTemplate {
  hasAnswers: boolean;
}

export interface TemplateOverview extends ChecklistTemplate {
  items: TemplateItem[];
  /** Includes the controllers that use this template by default. */
  controllerCount: number;
}

export async function listTemplateOverviews(
  reader: Queryable,
  projectId: string,
): Promise<TemplateOverview[]> {
  const templates = await listTemplates(reader, projectId);
  const respondedItemIds = new Set(await listRespondedItemIds(reader, projectId));
  const items = (await listItemTemplates(reader, projectId))
    .filter(item => !item.isRemoved)
    .map(item => ({ ...item, hasAnswers: respondedItemIds.has(item.id) }));
  const controllersByTemplate = groupBy(
    await listProjectControllers(reader, projectId),
    controller => chooseTemplate(controller, templates),
  );
  return templates.map(template => ({
    ...template,
    items: items.filter(item => item.templateId === template.id),
    controllerCount: controllersByTemplate.get(template)?.length ?? 0,
  }));
}
