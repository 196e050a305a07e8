import type { Database } from '@/shared/database/Database';
import type { PunchStatus } from '@/shared/database/schema/punch';

import { openTestDatabase } from '../../../../dev/testing/database';
import { getRow, USER_ID } from '../../../../dev/testing/records';
import { changePunchStatus } from '../application/changePunchStatus';
import { addPunchComment } from '../application/editPunchItems';
import { findPunchDetail } from '../infrastructure/punchQueries';
import { insertPunchItem, listOperations } from './punchRecords';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function moveItems(items: { id: string }[], toStatus: PunchStatus) {
  return changePunchStatus(database, {
    punchItemIds: items.map(item => item.id),
    toStatus,
    userId: USER_ID,
  });
}

it('bases a status change on the previous one', async () => {
  const item = await insertPunchItem(database);

  await moveItems([item], 'in_progress');
  await moveItems([item], 'resolved');

  const [first, second] = await listOperations(database);
  expect(second?.payload).toEqual({
    punchItemId: item.id,
    baseOperationId: first?.id,
    toStatus: 'resolved',
  });
});

it('changes no item if one of them cannot move', async () => {
  const items = [
    await insertPunchItem(database, { status: 'resolved' }),
    await insertPunchItem(database),
  ];

  await expect(moveItems(items, 'closed')).rejects.toThrow('is now open');

  expect(await listOperations(database)).toEqual([]);
});

it.each([
  ['open', 'manual'],
  ['closed', 'point_fail'],
] as const)(
  'reopens an automatic item whose point has another %s one as %s',
  async (siblingStatus, source) => {
    const item = await insertPunchItem(database, {
      pointId: 'point',
      source: 'point_fail',
      status: 'resolved',
    });
    await insertPunchItem(database, {
      pointId: 'point',
      source: 'point_fail',
      status: siblingStatus,
    });

    await moveItems([item], 'reopened');

    expect(await getRow(database, 'punchItems', item.id)).toMatchObject({
      status: 'reopened',
      source,
    });
  },
);

it('lists comments and status changes in one timeline, oldest first', async () => {
  const item = await insertPunchItem(database);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await addPunchComment(database, { punchItemId: item.id, userId: USER_ID, text: 'Parts ordered' });
  jest.advanceTimersByTime(1000);
  await moveItems([item], 'in_progress');
  jest.useRealTimers();

  const detail = await findPunchDetail(database.reader, item.id);

  expect(detail?.timeline.map(entry => entry.kind)).toEqual([
    'creation',
    'comment',
    'statusChange',
  ]);
});
