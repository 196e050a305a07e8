import { sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/Database';
import { getUserMessage } from '@/shared/domain/UserFacingError';

import { openTestDatabase } from '../../../../dev/testing/database';
import { getRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import {
  discardDraft,
  openDraft,
  submitDraft,
  type PunchFormTarget,
} from '../application/punchDrafts';
import type { PunchFields } from '../domain/punchForm';
import { findDraft, saveDraft } from '../infrastructure/draftRepository';
import { insertPunchItem, listOperations } from './punchRecords';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function storeDraft(fields: Partial<PunchFields>, target: PunchFormTarget = {}) {
  const { draft } = await openDraft(database.reader, PROJECT_ID, target);
  const editedDraft = { ...draft, fields: { ...draft.fields, ...fields } };
  await database.runTransaction(transaction => saveDraft(transaction, editedDraft));
  return editedDraft;
}

it('restores a half-written item', async () => {
  const draft = await storeDraft({ title: 'Cover is mis' });

  expect(await openDraft(database.reader, PROJECT_ID, {})).toMatchObject({
    draft,
    isRestored: true,
  });
});

it('starts a separate draft for another prefill', async () => {
  await storeDraft({ title: 'Cover is mis' });

  const { draft } = await openDraft(database.reader, PROJECT_ID, {
    prefill: { title: 'Crossed wires' },
  });

  expect(draft.fields.title).toBe('Crossed wires');
});

it('deletes a discarded draft', async () => {
  const { punchItemId } = await storeDraft({ title: 'Cover is mis' });

  await discardDraft(database, punchItemId);

  expect(await findDraft(database.reader, punchItemId)).toBeNull();
});

it('creates an open manual item from a new draft', async () => {
  const draft = await storeDraft({ title: ' Cover is missing ', priority: 'high' });

  await submitDraft(database, draft, USER_ID);

  expect(await getRow(database, 'punchItems', draft.punchItemId)).toMatchObject({
    title: 'Cover is missing',
    priority: 'high',
    status: 'open',
    source: 'manual',
    number: null,
  });
});

it('sends only the changed fields of an edit', async () => {
  const item = await insertPunchItem(database);
  const draft = await storeDraft({ priority: 'critical' }, { punchItemId: item.id });

  await submitDraft(database, draft, USER_ID);

  expect((await listOperations(database)).map(operation => operation.payload)).toEqual([
    { priority: 'critical' },
  ]);
});

it('sends the controller with a changed point', async () => {
  const item = await insertPunchItem(database, { controllerId: 'controller', pointId: 'point' });
  const draft = await storeDraft({ pointId: null }, { punchItemId: item.id });

  await submitDraft(database, draft, USER_ID);

  expect(await listOperations(database)).toMatchObject([
    { payload: { controllerId: 'controller', pointId: null } },
  ]);
});

it('queues nothing for an unchanged item', async () => {
  const item = await insertPunchItem(database);

  await submitDraft(database, await storeDraft({}, { punchItemId: item.id }), USER_ID);

  expect(await listOperations(database)).toEqual([]);
});

it.each([
  ['  ', 'Enter a title.'],
  ['x'.repeat(141), '140 characters'],
])('refuses invalid title %#', async (title, expectedMessage) => {
  const draft = await storeDraft({ title });

  await expect(submitDraft(database, draft, USER_ID)).rejects.toThrow(expectedMessage);
});

it('reports a full disk and keeps the draft', async () => {
  const draft = await storeDraft({ title: 'Cover is missing', description: 'x'.repeat(4000) });
  // SQLite raises this limit to the current size, so the file cannot grow.
  await database.reader.run(sql`pragma max_page_count = 1`);

  const message = await submitDraft(database, draft, USER_ID).catch(getUserMessage);

  expect(message).toMatch('out of storage');
  expect(await findDraft(database.reader, draft.punchItemId)).toEqual(draft);
});
