import { v4 as uuidV4 } from 'uuid';

import {
  commitOperations,
  createRecord,
  deleteRecord,
  enqueueOperations,
  updateRecord,
} from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Invitation } from '@/shared/database/schema/invitations';
import type { ProjectMember, Role } from '@/shared/database/schema/projects';

import type { InvitationValues } from '../domain/invitationForm';
import { getTeam } from '../infrastructure/teamRepository';

/** Replaces an earlier invitation of the same address, as the server does. */
export function inviteMember(
  database: Database,
  { projectId, email, role }: InvitationValues & { projectId: string },
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { invitations } = await getTeam(transaction, projectId);
    const replacedInvitations = invitations.filter(invitation => invitation.email === email);
    const id = uuidV4();
    await enqueueOperations(transaction, [
      {
        kind: 'invitations.create',
        projectId,
        recordId: id,
        payload: { email, role },
        summary: `Invite ${email}`,
        changes: [
          ...replacedInvitations.map(invitation => deleteRecord('invitations', invitation.id)),
          createRecord('invitations', { id, projectId, email, role }),
        ],
      },
    ]);
  });
}

export function revokeInvitation(
  database: Database,
  { id, projectId, email }: Invitation,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'invitations.delete',
      projectId,
      recordId: id,
      payload: {},
      summary: `Cancel the invitation of ${email}`,
      changes: [deleteRecord('invitations', id)],
    },
  ]);
}

export function changeMemberRole(
  database: Database,
  member: ProjectMember,
  role: Role,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'projectMembers.update',
      projectId: member.projectId,
      recordId: member.id,
      payload: { role },
      summary: `Make ${member.displayName} a ${role}`,
      changes: [updateRecord('projectMembers', member.id, { role })],
    },
  ]);
}

export function removeMember(database: Database, member: ProjectMember): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'projectMembers.delete',
      projectId: member.projectId,
      recordId: member.id,
      payload: {},
      summary: `Remove ${member.displayName} from the team`,
      changes: [updateRecord('projectMembers', member.id, { isRemoved: true })],
    },
  ]);
}
