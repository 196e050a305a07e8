import type { Api } from '@/shared/api/Api';
import { ServerUnreachableError } from '@/shared/api/errors';
import { downloadFile } from '@/shared/api/fileTransfers';
import type { Database } from '@/shared/database/Database';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import type { FileStore } from '@/shared/platform/files';

import type { HistoryEntry } from '../domain/reportHistory';
import { fetchReport } from '../infrastructure/reportApi';
import {
  deleteLocalReportRow,
  insertDownloadedReport,
  listOrphanedReportIds,
} from '../infrastructure/reportRepository';

interface ReportStorage {
  database: Database;
  fileStore: FileStore;
}

const REPORTS_DIRECTORY = 'reports';

export function getReportPath(reportId: string): string {
  return `${REPORTS_DIRECTORY}/${reportId}.pdf`;
}

/** Returns the URI of the report's PDF. A ready report never changes, so it is downloaded only once. */
export async function loadReportUri(
  { api, database, fileStore }: ReportStorage & { api: Api },
  report: Pick<HistoryEntry, 'id' | 'origin'>,
): Promise<string> {
  const path = getReportPath(report.id);
  if (!(await fileStore.exists(path))) {
    if (report.origin === 'device') {
      throw new UserFacingError(
        'This report’s file is no longer on the device. Generate it again.',
      );
    }
    await database.runTransaction(transaction => insertDownloadedReport(transaction, report.id));
    await downloadReport(api, fileStore, report.id);
  }
  return fileStore.getUri(path);
}

async function downloadReport(api: Api, fileStore: FileStore, reportId: string): Promise<void> {
  try {
    // Unlike a download, this call refreshes a refused token and detects a captive portal's page.
    await fetchReport(api, reportId);
    await downloadFile(api, fileStore, {
      apiPath: `/api/reports/${reportId}/file`,
      path: getReportPath(reportId),
    });
  } catch (error) {
    throw error instanceof ServerUnreachableError
      ? new UserFacingError('This report isn’t on the device yet. Connect to download it.')
      : error;
  }
}

export async function deleteLocalReport(
  { database, fileStore }: ReportStorage,
  reportId: string,
): Promise<void> {
  await fileStore.remove(getReportPath(reportId));
  await database.runTransaction(transaction => deleteLocalReportRow(transaction, reportId));
}

/** Removes the PDFs of deleted reports and revoked projects. Call it after a completed sync. */
export async function removeOrphanedReports(storage: ReportStorage): Promise<void> {
  for (const reportId of await listOrphanedReportIds(storage.database.reader)) {
    await deleteLocalReport(storage, reportId);
  }
}
