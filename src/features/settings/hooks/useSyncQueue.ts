import {
  discardOperation,
  findBlockedIds,
  includeDependents,
  listQueueEntries,
  retryOperations,
  useSyncEngine,
  type QueueEntry,
} from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { projects } from '@/shared/database/schema/projects';
import { syncOperations } from '@/shared/database/schema/sync';
import { useAction } from '@/shared/react/useAction';

import { getProjectNames } from '../infrastructure/settingsRepository';

export interface QueueItem extends QueueEntry {
  /** Null if the project has left the device. */
  projectName: string | null;
  /** True if it waits behind a failed operation. */
  isBlocked: boolean;
}

async function listQueueItems(reader: Queryable): Promise<QueueItem[]> {
  const [entries, projectNames] = await Promise.all([
    listQueueEntries(reader),
    getProjectNames(reader),
  ]);
  const blockedIds = findBlockedIds(entries);
  return entries.map(entry => ({
    ...entry,
    projectName: projectNames[entry.projectId] ?? null,
    isBlocked: entry.state === 'pending' && blockedIds.has(entry.id),
  }));
}

export function useSyncQueue() {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const { data: items = [] } = useDatabaseQuery({
    queryKey: ['syncQueue'],
    tables: [syncOperations, projects],
    read: listQueueItems,
  });

  return {
    failedItems: items.filter(item => item.state === 'failed'),
    pendingItems: items.filter(item => item.state === 'pending'),
    countDependents: (id: string): number => includeDependents(items, [id]).size - 1,
    retry: useAction(
      (ids: string[]) => retryOperations(database, ids),
      () => void syncEngine.syncNow(),
    ),
    discard: useAction((id: string) => discardOperation(database, id)),
  };
}
