import { randomUUID } from 'node:crypto';

import type { Database } from '@/shared/database/Database';
import type { PunchStatus } from '@/shared/database/schema/punch';

import { openTestDatabase } from '../../../../dev/testing/database';
import { PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { prepareChecklistFix, prepareChecklistProblem } from '../application/trackChecklistAnswer';
import { deriveAutomaticPunchId } from '../domain/automaticPunch';
import { insertPunchItem } from './punchRecords';

const ANSWER = { responseId: randomUUID(), operationId: randomUUID(), userId: USER_ID };
const PROBLEM = {
  ...ANSWER,
  projectId: PROJECT_ID,
  controllerId: 'controller',
  title: 'Supply voltage',
  description: '',
};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function insertResponseItem(status: PunchStatus) {
  return insertPunchItem(database, { id: deriveAutomaticPunchId(ANSWER.responseId, null), status });
}

it('creates an item for a first problem', async () => {
  const { changes } = await prepareChecklistProblem(database.reader, PROBLEM);

  expect(changes).toMatchObject([
    { type: 'create', fields: { source: 'checklist_fail', controllerId: 'controller' } },
  ]);
});

it('cuts a long title to the limit', async () => {
  const { defect } = await prepareChecklistProblem(database.reader, {
    ...PROBLEM,
    title: 'x'.repeat(200),
  });

  expect(defect.title).toHaveLength(140);
});

it('leaves an open item unchanged for a repeated problem', async () => {
  await insertResponseItem('in_progress');

  expect((await prepareChecklistProblem(database.reader, PROBLEM)).changes).toEqual([]);
});

it('reopens a closed item for a recurring problem', async () => {
  await insertResponseItem('closed');

  const { changes } = await prepareChecklistProblem(database.reader, PROBLEM);

  expect(changes[0]?.fields.status).toBe('reopened');
});

it('resolves an open item for a good answer', async () => {
  await insertResponseItem('open');

  const changes = await prepareChecklistFix(database.reader, ANSWER);

  expect(changes[0]?.fields.status).toBe('resolved');
});

it('leaves a closed item unchanged for a good answer', async () => {
  await insertResponseItem('closed');

  expect(await prepareChecklistFix(database.reader, ANSWER)).toEqual([]);
});
