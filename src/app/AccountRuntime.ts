import type { SessionManager } from '@/features/auth';
import { DocumentCache } from '@/features/documents';
import { PhotoUploader } from '@/features/photos';
import { startLiveUpdates, startNoticeAnnouncements, SyncEngine } from '@/features/sync';
import { addAssignmentNotices } from '@/features/punch';
import { removeOrphanedReports } from '@/features/reports';
import { Api } from '@/shared/api/Api';
import type { Database } from '@/shared/database/Database';
import { openDatabase } from '@/shared/database/openDatabase';
import type { Services } from '@/shared/platform/Services';

/** Everything that runs for the signed-in account, with or without a screen. */
export interface AccountRuntime {
  accountId: string;
  api: Api;
  database: Database;
  documentCache: DocumentCache;
  syncEngine: SyncEngine;
  /** One round of work for background fetch. */
  runBackgroundWork(): Promise<void>;
  close(): Promise<void>;
}

export async function openAccountRuntime(
  services: Services,
  sessionManager: SessionManager,
  accountId: string,
): Promise<AccountRuntime> {
  const database = await openDatabase(
    await services.sqliteDriver.open(`ringout-${accountId}.sqlite`),
  );
  const api = new Api({
    serverUrl: services.serverUrl,
    tokenSource: sessionManager.createTokenSource(accountId),
  });
  const syncEngine = new SyncEngine({ database, api, services });
  syncEngine.completions.subscribe(account => sessionManager.updateAccount(account));
  const documentCache = new DocumentCache({ accountId, api, database, services });
  syncEngine.completions.subscribe(() => documentCache.refresh());
  const photoUploader = new PhotoUploader({ database, api, services });
  syncEngine.completions.subscribe(() => photoUploader.uploadPendingPhotos());
  syncEngine.completions.subscribe(() =>
    addAssignmentNotices(database, accountId).catch(error =>
      services.crashReporter.reportError(error, 'punch'),
    ),
  );
  syncEngine.completions.subscribe(() =>
    removeOrphanedReports({ database, fileStore: services.fileStore }).catch(error =>
      services.crashReporter.reportError(error, 'reports'),
    ),
  );
  syncEngine.start();
  const stopLiveUpdates = startLiveUpdates(api, syncEngine);
  const stopNoticeAnnouncements = startNoticeAnnouncements(database, services);

  return {
    accountId,
    api,
    database,
    documentCache,
    syncEngine,
    async runBackgroundWork() {
      await syncEngine.syncNow();
      await photoUploader.waitUntilIdle();
    },
    async close() {
      stopLiveUpdates();
      stopNoticeAnnouncements();
      photoUploader.stop();
      await syncEngine.stop();
      documentCache.stop();
      await database.close();
    },
  };
}
