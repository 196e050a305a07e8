import { createProject } from '@/features/projects/application/createProject';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import {
  addItem,
  createTemplate,
  deleteItem,
  deleteTemplate,
  reorderItems,
  updateItem,
} from '../application/editTemplates';
import { requireChecklist } from '../application/requireChecklist';
import { getItemFormValues, itemFormSchema, type ItemFormValues } from '../domain/itemForm';
import { createChecklist, getTemplate, VOLTAGE_ITEM } from './fixtures';

function parseItemForm(values: Partial<ItemFormValues>) {
  return itemFormSchema.parse({ ...getItemFormValues(null), label: 'New item', ...values });
}

it('gives a controller its matching default template in a project created offline', async () => {
  const database = await openTestDatabase();
  const account = {
    id: USER_ID,
    displayName: 'Dana',
    email: 'dana@example.test',
    canCreateProjects: true,
  };
  const projectId = await createProject(database, account, { name: 'Tower A', siteName: '' });

  const controller = await createController(database, { projectId, name: 'VAV-2-1' });

  expect((await requireChecklist(database.reader, controller.id)).template?.name).toBe('VAV box');
});

it('leaves an approved checklist unchanged by template edits', async () => {
  const { database, answerItem, getChecklist, getItem, reviewInstall } =
    await createChecklist(VOLTAGE_ITEM);
  await answerItem(0, { value: '24' });
  await reviewInstall('submit');
  await reviewInstall('approve');

  await updateItem(database, getItem(0), parseItemForm({ label: 'Renamed', type: 'number' }));
  await addItem(database, await getTemplate(database, 'Test'), parseItemForm({}));

  expect((await getChecklist()).entries).toMatchObject([{ item: VOLTAGE_ITEM }]);
});

it('keeps the answer of a deleted item', async () => {
  const { database, answerItem, getChecklist, getItem } = await createChecklist(VOLTAGE_ITEM);
  await answerItem(0, { value: '24' });

  await deleteItem(database, getItem(0));

  expect((await getChecklist()).entries).toMatchObject([
    { item: { isRetired: true }, response: { value: '24' } },
  ]);
});

it('shows items in their new order', async () => {
  const { database, getChecklist, getItem } = await createChecklist({}, {});

  await reorderItems(database, await getTemplate(database, 'Test'), [getItem(1).id, getItem(0).id]);

  expect((await getChecklist()).entries.map(entry => entry.item.label)).toEqual([
    'Item 1',
    'Item 0',
  ]);
});

it('copies the items of another template', async () => {
  const { database, getItem } = await createChecklist(VOLTAGE_ITEM);

  await createTemplate(database, {
    projectId: PROJECT_ID,
    name: 'Copy',
    copiedItems: [getItem(0)],
  });

  expect((await getTemplate(database, 'Copy')).items).toMatchObject([VOLTAGE_ITEM]);
});

it('refuses to delete a template that a controller uses', async () => {
  const { database } = await createChecklist({});

  await expect(deleteTemplate(database, await getTemplate(database, 'Test'))).rejects.toThrow(
    'used by 1 controller',
  );
});

it('refuses a maximum below the minimum', () => {
  expect(() => parseItemForm({ type: 'number', minValue: '5', maxValue: '4,5' })).toThrow(
    'below the minimum',
  );
});

it('drops the limits of an item that is not a number', () => {
  expect(parseItemForm({ type: 'text', minValue: '5' }).minValue).toBeNull();
});
