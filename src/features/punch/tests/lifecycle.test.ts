import cases from '../../../../contract/punch-transitions.json';
import {
  describeNextActor,
  isOverdue,
  listNextStatuses,
  PUNCH_TRANSITIONS,
} from '../domain/lifecycle';

it('has the transitions of the contract', () => {
  expect(PUNCH_TRANSITIONS).toEqual(
    Object.fromEntries(cases.map(({ fromStatus, allowed }) => [fromStatus, allowed])),
  );
});

it('omits a status whose permission is missing', () => {
  expect(listNextStatuses('resolved', action => action !== 'closePunchItem')).toEqual(['reopened']);
});

it('tells a technician that a resolved item waits for a lead', () => {
  expect(describeNextActor('resolved', action => action !== 'closePunchItem')).toMatch(
    /lead or manager/,
  );
});

it('tells a manager that an open item waits for the field', () => {
  expect(describeNextActor('open', action => action !== 'editPunchItem')).toMatch(/field resolves/);
});

it('names nobody in a closed project, where no role can act', () => {
  expect(describeNextActor('resolved', () => false)).toBeNull();
});

it.each([
  { status: 'open', dueDate: '2030-03-09', expected: true },
  { status: 'open', dueDate: '2030-03-10', expected: false },
  { status: 'open', dueDate: null, expected: false },
  { status: 'resolved', dueDate: '2030-03-09', expected: false },
] as const)(
  'on 2030-03-10, overdue is $expected for status $status and due date $dueDate',
  ({ expected, ...item }) => {
    expect(isOverdue(item, '2030-03-10')).toBe(expected);
  },
);
