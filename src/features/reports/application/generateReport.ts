import type { SyncEngine } from '@/features/sync';
import type { Api } from '@/shared/api/Api';
import { formatCount } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { isDeviceReportKind, type ReportRequest } from '../domain/reportKinds';
import { requestReport } from '../infrastructure/reportApi';
import { countUnsentWork, type UnsentWork } from '../infrastructure/unsentWorkRepository';
import { createDeviceReport, type DeviceReportContext } from './createDeviceReport';

const UPLOAD_TIMEOUT_MS = 30_000;
const UPLOAD_POLL_INTERVAL_MS = 500;

export interface GenerationProgress {
  label: string;
  /** From 0 to 1. Null if the remaining work is unknown. */
  fraction: number | null;
}

export type GenerationResult =
  | { outcome: 'queued' | 'madeOnDevice'; reportId: string }
  | { outcome: 'hasUnsentWork'; unsentCount: number };

interface GenerationContext extends DeviceReportContext {
  api: Api;
  syncEngine: Pick<SyncEngine, 'isOffline' | 'syncNow'>;
}

interface GenerationOptions {
  /** Requests the report even if some of this device's work could not be sent. */
  ignoresUnsentWork: boolean;
  onProgress: (progress: GenerationProgress) => void;
}

/** Syncs and then asks the server for the report. Offline, it makes the report on the device instead. */
export async function generateReport(
  context: GenerationContext,
  request: ReportRequest,
  { ignoresUnsentWork, onProgress }: GenerationOptions,
): Promise<GenerationResult> {
  const { api, database, syncEngine } = context;
  if (!syncEngine.isOffline.getValue()) {
    onProgress({ label: 'Syncing your changes…', fraction: null });
    await syncEngine.syncNow();
  }
  if (syncEngine.isOffline.getValue()) {
    return generateOnDevice(context, request, onProgress);
  }
  if (!ignoresUnsentWork) {
    const work = await waitForUploads(
      () => countUnsentWork(database.reader, request.projectId),
      onProgress,
    );
    const unsentCount = work.operationCount + work.pendingPhotoCount + work.failedPhotoCount;
    if (unsentCount > 0) {
      return { outcome: 'hasUnsentWork', unsentCount };
    }
  }
  onProgress({ label: 'Requesting the report…', fraction: null });
  const report = await requestReport(api, request);
  // Pulls the new row into the history.
  await syncEngine.syncNow();
  return { outcome: 'queued', reportId: report.id };
}

async function generateOnDevice(
  context: DeviceReportContext,
  { kind, ...scope }: ReportRequest,
  onProgress: GenerationOptions['onProgress'],
): Promise<GenerationResult> {
  if (!isDeviceReportKind(kind)) {
    throw new UserFacingError('This report needs a connection. Reconnect and try again.');
  }
  const reportProgress = (fraction: number) =>
    onProgress({ label: 'Making the report on this device…', fraction });
  reportProgress(0);
  return {
    outcome: 'madeOnDevice',
    reportId: await createDeviceReport(context, { ...scope, kind }, reportProgress),
  };
}

/** Photos upload in the background after a sync. Returns what is still unsent when they end or time out. */
async function waitForUploads(
  countWork: () => Promise<UnsentWork>,
  onProgress: GenerationOptions['onProgress'],
): Promise<UnsentWork> {
  const deadline = Date.now() + UPLOAD_TIMEOUT_MS;
  let work = await countWork();
  while (work.operationCount === 0 && work.pendingPhotoCount > 0 && Date.now() < deadline) {
    onProgress({
      label: `Uploading ${formatCount(work.pendingPhotoCount, 'photo')}…`,
      fraction: null,
    });
    await new Promise<void>(resolve => setTimeout(resolve, UPLOAD_POLL_INTERVAL_MS));
    work = await countWork();
  }
  return work;
}
