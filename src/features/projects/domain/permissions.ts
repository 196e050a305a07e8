/** Which role may do what. contract/permissions.json holds the cases shared with the server. */
import type { Project, Role } from '@/shared/database/schema/projects';

const ALL_ROLES: Role[] = ['technician', 'lead', 'manager'];
const FIELD_ROLES: Role[] = ['technician', 'lead'];
const SUPERVISOR_ROLES: Role[] = ['lead', 'manager'];

const ROLES_BY_ACTION = {
  assignWork: SUPERVISOR_ROLES,
  changeProjectStatus: SUPERVISOR_ROLES,
  closePunchItem: SUPERVISOR_ROLES,
  commandPoint: FIELD_ROLES,
  commentOnPunchItem: ALL_ROLES,
  editConfiguration: ['lead'],
  editProject: SUPERVISOR_ROLES,
  editPunchItem: FIELD_ROLES,
  editTemplates: ['lead'],
  generateReport: ALL_ROLES,
  importConfiguration: FIELD_ROLES,
  manageDocuments: SUPERVISOR_ROLES,
  manageTeam: SUPERVISOR_ROLES,
  recordCheckout: FIELD_ROLES,
  releaseAnyCommand: ['lead'],
  reopenInstall: ['lead'],
  reopenPunchItem: ALL_ROLES,
  reviewInstall: SUPERVISOR_ROLES,
} satisfies Record<string, Role[]>;

export type ProjectAction = keyof typeof ROLES_BY_ACTION;

const CLOSED_PROJECT_ACTIONS: ProjectAction[] = ['changeProjectStatus', 'generateReport'];
// A manager's other actions are in the portal.
const MANAGER_APP_ACTIONS: ProjectAction[] = [
  'closePunchItem',
  'commentOnPunchItem',
  'generateReport',
  'reopenPunchItem',
  'reviewInstall',
];

export function isActionAllowed(
  action: ProjectAction,
  role: Role,
  projectStatus: Project['status'],
): boolean {
  if (projectStatus === 'closed' && !CLOSED_PROJECT_ACTIONS.includes(action)) {
    return false;
  }
  const roles: Role[] = ROLES_BY_ACTION[action];
  return roles.includes(role);
}

export function isActionOfferedInApp(
  action: ProjectAction,
  role: Role,
  projectStatus: Project['status'],
): boolean {
  return (
    isActionAllowed(action, role, projectStatus) &&
    (role !== 'manager' || MANAGER_APP_ACTIONS.includes(action))
  );
}
