import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { invitations, type Invitation } from '@/shared/database/schema/invitations';
import { projectMembers, type ProjectMember } from '@/shared/database/schema/projects';
import { sortNaturally } from '@/shared/domain/text';

export interface Team {
  members: ProjectMember[];
  invitations: Invitation[];
}

export const TEAM_TABLES = [projectMembers, invitations];

export async function getTeam(reader: Queryable, projectId: string): Promise<Team> {
  const members = await reader
    .select()
    .from(projectMembers)
    .where(and(eq(projectMembers.projectId, projectId), eq(projectMembers.isRemoved, false)));
  return {
    members: sortNaturally(members, member => member.displayName),
    invitations: await reader
      .select()
      .from(invitations)
      .where(eq(invitations.projectId, projectId))
      .orderBy(invitations.email),
  };
}
