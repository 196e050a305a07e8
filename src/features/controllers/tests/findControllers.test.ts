import type { Controller } from '@/shared/database/schema/controllers';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { findControllersByCode } from '../domain/controllerCode';
import { filterControllers, NO_FILTERS, type ControllerFilters } from '../domain/controllerFilters';
import { describeDueDate } from '../domain/dueDates';
import { getUserWork } from '../infrastructure/workRepository';

async function createControllers(...rows: Partial<Controller>[]) {
  const database = await openTestDatabase();
  const controllers = await Promise.all(rows.map(row => createController(database, row)));
  return { database, controllers };
}

it.each([
  { code: ' mt-7\n', expected: ['A'] },
  { code: '1001', expected: ['A'] },
  { code: '0', expected: ['B'] },
  { code: '2002', expected: ['B'] },
  { code: '1e3', expected: [] },
  { code: '', expected: [] },
])('finds $expected by the code "$code"', ({ code, expected }) => {
  const controllers = [
    { name: 'A', labelCode: 'MT-7', deviceInstance: 1001 },
    { name: 'B', labelCode: '2002', deviceInstance: 0 },
    { name: 'C', labelCode: null, deviceInstance: 2002 },
    { name: 'D', labelCode: null, deviceInstance: 1000 },
  ];

  expect(findControllersByCode(controllers, code).map(({ name }) => name)).toEqual(expected);
});

it.each<[Partial<ControllerFilters>, string[]]>([
  [{ status: 'in_progress' }, ['A', 'B']],
  [{ status: 'returned' }, ['B']],
  [{ floor: null }, ['C']],
  [{ assigneeId: USER_ID, floor: 'L1' }, ['A']],
  [{ searchText: 'plant 77' }, ['C']],
])('filters by %j', async (filters, expected) => {
  const { controllers } = await createControllers(
    { name: 'A', floor: 'L1', installStatus: 'in_progress', assigneeId: USER_ID },
    { name: 'B', floor: 'L1', installStatus: 'in_progress', isReturned: true },
    { name: 'C', location: 'Plant room', deviceInstance: 77 },
  );

  expect(
    filterControllers(controllers, { ...NO_FILTERS, ...filters }).map(({ name }) => name),
  ).toEqual(expected);
});

it('lists remaining work as returned, in progress, then by due date', async () => {
  const rows: Partial<Controller>[] = [
    { name: 'No date' },
    { name: 'Due', dueDate: '2027-02-01' },
    { name: 'Submitted', installStatus: 'submitted' },
    { name: 'Started', installStatus: 'in_progress' },
    { name: 'Returned', installStatus: 'in_progress', isReturned: true, dueDate: '2027-03-01' },
  ];
  const { database } = await createControllers(
    ...rows.map(row => ({ ...row, assigneeId: USER_ID })),
  );

  const { installs } = await getUserWork(database.reader, PROJECT_ID, USER_ID);

  expect(installs.map(({ controller }) => controller.name)).toEqual([
    'Returned',
    'Started',
    'Due',
    'No date',
  ]);
});

it('shows the reviewer’s comment when the install to resume was returned', async () => {
  const { database, controllers } = await createControllers({
    installStatus: 'in_progress',
    isReturned: true,
    statusOperationId: 'review-1',
  });
  const parentIds = { projectId: PROJECT_ID, controllerId: controllers[0].id };
  await insertRow(database, 'checklistResponses', {
    ...parentIds,
    id: 'response-1',
    itemTemplateId: 'item-1',
    answeredById: USER_ID,
    answeredAt: '2027-01-01T00:00:00Z',
  });
  await insertRow(database, 'installReviews', {
    ...parentIds,
    id: 'review-1',
    action: 'reject',
    comment: 'Photo is blurred',
    authorId: USER_ID,
    createdAt: '2027-01-02T00:00:00Z',
  });

  const { resumableWork } = await getUserWork(database.reader, PROJECT_ID, USER_ID);

  expect(resumableWork.position).toBe('Returned: Photo is blurred');
});

it.each([
  ['2027-01-10', 'overdue since Jan 10'],
  ['2027-01-11', 'due today'],
  ['2027-01-15', 'due Friday'],
  ['2027-01-18', 'due Jan 18'],
])('describes %s as "%s"', (dueDate, expected) => {
  expect(describeDueDate(dueDate, new Date(2027, 0, 11, 23, 30))).toBe(expected);
});
