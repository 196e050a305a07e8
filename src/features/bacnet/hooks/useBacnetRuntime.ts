import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { createRequiredContext } from '@/shared/react/createRequiredContext';
import { useObservableValue } from '@/shared/react/useObservableValue';

import type { BacnetRuntime } from '../application/BacnetRuntime';
import { startCommandRecordQueue } from '../application/commandRecordQueue';
import type { CommandSnapshot } from '../application/CommandStore';
import { getSiteSettings } from '../application/connections';
import type { SiteSettings } from '../domain/commands';

export const [BacnetRuntimeContext, useBacnetRuntime] =
  createRequiredContext<BacnetRuntime>('BacnetProvider');

export function useCommandSnapshot(): CommandSnapshot {
  const { store } = useBacnetRuntime();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

export function useSiteSettings(): SiteSettings {
  const { bacnetPort, bbmdAddress } = useProject().project;
  return useMemo(() => getSiteSettings({ bacnetPort, bbmdAddress }), [bacnetPort, bbmdAddress]);
}

/** Tabs and stacked screens stay mounted, so network work follows this instead. */
export function useIsScreenVisible(): boolean {
  const { isForeground } = useObservableValue(useBacnetRuntime().conditions);
  return useIsFocused() && isForeground;
}

/** Queues the signed-in account's command records for sync. Call it once, under the account's providers. */
export function useCommandRecordQueue(): void {
  const { store, reportError } = useBacnetRuntime();
  const database = useDatabase();
  const userId = useAccount().id;
  useEffect(
    () => startCommandRecordQueue({ store, database, userId, reportError }),
    [store, database, userId, reportError],
  );
}

/** Tells delayed releases which project is open. Call it once, where a project's screens are mounted. */
export function useOpenProjectTracking(projectId: string): void {
  const { commands } = useBacnetRuntime();
  useEffect(() => {
    commands.openProjectId = projectId;
    return () => {
      commands.openProjectId = null;
    };
  }, [commands, projectId]);
}
