import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { syncState } from '@/shared/database/schema/sync';
import { createRequiredContext } from '@/shared/react/createRequiredContext';
import { useObservableValue } from '@/shared/react/useObservableValue';

import type { SyncEngine } from '../application/SyncEngine';
import type { UnsentCounts } from '../infrastructure/queueRepository';
import { getSyncState } from '../infrastructure/syncStateRepository';
import { countUnsentWork, UNSENT_WORK_TABLES } from '../infrastructure/uploadRepository';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

/** True while the server cannot be reached, which includes site Wi-Fi without internet. */
export function useIsOffline(): boolean {
  return useObservableValue(useSyncEngine().isOffline);
}

/** Undefined while loading. */
export function useUnsentCounts(): UnsentCounts | undefined {
  return useDatabaseQuery({
    queryKey: ['sync', 'unsentCounts'],
    tables: UNSENT_WORK_TABLES,
    read: countUnsentWork,
  }).data;
}

/** Null if this device has never completed a sync, and undefined while loading. */
export function useLastSyncedAt(): string | null | undefined {
  return useDatabaseQuery({
    queryKey: ['sync', 'lastSyncedAt'],
    tables: [syncState],
    read: async reader => (await getSyncState(reader)).lastSyncedAt,
  }).data;
}

/** Undefined while loading. Unlike useLastSyncedAt, it does not re-render its caller on every sync. */
export function useHasSynced(): boolean | undefined {
  return useDatabaseQuery({
    queryKey: ['sync', 'hasSynced'],
    tables: [syncState],
    read: async reader => (await getSyncState(reader)).lastSyncedAt !== null,
  }).data;
}
