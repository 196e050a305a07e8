import {
  EMPTY_FILTER,
  filterPunchItems,
  sortPunchItems,
  type PunchFilter,
  type PunchSummary,
} from '../domain/punchFilter';
import { EMPTY_PUNCH_FIELDS } from '../domain/punchForm';

function buildSummary(number: number, fields: Partial<PunchSummary>): PunchSummary {
  return {
    ...EMPTY_PUNCH_FIELDS,
    id: `item-${number}`,
    number,
    projectId: 'project',
    checklistResponseId: null,
    source: 'manual',
    status: 'open',
    statusOperationId: null,
    createdById: 'author',
    createdAt: `2030-03-0${number}T08:00:00Z`,
    controllerName: null,
    pointName: null,
    assigneeName: null,
    photoCount: 0,
    commentCount: 0,
    ...fields,
  };
}

const ITEMS = [
  buildSummary(1, {
    title: 'Damper is stuck',
    priority: 'high',
    dueDate: '2030-03-05',
    controllerId: 'vav-10',
    controllerName: 'VAV-10',
  }),
  buildSummary(2, {
    status: 'resolved',
    priority: 'critical',
    dueDate: '2030-03-01',
    controllerId: 'vav-2',
    controllerName: 'VAV-2',
  }),
  buildSummary(3, { status: 'reopened', priority: 'low', assigneeId: 'maya' }),
];

it.each<[Partial<PunchFilter>, number[]]>([
  [{}, [1, 2, 3]],
  [{ status: 'unresolved' }, [1, 3]],
  [{ status: 'overdue' }, [1]],
  [{ status: 'resolved' }, [2]],
  [{ priority: 'low' }, [3]],
  [{ assigneeId: 'maya' }, [3]],
  [{ assigneeId: null }, [1, 2]],
  [{ controllerId: 'vav-2' }, [2]],
  [{ searchText: 'vav DAMPER' }, [1]],
  [{ searchText: '#3' }, [3]],
  [{ status: 'unresolved', assigneeId: null }, [1]],
])('filters by %j', (filter, expectedNumbers) => {
  const items = filterPunchItems(ITEMS, { ...EMPTY_FILTER, ...filter }, '2030-03-10');

  expect(items.map(item => item.number)).toEqual(expectedNumbers);
});

it.each([
  ['urgency', [1, 3, 2]],
  ['newest', [3, 2, 1]],
  ['oldest', [1, 2, 3]],
  ['dueDate', [2, 1, 3]],
  ['controller', [2, 1, 3]],
] as const)('sorts by %s', (order, expectedNumbers) => {
  expect(sortPunchItems(ITEMS, order).map(item => item.number)).toEqual(expectedNumbers);
});
