import { useState } from 'react';

import { useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { matchesSearch } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useAction } from '@/shared/react/useAction';

import type { HistoryEntry } from '../domain/reportHistory';
import { REPORT_TITLES, type ReportKind } from '../domain/reportKinds';
import { retryReport } from '../infrastructure/reportApi';
import { useHistoryQuery, useQueuedReportPolling } from './useReportQueries';
import { useShareReport } from './useShareReport';

export type ReportHistoryModel = ReturnType<typeof useReportHistory>;

export function useReportHistory() {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const navigation = useProjectNavigation();
  const shareReport = useShareReport();
  const query = useHistoryQuery();
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<ReportKind | null>(null);
  const [activeReportId, setActiveReportId] = useState<string | null>(null);
  const entries = query.data ?? [];
  useQueuedReportPolling(entries);

  async function retryAndSync(entry: HistoryEntry): Promise<void> {
    await retryReport(api, entry.id);
    await syncEngine.syncNow();
  }

  // One action for both buttons, so that the list shows one spinner and the latest error.
  const rowAction = useAction(
    ({ entry, perform }: { entry: HistoryEntry; perform: typeof shareReport }) => {
      setActiveReportId(entry.id);
      return perform(entry);
    },
  );

  return {
    query,
    visibleEntries: entries.filter(
      entry =>
        (kind === null || entry.kind === kind) &&
        matchesSearch(searchText, REPORT_TITLES[entry.kind], entry.scope, entry.requesterName),
    ),
    searchText,
    setSearchText,
    kind,
    setKind,
    clearFilters: () => {
      setSearchText('');
      setKind(null);
    },
    busyReportId: rowAction.isPending ? activeReportId : null,
    errorMessage: rowAction.errorMessage,
    openReport: ({ id }: HistoryEntry) => navigation.navigate('ReportViewer', { reportId: id }),
    shareReport: (entry: HistoryEntry) => rowAction.run({ entry, perform: shareReport }),
    retryReport: (entry: HistoryEntry) => rowAction.run({ entry, perform: retryAndSync }),
  };
}
