import type { Database } from '@/shared/database/Database';
import { notices } from '@/shared/database/schema/sync';

import { openTestDatabase } from '../../../../dev/testing/database';
import { PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { addAssignmentNotices } from '../application/assignmentNotices';
import { assignPunchItems, createPunchItem } from '../application/editPunchItems';
import { insertPunchItem } from './punchRecords';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function updateAndListNoticeTitles() {
  await addAssignmentNotices(database, USER_ID);
  return (await database.reader.select().from(notices)).map(notice => notice.title);
}

it('notifies the assignee once', async () => {
  await insertPunchItem(database, { number: 7, assigneeId: USER_ID });
  await addAssignmentNotices(database, USER_ID);

  expect(await updateAndListNoticeTitles()).toEqual(['Punch item #7 is assigned to you']);
});

it('notifies again when an item is assigned back', async () => {
  const { id } = await insertPunchItem(database, { assigneeId: USER_ID });
  await addAssignmentNotices(database, USER_ID);
  await insertPunchItem(database, { id, assigneeId: 'teammate' });
  await addAssignmentNotices(database, USER_ID);

  await insertPunchItem(database, { id, assigneeId: USER_ID });

  expect(await updateAndListNoticeTitles()).toHaveLength(2);
});

it('combines more than three assignments in one notice', async () => {
  await Promise.all(
    [1, 2, 3, 4].map(number => insertPunchItem(database, { number, assigneeId: USER_ID })),
  );

  expect(await updateAndListNoticeTitles()).toEqual(['4 punch items are assigned to you']);
});

it('ignores closed items', async () => {
  await insertPunchItem(database, { assigneeId: USER_ID, status: 'closed' });

  expect(await updateAndListNoticeTitles()).toEqual([]);
});

it('ignores items that the user assigned to themselves', async () => {
  const { id } = await insertPunchItem(database);

  await assignPunchItems(database, { punchItemIds: [id], assigneeId: USER_ID, userId: USER_ID });
  await createPunchItem(database, {
    projectId: PROJECT_ID,
    userId: USER_ID,
    fields: { title: 'Mine', assigneeId: USER_ID },
  });

  expect(await updateAndListNoticeTitles()).toEqual([]);
});
