import { skipToken, useQuery } from '@tanstack/react-query';

import { useProject } from '@/features/projects';
import { useIsOffline, useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';

import type { HistoryEntry } from '../domain/reportHistory';
import { fetchReport } from '../infrastructure/reportApi';
import { HISTORY_TABLES, listReportHistory } from '../infrastructure/reportRepository';

const POLL_INTERVAL_MS = 2000;

export function useHistoryQuery() {
  const projectId = useProject().project.id;
  return useDatabaseQuery({
    queryKey: ['reports', 'history', projectId],
    tables: HISTORY_TABLES,
    read: reader => listReportHistory(reader, projectId),
  });
}

/** Polls the newest queued report, and syncs when it has finished. The sync also brings any others. */
export function useQueuedReportPolling(entries: HistoryEntry[]): void {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const isOffline = useIsOffline();
  const reportId = entries.find(entry => entry.state === 'queued' && !entry.isWaitingForPhotos)?.id;

  async function pollState(queuedReportId: string) {
    const { state } = await fetchReport(api, queuedReportId);
    if (state !== 'queued') {
      syncEngine.requestSync();
    }
    return state;
  }

  useQuery({
    queryKey: ['reports', 'state', reportId],
    queryFn: reportId && !isOffline ? () => pollState(reportId) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
