import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useProject } from '@/features/projects';
import { useShowToast } from '@/shared/ui';

import type { HistoryEntry } from '../domain/reportHistory';
import { REPORT_TITLES } from '../domain/reportKinds';
import { useReportForm } from './useReportForm';
import { useReportHistory } from './useReportHistory';

export function useReportsScreen() {
  const { project } = useProject();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const history = useReportHistory();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [awaitedReportId, setAwaitedReportId] = useState<string | null>(null);
  const form = useReportForm(reportId => {
    setIsFormOpen(false);
    setAwaitedReportId(reportId);
    history.clearFilters();
  });

  const announceReport = useEffectEvent((entry: HistoryEntry) => {
    setAwaitedReportId(null);
    if (isFocused) {
      showToast({
        message: `${REPORT_TITLES[entry.kind]} ready`,
        action: { label: 'View', onPress: () => history.openReport(entry) },
      });
    }
  });
  const readyEntry = history.query.data?.find(
    entry => entry.id === awaitedReportId && entry.state === 'ready',
  );
  useEffect(() => {
    if (readyEntry) {
      announceReport(readyEntry);
    }
  }, [readyEntry]);

  return {
    projectName: project.name,
    form,
    history,
    isFormOpen,
    openForm: () => setIsFormOpen(true),
    closeForm: () => setIsFormOpen(false),
  };
}
