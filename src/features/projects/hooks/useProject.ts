import { useMemo } from 'react';

import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import {
  projectMembers,
  type Project,
  type ProjectMember,
  type Role,
} from '@/shared/database/schema/projects';
import { createRequiredContext } from '@/shared/react/createRequiredContext';
import type { Option } from '@/shared/ui';

import type { ProjectAction } from '../domain/permissions';
import { listMembers } from '../infrastructure/projectRepository';

export interface ProjectAccess {
  project: Project;
  role: Role;
  can: (action: ProjectAction) => boolean;
}

export const [ProjectContext, useProject] = createRequiredContext<ProjectAccess>('ProjectProvider');

interface Members {
  /** Current members, by name. */
  members: ProjectMember[];
  /** For assignee filters: a removed member keeps their assignments until a lead changes them. */
  removedMemberOptions: Option<string>[];
  /** Also names removed members. */
  getMemberName: (userId: string) => string;
}

export function useMembers(): Members {
  const projectId = useProject().project.id;
  const { data } = useDatabaseQuery({
    queryKey: ['members', projectId],
    tables: [projectMembers],
    read: reader => listMembers(reader, projectId),
  });
  return useMemo(
    () => ({
      members: data?.filter(member => !member.isRemoved) ?? [],
      removedMemberOptions: (data ?? [])
        .filter(member => member.isRemoved)
        .map(member => ({ value: member.userId, label: `${member.displayName} (removed)` })),
      getMemberName: userId =>
        data?.find(member => member.userId === userId)?.displayName ?? 'Team member',
    }),
    [data],
  );
}
