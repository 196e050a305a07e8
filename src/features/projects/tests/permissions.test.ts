import cases from '../../../../contract/permissions.json';
import { isActionAllowed, isActionOfferedInApp } from '../domain/permissions';

function listAllowedRoles(action, projectStatus) {
  return ['technician', 'lead', 'manager'].filter(role =>
    isActionAllowed(action, role, projectStatus),
  );
}

it.each(cases)('allows $action to $roles in an active project', ({ action, roles }) => {
  expect(listAllowedRoles(action, 'active')).toEqual(roles);
});

it.each(cases)(
  'follows the contract for $action in a closed project',
  ({ action, roles, isAllowedWhenClosed }) => {
    expect(listAllowedRoles(action, 'closed')).toEqual(isAllowedWhenClosed ? roles : []);
  },
);

it('leaves a manager’s planning to the portal', () => {
  expect(isActionOfferedInApp('assignWork', 'manager', 'active')).toBe(false);
});
