import type { ProjectMember, Role } from '@/shared/database/schema/projects';

export const ROLES: Role[] = ['technician', 'lead', 'manager'];

export const ROLE_LABELS: Record<Role, string> = {
  technician: 'Technician',
  lead: 'Lead',
  manager: 'Manager',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  technician: 'Installs controllers, checks points and raises punch items.',
  lead: 'Does field work, edits checklists, assigns and approves.',
  manager: 'Plans, approves and closes punch items. Does no field work.',
};

/** A project keeps at least one lead, so its only lead can be neither demoted nor removed. */
export function isOnlyLead(member: ProjectMember, members: ProjectMember[]): boolean {
  return member.role === 'lead' && members.filter(({ role }) => role === 'lead').length === 1;
}
