import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import type { Invitation } from '@/shared/database/schema/invitations';
import type { ProjectMember, Role } from '@/shared/database/schema/projects';
import { useAction } from '@/shared/react/useAction';

import {
  changeMemberRole,
  inviteMember,
  removeMember,
  revokeInvitation,
} from '../application/editTeam';
import type { InvitationValues } from '../domain/invitationForm';
import { getTeam, TEAM_TABLES } from '../infrastructure/teamRepository';

type TeamSheet =
  | { type: 'invite' }
  | { type: 'member'; member: ProjectMember }
  | { type: 'invitation'; invitation: Invitation };

export function useTeamScreen() {
  const database = useDatabase();
  const { project, can } = useProject();
  const [sheet, setSheet] = useState<TeamSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const actions = {
    inviteAction: useAction(
      ({ email, role }: InvitationValues) =>
        inviteMember(database, { projectId: project.id, email, role }),
      closeSheet,
    ),
    revokeAction: useAction(
      (invitation: Invitation) => revokeInvitation(database, invitation),
      closeSheet,
    ),
    changeRoleAction: useAction(
      ({ member, role }: { member: ProjectMember; role: Role }) =>
        changeMemberRole(database, member, role),
      closeSheet,
    ),
    removeAction: useAction((member: ProjectMember) => removeMember(database, member), closeSheet),
  };

  return {
    ...actions,
    project,
    accountId: useAccount().id,
    canManage: can('manageTeam'),
    query: useDatabaseQuery({
      queryKey: ['team', project.id],
      tables: TEAM_TABLES,
      read: reader => getTeam(reader, project.id),
    }),
    sheet,
    openSheet(nextSheet: TeamSheet): void {
      Object.values(actions).forEach(action => action.reset());
      setSheet(nextSheet);
    },
    closeSheet,
  };
}
