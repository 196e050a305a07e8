import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';

import { useAccount } from '@/features/auth';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { projectMembers, projects } from '@/shared/database/schema/projects';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Button, QueryBoundary, Screen, StateMessage } from '@/shared/ui';

import { isActionOfferedInApp } from '../domain/permissions';
import { ProjectContext, type ProjectAccess } from '../hooks/useProject';
import { findProjectAccess } from '../infrastructure/projectRepository';

export function ProjectProvider({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}) {
  const navigation = useRootNavigation();
  const userId = useAccount().id;
  const query = useDatabaseQuery({
    queryKey: ['projectAccess', projectId],
    tables: [projects, projectMembers],
    read: reader => findProjectAccess(reader, projectId, userId),
  });
  const { project, role } = query.data ?? {};
  const access = useMemo<ProjectAccess | null>(
    () =>
      project && role
        ? { project, role, can: action => isActionOfferedInApp(action, role, project.status) }
        : null,
    [project, role],
  );

  if (access) {
    return <ProjectContext value={access}>{children}</ProjectContext>;
  }
  return (
    <Screen>
      <QueryBoundary query={query}>
        {() => (
          <StateMessage
            icon={project ? CloudDownload : Lock}
            tone="neutral"
            title={
              project
                ? 'This project is still downloading'
                : 'You no longer have access to this project'
            }
            message={
              project
                ? 'It opens as soon as it has synced.'
                : 'Ask your lead to add you again. Any unsent work is listed in Settings.'
            }
          >
            <Button label="Back to projects" onPress={navigation.popToTop} />
            <Button
              label="Open Settings"
              variant="secondary"
              onPress={() => navigation.navigate('Settings')}
            />
          </StateMessage>
        )}
      </QueryBoundary>
    </Screen>
  );
}
