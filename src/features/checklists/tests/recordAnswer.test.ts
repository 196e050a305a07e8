import { listQueueEntries } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import { punchComments, punchItems } from '@/shared/database/schema/punch';

import { findResumeItemId } from '../domain/checklist';
import { createChecklist, VOLTAGE_ITEM } from './fixtures';

function listPunchItems(database: Database) {
  return database.reader.select().from(punchItems);
}

it('starts the install on the first answer', async () => {
  const { answerItem, getChecklist } = await createChecklist({});

  await answerItem(0, { value: 'true' });

  expect((await getChecklist()).controller.installStatus).toBe('in_progress');
});

it('stores a decimal comma as a point', async () => {
  const { answerItem, getChecklist } = await createChecklist(VOLTAGE_ITEM);

  await answerItem(0, { value: ' 24,5 ' });

  expect((await getChecklist()).entries[0]?.response?.value).toBe('24.5');
});

it('refuses text that is not a number', async () => {
  const { answerItem } = await createChecklist(VOLTAGE_ITEM);

  await expect(answerItem(0, { value: '24 V' })).rejects.toThrow('Enter a number');
});

it('queues nothing for an unchanged answer', async () => {
  const { database, answerItem } = await createChecklist(VOLTAGE_ITEM);
  await answerItem(0, { value: '24' });

  await answerItem(0, { value: '24' });

  expect(await listQueueEntries(database.reader)).toHaveLength(1);
});

it('keeps the value when a note is added', async () => {
  const { answerItem, getChecklist } = await createChecklist(VOLTAGE_ITEM);
  await answerItem(0, { value: '24' });

  await answerItem(0, { note: 'Under load' });

  expect((await getChecklist()).entries[0]?.response).toMatchObject({
    value: '24',
    note: 'Under load',
  });
});

it('creates a punch item for a number outside its limits', async () => {
  const { database, answerItem } = await createChecklist(VOLTAGE_ITEM);

  await answerItem(0, { value: '19' });

  expect(await listPunchItems(database)).toMatchObject([
    {
      source: 'checklist_fail',
      status: 'open',
      description: 'Measured 19 VAC; expected 20 to 28 VAC.',
    },
  ]);
});

it('adds a later note to the problem’s punch item as a comment', async () => {
  const { database, answerItem } = await createChecklist({});
  await answerItem(0, { value: null, hasProblem: true });

  await answerItem(0, { note: 'No ground wire' });

  expect(await database.reader.select().from(punchComments)).toMatchObject([
    { text: 'No ground wire' },
  ]);
});

it('resolves the punch item when a problem is checked as done', async () => {
  const { database, answerItem } = await createChecklist({});
  await answerItem(0, { value: null, hasProblem: true });

  await answerItem(0, { value: 'true', hasProblem: false });

  expect(await listPunchItems(database)).toMatchObject([{ status: 'resolved' }]);
});

it('locks answers while the install is submitted', async () => {
  const { answerItem, reviewInstall } = await createChecklist(VOLTAGE_ITEM);
  await answerItem(0, { value: '24' });
  await reviewInstall('submit');

  await expect(answerItem(0, { value: '25' })).rejects.toThrow('its answers are locked');
});

it('resumes after the latest answer, not at a skipped item', async () => {
  const { answerItem, getChecklist, getItem } = await createChecklist({}, {}, {});

  await answerItem(1, { value: 'true' });

  expect(findResumeItemId((await getChecklist()).entries)).toBe(getItem(2).id);
});

it('resumes at a skipped required item once the last is answered', async () => {
  const { answerItem, getChecklist, getItem } = await createChecklist(
    { isRequired: false },
    {},
    {},
  );

  await answerItem(2, { value: 'true' });

  expect(findResumeItemId((await getChecklist()).entries)).toBe(getItem(1).id);
});
