import type { Database } from '@/shared/database/Database';
import type { ChecklistItemTemplate } from '@/shared/database/schema/checklists';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { recordAnswer, type AnswerFields } from '../application/recordAnswer';
import { requireChecklist } from '../application/requireChecklist';
import { reviewInstalls } from '../application/reviewInstalls';
import type { InstallAction } from '../domain/installTransitions';
import {
  listTemplateOverviews,
  type TemplateOverview,
} from '../infrastructure/listTemplateOverviews';

export const VOLTAGE_ITEM = {
  label: 'Supply voltage',
  type: 'number',
  unit: 'VAC',
  minValue: 20,
  maxValue: 28,
} as const;

export async function getTemplate(database: Database, name: string): Promise<TemplateOverview> {
  const template = (await listTemplateOverviews(database.reader, PROJECT_ID)).find(
    candidate => candidate.name === name,
  );
  if (!template) {
    throw new Error(`No template is named ${name}.`);
  }
  return template;
}

/** Creates controller AHU-1 with the template "Test", which has `items`. Its functions take an item's index. */
export async function createChecklist(...items: Partial<ChecklistItemTemplate>[]) {
  const database = await openTestDatabase();
  const { id: templateId } = await insertRow(database, 'checklistTemplates', { name: 'Test' });
  const itemRows: ChecklistItemTemplate[] = [];
  for (const [order, item] of items.entries()) {
    itemRows.push(
      await insertRow(database, 'checklistItemTemplates', {
        templateId,
        order,
        label: `Item ${order}`,
        type: 'check',
        ...item,
      }),
    );
  }
  const { id: controllerId } = await createController(database, {
    checklistTemplateId: templateId,
  });
  const getChecklist = () => requireChecklist(database.reader, controllerId);
  const getItem = (index: number) => itemRows[index] as ChecklistItemTemplate;

  return {
    database,
    getChecklist,
    getItem,
    answerItem: (index: number, fields: AnswerFields) =>
      recordAnswer(database, { userId: USER_ID, controllerId, itemId: getItem(index).id, fields }),
    reviewInstall: async (action: InstallAction, comment?: string) =>
      reviewInstalls(database, {
        userId: USER_ID,
        action,
        comment,
        controllers: [(await getChecklist()).controller],
      }),
  };
}
