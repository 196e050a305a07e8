import { useProject } from '@/features/projects';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useServices } from '@/shared/platform/Services';

import { loadReportUri } from '../application/reportFiles';
import { getFileName, type HistoryEntry } from '../domain/reportHistory';

export function useShareReport(): (entry: HistoryEntry) => Promise<void> {
  const { project } = useProject();
  const api = useApi();
  const database = useDatabase();
  const { fileStore, share } = useServices();
  return async entry =>
    share.shareFile({
      uri: await loadReportUri({ api, database, fileStore }, entry),
      fileName: getFileName(entry, project.name),
      mimeType: 'application/pdf',
    });
}
