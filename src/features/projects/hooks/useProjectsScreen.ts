import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useIsOffline, useLastSyncedAt, useSyncEngine } from '@/features/sync';
import { ServerUnreachableError } from '@/shared/api/errors';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';
import { projects } from '@/shared/database/schema/projects';
import { punchItems } from '@/shared/database/schema/punch';
import { matchesSearch } from '@/shared/domain/text';
import { useOpenProject, useRootNavigation } from '@/shared/navigation/routes';
import { useAction } from '@/shared/react/useAction';
import { useObservableValue } from '@/shared/react/useObservableValue';

import { createProject } from '../application/createProject';
import type { ProjectFormValues } from '../domain/projectForm';
import { listProjectSummaries } from '../infrastructure/projectRepository';

type CreationPurpose = 'create' | 'import';

export function useProjectsScreen() {
  const account = useAccount();
  const database = useDatabase();
  const navigation = useRootNavigation();
  const openProject = useOpenProject();
  const syncEngine = useSyncEngine();
  const syncErrorMessage = useObservableValue(syncEngine.errorMessage);
  const isOffline = useIsOffline();
  const lastSyncedAt = useLastSyncedAt();
  const [searchText, setSearchText] = useState('');
  const [creationPurpose, setCreationPurpose] = useState<CreationPurpose | null>(null);
  const query = useDatabaseQuery({
    queryKey: ['projectSummaries'],
    tables: [projects, controllers, points, punchItems],
    read: listProjectSummaries,
  });
  const createAction = useAction(
    (values: ProjectFormValues) => createProject(database, account, values),
    projectId => {
      setCreationPurpose(null);
      openProject(
        projectId,
        creationPurpose === 'import' ? { screen: 'ImportConfiguration' } : undefined,
      );
    },
  );

  function openForm(purpose: CreationPurpose): void {
    createAction.reset();
    setCreationPurpose(purpose);
  }

  return {
    account,
    query,
    matchingProjects:
      query.data?.filter(project => matchesSearch(searchText, project.name, project.siteName)) ??
      [],
    isAwaitingFirstSync: !lastSyncedAt,
    syncErrorMessage: isOffline ? new ServerUnreachableError().message : syncErrorMessage,
    retrySync: useAction(() => syncEngine.syncNow()),
    searchText,
    setSearchText,
    isCreating: creationPurpose !== null,
    createAction,
    startCreating: () => openForm('create'),
    startImporting: () => openForm('import'),
    cancelCreating: () => setCreationPurpose(null),
    openProject,
    openSettings: () => navigation.navigate('Settings'),
  };
}
