import type { Api, ApiSchemas } from '@/shared/api/Api';
import { ApiError, ServerUnreachableError } from '@/shared/api/errors';
import type { Database } from '@/shared/database/Database';
import { Emitter, ObservableValue, type Unsubscribe } from '@/shared/domain/Emitter';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import type { Services } from '@/shared/platform/Services';

import { calculateRetryDelayMs } from '../domain/queue';
import { readNextBatch } from '../infrastructure/queueRepository';
import { pullChanges } from './pullChanges';
import { pushOperations } from './pushOperations';
import { beginRecovery, isEpochMismatch } from './recoverFromRestore';

const SYNC_INTERVAL_MS = 60_000;

interface SyncEngineOptions {
  database: Database;
  api: Api;
  services: Pick<Services, 'appLifecycle' | 'crashReporter' | 'networkMonitor'>;
}

/** Decides when to sync. One sync runs at a time, and again if another was requested meanwhile. */
export class SyncEngine {
  readonly isSyncing = new ObservableValue(false);
  /** True if the last attempt found no route to the server, or the device has no network. */
  readonly isOffline = new ObservableValue(false);
  /** Why the last sync failed, in the user's words. Null after a success, and while offline. */
  readonly errorMessage = new ObservableValue<string | null>(null);
  /** Emits the server's copy of the account after each successful sync. */
  readonly completions = new Emitter<ApiSchemas['Account']>();

  private subscriptions: Unsubscribe[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | null = null;
  private readonly waitingCallers: (() => void)[] = [];
  private isRequested = false;
  private isStarted = false;
  private failureCount = 0;

  constructor(private readonly options: SyncEngineOptions) {}

  start(): void {
    const { database, services } = this.options;
    this.isStarted = true;
    this.subscriptions = [
      database.commits.subscribe(writtenTables => {
        if (writtenTables.has('sync_operations')) {
          this.syncIfQueued().catch(error => services.crashReporter.reportError(error, 'sync'));
        }
      }),
      services.networkMonitor.subscribe(({ isConnected }) =>
        isConnected ? this.syncNow() : this.isOffline.setValue(true),
      ),
      services.appLifecycle.subscribe(state => state === 'foreground' && this.syncNow()),
    ];
    void this.syncNow();
  }

  /** Resolves when the sync in progress, if any, has ended. */
  async stop(): Promise<void> {
    this.isStarted = false;
    this.isRequested = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.timer);
    await this.currentRun;
  }

  /** Resolves when a sync that began after this call has ended. It never rejects: read the status. */
  syncNow(): Promise<void> {
    this.isRequested = true;
    // Not currentRun itself: in a busy project, socket messages can extend that without end.
    const completion = new Promise<void>(resolve => this.waitingCallers.push(resolve));
    this.currentRun ??= this.runRequestedSyncs();
    return completion;
  }

  /** Like syncNow, but leaves a failing server to the retry timer, so that taps use up no attempts. */
  requestSync(): void {
    if (this.isStarted && this.errorMessage.getValue() === null) {
      void this.syncNow();
    }
  }

  private async syncIfQueued(): Promise<void> {
    const batch = await readNextBatch(this.options.database.reader, 1);
    if (batch.length > 0) {
      this.requestSync();
    }
  }

  private async runRequestedSyncs(): Promise<void> {
    clearTimeout(this.timer);
    this.isSyncing.setValue(true);
    do {
      this.isRequested = false;
      const callers = this.waitingCallers.splice(0);
      await this.runSync();
      callers.forEach(resolve => resolve());
    } while (this.isRequested && this.errorMessage.getValue() === null);
    this.waitingCallers.splice(0).forEach(resolve => resolve());
    this.currentRun = null;
    this.isSyncing.setValue(false);

    if (this.isStarted) {
      const delayMs =
        this.failureCount > 0
          ? calculateRetryDelayMs(this.failureCount, Math.random())
          : SYNC_INTERVAL_MS;
      this.timer = setTimeout(() => this.syncNow(), delayMs);
    }
  }

  private async runSync(): Promise<void> {
    try {
      const account = await this.pushAndPull().catch(async error => {
        if (!isEpochMismatch(error)) {
          throw error;
        }
        await this.options.database.runTransaction(beginRecovery);
        return this.pushAndPull();
      });
      this.failureCount = 0;
      this.isOffline.setValue(false);
      this.errorMessage.setValue(null);
      this.completions.emit(account);
    } catch (error) {
      this.recordFailure(error);
    }
  }

  private async pushAndPull(): Promise<ApiSchemas['Account']> {
    const { database, api } = this.options;
    await pushOperations(database, api);
    return pullChanges(database, api);
  }

  private recordFailure(error: unknown): void {
    const isOffline = error instanceof ServerUnreachableError;
    const isSessionEnded = error instanceof ApiError && error.status === 401;
    // One report for each run of failures.
    if (!isOffline && !isSessionEnded && this.errorMessage.getValue() === null) {
      this.options.services.crashReporter.reportError(error, 'sync');
    }
    this.failureCount++;
    this.isOffline.setValue(isOffline);
    this.errorMessage.setValue(isOffline ? null : getUserMessage(error));
  }
}
