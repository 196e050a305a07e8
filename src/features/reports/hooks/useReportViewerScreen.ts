import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/shared/api/ApiContext';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useServices } from '@/shared/platform/Services';
import { useAction } from '@/shared/react/useAction';

import { deleteLocalReport, loadReportUri } from '../application/reportFiles';
import { useHistoryQuery } from './useReportQueries';
import { useShareReport } from './useShareReport';

export function useReportViewerScreen(reportId: string) {
  const api = useApi();
  const database = useDatabase();
  const { fileStore } = useServices();
  const navigation = useProjectNavigation();
  const historyQuery = useHistoryQuery();
  const entry = historyQuery.data?.find(({ id }) => id === reportId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const fileQuery = useQuery({
    queryKey: ['reports', 'file', reportId],
    queryFn: entry ? () => loadReportUri({ api, database, fileStore }, entry) : skipToken,
    // The file can be removed between visits.
    gcTime: 0,
  });

  return {
    historyQuery,
    entry,
    uri: fileQuery.data,
    loadErrorMessage:
      fileQuery.error && !fileQuery.isFetching ? getUserMessage(fileQuery.error) : null,
    reload: () => void fileQuery.refetch(),
    sharing: useAction(useShareReport()),
    deletion: useAction(
      () => deleteLocalReport({ database, fileStore }, reportId),
      navigation.goBack,
    ),
    isConfirmingDelete,
    setIsConfirmingDelete,
    goBack: navigation.goBack,
  };
}
