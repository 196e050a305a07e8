import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { commitOperations } from '@/features/sync/application/enqueueOperations';
import { SyncEngine } from '@/features/sync/application/SyncEngine';
import { createRecord, updateRecord, type OperationDraft } from '@/features/sync/domain/operations';
import { countUnsentOperations } from '@/features/sync/infrastructure/queueRepository';
import { Api, type ApiSchemas } from '@/shared/api/Api';
import type { Database } from '@/shared/database/Database';
import { points, type Point } from '@/shared/database/schema/points';

import { openNodeConnection, openTestDatabase } from './database';

export interface RequestRecord {
  method: string;
  /** Null if no response arrived. */
  status: number | null;
  durationMs: number;
}

type VerdictStatus = 'pass' | 'fail';

const ignoreSubscription = () => () => undefined;

/** The app's sync engine on real SQLite, in Node and without screens. It records its requests. */
export class HeadlessDevice {
  readonly requests: RequestRecord[] = [];
  readonly api: Api;
  readonly engine: SyncEngine;

  /** databaseSource is as for openNodeConnection. */
  static async open(
    serverUrl: string,
    session: ApiSchemas['Session'],
    databaseSource?: string | Buffer,
  ): Promise<HeadlessDevice> {
    const database = await openTestDatabase(openNodeConnection(databaseSource));
    return new HeadlessDevice(serverUrl, session, database);
  }

  private constructor(
    serverUrl: string,
    readonly session: ApiSchemas['Session'],
    readonly database: Database,
  ) {
    const getAccessToken = async () => session.accessToken;
    this.api = new Api({
      serverUrl,
      tokenSource: { getAccessToken, refreshAccessToken: getAccessToken },
      fetch: request => this.sendRequest(request),
    });
    this.engine = new SyncEngine({
      database,
      api: this.api,
      services: {
        appLifecycle: { subscribe: ignoreSubscription },
        networkMonitor: { subscribe: ignoreSubscription },
        crashReporter: { reportError: error => console.error(error) },
      },
    });
  }

  /** Pushes and pulls. Rejects unless that succeeded and left the queue empty. */
  async sync(): Promise<void> {
    await this.engine.syncNow();
    const { pendingCount, failedCount } = await countUnsentOperations(this.database.reader);
    const errorMessage = this.engine.isOffline.getValue()
      ? 'The server is unreachable.'
      : this.engine.errorMessage.getValue();
    if (errorMessage || pendingCount + failedCount > 0) {
      throw new Error(
        `Sync ended with ${pendingCount} pending and ${failedCount} failed operations. ${errorMessage ?? ''}`,
      );
    }
  }

  listUncheckedPoints(limit: number, controllerId?: string): Promise<Point[]> {
    const isInController = controllerId ? eq(points.controllerId, controllerId) : undefined;
    return this.database.reader
      .select()
      .from(points)
      .where(and(eq(points.checkStatus, 'unchecked'), isInController))
      .limit(limit);
  }

  /** Queues one verdict for each point, and returns the operations' IDs. */
  async recordVerdicts(checkedPoints: Point[], checkStatus: VerdictStatus): Promise<string[]> {
    const drafts = checkedPoints.map(point => this.buildVerdictDraft(point, checkStatus));
    await commitOperations(this.database, drafts);
    return drafts.map(draft => draft.recordId);
  }

  /** The app's recordPointCheck imports React Native, which Node cannot load. */
  private buildVerdictDraft(point: Point, checkStatus: VerdictStatus): OperationDraft {
    const id = randomUUID();
    const { projectId } = point;
    const verdict = { checkStatus, observedValue: '72.4' };
    const request = { pointId: point.id, baseOperationId: point.statusOperationId, ...verdict };
    const author = { checkedById: this.session.account.id, checkedAt: new Date().toISOString() };
    const defect = { title: `${point.name} failed`, description: '', isCreatedOnDevice: false };
    return {
      id,
      kind: 'pointChecks.create',
      projectId,
      recordId: id,
      payload: { ...request, defect: checkStatus === 'fail' ? defect : undefined },
      summary: `Verdict on ${point.name}`,
      changes: [
        createRecord('pointChecks', { id, projectId, ...request, ...author }),
        updateRecord('points', point.id, { ...verdict, ...author, statusOperationId: id }),
      ],
    };
  }

  private async sendRequest(request: Request): Promise<Response> {
    const startTime = performance.now();
    let status: number | null = null;
    try {
      const response = await fetch(request);
      status = response.status;
      return response;
    } finally {
      const durationMs = performance.now() - startTime;
      this.requests.push({ method: request.method, status, durationMs });
    }
  }
}
